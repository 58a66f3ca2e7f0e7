import { listProgressions, resolveProgression } from '@fretside/core';

import {
  containsNote,
  convertMidiToHz,
  findOnsets,
  measureAmplitude,
  measurePeak,
} from '../../../../test/support/audioAnalysis';
import { getMeter, getSecondsPerBeat } from '../meter';
import { renderStrumLoop, renderStrumPattern } from '../strumPattern';
import { arrangeProgression, getPassBeatCount, getStrumPosition } from '../strumTimeline';

const TWO_CHORDS = {
  chords: [
    { midiNotes: [69], beats: 4 },
    { midiNotes: [72], beats: 4 },
  ],
  pattern: 'D-DU-UDU',
  timeSignature: '4/4',
  bpm: 60,
  feel: 'straight',
};

function listOnsetSeconds({ samples, sampleRate }) {
  return findOnsets(samples).map((onset) => onset / sampleRate);
}

/** Sums the fundamentals of the notes that only `midiNotes` has. */
function measureOwnNotes(clip, midiNotes, otherNotes, startSeconds, durationSeconds) {
  const isShared = (midiNote) =>
    otherNotes.some((otherNote) => [0, 12, 19, 24, 28].includes(midiNote - otherNote));
  return midiNotes
    .filter((midiNote) => !isShared(midiNote))
    .map((note) => measureAmplitude(clip, convertMidiToHz(note), startSeconds, durationSeconds))
    .reduce((sum, amplitude) => sum + amplitude, 0);
}

describe.each(listProgressions())('$title', (progression) => {
  const arrangement = arrangeProgression(resolveProgression(progression));

  test('sounds the displayed chord at every beat', async () => {
    const slowArrangement = { ...arrangement, bpm: 40, isClickMuted: true };
    const clip = await renderStrumLoop(slowArrangement, 1);
    const secondsPerBeat = getSecondsPerBeat(40, getMeter(arrangement.timeSignature));
    const distinctChords = [...new Set(arrangement.chords.map((chord) => chord.midiNotes.join()))];

    for (let beat = 0; beat < getPassBeatCount(arrangement); beat++) {
      const { midiNotes } = arrangement.chords[getStrumPosition(arrangement, beat).chordIndex];
      const window = [beat * secondsPerBeat + 0.05, 0.4];
      for (const otherNotes of distinctChords.map((key) => key.split(',').map(Number))) {
        const foreignLevel = measureOwnNotes(clip, otherNotes, midiNotes, ...window);
        expect(foreignLevel).toBeLessThan(0.02);
      }
    }
    expect(measurePeak(clip.samples)).toBeGreaterThan(0.3);
  });

  test('does not clip at the fastest tempo, with the click', async () => {
    const { samples } = await renderStrumLoop({ ...arrangement, bpm: 220 }, 1);
    expect(measurePeak(samples)).toBeLessThan(0.97);
  });
});

test('the count-in clicks once, also when the click is muted', async () => {
  const clip = await renderStrumPattern(
    { ...TWO_CHORDS, isGuitarMuted: true, isClickMuted: true },
    { hasCountIn: true, passCount: 2 },
  );
  expect(listOnsetSeconds(clip)).toEqual([0, 1, 2, 3]);
});

test('with the guitar muted, each click is within one sample of its time', async () => {
  const arrangement = { ...TWO_CHORDS, bpm: 97, isGuitarMuted: true };
  const clip = await renderStrumLoop(arrangement, 10);
  const errors = [...findOnsets(clip.samples), clip.samples.length].map((onset, beat) =>
    Math.abs(onset - (beat * 60 * clip.sampleRate) / 97),
  );
  expect(errors).toHaveLength(81);
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test.each([
  ['straight', 0.5],
  ['swing', 2 / 3],
])('a %s off-beat sounds and is displayed at %f of the beat', async (feel, expectedBeat) => {
  const arrangement = { ...TWO_CHORDS, pattern: '-U------', feel, isClickMuted: true };
  expect(listOnsetSeconds(await renderStrumPattern(arrangement))[0]).toBeCloseTo(expectedBeat, 3);
  expect(getStrumPosition(arrangement, expectedBeat - 0.01).slotIndex).toBe(0);
  expect(getStrumPosition(arrangement, expectedBeat).slotIndex).toBe(1);
});

test('in 6/8 the tempo counts dotted quarters, and each slot is a beat', async () => {
  const chords = [{ midiNotes: [69], beats: 6 }];
  const arrangement = { ...TWO_CHORDS, chords, timeSignature: '6/8', pattern: 'D-UD-U' };
  const clip = await renderStrumLoop(arrangement, 1);
  expect(clip.samples.length / clip.sampleRate).toBe(2);
  expect(getStrumPosition(arrangement, 4.9)).toMatchObject({ beatIndex: 4, slotIndex: 4 });
});

test('a chord is damped at a change that has no stroke', async () => {
  const clip = await renderStrumPattern({ ...TWO_CHORDS, pattern: '-U-U-U-U', isClickMuted: true });
  expect(measurePeak(clip.samples.subarray(4 * clip.sampleRate, 4.5 * clip.sampleRate))).toBe(0);
});

test('the bass rings on under an upstroke', async () => {
  const chords = [{ midiNotes: [43, 47, 50, 55, 59, 67], beats: 4 }];
  const clip = await renderStrumPattern({ ...TWO_CHORDS, chords, pattern: 'DU------' });
  expect(containsNote(clip, 43, 0.55, 1)).toBe(true);
});

test('the end of a loop continues into its start as one pass continues into the next', async () => {
  const { samples } = await renderStrumLoop(TWO_CHORDS, 1);
  const twoPasses = await renderStrumPattern(TWO_CHORDS, { passCount: 2 });
  const secondPass = twoPasses.samples.subarray(samples.length);
  expect([...samples.subarray(0, 1000)]).toEqual([...secondPass.subarray(0, 1000)]);
});

test('passes of a fractional sample count join without a silent sample', async () => {
  const { samples } = await renderStrumLoop({ ...TWO_CHORDS, bpm: 97 }, 10);
  const lastSamples = Array.from({ length: 10 }, (_, passIndex) =>
    samples.at(Math.round(((passIndex + 1) * 8 * 60 * 24_000) / 97) - 1),
  );
  expect(lastSamples).not.toContain(0);
});

test.each([
  [-4, { isCountIn: true, barIndex: 0, beatIndex: 0, slotIndex: 0, chordIndex: 0 }],
  [-0.5, { isCountIn: true, barIndex: 0, beatIndex: 3, slotIndex: 7, chordIndex: 0 }],
  [0, { isCountIn: false, barIndex: 0, beatIndex: 0, slotIndex: 0, chordIndex: 0 }],
  [5.5, { isCountIn: false, barIndex: 1, beatIndex: 1, slotIndex: 3, chordIndex: 1 }],
  [802, { isCountIn: false, barIndex: 0, beatIndex: 2, slotIndex: 4, chordIndex: 0 }],
])('beat %f is at %j', (beat, expectedPosition) => {
  expect(getStrumPosition(TWO_CHORDS, beat)).toEqual(expectedPosition);
});

test.each([
  [{ pattern: 'DX' }, 'pattern must consist of D, U and -, got "DX"'],
  [{ chords: [] }, 'chords must not be empty'],
  [{ bpm: 0 }, 'bpm must be 30-300, got 0'],
])('%j is refused', async (fields, expectedMessage) => {
  await expect(renderStrumPattern({ ...TWO_CHORDS, ...fields })).rejects.toThrow(expectedMessage);
});
