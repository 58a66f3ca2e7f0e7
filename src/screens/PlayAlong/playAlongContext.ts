import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useTransportPosition, useTransportState } from '@/hooks/useTransport';
import type { MusicalPosition } from '@/lib/audio/strumTimeline';
import {
  isPlayAlongLoaded,
  type PlayAlongState,
  type PlayAlongStore,
} from '@/stores/playAlongStore';

export const PlayAlongContext = createContext<PlayAlongStore | null>(null);

export function usePlayAlong<Selected>(selector: (state: PlayAlongState) => Selected): Selected {
  const store = use(PlayAlongContext);
  if (!store) throw new Error('usePlayAlong must be called inside PlayAlongContext');
  return useStore(store, selector);
}

/** Returns null without a position, while the metronome has the transport, and during a preview. */
export function usePlayAlongPosition(selector: (position: MusicalPosition) => number | null) {
  const isLoaded = useTransportState(isPlayAlongLoaded);
  const isPreviewing = usePlayAlong((state) => state.previewChordIndex !== null);
  return useTransportPosition(
    (position) => position && selector(position),
    isLoaded && !isPreviewing,
  );
}

export function useDisplayedChordIndex(): number {
  const previewChordIndex = usePlayAlong((state) => state.previewChordIndex);
  return usePlayAlongPosition(({ chordIndex }) => chordIndex) ?? previewChordIndex ?? 0;
}

/** Returns null outside the count-in. */
export function useCountInBeatIndex(): number | null {
  return usePlayAlongPosition(({ isCountIn, beatIndex }) => (isCountIn ? beatIndex : null));
}
