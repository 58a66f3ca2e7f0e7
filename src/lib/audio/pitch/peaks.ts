import type { NoveltyMeter } from './novelty';
import { FFT_LENGTH } from './spectrum';

const MIN_PARTIAL_HZ = 25;
const MAX_PARTIAL_HZ = 3000;
/** Relative to the strongest peak. */
const MIN_RELATIVE_AMPLITUDE = 0.015;
const NOISE_BAND_BIN_COUNT = 80;
const NOISE_QUANTILE = 0.3;
/** Minimum power ratio of a peak to the noise floor. */
const MIN_PEAK_SNR = 16;
/**
 * Power scaling that minimizes the bias of parabolic interpolation under a Hann window (Werner and
 * Germain, "Sinusoidal parameter estimation using quadratic interpolation around power-scaled
 * magnitude spectrum peaks", 2016).
 */
const INTERPOLATION_EXPONENT = 0.23;

export type Peak = {
  frequencyHz: number;
  /** Power ratio to the local noise floor. */
  snr: number;
  /** The part of the amplitude that is attributed to the latest pluck. */
  novelAmplitude: number;
  /** The evidence that the peak contributes to a harmonic series. */
  weight: number;
};

/** The first `count` entries of `items` are valid, by ascending frequency. */
export type PeakList = { readonly items: readonly Peak[]; count: number };

export type PeakFinder = {
  /** The required length of `spectrum`. */
  readonly binCount: number;
  /** Returns the sinusoids of `spectrum`. The next call overwrites the result. */
  findPeaks(
    spectrum: Float64Array,
    noveltyMeter: NoveltyMeter,
    windowLength: number,
    minAmplitude: number,
  ): PeakList;
};

export function createPeakFinder(sampleRate: number): PeakFinder {
  const binHz = sampleRate / FFT_LENGTH;
  const binCount = Math.min(
    Math.ceil(MAX_PARTIAL_HZ / binHz) + NOISE_BAND_BIN_COUNT,
    FFT_LENGTH / 2,
  );
  const noiseBand = new Float64Array(NOISE_BAND_BIN_COUNT);
  const items = Array.from({ length: Math.ceil(binCount / 3) }, () => ({
    frequencyHz: 0,
    snr: 0,
    novelAmplitude: 0,
    weight: 0,
  }));
  const peaks = { items, count: 0 };

  function computeNoiseFloor(spectrum: Float64Array, start: number, end: number): number {
    const band = noiseBand.subarray(0, end - start);
    band.set(spectrum.subarray(start, end));
    return band.sort()[Math.floor(NOISE_QUANTILE * band.length)]!;
  }

  /** Uses the higher of the floors on either side, so that sloping noise yields no peaks. */
  function computeSnr(spectrum: Float64Array, bin: number): number {
    const lowerStart = Math.max(0, bin - NOISE_BAND_BIN_COUNT);
    const amplitude = spectrum[bin]!;
    // Counting rejects most noise maxima at a fraction of the cost of sorting.
    const quietCount = countBelow(spectrum, lowerStart, bin, amplitude / Math.sqrt(MIN_PEAK_SNR));
    if (quietCount <= NOISE_QUANTILE * (bin - lowerStart)) return 0;
    const noiseFloor = Math.max(
      computeNoiseFloor(spectrum, lowerStart, bin),
      computeNoiseFloor(spectrum, bin, bin + NOISE_BAND_BIN_COUNT),
    );
    return (amplitude / noiseFloor) ** 2;
  }

  return {
    binCount,
    findPeaks(spectrum, noveltyMeter, windowLength, minAmplitude) {
      const mainLobeRadius = Math.round((2 * FFT_LENGTH) / windowLength);
      const maxAmplitude = findMaximum(spectrum, 0, binCount);
      const threshold = Math.max(minAmplitude, MIN_RELATIVE_AMPLITUDE * maxAmplitude);
      const endBin = binCount - NOISE_BAND_BIN_COUNT;
      peaks.count = 0;
      for (let bin = Math.floor(MIN_PARTIAL_HZ / binHz); bin < endBin; bin++) {
        const amplitude = spectrum[bin]!;
        const isLocalMaximum =
          amplitude > threshold &&
          amplitude > spectrum[bin - 1]! &&
          amplitude >= spectrum[bin + 1]!;
        if (!isLocalMaximum) continue;
        const lobeStart = Math.max(0, bin - mainLobeRadius);
        if (findMaximum(spectrum, lobeStart, bin + mainLobeRadius + 1) > amplitude) continue;
        const snr = computeSnr(spectrum, bin);
        if (snr < MIN_PEAK_SNR) continue;

        const peak = items[peaks.count++]!;
        peak.frequencyHz = interpolatePeakBin(spectrum, bin) * binHz;
        peak.snr = snr;
        peak.novelAmplitude = amplitude * noveltyMeter.getNovelty(bin);
        // The weight compresses the amplitude, and is halved at the detection threshold.
        peak.weight = Math.sqrt(peak.novelAmplitude) * (1 - (0.5 * MIN_PEAK_SNR) / snr);
        bin += mainLobeRadius;
      }
      return peaks;
    },
  };
}

function findMaximum(values: Float64Array, start: number, end: number): number {
  let maximum = 0;
  for (let index = start; index < end; index++) {
    if (values[index]! > maximum) maximum = values[index]!;
  }
  return maximum;
}

function countBelow(values: Float64Array, start: number, end: number, limit: number): number {
  let count = 0;
  for (let index = start; index < end; index++) {
    if (values[index]! <= limit) count++;
  }
  return count;
}

function interpolatePeakBin(spectrum: Float64Array, bin: number): number {
  const lower = (spectrum[bin - 1]! / spectrum[bin]!) ** INTERPOLATION_EXPONENT - 1;
  const upper = (spectrum[bin + 1]! / spectrum[bin]!) ** INTERPOLATION_EXPONENT - 1;
  return bin + (lower - upper) / (2 * (lower + upper));
}
