import { resolveDiagram } from '@fretside/core';

import { listFollowUps } from '../followUps';

const listQuestions = (type, params) =>
  listFollowUps(resolveDiagram({ type, params })).map(({ question }) => question);

test.each([
  ['chord_voicing', { voicingId: 'C_x-3-5-5-5-3' }, 'Is there an easier way to play C?'],
  ['caged', { root: 'F#', quality: 'minor', shape: 'E' }, 'Show me F♯ minor triads'],
  [
    'triad',
    { root: 'A', quality: 'minor', stringSet: 'GBE', inversion: 'root' },
    'Show me the full Am chord',
  ],
  ['power_chord', { root: 'G', rootString: 'sixth' }, 'Show me the full G chord'],
  ['scale', { root: 'A', scale: 'dorian', position: 1 }, 'Give me a progression in A minor'],
  ['note_map', { notes: ['Bb'] }, 'Show me the B♭ major scale'],
  [
    'progression',
    { root: 'G', mode: 'major', degrees: ['I', 'V'] },
    'What can I solo with in G major?',
  ],
  ['strum', { pattern: 'D-DU-UDU' }, 'Is there an easier strumming pattern?'],
  ['circle_of_fifths', { root: 'E', mode: 'minor' }, 'Give me a progression in E minor'],
])('a %s card suggests a question about its subject', (type, params, expectedQuestion) => {
  expect(listQuestions(type, params)).toContain(expectedQuestion);
});

test('a beginner shape suggests no easier one', () => {
  expect(listQuestions('chord_voicing', { voicingId: 'C_x-3-2-0-1-0' })).toEqual([
    'Show me C major triads',
    'Where else can I play C?',
  ]);
});
