import type { CagedShape } from '../../packages/core/src/contracts/diagramSpec';
import type { ChordQuality } from '../../packages/core/src/music/theory/chordQualities';
import { MUTED_FRET } from '../../packages/core/src/music/theory/fretboard';
import { getEffort } from '../../packages/core/src/music/voicings/effort';
import { getBassPitchClass } from '../../packages/core/src/music/voicings/encoding';
import {
  getFrettedRange,
  OPEN_POSITION_LAST_FRET,
} from '../../packages/core/src/music/voicings/fingering';
import type { Difficulty } from '../../packages/core/src/music/voicings/types';
import type { SourceVoicing } from './sources';

const CAGED_QUALITIES: readonly ChordQuality[] = ['major', 'minor', '7', 'm7', 'maj7'];
/** By the root's string: the shape that lies above the root's fret, and the one below it. */
const CAGED_SHAPES_BY_STRING: readonly (readonly [CagedShape, CagedShape])[] = [
  ['E', 'G'],
  ['A', 'C'],
  ['D', 'E'],
];
const BEGINNER_MAX_EFFORT = 1.5;
const SMALL_SHAPE_LAST_FRET = 7;
const ADVANCED_MIN_EFFORT = 4.5;

export function isInversion({ frets, root, slashBass }: SourceVoicing): boolean {
  return getBassPitchClass(frets) !== (slashBass ?? root);
}

function isOpenPosition(frets: readonly number[]): boolean {
  return frets.includes(0) && Math.max(...frets) <= OPEN_POSITION_LAST_FRET;
}

export function getDifficulty(voicing: SourceVoicing): Difficulty {
  const effort = getEffort(voicing);
  if (effort >= ADVANCED_MIN_EFFORT) return 'advanced';
  const isTaughtEarly = voicing.source === 'first' && Math.max(...voicing.frets) <= 3;
  const isSmall = voicing.source === 'small' && Math.max(...voicing.frets) <= SMALL_SHAPE_LAST_FRET;
  const isBasicShape =
    isOpenPosition(voicing.frets) || isTaughtEarly || isSmall || voicing.quality === '5';
  return effort <= BEGINNER_MAX_EFFORT && isBasicShape ? 'beginner' : 'intermediate';
}

export function getCagedShape(voicing: SourceVoicing): CagedShape | null {
  const { frets, quality, slashBass } = voicing;
  const soundingFrets = frets.filter((fret) => fret !== MUTED_FRET);
  const isCagedChord =
    CAGED_QUALITIES.includes(quality) &&
    slashBass === null &&
    !isInversion(voicing) &&
    soundingFrets.length >= 4 &&
    (!frets.includes(0) || isOpenPosition(frets));
  if (!isCagedChord) return null;
  const shapes = CAGED_SHAPES_BY_STRING[frets.findIndex((fret) => fret !== MUTED_FRET)]!;
  return soundingFrets[0]! - Math.min(...soundingFrets) >= 2 ? shapes[1] : shapes[0];
}

/**
 * Lower comes earlier: the listed first shapes, standard shapes in frets 1-4, easy open chords, the
 * other standard shapes, then the rest by effort and height, and inversions last.
 */
export function getTeachingCost(voicing: SourceVoicing): number {
  const { frets, source } = voicing;
  const { firstFret } = getFrettedRange(frets);
  const effort = getEffort(voicing);
  const inversionCost = isInversion(voicing) ? 100 : 0;
  if (source === 'first') return 0;
  if (source === 'standard') return firstFret;
  if (isOpenPosition(frets) && effort <= BEGINNER_MAX_EFFORT) {
    return inversionCost + OPEN_POSITION_LAST_FRET + 0.1 + effort / 2;
  }
  const hasDistantOpenString = frets.includes(0) && !isOpenPosition(frets);
  const isUnusual = source !== 'database' || hasDistantOpenString;
  return inversionCost + 13 + (isUnusual ? 2 : 0) + effort + firstFret * 0.4;
}
