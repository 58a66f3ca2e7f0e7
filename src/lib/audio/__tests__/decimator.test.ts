import fc from 'fast-check';

import { generateWhiteNoise } from '../../../../test/support/tones';
import { createDecimator } from '../pitch/decimator';

it.each([
  [16_000, 8000],
  [44_100, 7350],
  [48_000, 8000],
])(
  'decimates %i Hz to %i Hz, identically for any division into chunks',
  (inputRate, outputRate) => {
    const input = generateWhiteNoise(inputRate / 50, 0.5);
    const expected = [...createDecimator(inputRate).processSamples(input)];
    expect(expected).toHaveLength(outputRate / 50);
    fc.assert(
      fc.property(fc.array(fc.nat(50), { maxLength: 20 }), (chunkLengths) => {
        const decimator = createDecimator(inputRate);
        let offset = 0;
        const output = [...chunkLengths, input.length].flatMap((length) => [
          ...decimator.processSamples(input.subarray(offset, (offset += length))),
        ]);
        expect(output).toEqual(expected);
      }),
      { seed: 1, numRuns: 30 },
    );
  },
);
