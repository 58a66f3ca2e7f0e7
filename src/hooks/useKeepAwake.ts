import { useEffect, useId } from 'react';

import { useAppScope } from '@/stores/scopeContext';

export function useKeepAwake(isActive = true): void {
  const { display } = useAppScope().services;
  const tag = useId();
  useEffect(() => {
    if (!isActive) return;
    display.setKeepAwake(tag, true);
    return () => display.setKeepAwake(tag, false);
  }, [display, isActive, tag]);
}
