import { type FretRange, MAX_FRET, type ResolvedNeckDiagram } from '@fretside/core';

import { getHighestPlayedFret } from './diagramAudio';
import { expandFretRange } from './neckGeometry';

const SHAPE_FRET_COUNT = 5;
const POSITION_FRET_COUNT = 7;
const OCTAVE_FRET_COUNT = 12;
/** A wide view shows more frets, so that none is much wider than a third of the height. */
const MAX_FRET_WIDTH_PER_HEIGHT = 0.36;

/** Returns the frets to draw. A whole-neck diagram shows one octave, which follows `stepIndex`. */
export function getVisibleFretRange(
  diagram: ResolvedNeckDiagram,
  { width, height }: { width: number; height: number },
  stepIndex: number | null,
): FretRange {
  const isShape = 'frets' in diagram;
  const { firstFret, lastFret } = diagram.fretRange;
  if (!isShape && lastFret - firstFret === MAX_FRET) {
    const endFret = Math.max(OCTAVE_FRET_COUNT, getHighestPlayedFret(diagram, stepIndex));
    return { firstFret: endFret - OCTAVE_FRET_COUNT, lastFret: endFret };
  }
  const fittingCount = Math.floor(width / (height * MAX_FRET_WIDTH_PER_HEIGHT));
  const minCount = isShape ? SHAPE_FRET_COUNT : POSITION_FRET_COUNT;
  return expandFretRange(diagram.fretRange, Math.max(minCount, fittingCount));
}
