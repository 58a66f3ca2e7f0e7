import { transpose } from '@tonaljs/pitch-distance';
import { interval as getTonalInterval } from '@tonaljs/pitch-interval';

import {
  formatAccidentals,
  getAsciiNoteName,
  getNotePitchClass,
  getPitchClass,
  type SpellingOptions,
} from './notes';

/** The usual names of the 12 roots, by pitch class. Voicing ids contain them. */
const DEFAULT_ROOT_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const DOUBLE_ACCIDENTAL = /##|bb$/;
const UNUSUAL_ACCIDENTAL = /##|bb$|^[BE]#|^[CF]b/;

/** A note of a chord or scale, with display names. */
export interface SpelledTone {
  pitchClass: number;
  noteName: string;
  degree: string | null;
}

export function getDefaultRootName(pitchClass: number): string {
  return DEFAULT_ROOT_NAMES[getPitchClass(pitchClass)]!;
}

export function getIntervalPitchClass(interval: string): number {
  return getTonalInterval(interval).chroma;
}

/** Returns the display degree of a tonal interval: "3m" gives "♭3". */
export function formatDegree(interval: string): string {
  const { alt, num } = getTonalInterval(interval);
  return formatAlteration(alt) + num;
}

export function formatAlteration(semitones: number): string {
  return (semitones < 0 ? '♭' : '♯').repeat(Math.abs(semitones));
}

export function spellTone(rootName: string, interval: string): SpelledTone {
  const noteName = transpose(rootName, interval);
  return {
    pitchClass: getNotePitchClass(noteName),
    noteName: formatAccidentals(noteName),
    degree: formatDegree(interval),
  };
}

/** Returns the candidate that spells the fewest notes matching `pattern`; the first wins a tie. */
function selectRootName(
  candidates: readonly string[],
  intervals: readonly string[],
  pattern: RegExp,
): string {
  const counts = candidates.map(
    (rootName) =>
      intervals.filter((interval) => pattern.test(transpose(rootName, interval))).length,
  );
  return candidates[counts.indexOf(Math.min(...counts))]!;
}

function listEnharmonicNames(rootName: string): string[] {
  const pitchClass = getNotePitchClass(rootName);
  return [
    ...new Set([rootName, getAsciiNoteName(pitchClass, false), getAsciiNoteName(pitchClass, true)]),
  ];
}

/** Keeps `rootName` unless an enharmonic root needs fewer double accidentals: A♯ major is B♭. */
export function avoidDoubleAccidentals(rootName: string, intervals: readonly string[]): string {
  return selectRootName(listEnharmonicNames(rootName), intervals, DOUBLE_ACCIDENTAL);
}

/** Returns the ASCII root of a chord or scale that no key spells. */
export function spellRoot(
  pitchClass: number,
  intervals: readonly string[],
  { preferFlats }: SpellingOptions,
): string {
  if (preferFlats !== undefined) {
    return avoidDoubleAccidentals(getAsciiNoteName(pitchClass, preferFlats), intervals);
  }
  const candidates = listEnharmonicNames(getDefaultRootName(pitchClass));
  return selectRootName(candidates, intervals, UNUSUAL_ACCIDENTAL);
}

/** Renames B♯, C♭, E♯, F♭ and double accidentals, keeping the accidental's direction. */
export function simplifyNoteName(noteName: string): string {
  return getAsciiNoteName(getNotePitchClass(noteName), noteName.endsWith('b'));
}
