import { useTranslation } from 'react-i18next';

import { getErrorText } from '@/locales/i18n';
import { createPurchaseActions } from '@/stores/purchaseActions';
import { useAccountScope } from '@/stores/scopeContext';
import { useToastStore } from '@/stores/toastStore';

import { useAsyncAction } from './useAsyncAction';

/** Restores purchases, and reports the result in a toast. */
export function useRestorePurchases() {
  const { t } = useTranslation();
  const { restorePurchases } = useAccountScope().getInstance(createPurchaseActions);
  const showToast = useToastStore((state) => state.showToast);

  return useAsyncAction(() =>
    restorePurchases().then(
      (hasPlan) => showToast(t(hasPlan ? 'paywall.restored' : 'paywall.nothingToRestore')),
      (error: unknown) => showToast(getErrorText(error)),
    ),
  );
}
