import type { MarkerLabelMode, NeckLayout, NeckMarker, ResolvedNeckDiagram } from '@fretside/core';
import { useMemo } from 'react';

import type { DrawnMarker } from '@/components/NeckDiagram/types';
import { useSoundingStep } from '@/hooks/useDiagramPlayback';
import { listSoundingMarkers } from '@/lib/diagrams/diagramAudio';
import { describeDiagram } from '@/locales/diagramText';

/** Returns `labelMode` if the diagram has such labels, and its default otherwise. */
export function getLabelMode({ labelModes }: NeckLayout, labelMode?: MarkerLabelMode) {
  return labelModes.find((mode) => mode === labelMode) ?? labelModes[0] ?? 'notes';
}

function createDrawnMarker(marker: NeckMarker, labelMode: MarkerLabelMode): DrawnMarker {
  const { stringIndex, fret, isRoot, isDimmed, finger, noteName, degree } = marker;
  const label = { fingers: finger?.toString(), notes: noteName, degrees: degree }[labelMode];
  const isHollow = labelMode === 'fingers' && fret === 0;
  return { stringIndex, fret, isRoot, isDimmed, isHollow, label };
}

/** A barre shows its finger at its ends and on roots only. */
function listDrawnMarkers({ markers, barres }: NeckLayout, labelMode: MarkerLabelMode) {
  const isInsideBarre = ({ stringIndex, fret }: NeckMarker) =>
    barres.some(
      (barre) =>
        barre.fret === fret &&
        stringIndex > barre.fromStringIndex &&
        stringIndex < barre.toStringIndex,
    );
  return markers
    .filter((marker) => labelMode !== 'fingers' || marker.isRoot || !isInsideBarre(marker))
    .map((marker) => createDrawnMarker(marker, labelMode));
}

/** Returns what a neck draws for `diagram`, including the notes that are sounding. */
export function useNeckContent(diagram: ResolvedNeckDiagram, preferredMode?: MarkerLabelMode) {
  const labelMode = getLabelMode(diagram, preferredMode);
  const stepIndex = useSoundingStep(diagram);
  const markers = useMemo(() => listDrawnMarkers(diagram, labelMode), [diagram, labelMode]);
  const description = useMemo(() => describeDiagram(diagram), [diagram]);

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
