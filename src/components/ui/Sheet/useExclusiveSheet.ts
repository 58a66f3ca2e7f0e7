import { useEffect, useId, useState } from 'react';

import { useSheetQueueStore } from '@/stores/sheetQueueStore';

/** UIKit finishes dismissing a modal a few frames after React has hidden it. */
const NATIVE_DISMISSAL_MS = 80;

/**
 * Shows one sheet at a time, in the order of opening. iOS drops a modal that is presented over
 * another, and its invisible host view then takes every touch.
 */
export function useExclusiveSheet(isOpen: boolean) {
  const sheetId = useId();
  const queueIndex = useSheetQueueStore(({ sheetIds }) => sheetIds.indexOf(sheetId));
  const enqueueSheet = useSheetQueueStore((state) => state.enqueueSheet);
  const removeSheet = useSheetQueueStore((state) => state.removeSheet);
  /** True from the start of the opening animation to the end of the closing one. */
  const [isPresented, setIsPresented] = useState(false);
  const isDismissing = queueIndex !== -1 && !isOpen && !isPresented;

  useEffect(() => {
    if (isOpen && queueIndex === -1) enqueueSheet(sheetId);
  }, [isOpen, queueIndex, sheetId, enqueueSheet]);

  useEffect(() => {
    if (!isDismissing) return;
    const timer = setTimeout(() => removeSheet(sheetId), NATIVE_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isDismissing, sheetId, removeSheet]);

  useEffect(() => () => removeSheet(sheetId), [sheetId, removeSheet]);

  return { isVisible: isOpen && queueIndex === 0, setIsPresented };
}
