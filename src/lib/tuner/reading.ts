import { convertMidiToFrequency } from '@fretside/core';

export const IN_TUNE_CENTS = 5;
/** Above the 200 cents from E down to D, which several tunings ask for. */
const FAR_SHARP_CENTS = 250;

export type TuningStatus = 'flat' | 'inTune' | 'sharp' | 'farSharp';

/** The values have the display's precision, so that a steady note gives equal readings. */
export interface TunerReading {
  frequencyHz: number;
  /** The nearest note, which need not be the target. */
  noteMidi: number;
  /** The offset from the nearest note, a whole number from -50 to 50. */
  noteCents: number;
  targetMidi: number;
  targetCents: number;
  status: TuningStatus;
}

/** Describes the fractional MIDI number `midi` against the nearest note and a string's target. */
export function createReading(midi: number, targetMidi: number): TunerReading {
  const noteMidi = Math.round(midi);
  const targetCents = 100 * (midi - targetMidi);
  return {
    frequencyHz: roundToTenth(convertMidiToFrequency(midi)),
    noteMidi,
    noteCents: Math.round(100 * (midi - noteMidi)) || 0,
    targetMidi,
    targetCents: roundToTenth(targetCents),
    // The status uses the rounded offset, so that it always agrees with the displayed number.
    status: getTuningStatus(Math.round(targetCents)),
  };
}

function roundToTenth(value: number): number {
  return Math.round(10 * value) / 10 || 0;
}

function getTuningStatus(targetCents: number): TuningStatus {
  if (targetCents < -IN_TUNE_CENTS) return 'flat';
  if (targetCents <= IN_TUNE_CENTS) return 'inTune';
  return targetCents < FAR_SHARP_CENTS ? 'sharp' : 'farSharp';
}
