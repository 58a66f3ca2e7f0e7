import type { RealFft } from '../fft';
import { createRealFft } from '../fft';

/** The FFT length of the spectrum in which peaks are found. */
export const FFT_LENGTH = 2048;

export type ComplexSpectrum = Pick<RealFft, 'real' | 'imaginary'>;

export type SpectrumAnalyzer = {
  /**
   * Returns the spectrum of the Hann-windowed `samples`, zero-padded to `fftLength`. A sinusoid
   * peaks at its own amplitude for any `samples.length`. The next call overwrites the result.
   */
  computeSpectrum(samples: Float32Array): ComplexSpectrum;
};

export function createSpectrumAnalyzer(fftLength: number): SpectrumAnalyzer {
  const fft = createRealFft(fftLength);
  const frame = new Float64Array(fftLength);

  return {
    computeSpectrum(samples) {
      applyHannWindow(samples, frame);
      fft.transform(frame);
      return fft;
    },
  };
}

/** Writes the magnitudes of the lowest `amplitudes.length` bins. */
export function computeAmplitudes(
  { real, imaginary }: ComplexSpectrum,
  amplitudes: Float64Array,
): void {
  const { sqrt } = Math;
  for (let bin = 0, { length } = amplitudes; bin < length; bin++) {
    const binReal = real[bin]!;
    const binImaginary = imaginary[bin]!;
    amplitudes[bin] = sqrt(binReal * binReal + binImaginary * binImaginary);
  }
}

/** The window length varies, so its cosine comes from the Chebyshev recurrence and not a table. */
function applyHannWindow(samples: Float32Array, frame: Float64Array): void {
  const { length } = samples;
  const scale = 2 / length;
  const multiplier = 2 * Math.cos((2 * Math.PI) / length);
  let cosine = scale * Math.cos(Math.PI / length);
  let previousCosine = cosine;
  for (let lower = 0, upper = length - 1; lower <= upper; lower++, upper--) {
    const weight = scale - cosine;
    frame[lower] = weight * samples[lower]!;
    frame[upper] = weight * samples[upper]!;
    const nextCosine = multiplier * cosine - previousCosine;
    previousCosine = cosine;
    cosine = nextCosine;
  }
  frame.fill(0, length);
}
