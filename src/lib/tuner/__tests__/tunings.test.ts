import { STANDARD_TUNING } from '@fretside/core';

import {
  convertMidiToNote,
  convertNoteToMidi,
  hasHighTension,
  parseTuningName,
  PRESET_TUNINGS,
  tuningSchema,
} from '../tunings';

it('defines each preset by its offsets from standard tuning', () => {
  const offsets = PRESET_TUNINGS.map(({ id, notes }) => [
    id,
    notes.map((note, stringIndex) => convertNoteToMidi(note) - STANDARD_TUNING[stringIndex]!),
  ]);
  expect(Object.fromEntries(offsets)).toEqual({
    standard: [0, 0, 0, 0, 0, 0],
    dropD: [-2, 0, 0, 0, 0, 0],
    dadgad: [-2, 0, 0, 0, -2, -2],
    openG: [-2, -2, 0, 0, 0, -2],
    openD: [-2, 0, 0, -1, -2, -2],
    halfStepDown: [-1, -1, -1, -1, -1, -1],
  });
});

it('converts between notes and MIDI numbers from D2 to A4', () => {
  for (let midi = 38; midi <= 69; midi++)
    expect(convertNoteToMidi(convertMidiToNote(midi))).toBe(midi);
  expect(() => convertNoteToMidi('C2')).toThrow(RangeError);
});

it.each([
  ['  Open   E\n', { name: 'Open E' }],
  ['<b>{{name}}</b> 🎸', { name: '<b>{{name}}</b> 🎸' }],
  ['   ', { error: 'empty' }],
  ['x'.repeat(31), { error: 'tooLong' }],
  [' drop  d', { error: 'duplicate' }],
])('parses the name %j', (text, expected) => {
  expect(parseTuningName(text, ['Drop D'])).toEqual(expected);
});

it.each([
  ['five strings', ['E2', 'A2', 'D3', 'G3', 'B3']],
  ['a note below the range', ['C2', 'A2', 'D3', 'G3', 'B3', 'E4']],
])('rejects a tuning with %s', (_, notes) => {
  expect(tuningSchema.safeParse({ id: 'id', name: 'Name', notes }).success).toBe(false);
});

it('reports high tension beyond a tone above standard', () => {
  expect(hasHighTension([40, 47, 52, 56, 59, 64])).toBe(false);
  expect(hasHighTension([40, 45, 50, 58, 59, 64])).toBe(true);
});
