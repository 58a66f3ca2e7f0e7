import type { MarkerLabelMode, ResolvedNeckDiagram } from '@fretside/core';
import { useMemo } from 'react';

import { useSoundingStep } from '@/hooks/useDiagramPlayback';
import { listSoundingMarkers } from '@/lib/diagrams/diagramAudio';
import { createDrawnMarker, getLabelMode, listDrawnMarkers } from '@/lib/diagrams/drawnMarkers';
import { describeDiagram } from '@/locales/diagramText';

export interface NeckContentOptions {
  /** Falls back to the diagram's default where it has no such labels. */
  labelMode?: MarkerLabelMode;
  /** Hides the neck from screen readers, inside a control that has a label of its own. */
  isDecorative?: boolean;
}

/** Returns what a neck draws for `diagram`, including the notes that are sounding. */
export function useNeckContent(diagram: ResolvedNeckDiagram, options: NeckContentOptions = {}) {
  const { isDecorative } = options;
  const labelMode = getLabelMode(diagram, options.labelMode);
  const stepIndex = useSoundingStep(diagram);
  const markers = useMemo(() => listDrawnMarkers(diagram, labelMode), [diagram, labelMode]);
  const description = useMemo(
    () => (isDecorative ? undefined : describeDiagram(diagram)),
    [diagram, isDecorative],
  );

  return {
    markers,
    description,
    barres: diagram.barres,
    mutedStringIndexes: diagram.mutedStringIndexes,
    soundingMarkers: listSoundingMarkers(diagram, stepIndex).map((marker) =>
      createDrawnMarker(marker, labelMode),
    ),
  };
}
