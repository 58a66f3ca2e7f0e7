import type { ChordQuality } from '../theory/chordQualities';
import { getBeginnerCost } from './effort';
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
  /** A preference: "beginner" puts the easiest shapes first, and "advanced" the hardest. */
  difficulty?: Difficulty | null;
  /** A preference for shapes with a full barre (true) or without any barre (false). */
  hasBarre?: boolean | null;
  count: number;
  excludedIds?: readonly string[];
}

const MIDDLE_REGION_FIRST_FRET = 4;
const HIGH_REGION_FIRST_FRET = 7;
/** Keeps ease below a requested region or barre in importance. */
const BEGINNER_COST_WEIGHT = 0.25;
const VARIANT_COST = 0.5;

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
  if (difficulty && difficulty !== 'beginner') {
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

/** The standard shape counts as the easiest if beginners can play it: open C, not a small triad. */
function getEaseCost(voicing: Voicing, isStandard: boolean): number {
  if (isStandard && voicing.difficulty === 'beginner') return 0;
  return BEGINNER_COST_WEIGHT * getBeginnerCost(voicing);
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

  const prefersEase = request.difficulty === 'beginner' || request.hasBarre === false;
  // The easier version of a shown shape is usually a part of it.
  const avoidedVoicings = prefersEase ? [] : shownVoicings;

  const selectedVoicings: Voicing[] = [];
  while (selectedVoicings.length < count && candidates.length > 0) {
    const costs = candidates.map((voicing) => {
      const isVariant = [...avoidedVoicings, ...selectedVoicings].some((other) =>
        isSamePosition(voicing, other),
      );
      const easeCost = prefersEase ? getEaseCost(voicing, voicing === voicings[0]) : 0;
      return getMismatch(voicing, request) + easeCost + (isVariant ? VARIANT_COST : 0);
    });
    selectedVoicings.push(...candidates.splice(costs.indexOf(Math.min(...costs)), 1));
  }
  return selectedVoicings;
}
