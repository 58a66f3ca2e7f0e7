import { getVoicing, resolveVoicing } from '@fretside/core';

import { describeDiagram, getDiagramCaption } from '../diagramText';

test.each([
  ['C_x-3-2-0-1-0', 'Open · Easy'],
  ['F_x-x-3-2-1-1', 'Four strings · Easy'],
  ['Fm_x-x-3-1-1-1', 'Four strings · Barre'],
  ['F_1-3-3-2-1-1', 'E shape · Barre'],
  ['F_x-x-3-5-6-5', 'D shape · Medium'],
  ['F_x-x-10-10-10-8', 'Fret 8 · Medium'],
])('the caption of %s is "%s"', (voicingId, expectedCaption) => {
  expect(getDiagramCaption(resolveVoicing(getVoicing(voicingId)))).toBe(expectedCaption);
});

test('the description of a chord gives each string with its fret and finger', () => {
  expect(describeDiagram(resolveVoicing(getVoicing('C_x-3-2-0-1-0')))).toBe(
    'C. Open, Easy. Low E string, muted. A string, fret 3, finger 3. D string, fret 2, finger 2. ' +
      'G string, open. B string, fret 1, finger 1. High E string, open',
  );
});
