import { getProgression, listProgressions, resolveProgression } from '@fretside/core';

import { arrangeProgression, getStrumPosition } from '@/lib/audio/strumTimeline';

import { findBarIndex, findNextChange, listChartBars, listChartRows } from '../chart';

const resolveById = (id) => resolveProgression(getProgression(id));

test('the chart puts every beat of every progression in the bar that the transport reports', () => {
  for (const progression of listProgressions()) {
    const resolved = resolveProgression(progression);
    const bars = listChartBars(resolved);
    for (let beat = 0; beat < bars.length * parseInt(progression.timeSig, 10); beat++) {
      const { chordIndex, barIndex } = getStrumPosition(arrangeProgression(resolved), beat);
      expect(findBarIndex(bars, chordIndex)).toBe(barIndex);
    }
  }
});

test('a row has four bars, or two where its chords would not fit', () => {
  const bars = listChartBars(resolveById('uptown-coat-check'));
  expect(listChartRows(bars, 6).map((row) => row.length)).toEqual([4, 4, 4]);
  expect(listChartRows(bars, 5).map((row) => row.length)).toEqual([4, 4, 2, 2]);
});

test('the next chord skips repeated bars, and counts them', () => {
  const change = findNextChange(resolveById('screen-door-twelve'), 1, true);
  expect(change).toMatchObject({ chord: { name: 'A7' }, barCount: 3 });
});

test('the first chord follows the last only when looping', () => {
  const resolved = resolveById('rooftop-laundry-day');
  expect(findNextChange(resolved, 3, true).chord.name).toBe('G');
  expect(findNextChange(resolved, 3, false)).toEqual({ chord: null, barCount: 1 });
});

test('a chord held across the loop counts the bars on both sides', () => {
  const change = findNextChange(resolveById('overpass-heat-shimmer'), 3, true);
  expect(change).toMatchObject({ chord: { name: 'Cadd9' }, barCount: 2 });
});
