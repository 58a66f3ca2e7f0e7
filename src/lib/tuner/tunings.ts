import { getAsciiNoteName, getOctave, STANDARD_TUNING, STRING_COUNT } from '@fretside/core';
import * as z from 'zod';

/** D2, the lowest note that the pitch tracker reads. */
export const MIN_STRING_MIDI = 38;
/** A4, which covers high-strung tunings. */
export const MAX_STRING_MIDI = 69;
export const MAX_TUNING_NAME_LENGTH = 30;
export const MAX_CUSTOM_TUNING_COUNT = 50;
/** Common open tunings raise a string by at most a tone. More needs a lighter string. */
const MAX_SAFE_RAISE_SEMITONES = 2;

/** Notes are in scientific pitch notation with sharps, lowest string first. */
export const PRESET_TUNINGS = [
  { id: 'standard', notes: ['E2', 'A2', 'D3', 'G3', 'B3', 'E4'] },
  { id: 'dropD', notes: ['D2', 'A2', 'D3', 'G3', 'B3', 'E4'] },
  { id: 'dadgad', notes: ['D2', 'A2', 'D3', 'G3', 'A3', 'D4'] },
  { id: 'openG', notes: ['D2', 'G2', 'D3', 'G3', 'B3', 'D4'] },
  { id: 'openD', notes: ['D2', 'A2', 'D3', 'F#3', 'A3', 'D4'] },
  { id: 'halfStepDown', notes: ['D#2', 'G#2', 'C#3', 'F#3', 'A#3', 'D#4'] },
] as const;

export function convertMidiToNote(midi: number): string {
  return `${getAsciiNoteName(midi, false)}${getOctave(midi)}`;
}

const STRING_NOTES = Array.from({ length: MAX_STRING_MIDI - MIN_STRING_MIDI + 1 }, (_, index) =>
  convertMidiToNote(MIN_STRING_MIDI + index),
);

export function convertNoteToMidi(note: string): number {
  const index = STRING_NOTES.indexOf(note);
  if (index === -1) throw new RangeError(`note must be D2-A4 spelled with sharps, got "${note}"`);
  return MIN_STRING_MIDI + index;
}

const tuningNameSchema = z
  .string()
  .overwrite((name) => name.normalize().replace(/\s+/g, ' ').trim())
  .min(1)
  .max(MAX_TUNING_NAME_LENGTH);

export const tuningSchema = z.object({
  id: z.string().min(1),
  name: tuningNameSchema,
  notes: z.array(z.enum(STRING_NOTES)).length(STRING_COUNT).readonly(),
});

export type Tuning = z.infer<typeof tuningSchema>;

export type TuningNameError = 'empty' | 'tooLong' | 'duplicate';

/** Cleans a typed name, and compares it with the names of the other tunings, ignoring case. */
export function parseTuningName(
  text: string,
  otherNames: readonly string[],
): { name: string } | { error: TuningNameError } {
  const result = tuningNameSchema.safeParse(text);
  if (!result.success) {
    return { error: result.error.issues[0]?.code === 'too_big' ? 'tooLong' : 'empty' };
  }
  const name = result.data;
  const isDuplicate = otherNames.some(
    (otherName) => otherName.toLowerCase() === name.toLowerCase(),
  );
  return isDuplicate ? { error: 'duplicate' } : { name };
}

/** Returns whether any string is tuned higher than a standard set safely goes. */
export function hasHighTension(stringMidis: readonly number[]): boolean {
  return stringMidis.some(
    (midi, stringIndex) => midi - STANDARD_TUNING[stringIndex]! > MAX_SAFE_RAISE_SEMITONES,
  );
}
