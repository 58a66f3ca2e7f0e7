import { useEffect } from 'react';

import { useTransportState } from '@/hooks/useTransport';
import { prefetchStrokes } from '@/lib/audio/strumPattern';
import { arrangeProgression } from '@/lib/audio/strumTimeline';

import { usePlayAlong } from './playAlongContext';

/** Synthesizes the shown progression ahead of its use, except while the first sound is rendered. */
export function useStrokePrefetch(): void {
  const resolved = usePlayAlong((state) => state.resolved);
  const isLoading = useTransportState(({ status }) => status === 'loading');
  useEffect(() => {
    if (isLoading) return;
    const controller = new AbortController();
    void prefetchStrokes(arrangeProgression(resolved), controller.signal);
    return () => controller.abort();
  }, [resolved, isLoading]);
}
