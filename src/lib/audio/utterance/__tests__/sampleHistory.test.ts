import fc from 'fast-check';

import { createSampleHistory } from '../sampleHistory';

const CAPACITY = 16;

it('returns the latest samples after any sequence of chunks', () => {
  fc.assert(
    fc.property(fc.array(fc.int8Array({ maxLength: 40 })), fc.nat(CAPACITY), (chunks, length) => {
      const history = createSampleHistory(CAPACITY);
      for (const chunk of chunks) history.appendSamples(Float32Array.from(chunk));
      const stream = chunks.flatMap((chunk) => [...chunk]);
      const startIndex = Math.max(0, stream.length - length);

      expect([...history.copySamples(startIndex, stream.length)]).toEqual(stream.slice(startIndex));
    }),
    { seed: 1 },
  );
});

it.each([
  ['overwritten', 3, 10],
  ['not yet received', 10, 21],
])('rejects a range that is %s', (_, startIndex, endIndex) => {
  const history = createSampleHistory(CAPACITY);
  history.appendSamples(new Float32Array(20));

  expect(() => history.copySamples(startIndex, endIndex)).toThrow(RangeError);
});
