import {
  convertMidiToFrequency,
  formatAccidentals,
  formatNoteName,
  getOctave,
  listRootNames,
  parseNoteName,
} from '..';

test.each([
  ['c#', 'C#'],
  [' C♯ ', 'C#'],
  ['c sharp', 'C#'],
  ['B-flat', 'Bb'],
  ['bb', 'Bb'],
  ['E♭', 'Eb'],
  ['b', 'B'],
  ['F natural', 'F'],
  ['H', null],
  ['', null],
  ['Cm', null],
  ['C##', null],
])('parseNoteName reads "%s" as %s', (text, expectedName) => {
  expect(parseNoteName(text)).toBe(expectedName);
});

test.each([
  ['Bb blues', 'B♭ blues'],
  ['F#m7b5', 'F♯m7♭5'],
  ['Ebm/Gb', 'E♭m/G♭'],
  ['Absus4', 'A♭sus4'],
  ['Bbb', 'B♭♭'],
  ['bVII', '♭VII'],
  ['biii', '♭iii'],
  ['A big barre', 'A big barre'],
])('formatAccidentals writes "%s" as "%s"', (text, expectedText) => {
  expect(formatAccidentals(text)).toBe(expectedText);
});

test('formatNoteName follows the preference for MIDI numbers and pitch classes', () => {
  expect([formatNoteName(61, false), formatNoteName(1, true), formatNoteName(64, true)]).toEqual([
    'C♯',
    'D♭',
    'E',
  ]);
});

test('the low E string is E2 at 82.41 Hz', () => {
  expect(getOctave(40)).toBe(2);
  expect(convertMidiToFrequency(40)).toBeCloseTo(82.41, 2);
});

test('listRootNames is indexed by pitch class', () => {
  expect([listRootNames(false)[10], listRootNames(true)[10]]).toEqual(['A#', 'Bb']);
});
