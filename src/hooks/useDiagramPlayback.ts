import type { ResolvedDiagram } from '@fretside/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { getPlaybackKey } from '@/lib/diagrams/diagramAudio';
import { useDiagramPlaybackStore } from '@/stores/diagramPlaybackStore';

export function usePlaybackKey(diagram: ResolvedDiagram): string {
  return useMemo(() => getPlaybackKey(diagram), [diagram]);
}

export function useDiagramPlayback(diagram: ResolvedDiagram) {
  const playbackKey = usePlaybackKey(diagram);
  const isPlaying = useDiagramPlaybackStore((state) => state.playbackKey === playbackKey);
  const playDiagram = useDiagramPlaybackStore((state) => state.playDiagram);
  const stopDiagram = useDiagramPlaybackStore((state) => state.stopDiagram);

  function togglePlayback(): void {
    if (isPlaying) stopDiagram();
    else playDiagram(diagram);
  }

  return { isPlaying, togglePlayback };
}

/** Returns the step of `diagram` that is sounding, whoever started it. */
export function useSoundingStep(diagram: ResolvedDiagram): number | null {
  const playbackKey = usePlaybackKey(diagram);
  return useDiagramPlaybackStore((state) =>
    state.playbackKey === playbackKey ? state.stepIndex : null,
  );
}

/** Stops any diagram, or only the one with `playbackKey`, on blur and when the key changes. */
export function useStopDiagramOnBlur(playbackKey?: string): void {
  const stopDiagram = useDiagramPlaybackStore((state) => state.stopDiagram);
  useFocusEffect(useCallback(() => () => stopDiagram(playbackKey), [playbackKey, stopDiagram]));
}
