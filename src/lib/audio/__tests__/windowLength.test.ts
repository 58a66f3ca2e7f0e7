import { getWindowSeconds } from '../pitch/windowLength';

test.each([
  ['never reaches back before the onset', 0.06, null, 0.06],
  ['is long until there is a reading', 0.2, null, 0.16],
  ['stays long for a reading that may be a low E an octave high', 0.2, 164.8, 0.16],
  ['leaves out the attack of a high note', 0.2, 329.6, 0.1],
  ['covers the later half of a ringing note', 0.4, 82.4, 0.2],
  ['stops growing', 5, 82.4, 0.24],
])('the window %s', (_, secondsSinceOnset, previousHz, expectedSeconds) => {
  expect(getWindowSeconds(secondsSinceOnset, previousHz)).toBe(expectedSeconds);
});
