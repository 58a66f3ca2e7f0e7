import { INT16_FULL_SCALE } from './clip';

/** Samples up to this magnitude pass unchanged. Loops test it inline, since a call costs more. */
export const LIMITER_KNEE = Math.round(0.75 * INT16_FULL_SCALE);
const LIMITER_RANGE = 0.97 * INT16_FULL_SCALE - LIMITER_KNEE;

/** Bends a sample beyond `LIMITER_KNEE` smoothly towards 97% of full scale. */
export function limitPeak(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_KNEE;
  return Math.sign(sample) * (LIMITER_KNEE + LIMITER_RANGE * Math.tanh(excess / LIMITER_RANGE));
}

/** Adds `source` to `output` from `startIndex` on, without clipping. What does not fit is dropped. */
export function mixInto(output: Int16Array, source: Int16Array, startIndex: number): void {
  const target = output.subarray(startIndex, startIndex + source.length);
  const sampleCount = target.length;
  const knee = LIMITER_KNEE;
  for (let index = 0; index < sampleCount; index++) {
    const sum = target[index]! + source[index]!;
    target[index] = sum > knee || sum < -knee ? limitPeak(sum) : sum;
  }
}
