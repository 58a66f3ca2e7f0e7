import { RECORDING_SAMPLE_RATE } from '@fretside/core';

import { createRealFft } from '../fft';

const FRAME_LENGTH = 1024;
const HOP_LENGTH = 320;
/** FFT bins of the band boundaries, 156-6875 Hz. The upper edge of a band is exclusive. */
const BAND_EDGES = [10, 18, 26, 35, 45, 57, 72, 91, 115, 145, 183, 231, 300, 440];
const FRAMES_PER_STEP = 2;
const FEATURES_PER_FRAME_BAND = 7;

/** A step is the interval between two classifications. */
export const STEP_LENGTH = FRAMES_PER_STEP * HOP_LENGTH;
export const STEP_SECONDS = STEP_LENGTH / RECORDING_SAMPLE_RATE;
export const BAND_COUNT = BAND_EDGES.length - 1;
export const FEATURES_PER_BAND = FRAMES_PER_STEP * FEATURES_PER_FRAME_BAND;
export const FEATURE_COUNT = BAND_COUNT * FEATURES_PER_BAND;

/** Keeps logarithms and ratios finite in digital silence; 25 dB below 16-bit quantization noise. */
const POWER_FLOOR = 1e-10;
const REFERENCE_LEVEL_RATE = 0.02;
const BACKGROUND_ATTACK_RATE = 0.1;
const BACKGROUND_RELEASE_RATE = 0.4;

const HANN_WINDOW = Float64Array.from(
  { length: FRAME_LENGTH },
  (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / FRAME_LENGTH),
);

/**
 * Returns a function that takes 16 kHz chunks of any length and calls `onStep` after every
 * STEP_LENGTH samples. `features` is indexed by band, frame and feature, and is reused.
 * The network is trained on these exact values, so any change requires retraining.
 */
export function createFeatureExtractor(onStep: (features: Float64Array) => void) {
  const analyzeFrame = createFrameAnalyzer();
  const frame = new Float32Array(FRAME_LENGTH);
  const features = new Float64Array(FEATURE_COUNT);
  let filledLength = FRAME_LENGTH - HOP_LENGTH;
  let frameIndexInStep = 0;

  return (samples: Float32Array): void => {
    for (let offset = 0; offset < samples.length;) {
      const copyLength = Math.min(FRAME_LENGTH - filledLength, samples.length - offset);
      frame.set(samples.subarray(offset, offset + copyLength), filledLength);
      offset += copyLength;
      filledLength += copyLength;
      if (filledLength < FRAME_LENGTH) return;

      analyzeFrame(frame, features.subarray(frameIndexInStep * FEATURES_PER_FRAME_BAND));
      frame.copyWithin(0, HOP_LENGTH);
      filledLength -= HOP_LENGTH;
      frameIndexInStep = (frameIndexInStep + 1) % FRAMES_PER_STEP;
      if (frameIndexInStep === 0) onStep(features);
    }
  };
}

const createBins = () => new Float64Array(FRAME_LENGTH / 2);

/** Per-bin values that are carried from one frame to the next. */
function createSpectrumState() {
  return {
    magnitudes: createBins(),
    previousMagnitudes: createBins(),
    olderMagnitudes: createBins(),
    backgroundMagnitudes: createBins(),
    /** The phase of the previous frame, as unit phasors. */
    phaseReals: createBins(),
    phaseImaginaries: createBins(),
    /** The phase difference between the previous two frames, as unit phasors. */
    advanceReals: createBins(),
    advanceImaginaries: createBins(),
  };
}

type SpectrumState = ReturnType<typeof createSpectrumState>;

/** Returns a function that writes one frame's features, FEATURES_PER_BAND apart for each band. */
function createFrameAnalyzer() {
  const fft = createRealFft(FRAME_LENGTH);
  const windowedFrame = new Float64Array(FRAME_LENGTH);
  const state = createSpectrumState();
  const bandLevels = new Float64Array(BAND_COUNT);
  let referenceLevel = 0;
  let frameCount = 0;

  return (frame: Float32Array, output: Float64Array): void => {
    applyWindow(frame, HANN_WINDOW, windowedFrame);
    fft.transform(windowedFrame);
    const { real, imaginary } = fft;
    // One non-finite sample would otherwise remain in the recurrent state indefinitely.
    if (!Number.isFinite(real[0])) {
      real.fill(0);
      imaginary.fill(0);
    }
    updateMagnitudes(real, imaginary, state);

    let levelSum = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      bandLevels[band] = analyzeBand(real, imaginary, state, band, output);
      levelSum += bandLevels[band]!;
    }
    // Levels are relative to a moving average, so that microphone gain has no effect.
    const rate = Math.max(REFERENCE_LEVEL_RATE, 1 / ++frameCount);
    referenceLevel += rate * (levelSum / BAND_COUNT - referenceLevel);
    for (let band = 0; band < BAND_COUNT; band++) {
      const relativeLevel = bandLevels[band]! - referenceLevel;
      output[band * FEATURES_PER_BAND] = 0.7 * Math.max(-5, Math.min(5, relativeLevel));
    }
  };
}

function applyWindow(frame: Float32Array, window: Float64Array, output: Float64Array): void {
  for (let index = 0, { length } = frame; index < length; index++) {
    output[index] = frame[index]! * window[index]!;
  }
}

function updateMagnitudes(real: Float64Array, imaginary: Float64Array, state: SpectrumState): void {
  const { sqrt } = Math;
  const magnitudes = state.olderMagnitudes;
  state.olderMagnitudes = state.previousMagnitudes;
  state.previousMagnitudes = state.magnitudes;
  state.magnitudes = magnitudes;
  // The spectral slope needs one more bin on each side of the bands.
  for (let bin = BAND_EDGES[0]! - 1, lastBin = BAND_EDGES[BAND_COUNT]!; bin <= lastBin; bin++) {
    const binReal = real[bin]!;
    const binImaginary = imaginary[bin]!;
    magnitudes[bin] = sqrt(binReal * binReal + binImaginary * binImaginary + POWER_FLOOR);
  }
}

/**
 * Writes features 1-6 of `band` and returns its log level. A plucked string has partials of
 * constant frequency that only decay; the partials of a voice glide, rise and fall. The constants
 * scale each feature to about zero mean and unit variance.
 */
function analyzeBand(
  real: Float64Array,
  imaginary: Float64Array,
  state: SpectrumState,
  band: number,
  output: Float64Array,
): number {
  const { log } = Math;
  const { magnitudes, previousMagnitudes, olderMagnitudes, backgroundMagnitudes } = state;
  const { phaseReals, phaseImaginaries, advanceReals, advanceImaginaries } = state;
  const startBin = BAND_EDGES[band]!;
  const endBin = BAND_EDGES[band + 1]!;
  let total = 0;
  let logTotal = 0;
  let phaseStability = 0;
  let rise = 0;
  let fall = 0;
  let novelty = 0;
  let glide = 0;
  let slopeEnergy = POWER_FLOOR;
  // Sums of the current and previous magnitudes at `bin` - 1 and `bin`.
  let lowerSum = magnitudes[startBin - 1]! + previousMagnitudes[startBin - 1]!;
  let centerSum = magnitudes[startBin]! + previousMagnitudes[startBin]!;

  for (let bin = startBin; bin < endBin; bin++) {
    const magnitude = magnitudes[bin]!;
    total += magnitude;
    logTotal += log(magnitude);

    // The cosine of the second difference of phase is 1 for a partial of constant frequency.
    const phaseReal = real[bin]! / magnitude;
    const phaseImaginary = imaginary[bin]! / magnitude;
    const previousReal = phaseReals[bin]!;
    const previousImaginary = phaseImaginaries[bin]!;
    const advanceReal = phaseReal * previousReal + phaseImaginary * previousImaginary;
    const advanceImaginary = phaseImaginary * previousReal - phaseReal * previousImaginary;
    phaseStability +=
      magnitude * (advanceReal * advanceReals[bin]! + advanceImaginary * advanceImaginaries[bin]!);
    phaseReals[bin] = phaseReal;
    phaseImaginaries[bin] = phaseImaginary;
    advanceReals[bin] = advanceReal;
    advanceImaginaries[bin] = advanceImaginary;

    const change = magnitude - olderMagnitudes[bin]!;
    if (change > 0) rise += change;
    else fall -= change;

    const background = backgroundMagnitudes[bin]!;
    const excess = magnitude - background;
    if (excess > 0) {
      novelty += excess;
      backgroundMagnitudes[bin] = background + BACKGROUND_ATTACK_RATE * excess;
    } else {
      backgroundMagnitudes[bin] = background + BACKGROUND_RELEASE_RATE * excess;
    }

    // Least-squares shift of the magnitude spectrum along the frequency axis.
    const upperSum = magnitudes[bin + 1]! + previousMagnitudes[bin + 1]!;
    const slope = upperSum - lowerSum;
    glide -= slope * (magnitude - previousMagnitudes[bin]!);
    slopeEnergy += slope * slope;
    lowerSum = centerSum;
    centerSum = upperSum;
  }

  const binCount = endBin - startBin;
  const level = log(total / binCount);
  const offset = band * FEATURES_PER_BAND;
  output[offset + 1] = 3 * (level - logTotal / binCount) - 1;
  output[offset + 2] = log(1 - phaseStability / total + 0.01) + 1;
  output[offset + 3] = log(rise / total + 0.02) + 2;
  output[offset + 4] = log(Math.min(fall / total, 5) + 0.02) + 2;
  output[offset + 5] = (4 * novelty) / total - 1;
  output[offset + 6] = Math.asinh((40 * glide) / slopeEnergy);
  return level;
}
