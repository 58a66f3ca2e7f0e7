import { useEffect } from 'react';

import {
  type HandsFreeStatus,
  useHandsFreeStatusStore,
} from '@/stores/handsFree/handsFreeStatusStore';

/** Shows the status in fullscreen while the calling component is mounted. */
export function usePublishedStatus({ title, isListening }: HandsFreeStatus): void {
  const setStatus = useHandsFreeStatusStore((state) => state.setStatus);

  useEffect(() => {
    setStatus({ title, isListening });
    return () => setStatus(null);
  }, [title, isListening, setStatus]);
}
