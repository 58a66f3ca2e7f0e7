import { RECORDING_SAMPLE_RATE as SAMPLE_RATE } from '@fretside/core';

export const convertToSampleCount = (seconds: number) => Math.round(seconds * SAMPLE_RATE);
export const convertToGain = (decibels: number) => 10 ** (decibels / 20);

/** Never 0, so that it can be a divisor. */
export function computeRms(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  return Math.sqrt(energy / Math.max(1, samples.length)) + 1e-9;
}

export function generateSamples(length: number, getSample: (index: number) => number) {
  const samples = new Float32Array(length);
  for (let index = 0; index < length; index++) samples[index] = getSample(index);
  return samples;
}

/** Adds `source` to `target` from index `offset`, truncated at the end of `target`. */
export function mixSamples(target: Float32Array, source: Float32Array, offset: number, gain = 1) {
  const length = Math.min(source.length, target.length - offset);
  for (let index = 0; index < length; index++) target[offset + index]! += gain * source[index]!;
}

export function scaleSamples(samples: Float32Array, gain: number): void {
  for (let index = 0; index < samples.length; index++) samples[index]! *= gain;
}

/** Applies linear fades in place. */
export function applyFades(samples: Float32Array, inSeconds: number, outSeconds: number): void {
  const inLength = Math.min(samples.length, convertToSampleCount(inSeconds));
  const outLength = Math.min(samples.length, convertToSampleCount(outSeconds));
  for (let index = 0; index < inLength; index++) samples[index]! *= index / inLength;
  for (let index = 0; index < outLength; index++) {
    samples[samples.length - 1 - index]! *= index / outLength;
  }
}

const PITCH_UPDATE_INTERVAL = 32;

/**
 * Plays `source` at a variable speed, with Catmull-Rom interpolation. `getSemitones` maps output
 * time in seconds to the transposition. The result is shorter than `maxLength` if `source` ends.
 */
export function transposeSamples(
  source: Float32Array,
  maxLength: number,
  getSemitones: (seconds: number) => number,
): Float32Array {
  const output = new Float32Array(maxLength);
  let speed = 1;
  let index = 0;
  for (let position = 1; index < maxLength && position < source.length - 2; index++) {
    if (index % PITCH_UPDATE_INTERVAL === 0) speed = 2 ** (getSemitones(index / SAMPLE_RATE) / 12);
    const sourceIndex = position | 0;
    const fraction = position - sourceIndex;
    const previous = source[sourceIndex - 1]!;
    const current = source[sourceIndex]!;
    const next = source[sourceIndex + 1]!;
    const cubic = source[sourceIndex + 2]! - previous + 3 * (current - next);
    const quadratic = previous + next - 2 * current - cubic;
    output[index] =
      current + 0.5 * fraction * (next - previous + fraction * (quadratic + fraction * cubic));
    position += speed;
  }
  return output.subarray(0, index);
}

type Filter = {
  type: 'lowPass' | 'highPass' | 'peak';
  frequencyHz: number;
  quality?: number;
  gainDb?: number;
};

/** Applies a biquad filter from the Audio EQ Cookbook in place. */
export function applyFilter(samples: Float32Array, filter: Filter): void {
  const { type, frequencyHz, quality = Math.SQRT1_2, gainDb = 0 } = filter;
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const cosine = Math.cos(angle);
  const alpha = Math.sin(angle) / (2 * quality);
  const amplitude = convertToGain(gainDb / 2);
  const numerator = {
    lowPass: [(1 - cosine) / 2, 1 - cosine, (1 - cosine) / 2],
    highPass: [(1 + cosine) / 2, -1 - cosine, (1 + cosine) / 2],
    peak: [1 + alpha * amplitude, -2 * cosine, 1 - alpha * amplitude],
  }[type];
  const a0 = 1 + alpha / amplitude;
  const a1 = (-2 * cosine) / a0;
  const a2 = (1 - alpha / amplitude) / a0;
  const b0 = numerator[0]! / a0;
  const b1 = numerator[1]! / a0;
  const b2 = numerator[2]! / a0;
  let state1 = 0;
  let state2 = 0;
  for (let index = 0; index < samples.length; index++) {
    // The offset keeps the state out of the subnormal range, where arithmetic is slow.
    const input = samples[index]! + 1e-15;
    const output = b0 * input + state1;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    samples[index] = output;
  }
}
