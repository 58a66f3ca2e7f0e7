import type { ChordQuality } from '../theory/chordQualities';
import { getFrettedRange } from './fingering';
import { listChordVoicings } from './library';
import {
  DIFFICULTIES,
  NECK_REGIONS,
  type Difficulty,
  type NeckRegion,
  type Voicing,
} from './types';

export interface VoicingRequest {
  /** Pitch class. */
  root: number;
  quality: ChordQuality;
  /** Pitch class of the lowest note. A requirement, as are root, quality and `excludedIds`. */
  bass?: number | null;
  /** A preference: the nearest region follows when this one has too few shapes. */
  region?: NeckRegion | null;
  /** A preference for shapes no harder than this; "advanced" puts the hard shapes first. */
  difficulty?: Difficulty | null;
  /** A preference for shapes with a full barre (true) or without any barre (false). */
  hasBarre?: boolean | null;
  count: number;
  excludedIds?: readonly string[];
}

const MIDDLE_REGION_FIRST_FRET = 5;
const HIGH_REGION_FIRST_FRET = 9;

export function getNeckRegion({ frets, tags }: Voicing): NeckRegion {
  if (tags.includes('open')) return 'open';
  const { firstFret } = getFrettedRange(frets);
  if (firstFret >= HIGH_REGION_FIRST_FRET) return 'high';
  return firstFret >= MIDDLE_REGION_FIRST_FRET ? 'middle' : 'low';
}

function getMismatch(voicing: Voicing, { region, difficulty, hasBarre }: VoicingRequest): number {
  let mismatch = 0;
  if (region) {
    mismatch +=
      2 * Math.abs(NECK_REGIONS.indexOf(getNeckRegion(voicing)) - NECK_REGIONS.indexOf(region));
  }
  if (difficulty) {
    const excess = DIFFICULTIES.indexOf(voicing.difficulty) - DIFFICULTIES.indexOf(difficulty);
    mismatch += difficulty === 'advanced' ? -excess : Math.max(0, excess);
  }
  const barreWidths = voicing.barres.map(
    (barre) => barre.toStringIndex - barre.fromStringIndex + 1,
  );
  const widestBarre = Math.max(0, ...barreWidths);
  if (hasBarre === true && widestBarre < 5) mismatch += widestBarre === 0 ? 8 : 4;
  if (hasBarre === false && widestBarre > 0) mismatch += widestBarre > 2 ? 8 : 4;
  return mismatch;
}

/** True when two shapes sit at the same frets, as a barre chord and its upper strings do. */
function isSamePosition(left: Voicing, right: Voicing): boolean {
  const sharedStringCount = left.frets.filter(
    (fret, stringIndex) => fret >= 0 && fret === right.frets[stringIndex],
  ).length;
  return sharedStringCount >= 3;
}

/**
 * Returns up to `count` voicings, best first; none when the library has no such chord. Among equal
 * matches, a new position on the neck comes before a variant of a selected or excluded shape.
 */
export function selectVoicings(request: VoicingRequest): Voicing[] {
  const { root, quality, bass = null, count, excludedIds = [] } = request;
  const voicings = listChordVoicings({ root, quality, slashBass: bass === root ? null : bass });
  const shownVoicings = voicings.filter(({ id }) => excludedIds.includes(id));
  const candidates = voicings.filter(
    (voicing) => !shownVoicings.includes(voicing) && (bass === null || voicing.bass === bass),
  );

  const selectedVoicings: Voicing[] = [];
  while (selectedVoicings.length < count && candidates.length > 0) {
    const costs = candidates.map((voicing) => {
      const isVariant = [...shownVoicings, ...selectedVoicings].some((other) =>
        isSamePosition(voicing, other),
      );
      return getMismatch(voicing, request) + (isVariant ? 0.5 : 0);
    });
    selectedVoicings.push(...candidates.splice(costs.indexOf(Math.min(...costs)), 1));
  }
  return selectedVoicings;
}
