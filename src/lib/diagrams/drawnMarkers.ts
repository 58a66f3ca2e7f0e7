import type { MarkerLabelMode, NeckLayout, NeckMarker } from '@fretside/core';

import type { NeckPosition } from './neckGeometry';

export interface DrawnMarker extends NeckPosition {
  label?: string | null;
  /** Draws a pink rounded square. */
  isRoot?: boolean;
  isDimmed?: boolean;
  /** Draws the ring of an open string. */
  isHollow?: boolean;
}

/** Returns `labelMode` if the diagram has such labels, and its default otherwise. */
export function getLabelMode({ labelModes }: NeckLayout, labelMode?: MarkerLabelMode) {
  return labelModes.find((mode) => mode === labelMode) ?? labelModes[0] ?? 'notes';
}

export function createDrawnMarker(marker: NeckMarker, labelMode: MarkerLabelMode): DrawnMarker {
  const { stringIndex, fret, isRoot, isDimmed, finger, noteName, degree } = marker;
  const label = { fingers: finger?.toString(), notes: noteName, degrees: degree }[labelMode];
  const isHollow = labelMode === 'fingers' && fret === 0;
  return { stringIndex, fret, isRoot, isDimmed, isHollow, label };
}

/** A barre shows its finger at its ends and on roots only. */
export function listDrawnMarkers({ markers, barres }: NeckLayout, labelMode: MarkerLabelMode) {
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
