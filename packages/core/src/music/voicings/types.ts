import type { CagedShape } from '../../contracts/diagramSpec';
import type { ChordQuality } from '../theory/chordQualities';

export const DIFFICULTIES = ['beginner', 'intermediate', 'advanced'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** By the lowest fretted note: `open` has open strings within frets 0-4; then 1-3, 4-6, and 7 up. */
export const NECK_REGIONS = ['open', 'low', 'middle', 'high'] as const;
export type NeckRegion = (typeof NECK_REGIONS)[number];

/**
 * `open` has open strings within frets 0-4, and `movable` has none. `barre` has a finger across
 * three or more strings. `inversion` has a bass note that its name does not give.
 */
export type VoicingTag = 'open' | 'barre' | 'movable' | 'inversion';

/** One finger across several strings at one fret. */
export interface Barre {
  fret: number;
  finger: number;
  fromStringIndex: number;
  toStringIndex: number;
}

export interface Voicing {
  /** The ASCII chord symbol and the frets: "C_x-3-2-0-1-0". Never changes meaning. */
  id: string;
  /** The conventional display name: "C♯m7", "D/F♯". `getChordName` applies a preference. */
  name: string;
  /** Pitch class, 0-11. */
  root: number;
  quality: ChordQuality;
  /** Pitch class of the lowest sounding note. */
  bass: number;
  /** Pitch class after the slash of the name, or null. */
  slashBass: number | null;
  /** Absolute frets from the low E string; -1 is muted. */
  frets: readonly number[];
  /** 1-4; 0 on open and muted strings. */
  fingers: readonly number[];
  /** The first fret of a chord box: 1 when the shape fits frets 1-4, else its lowest fretted note. */
  baseFret: number;
  barres: readonly Barre[];
  difficulty: Difficulty;
  /** The open chord that the shape derives from: "A" for "A shape · Barre". */
  cagedShape: CagedShape | null;
  tags: readonly VoicingTag[];
}
