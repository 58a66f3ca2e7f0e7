import { getErrorText } from '@/locales/i18n';
import { playHaptic } from '@/services/haptics';
import { useAccountScope } from '@/stores/scopeContext';
import { useToastStore } from '@/stores/toastStore';
import { createMemoryList } from '@/stores/tutor/memoryList';

import { useAsyncAction } from './useAsyncAction';

/** Deletes a memory item, and shows a failure as a toast. */
export function useForgetFact(itemId: string) {
  const { deleteItem } = useAccountScope().getInstance(createMemoryList);
  const showToast = useToastStore((state) => state.showToast);
  const { runAction, isRunning } = useAsyncAction(async () => {
    playHaptic('warning');
    await deleteItem(itemId).catch((error: unknown) => showToast(getErrorText(error)));
  });
  return { forgetFact: () => runAction(), isForgetting: isRunning };
}
