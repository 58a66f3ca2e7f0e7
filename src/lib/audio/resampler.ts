export type Resampler = {
  /**
   * Returns the output samples that `samples` completes, for a chunk of any length. The result is
   * valid until the next call: copy it to keep it.
   */
  processSamples(samples: Float32Array): Float32Array;
};

/**
 * Analog prototype of a 6th-order elliptic low-pass with its passband edge at 1: 0.2 dB of ripple,
 * and 54 dB of attenuation from 1.37. The values are those of `scipy.signal.ellipap(6, 0.2, 54)`.
 */
const ELLIPTIC_SECTIONS = [
  { poleFrequency: 0.5583477, poleQuality: 0.6467391, zeroFrequency: 4.4637015 },
  { poleFrequency: 0.8730358, poleQuality: 1.888154, zeroFrequency: 1.7737983 },
  { poleFrequency: 1.0276754, poleQuality: 8.0970036, zeroFrequency: 1.4002106 },
] as const;

/** Passband edge as a fraction of the output rate. Aliases of the transition band fall above it. */
const PASSBAND_FRACTION = 0.43;
/** Samples of the previous chunk that cubic interpolation needs. */
const HISTORY_LENGTH = 3;
/** A smaller filter state is flushed to zero, since subnormal arithmetic is slow. */
const MIN_STATE_MAGNITUDE = 1e-20;

/**
 * Creates a streaming sample rate converter: an anti-aliasing IIR filter, then cubic interpolation.
 * Without a JIT this costs a fraction of an equally steep FIR filter. The phase response is not
 * linear, which affects neither pitch nor speech analysis.
 */
export function createResampler(inputRate: number, outputRate: number): Resampler {
  assertSampleRate('inputRate', inputRate);
  assertSampleRate('outputRate', outputRate);
  if (inputRate === outputRate) return { processSamples: (samples) => samples };

  const step = inputRate / outputRate;
  const applyLowPass = step > 1 ? createLowPass(PASSBAND_FRACTION / step) : null;
  let filtered = new Float32Array(HISTORY_LENGTH);
  let output = new Float32Array(0);
  /** Fractional index in `filtered` of the next output sample. */
  let position = 1;

  return {
    processSamples(samples) {
      const inputCount = samples.length;
      if (filtered.length < HISTORY_LENGTH + inputCount) {
        const history = filtered.subarray(0, HISTORY_LENGTH);
        filtered = new Float32Array(HISTORY_LENGTH + inputCount);
        filtered.set(history);
        output = new Float32Array(Math.ceil(inputCount / step) + 1);
      }
      if (applyLowPass) applyLowPass(samples, filtered.subarray(HISTORY_LENGTH));
      else filtered.set(samples, HISTORY_LENGTH);

      const outputCount = Math.max(0, Math.ceil((inputCount + 1 - position) / step));
      const result = output.subarray(0, outputCount);
      if (Number.isInteger(step)) decimateSamples(filtered, position, step, result);
      else interpolateSamples(filtered, position, step, result);
      position = Math.max(1, position + outputCount * step - inputCount);
      filtered.copyWithin(0, inputCount, inputCount + HISTORY_LENGTH);
      return result;
    },
  };
}

function assertSampleRate(name: string, sampleRate: number): void {
  if (!Number.isFinite(sampleRate) || sampleRate <= 0) {
    throw new RangeError(`${name} must be a positive number of Hz, got ${sampleRate}`);
  }
}

/** Returns a stateful filter. `edgeFrequency` is the passband edge in cycles per input sample. */
function createLowPass(edgeFrequency: number) {
  const warpedEdge = Math.tan(Math.PI * edgeFrequency);
  const sectionA = designSection(ELLIPTIC_SECTIONS[0], warpedEdge);
  const sectionB = designSection(ELLIPTIC_SECTIONS[1], warpedEdge);
  const sectionC = designSection(ELLIPTIC_SECTIONS[2], warpedEdge);
  const state = new Float64Array(6);

  // The three direct form II sections share one loop over local variables, for interpreter speed.
  return (input: Float32Array, output: Float32Array): void => {
    const gain = sectionA.gain * sectionB.gain * sectionC.gain;
    const { feedback1: feedbackA1, feedback2: feedbackA2, feedforward: feedforwardA } = sectionA;
    const { feedback1: feedbackB1, feedback2: feedbackB2, feedforward: feedforwardB } = sectionB;
    const { feedback1: feedbackC1, feedback2: feedbackC2, feedforward: feedforwardC } = sectionC;
    let [stateA1 = 0, stateA2 = 0, stateB1 = 0, stateB2 = 0, stateC1 = 0, stateC2 = 0] = state;
    for (let index = 0, { length } = input; index < length; index++) {
      const valueA = gain * input[index]! - feedbackA1 * stateA1 - feedbackA2 * stateA2;
      const outputA = valueA + feedforwardA * stateA1 + stateA2;
      const valueB = outputA - feedbackB1 * stateB1 - feedbackB2 * stateB2;
      const outputB = valueB + feedforwardB * stateB1 + stateB2;
      const valueC = outputB - feedbackC1 * stateC1 - feedbackC2 * stateC2;
      output[index] = valueC + feedforwardC * stateC1 + stateC2;
      stateA2 = stateA1;
      stateA1 = valueA;
      stateB2 = stateB1;
      stateB1 = valueB;
      stateC2 = stateC1;
      stateC1 = valueC;
    }
    state.set([stateA1, stateA2, stateB1, stateB2, stateC1, stateC2]);
    // A non-finite input sample would otherwise remain in the feedback path indefinitely.
    const magnitude = Math.hypot(...state);
    if (!Number.isFinite(magnitude) || magnitude < MIN_STATE_MAGNITUDE) state.fill(0);
  };
}

/** Bilinear transform of one analog section, with unit gain at 0 Hz. */
function designSection(section: (typeof ELLIPTIC_SECTIONS)[number], warpedEdge: number) {
  const pole = section.poleFrequency * warpedEdge;
  const zero = section.zeroFrequency * warpedEdge;
  const damping = pole / section.poleQuality;
  const normalization = 1 + damping + pole ** 2;
  const feedback1 = (2 * (pole ** 2 - 1)) / normalization;
  const feedback2 = (1 - damping + pole ** 2) / normalization;
  const feedforward = (2 * (zero ** 2 - 1)) / (zero ** 2 + 1);
  const gain = (1 + feedback1 + feedback2) / (2 + feedforward);
  return { feedback1, feedback2, feedforward, gain };
}

function decimateSamples(input: Float32Array, start: number, step: number, output: Float32Array) {
  for (let index = 0, { length } = output; index < length; index++) {
    output[index] = input[start + index * step]!;
  }
}

/** Catmull-Rom interpolation of `input` at `start`, `start` + `step`, and so on. */
function interpolateSamples(
  input: Float32Array,
  start: number,
  step: number,
  output: Float32Array,
) {
  // Rounding can move the final position onto the next sample, whose neighbours are not buffered.
  const maxInputIndex = input.length - HISTORY_LENGTH;
  for (let index = 0, { length } = output; index < length; index++) {
    const position = start + index * step;
    const inputIndex = position < maxInputIndex ? position | 0 : maxInputIndex;
    const fraction = position - inputIndex;
    const previous = input[inputIndex - 1]!;
    const current = input[inputIndex]!;
    const next = input[inputIndex + 1]!;
    const cubic = input[inputIndex + 2]! - previous + 3 * (current - next);
    const quadratic = previous + next - 2 * current - cubic;
    const linear = next - previous;
    output[index] = current + 0.5 * fraction * (linear + fraction * (quadratic + fraction * cubic));
  }
}
