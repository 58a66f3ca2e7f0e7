import { clampBpm, createTapTempo, METRONOME_TEMPO_RANGE } from '../tempo';

function addTaps(timesMs) {
  const tapTempo = createTapTempo();
  return timesMs.map((timeMs) => tapTempo.addTap(timeMs));
}

test('the second tap gives a tempo', () => {
  expect(addTaps([0, 500])).toEqual([null, 120]);
});

test('one missed tap does not change the tempo', () => {
  expect(addTaps([0, 500, 1000, 1500, 2500]).at(-1)).toBe(120);
});

test('only the last four intervals count', () => {
  expect(addTaps([0, 1000, 2000, 3000, 4000, 4400, 4800, 5200]).at(-1)).toBe(150);
});

test('a pause of more than 2.5 s starts a new series', () => {
  expect(addTaps([0, 500, 1000, 3501, 4501])).toEqual([null, 120, 120, null, 60]);
});

test('the slowest tempo can be tapped', () => {
  expect(addTaps([0, 2000]).at(-1)).toBe(30);
});

test.each([
  [89.6, 90],
  [12, 30],
  [900, 300],
])('clampBpm(%d) is %d', (bpm, expectedBpm) => {
  expect(clampBpm(bpm, METRONOME_TEMPO_RANGE)).toBe(expectedBpm);
});
