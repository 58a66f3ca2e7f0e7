import { formatDegree, getIntervalPitchClass } from './spelling';

/**
 * Intervals use tonal's notation. `optional` lists the tones that a six-string
 * voicing may omit, besides a perfect fifth. `rarity` orders the names of one shape: 0 is simplest.
 * Voicing ids contain `suffix`, so a suffix never changes.
 */
const CHORD_QUALITY_TABLE = {
  major: { suffix: '', intervals: '1P 3M 5P', rarity: 0 },
  minor: { suffix: 'm', intervals: '1P 3m 5P', rarity: 0 },
  '7': { suffix: '7', intervals: '1P 3M 5P 7m', rarity: 1 },
  m7: { suffix: 'm7', intervals: '1P 3m 5P 7m', rarity: 1 },
  maj7: { suffix: 'maj7', intervals: '1P 3M 5P 7M', rarity: 1 },
  '5': { suffix: '5', intervals: '1P 5P', rarity: 0 },
  sus2: { suffix: 'sus2', intervals: '1P 2M 5P', rarity: 2 },
  sus4: { suffix: 'sus4', intervals: '1P 4P 5P', rarity: 1.5 },
  add9: { suffix: 'add9', intervals: '1P 3M 5P 9M', rarity: 2 },
  '6': { suffix: '6', intervals: '1P 3M 5P 6M', rarity: 2 },
  m6: { suffix: 'm6', intervals: '1P 3m 5P 6M', rarity: 2 },
  '7sus4': { suffix: '7sus4', intervals: '1P 4P 5P 7m', rarity: 2 },
  dim: { suffix: 'dim', intervals: '1P 3m 5d', rarity: 1 },
  dim7: { suffix: 'dim7', intervals: '1P 3m 5d 7d', rarity: 2 },
  m7b5: { suffix: 'm7b5', intervals: '1P 3m 5d 7m', rarity: 2 },
  aug: { suffix: 'aug', intervals: '1P 3M 5A', rarity: 2 },
  '9': { suffix: '9', intervals: '1P 3M 5P 7m 9M', rarity: 2 },
  m9: { suffix: 'm9', intervals: '1P 3m 5P 7m 9M', rarity: 2 },
  maj9: { suffix: 'maj9', intervals: '1P 3M 5P 7M 9M', rarity: 2 },
  madd9: { suffix: 'madd9', intervals: '1P 3m 5P 9M', rarity: 3 },
  '6/9': { suffix: '6/9', intervals: '1P 3M 5P 6M 9M', rarity: 3 },
  'm6/9': { suffix: 'm6/9', intervals: '1P 3m 5P 6M 9M', rarity: 3 },
  '11': { suffix: '11', intervals: '1P 3M 5P 7m 9M 11P', optional: '3M 9M', rarity: 3.5 },
  m11: { suffix: 'm11', intervals: '1P 3m 5P 7m 9M 11P', optional: '9M', rarity: 3 },
  maj11: { suffix: 'maj11', intervals: '1P 3M 5P 7M 9M 11P', optional: '9M', rarity: 4 },
  '13': { suffix: '13', intervals: '1P 3M 5P 7m 9M 13M', optional: '9M', rarity: 3 },
  m13: { suffix: 'm13', intervals: '1P 3m 5P 7m 9M 13M', optional: '9M', rarity: 4 },
  maj13: { suffix: 'maj13', intervals: '1P 3M 5P 7M 9M 13M', optional: '9M', rarity: 3 },
  '7b9': { suffix: '7b9', intervals: '1P 3M 5P 7m 9m', rarity: 3 },
  '7#9': { suffix: '7#9', intervals: '1P 3M 5P 7m 9A', rarity: 3 },
  '7b5': { suffix: '7b5', intervals: '1P 3M 5d 7m', rarity: 3 },
  '7#5': { suffix: '7#5', intervals: '1P 3M 5A 7m', rarity: 3 },
  '9b5': { suffix: '9b5', intervals: '1P 3M 5d 7m 9M', rarity: 4 },
  '9#5': { suffix: '9#5', intervals: '1P 3M 5A 7m 9M', rarity: 4 },
  '9#11': { suffix: '9#11', intervals: '1P 3M 5P 7m 9M 11A', optional: '9M', rarity: 4.5 },
  '7#5b9': { suffix: '7#5b9', intervals: '1P 3M 5A 7m 9m', rarity: 5 },
  '7#5#9': { suffix: '7#5#9', intervals: '1P 3M 5A 7m 9A', rarity: 5 },
  '13b9': { suffix: '13b9', intervals: '1P 3M 5P 7m 9m 13M', rarity: 5 },
  '13sus4': { suffix: '13sus4', intervals: '1P 4P 5P 7m 9M 13M', optional: '9M', rarity: 3.5 },
  '9sus4': { suffix: '9sus4', intervals: '1P 4P 5P 7m 9M', rarity: 3.125 },
  '7sus2': { suffix: '7sus2', intervals: '1P 2M 5P 7m', rarity: 3 },
  add11: { suffix: 'add11', intervals: '1P 3M 5P 11P', rarity: 4 },
  b5: { suffix: '(b5)', intervals: '1P 3M 5d', rarity: 3 },
  maj7b5: { suffix: 'maj7b5', intervals: '1P 3M 5d 7M', rarity: 4 },
  'maj7#5': { suffix: 'maj7#5', intervals: '1P 3M 5A 7M', rarity: 3 },
  'maj7#11': { suffix: 'maj7#11', intervals: '1P 3M 5P 7M 11A', rarity: 4.5 },
  mmaj7: { suffix: 'm(maj7)', intervals: '1P 3m 5P 7M', rarity: 3 },
  mmaj7b5: { suffix: 'm(maj7)b5', intervals: '1P 3m 5d 7M', rarity: 3 },
  mmaj9: { suffix: 'm(maj9)', intervals: '1P 3m 5P 7M 9M', rarity: 4 },
  mmaj11: { suffix: 'm(maj11)', intervals: '1P 3m 5P 7M 9M 11P', optional: '9M', rarity: 4 },
} as const;

export type ChordQuality = keyof typeof CHORD_QUALITY_TABLE;

// Integer-like keys come first in an object, so the display order cannot be the table's key order.
const EVERYDAY_QUALITIES: readonly ChordQuality[] = [
  'major',
  'minor',
  '7',
  'm7',
  'maj7',
  '5',
  'sus2',
  'sus4',
  'add9',
  '6',
  'm6',
  '7sus4',
  'dim',
  'dim7',
  'm7b5',
  'aug',
  '9',
  'm9',
  'maj9',
  'madd9',
  '6/9',
  'm6/9',
  '11',
  'm11',
  'maj11',
  '13',
];

/** In display order, the everyday qualities first. */
export const CHORD_QUALITIES: readonly ChordQuality[] = [
  ...new Set([...EVERYDAY_QUALITIES, ...(Object.keys(CHORD_QUALITY_TABLE) as ChordQuality[])]),
];

export interface ChordTone {
  interval: string;
  /** Above the root, 0-11. */
  semitones: number;
  degree: string;
  isOptional: boolean;
}

const tonesByQuality = new Map<ChordQuality, readonly ChordTone[]>();

export function listChordTones(quality: ChordQuality): readonly ChordTone[] {
  const cachedTones = tonesByQuality.get(quality);
  if (cachedTones) return cachedTones;
  const definition = CHORD_QUALITY_TABLE[quality];
  const intervals = listChordIntervals(quality);
  const optionalIntervals = 'optional' in definition ? definition.optional.split(' ') : [];
  // A triad needs its fifth; a larger chord implies it.
  if (intervals.length > 3) optionalIntervals.push('5P');
  const tones = intervals.map((interval) => ({
    interval,
    semitones: getIntervalPitchClass(interval),
    degree: formatDegree(interval),
    isOptional: optionalIntervals.includes(interval),
  }));
  tonesByQuality.set(quality, tones);
  return tones;
}

/** Returns the optional tones that distinct `semitones` omit, or null if they are another chord. */
export function listOmittedTones(
  quality: ChordQuality,
  semitones: readonly number[],
): ChordTone[] | null {
  const tones = listChordTones(quality);
  const omittedTones: ChordTone[] = [];
  for (const tone of tones) {
    if (semitones.includes(tone.semitones)) continue;
    if (!tone.isOptional) return null;
    omittedTones.push(tone);
  }
  return tones.length - omittedTones.length === semitones.length ? omittedTones : null;
}

export function listChordIntervals(quality: ChordQuality): string[] {
  return CHORD_QUALITY_TABLE[quality].intervals.split(' ');
}

/** Returns the semitones above the root, 0-11, in ascending order. */
export function getChordSemitones(quality: ChordQuality): number[] {
  return listChordTones(quality)
    .map(({ semitones }) => semitones)
    .sort((left, right) => left - right);
}

/** Returns the ASCII text after the root: "" for major, "m7b5". */
export function getChordSuffix(quality: ChordQuality): string {
  return CHORD_QUALITY_TABLE[quality].suffix;
}

export function getChordRarity(quality: ChordQuality): number {
  return CHORD_QUALITY_TABLE[quality].rarity;
}
