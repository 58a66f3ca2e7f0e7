import { MUTED_FRET } from '../theory/fretboard';
import { findBarres, getFrettedRange } from './fingering';
import type { Voicing } from './types';

const COMPACT_STRING_COUNT = 4;
const COST_PER_FRET = 0.3;
const COST_PER_EXTRA_STRING = 0.75;
/** Just above the cost of a three-string barre, so F♯m xx4222 comes before xx422x. */
const THREE_NOTE_COST = 1.6;

/** Scores the effort of a shape: about 0 for Em, 3 for a full barre, 6 for a wide stretch. */
export function getEffort({ frets, fingers }: Pick<Voicing, 'frets' | 'fingers'>): number {
  const { firstFret, lastFret } = getFrettedRange(frets);
  const stretchCost = [0, 0, 0.5, 2.25, 4.5][lastFret - firstFret]!;
  const barreCosts = findBarres(frets, fingers).map((barre) => {
    const stringCount = barre.toStringIndex - barre.fromStringIndex + 1;
    return (stringCount > 3 ? 2 : stringCount - 1.5) + (barre.finger === 1 ? 0 : 1);
  });
  const fingerCount = new Set(fingers.filter((finger) => finger > 0)).size;
  const innerMuteCount = frets.filter(
    (fret, stringIndex) =>
      fret === MUTED_FRET &&
      frets.slice(0, stringIndex).some((other) => other !== MUTED_FRET) &&
      frets.slice(stringIndex).some((other) => other !== MUTED_FRET),
  ).length;
  return (
    stretchCost +
    barreCosts.reduce((sum, cost) => sum + cost, 0) +
    (fingerCount === 4 ? 0.75 : 0) +
    innerMuteCount * 0.75
  );
}

/** Lower suits a beginner better: little effort, near the nut, and on four adjacent strings. */
export function getBeginnerCost(voicing: Voicing): number {
  const { frets } = voicing;
  const isFretted = frets.map((fret) => fret > 0);
  const spannedStringCount = isFretted.lastIndexOf(true) - isFretted.indexOf(true) + 1;
  const noteCount = frets.filter((fret) => fret !== MUTED_FRET).length;
  return (
    getEffort(voicing) +
    COST_PER_FRET * getFrettedRange(frets).firstFret +
    COST_PER_EXTRA_STRING * Math.max(0, spannedStringCount - COMPACT_STRING_COUNT) +
    (noteCount < COMPACT_STRING_COUNT ? THREE_NOTE_COST : 0)
  );
}
