/** Covers the guitar's audible range at half the synthesis cost of 48 kHz. */
export const PLAYBACK_SAMPLE_RATE = 24_000;
export const INT16_FULL_SCALE = 32_767;

/** Rendered mono audio. */
export interface Clip {
  samples: Int16Array;
  sampleRate: number;
  /** The start of each step, ascending: a string of a strum, a step of a sequence, or a slot. */
  onsetSeconds: number[];
}

export function toSampleCount(seconds: number): number {
  return Math.round(seconds * PLAYBACK_SAMPLE_RATE);
}

/** Returns the index of the last onset at or before `positionSeconds`, or null if there is none. */
export function findStepIndex(onsetSeconds: readonly number[], positionSeconds: number) {
  const stepCount = onsetSeconds.filter((onset) => onset <= positionSeconds).length;
  return stepCount === 0 ? null : stepCount - 1;
}
