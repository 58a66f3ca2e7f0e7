import { createResampler, type Resampler } from '../resampler';

/** The resampler's passband at this rate includes the highest partial that is analysed, 3 kHz. */
const MIN_OUTPUT_RATE = 7300;
const FIRST_STAGE_FACTOR = 3;
/** From this rate, only sound above 11 kHz aliases in the first stage, and by -24 dB at most. */
const MIN_FIRST_STAGE_RATE = 44_100;
/** The first stage's five taps overlap the next output's by this many samples. */
const OVERLAP_LENGTH = 2;

export type Decimator = Resampler & { outputRate: number };

/** Divides `inputRate` by an integer, to 7.3-8 kHz for the usual rates. */
export function createDecimator(inputRate: number): Decimator {
  // A short FIR stage leaves a third of the samples to the resampler's more expensive filter.
  const firstStage = inputRate >= MIN_FIRST_STAGE_RATE ? createFirstStage() : null;
  const intermediateRate = firstStage ? inputRate / FIRST_STAGE_FACTOR : inputRate;
  const outputRate = intermediateRate / Math.floor(intermediateRate / MIN_OUTPUT_RATE);
  const resampler = createResampler(intermediateRate, outputRate);
  return {
    outputRate,
    processSamples: (samples) =>
      resampler.processSamples(firstStage?.processSamples(samples) ?? samples),
  };
}

function createFirstStage(): Resampler {
  let buffer = new Float32Array(OVERLAP_LENGTH);
  /** `buffer` starts with this many earlier input samples, which the next output needs. */
  let carriedCount = OVERLAP_LENGTH;
  let output = new Float32Array(0);

  return {
    processSamples(samples) {
      const length = carriedCount + samples.length;
      if (buffer.length < length) {
        const carried = buffer.subarray(0, carriedCount);
        buffer = new Float32Array(length + FIRST_STAGE_FACTOR);
        buffer.set(carried);
        output = new Float32Array(Math.ceil(buffer.length / FIRST_STAGE_FACTOR));
      }
      buffer.set(samples, carriedCount);
      const result = output.subarray(0, Math.floor((length - OVERLAP_LENGTH) / FIRST_STAGE_FACTOR));
      applyTriangularFilter(buffer, result);
      const consumedCount = FIRST_STAGE_FACTOR * result.length;
      buffer.copyWithin(0, consumedCount, length);
      carriedCount = length - consumedCount;
      return result;
    },
  };
}

/** Computes every third output of the filter with the taps (1, 2, 3, 2, 1) / 9. */
function applyTriangularFilter(input: Float32Array, output: Float32Array): void {
  let first = input[0]!;
  let second = input[1]!;
  for (let index = 0, center = 2, { length } = output; index < length; index++, center += 3) {
    const fourth = input[center + 1]!;
    const fifth = input[center + 2]!;
    output[index] = (first + fifth + 2 * (second + fourth) + 3 * input[center]!) / 9;
    first = fourth;
    second = fifth;
  }
}
