import { MAX_FRET } from '@fretside/core';
import fc from 'fast-check';

import { createNeckGeometry, expandFretRange, getScrollOffset, WHOLE_NECK } from '../neckGeometry';

const PARAMETERS = { seed: 1, numRuns: 300 };
const fretArbitrary = fc.integer({ min: 0, max: MAX_FRET });
const rangeArbitrary = fc
  .tuple(fretArbitrary, fretArbitrary)
  .map((frets) => ({ firstFret: Math.min(...frets), lastFret: Math.max(...frets) }));
const frameArbitrary = fc.record({
  width: fc.integer({ min: 80, max: 2000 }),
  height: fc.integer({ min: 30, max: 500 }),
  fretRange: rangeArbitrary,
  hasOpenColumn: fc.boolean(),
  hasFretNumbers: fc.boolean(),
  isMirrored: fc.boolean(),
});

test('every marker in view lies inside the frame', () => {
  fc.assert(
    fc.property(frameArbitrary, (frame) => {
      const { frets, markerRadius, getFretX, getStringY } = createNeckGeometry(frame);
      const xs = (frame.hasOpenColumn ? [0, ...frets] : frets).map(getFretX);
      expect(Math.min(...xs, getStringY(5)) - markerRadius).toBeGreaterThanOrEqual(-1e-9);
      expect(Math.max(...xs) + markerRadius).toBeLessThanOrEqual(frame.width + 1e-9);
      expect(getStringY(0) + markerRadius).toBeLessThanOrEqual(frame.height);
    }),
    PARAMETERS,
  );
});

test('mirroring reflects the frets and keeps the strings', () => {
  fc.assert(
    fc.property(frameArbitrary, fretArbitrary, (frame, fret) => {
      const plain = createNeckGeometry({ ...frame, isMirrored: false });
      const mirrored = createNeckGeometry({ ...frame, isMirrored: true });
      expect(mirrored.getFretX(fret)).toBeCloseTo(frame.width - plain.getFretX(fret));
      expect(mirrored.getStringY(5)).toBeLessThan(mirrored.getStringY(0));
    }),
    PARAMETERS,
  );
});

test('an expanded range holds the range, has enough frets and stays on the neck', () => {
  fc.assert(
    fc.property(rangeArbitrary, fc.integer({ min: 1, max: 40 }), (range, fretCount) => {
      const { firstFret, lastFret } = expandFretRange(range, fretCount);
      expect(firstFret).toBeGreaterThanOrEqual(0);
      expect(firstFret).toBeLessThanOrEqual(range.firstFret);
      expect(lastFret).toBeGreaterThanOrEqual(range.lastFret);
      expect(lastFret).toBeLessThanOrEqual(MAX_FRET);
      expect(lastFret - Math.max(firstFret, 1) + 1).toBeGreaterThanOrEqual(
        Math.min(fretCount, MAX_FRET),
      );
    }),
    PARAMETERS,
  );
});

test('the scroll offset brings the first fret of a range into view', () => {
  const frame = {
    width: 1200,
    height: 250,
    fretRange: WHOLE_NECK,
    hasOpenColumn: true,
    hasFretNumbers: true,
  };
  fc.assert(
    fc.property(rangeArbitrary, fc.boolean(), (range, isMirrored) => {
      const geometry = createNeckGeometry({ ...frame, isMirrored });
      const x = geometry.getFretX(range.firstFret) - getScrollOffset(geometry, range, 304);
      expect(x).toBeGreaterThan(0);
      expect(x).toBeLessThan(304);
    }),
    PARAMETERS,
  );
});
