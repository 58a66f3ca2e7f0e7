import { getSectorBox, MIN_TOUCHABLE_CIRCLE_SIZE } from '../circleGeometry';

test.each(['major', 'minor'])('a %s key is a 44-point target on the smallest circle', (mode) => {
  const { width, height } = getSectorBox({ keyIndex: 0, mode }, MIN_TOUCHABLE_CIRCLE_SIZE / 2);

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('the fourth key is at three o’clock, rotated by a quarter turn', () => {
  const { x, y, rotationDegrees } = getSectorBox({ keyIndex: 3, mode: 'major' }, 100);

  expect(x).toBeGreaterThan(0);
  expect(y).toBeCloseTo(0);
  expect(rotationDegrees).toBe(90);
});
