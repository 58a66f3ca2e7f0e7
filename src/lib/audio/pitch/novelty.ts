import type { ComplexSpectrum, SpectrumAnalyzer } from './spectrum';

const MIN_NOVELTY = 0.05;
/** The prediction error that decay, beating and drift cause, relative to the amplitude. */
const PREDICTION_TOLERANCE = 0.4;

export type NoveltyMeter = {
  /** Compares the `windowLength` samples from `onsetIndex` with the two windows before them. */
  measureOnset(samples: Float32Array, onsetIndex: number, windowLength: number): void;
  /** Returns the fraction of a bin's amplitude that the measured onset contributed; 1 without one. */
  getNovelty(bin: number): number;
};

/**
 * Separates a pluck from strings that still ring, and from hum. A steady partial advances by the
 * same phase in each window, so the two windows before the onset predict it, and the prediction
 * error is what the pluck added (Bello et al., "On the use of phase and energy for musical onset
 * detection in the complex domain", 2004). Unlike magnitude subtraction, this keeps the partials
 * of a string that is plucked again, because the pluck resets their phase.
 */
export function createNoveltyMeter(analyzer: SpectrumAnalyzer, binCount: number): NoveltyMeter {
  const createSpectrum = () => ({
    real: new Float64Array(binCount),
    imaginary: new Float64Array(binCount),
  });
  const earliest = createSpectrum();
  const before = createSpectrum();
  const after = createSpectrum();

  function storeSpectrum(
    samples: Float32Array,
    start: number,
    length: number,
    target: ComplexSpectrum,
  ): void {
    const { real, imaginary } = analyzer.computeSpectrum(samples.subarray(start, start + length));
    target.real.set(real.subarray(0, binCount));
    target.imaginary.set(imaginary.subarray(0, binCount));
  }

  return {
    measureOnset(samples, onsetIndex, windowLength) {
      storeSpectrum(samples, onsetIndex - 2 * windowLength, windowLength, earliest);
      storeSpectrum(samples, onsetIndex - windowLength, windowLength, before);
      storeSpectrum(samples, onsetIndex, windowLength, after);
    },
    getNovelty(bin) {
      const amplitudeBefore = getAmplitude(before, bin);
      const predictedPhase = 2 * getPhase(before, bin) - getPhase(earliest, bin);
      const predictionError = Math.hypot(
        after.real[bin]! - amplitudeBefore * Math.cos(predictedPhase),
        after.imaginary[bin]! - amplitudeBefore * Math.sin(predictedPhase),
      );
      const novelty =
        (predictionError - PREDICTION_TOLERANCE * amplitudeBefore) / getAmplitude(after, bin);
      return Number.isFinite(novelty) ? Math.min(1, Math.max(MIN_NOVELTY, novelty)) : 1;
    },
  };
}

function getAmplitude({ real, imaginary }: ComplexSpectrum, bin: number): number {
  return Math.hypot(real[bin]!, imaginary[bin]!);
}

function getPhase({ real, imaginary }: ComplexSpectrum, bin: number): number {
  return Math.atan2(imaginary[bin]!, real[bin]!);
}
