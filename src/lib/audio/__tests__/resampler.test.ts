import fc from 'fast-check';

import { createResampler } from '../resampler';

const INPUT_RATES = [8000, 22050, 44100, 48000, 96000];
const OUTPUT_RATE = 16000;

function generateSine(frequencyHz: number, sampleRate: number, durationSeconds = 0.25) {
  return Float32Array.from({ length: Math.round(sampleRate * durationSeconds) }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / sampleRate),
  );
}

function resampleSine(frequencyHz: number, inputRate: number) {
  const input = generateSine(frequencyHz, inputRate);
  return createResampler(inputRate, OUTPUT_RATE).processSamples(input).subarray(-1600);
}

function computeLevelDb(samples: Float32Array) {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10((2 * energy) / samples.length);
}

describe('createResampler', () => {
  it.each(INPUT_RATES)('preserves the level and period of a tone from %i Hz', (inputRate) => {
    const output = resampleSine(1000, inputRate);
    const periodErrors = output
      .subarray(16)
      .map((sample, index) => Math.abs(sample - output[index]!));
    expect(Math.abs(computeLevelDb(output))).toBeLessThan(0.3);
    expect(Math.max(...periodErrors)).toBeLessThan(0.005);
  });

  it.each([44100, 48000])('passes 6.5 kHz and attenuates aliases from %i Hz', (inputRate) => {
    expect(Math.abs(computeLevelDb(resampleSine(6500, inputRate)))).toBeLessThan(0.5);
    for (const frequencyHz of [9200, 11000, 15000, 20000]) {
      expect(computeLevelDb(resampleSine(frequencyHz, inputRate))).toBeLessThan(-53);
    }
  });

  it('gives the same output for any division into chunks', () => {
    const chunkLengths = fc.array(fc.nat(500), { maxLength: 20 });
    fc.assert(
      fc.property(fc.constantFrom(...INPUT_RATES), chunkLengths, (inputRate, lengths) => {
        const input = generateSine(440, inputRate, 0.1);
        const expected = createResampler(inputRate, OUTPUT_RATE).processSamples(input);
        const resampler = createResampler(inputRate, OUTPUT_RATE);
        let offset = 0;
        const output = [...lengths, input.length].flatMap((length) => [
          ...resampler.processSamples(input.subarray(offset, (offset += length))),
        ]);
        expect(Math.abs(output.length - OUTPUT_RATE / 10)).toBeLessThanOrEqual(1);
        const errors = expected
          .subarray(0, -1)
          .map((value, index) => Math.abs(value - output[index]!));
        expect(Math.max(...errors)).toBeLessThan(1e-5);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('returns the input when the rates are equal', () => {
    const input = generateSine(440, OUTPUT_RATE);
    expect(createResampler(OUTPUT_RATE, OUTPUT_RATE).processSamples(input)).toBe(input);
  });

  it('recovers from a non-finite sample', () => {
    const resampler = createResampler(44100, OUTPUT_RATE);
    resampler.processSamples(Float32Array.of(0, NaN, Infinity, 0));
    const output = resampler.processSamples(generateSine(440, 44100));
    expect(output.subarray(2).every(Number.isFinite)).toBe(true);
  });

  it.each([0, -1, NaN, Infinity])('rejects the rate %d', (sampleRate) => {
    expect(() => createResampler(sampleRate, OUTPUT_RATE)).toThrow('inputRate');
    expect(() => createResampler(OUTPUT_RATE, sampleRate)).toThrow('outputRate');
  });
});
