import { transpose } from '@tonaljs/pitch-distance';
import { note as getTonalNote } from '@tonaljs/pitch-note';

import type { ProgressionMode } from '../progressions/types';
import { getAsciiNoteName, type SpellingOptions } from './notes';
import { listScaleIntervals } from './scales';
import { getDefaultRootName } from './spelling';

/** Fifths between a mode's tonic and the major key of the same signature. */
const MODE_FIFTHS: Record<ProgressionMode, number> = {
  major: 0,
  mixolydian: 1,
  dorian: 2,
  minor: 3,
};
const SHARP_ORDER = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];

export function listModeIntervals(mode: ProgressionMode): string[] {
  return listScaleIntervals(mode === 'minor' ? 'natural_minor' : mode);
}

/** Positive counts sharps, negative counts flats. */
export function getAccidentalCount(tonicName: string, mode: ProgressionMode): number {
  const fifthsFromC = getTonalNote(tonicName).coord[0] ?? 0;
  return fifthsFromC - MODE_FIFTHS[mode];
}

/** Returns the ASCII notes of a key signature in the order that they are written. */
export function listSignatureNotes(accidentalCount: number): string[] {
  return accidentalCount >= 0
    ? SHARP_ORDER.slice(0, accidentalCount).map((letter) => `${letter}#`)
    : SHARP_ORDER.slice(accidentalCount)
        .reverse()
        .map((letter) => `${letter}b`);
}

/** Returns the ASCII tonic with the shorter signature; the preference decides F♯ against G♭. */
export function spellTonic(
  pitchClass: number,
  mode: ProgressionMode,
  { preferFlats }: SpellingOptions = {},
): string {
  const sharpName = getAsciiNoteName(pitchClass, false);
  const flatName = getAsciiNoteName(pitchClass, true);
  const difference =
    Math.abs(getAccidentalCount(sharpName, mode)) - Math.abs(getAccidentalCount(flatName, mode));
  if (difference !== 0) return difference < 0 ? sharpName : flatName;
  if (preferFlats === undefined) return getDefaultRootName(pitchClass);
  return preferFlats ? flatName : sharpName;
}

export function getRelativeTonic(tonicName: string, mode: 'major' | 'minor'): string {
  return transpose(tonicName, mode === 'major' ? '6M' : '3m');
}
