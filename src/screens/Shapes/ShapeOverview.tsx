import { resolveDiagram } from '@fretside/core';
import { useMemo } from 'react';

import { NeckDiagram } from '@/components/NeckDiagram';
import type { DrawnMarker } from '@/lib/diagrams/drawnMarkers';
import { getPositionKey } from '@/lib/diagrams/neckGeometry';

import { createShapeSpec, listAlternatives, type ShapeSelection } from './shapeSelection';

const HEIGHT = 76;
const FRET_RANGE = { firstFret: 0, lastFret: 15 };

function listMarkers(selection: ShapeSelection, isDimmed: boolean): DrawnMarker[] {
  const { markers } = resolveDiagram(createShapeSpec(selection));
  return markers.map(({ stringIndex, fret, isRoot }) => ({ stringIndex, fret, isRoot, isDimmed }));
}

/** The selected shape among the other shapes of its chord, along the neck. */
export function ShapeOverview({ selection, width }: { selection: ShapeSelection; width: number }) {
  const markers = useMemo(() => {
    const allMarkers = [
      ...listAlternatives(selection).flatMap((alternative) => listMarkers(alternative, true)),
      ...listMarkers(selection, false),
    ];
    // Shapes share positions; the last marker of each wins.
    const entries = allMarkers.map((marker) => [getPositionKey(marker), marker] as const);
    return [...new Map(entries).values()];
  }, [selection]);

  return <NeckDiagram width={width} height={HEIGHT} fretRange={FRET_RANGE} markers={markers} />;
}
