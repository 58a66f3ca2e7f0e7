import { getPitchClass } from './notes';

/** Open strings as MIDI numbers; index 0 is the low E. */
export const STANDARD_TUNING: readonly number[] = [40, 45, 50, 55, 59, 64];
export const STRING_COUNT = 6;
export const MAX_FRET = 24;
export const MUTED_FRET = -1;

export function getFretMidi(stringIndex: number, fret: number): number {
  const openMidi = STANDARD_TUNING[stringIndex];
  if (openMidi === undefined) throw new RangeError(`stringIndex must be 0-5, got ${stringIndex}`);
  return openMidi + fret;
}

/** Returns the fret, 0-11, of a pitch class on a string. */
export function getLowestFret(stringIndex: number, pitchClass: number): number {
  return getPitchClass(pitchClass - getFretMidi(stringIndex, 0));
}

/** Returns the MIDI numbers of the strings that are not muted, in string order. */
export function listSoundingMidis(frets: readonly number[]): number[] {
  return frets.flatMap((fret, stringIndex) =>
    fret === MUTED_FRET ? [] : [getFretMidi(stringIndex, fret)],
  );
}

export function assertValidFrets(frets: readonly number[]): void {
  const isValid =
    frets.length === STRING_COUNT &&
    frets.every((fret) => Number.isInteger(fret) && fret >= MUTED_FRET && fret <= MAX_FRET);
  if (!isValid) {
    throw new RangeError(`frets must be 6 integers from -1 to 24, got [${frets.join(', ')}]`);
  }
}
