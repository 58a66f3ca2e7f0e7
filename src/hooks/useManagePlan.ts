import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppScope } from '@/stores/scopeContext';

/** Opens the store's subscription page. The account refreshes when the app is back in front. */
export function useManagePlan() {
  const { billing } = useAppScope().services;
  return useAsyncAction(() => billing.manage());
}
