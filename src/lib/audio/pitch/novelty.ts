import { clamp } from '@/lib/clamp';

import { type ComplexSpectrum, createSpectrumAnalyzer, FFT_LENGTH } from './spectrum';

/** Novelty is constant across a peak's main lobe, so half the frequency resolution suffices. */
export const MAX_NOVELTY_WINDOW_LENGTH = FFT_LENGTH / 2;
const MIN_NOVELTY = 0.05;
/** The prediction error that decay, beating and drift cause, relative to the amplitude. */
const PREDICTION_TOLERANCE = 0.4;

export type NoveltyMeter = {
  /** Compares the `windowLength` samples from `onsetIndex` with the two windows before them. */
  measureOnset(samples: Float32Array, onsetIndex: number, windowLength: number): void;
  /** Returns the fraction of a peak's amplitude that the measured onset contributed; 1 without one. */
  getNovelty(peakBin: number): number;
};

/**
 * Separates a pluck from strings that still ring, and from hum. A steady partial advances by the
 * same phase in each window, so the two windows before the onset predict it, and the prediction
 * error is what the pluck added (Bello et al., "On the use of phase and energy for musical onset
 * detection in the complex domain", 2004). Unlike magnitude subtraction, this keeps the partials
 * of a string that is plucked again, because the pluck resets their phase.
 */
export function createNoveltyMeter(): NoveltyMeter {
  const analyzer = createSpectrumAnalyzer(MAX_NOVELTY_WINDOW_LENGTH);
  const binCount = MAX_NOVELTY_WINDOW_LENGTH / 2 + 1;
  const createSpectrum = () => ({
    real: new Float64Array(binCount),
    imaginary: new Float64Array(binCount),
  });
  const earliestSpectrum = createSpectrum();
  const preOnsetSpectrum = createSpectrum();
  const postOnsetSpectrum = createSpectrum();

  function storeSpectrum(
    samples: Float32Array,
    start: number,
    length: number,
    target: ComplexSpectrum,
  ): void {
    const { real, imaginary } = analyzer.computeSpectrum(samples.subarray(start, start + length));
    target.real.set(real);
    target.imaginary.set(imaginary);
  }

  return {
    measureOnset(samples, onsetIndex, windowLength) {
      storeSpectrum(samples, onsetIndex - 2 * windowLength, windowLength, earliestSpectrum);
      storeSpectrum(samples, onsetIndex - windowLength, windowLength, preOnsetSpectrum);
      storeSpectrum(samples, onsetIndex, windowLength, postOnsetSpectrum);
    },
    getNovelty(peakBin) {
      const bin = Math.round((peakBin * MAX_NOVELTY_WINDOW_LENGTH) / FFT_LENGTH);
      const amplitudeBefore = getAmplitude(preOnsetSpectrum, bin);
      const predictedPhase = 2 * getPhase(preOnsetSpectrum, bin) - getPhase(earliestSpectrum, bin);
      const predictionError = Math.hypot(
        postOnsetSpectrum.real[bin]! - amplitudeBefore * Math.cos(predictedPhase),
        postOnsetSpectrum.imaginary[bin]! - amplitudeBefore * Math.sin(predictedPhase),
      );
      const novelty =
        (predictionError - PREDICTION_TOLERANCE * amplitudeBefore) /
        getAmplitude(postOnsetSpectrum, bin);
      return Number.isFinite(novelty) ? clamp(novelty, MIN_NOVELTY, 1) : 1;
    },
  };
}

function getAmplitude({ real, imaginary }: ComplexSpectrum, bin: number): number {
  return Math.hypot(real[bin]!, imaginary[bin]!);
}

function getPhase({ real, imaginary }: ComplexSpectrum, bin: number): number {
  return Math.atan2(imaginary[bin]!, real[bin]!);
}
