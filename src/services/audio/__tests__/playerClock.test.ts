import { createPlayerClock } from '../playerClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function readFrames(readClock, frameCount) {
  return Array.from({ length: frameCount }, () => {
    jest.advanceTimersByTime(16);
    return readClock();
  });
}

test('a steady player is read about four times a second and followed on every frame', () => {
  const getPositionSeconds = jest.fn(() => performance.now() / 1000);
  const positions = readFrames(createPlayerClock({ getPositionSeconds }), 625);
  expect(getPositionSeconds.mock.calls.length).toBeLessThan(45);
  expect(positions[400]).toBeCloseTo(401 * 0.016, 6);
});

test('a player that has not started holds the position', () => {
  const positions = readFrames(createPlayerClock({ getPositionSeconds: () => 0 }), 60);
  expect(Math.max(...positions)).toBe(0);
});

test('jitter in the native position never moves the clock back', () => {
  let readCount = 0;
  const getPositionSeconds = () => performance.now() / 1000 + (readCount++ % 3) * 0.012;
  const positions = readFrames(createPlayerClock({ getPositionSeconds }), 300);
  expect(positions).toEqual([...positions].sort((left, right) => left - right));
});

test('the position wraps with the loop between two reads', () => {
  const getPositionSeconds = () => (performance.now() / 1000) % 1.1;
  const positions = readFrames(createPlayerClock({ getPositionSeconds }, 1.1), 70);
  expect(positions[69]).toBeCloseTo(0.02, 6);
});
