import fc from 'fast-check';

import { createRealFft } from '../fft';

function computeDftBin(samples: Float64Array, bin: number) {
  const angleStep = (-2 * Math.PI * bin) / samples.length;
  return {
    real: samples.reduce((sum, sample, index) => sum + sample * Math.cos(angleStep * index), 0),
    imaginary: samples.reduce(
      (sum, sample, index) => sum + sample * Math.sin(angleStep * index),
      0,
    ),
  };
}

describe('createRealFft', () => {
  it.each([8, 16, 32, 64, 512, 1024])('equals the direct DFT at length %i', (length) => {
    const fft = createRealFft(length);
    const signal = fc.float64Array({
      min: -1,
      max: 1,
      noNaN: true,
      minLength: length,
      maxLength: length,
    });
    fc.assert(
      fc.property(signal, (samples) => {
        fft.transform(samples);
        const errors = Array.from(fft.real, (real, bin) => {
          const expected = computeDftBin(samples, bin);
          return Math.hypot(real - expected.real, fft.imaginary[bin]! - expected.imaginary);
        });
        expect(errors).toHaveLength(length / 2 + 1);
        expect(Math.max(...errors)).toBeLessThan(1e-9);
      }),
      { seed: 1, numRuns: 3 },
    );
  });

  it.each([0, 4, 100, NaN])('rejects length %d', (length) => {
    expect(() => createRealFft(length)).toThrow(RangeError);
  });

  it('rejects input of another length', () => {
    expect(() => createRealFft(16).transform(new Float32Array(8))).toThrow('must be 16, got 8');
  });
});
