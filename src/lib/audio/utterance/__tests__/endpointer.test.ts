import fc from 'fast-check';

import { createEndpointer } from '../endpointer';

/** Takes runs of [probability, stepCount], and returns the ranges that they end. */
function findRanges(...runs) {
  const endpointer = createEndpointer();
  return runs
    .flatMap(([probability, stepCount]) => Array(stepCount).fill(probability))
    .map((probability) => endpointer.processProbability(probability))
    .filter(Boolean);
}

it('pads an utterance by 8 steps on each side', () => {
  expect(findRanges([0, 20], [1, 10], [0, 30])).toEqual([{ startStep: 12, endStep: 38 }]);
});

it('keeps a pause of 0.8 s within one utterance', () => {
  expect(findRanges([1, 10], [0, 20], [1, 10], [0, 30])).toHaveLength(1);
});

it('discards a confident burst of 0.08 s', () => {
  expect(findRanges([1, 2], [0, 30])).toEqual([]);
});

it('discards activity that is never confident', () => {
  expect(findRanges([0.8, 100], [0, 30])).toEqual([]);
});

it('returns ordered, disjoint ranges of at most 60 s', () => {
  const run = fc.tuple(fc.constantFrom(0, 0.8, 1), fc.oneof(fc.nat(30), fc.nat(1600)));
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      let previousEndStep = 0;
      for (const { startStep, endStep } of findRanges(...runs)) {
        expect(startStep).toBeGreaterThanOrEqual(previousEndStep);
        expect(endStep).toBeGreaterThan(startStep);
        expect(endStep - startStep).toBeLessThanOrEqual(1500);
        previousEndStep = endStep;
      }
    }),
    { seed: 1 },
  );
});
