import fc from 'fast-check';

import {
  containsNote,
  convertMidiToHz,
  measureAmplitude,
  measurePeak,
} from '../../../../test/support/audioAnalysis';
import { PLAYBACK_SAMPLE_RATE } from '../clip';
import { renderNoteSequence, renderStrum } from '../guitarClips';
import { createPluckedString, NOTE_SAMPLE_COUNT } from '../pluckedString';

const G_MAJOR = [43, 47, 50, 55, 59, 67];

function renderNote(midiNote) {
  const string = createPluckedString(midiNote);
  string.renderTo(NOTE_SAMPLE_COUNT);
  return { samples: string.samples, sampleRate: PLAYBACK_SAMPLE_RATE };
}

describe('a plucked string', () => {
  test('is within 1 cent for every note from D2 to the 24th fret', () => {
    for (let midiNote = 38; midiNote <= 88; midiNote++) {
      const note = renderNote(midiNote);
      const [flat, inTune, sharp] = [-0.02, 0, 0.02].map((offset) =>
        measureAmplitude(note, convertMidiToHz(midiNote + offset), 0.1, 2),
      );
      expect(inTune).toBeGreaterThan(Math.max(flat, sharp));
    }
  });

  test('loses its high partials sooner than its fundamental', () => {
    const note = renderNote(45);
    const [fundamentalShare, partialShare] = [110, 110 * 20].map(
      (hz) => measureAmplitude(note, hz, 1, 0.2) / measureAmplitude(note, hz, 0.1, 0.2),
    );
    expect(fundamentalShare).toBeGreaterThan(0.2);
    expect(partialShare).toBeLessThan(fundamentalShare / 5);
  });

  test('gives the same samples however its rendering is divided', () => {
    const string = createPluckedString(52);
    for (const sampleCount of [10, 5000, 4000, 61_001, Infinity]) string.renderTo(sampleCount);
    expect(Buffer.from(string.samples.buffer)).toEqual(Buffer.from(renderNote(52).samples.buffer));
  });

  test.each([27, 101, 60.5, NaN])('refuses the MIDI note %d', (midiNote) => {
    expect(() => createPluckedString(midiNote)).toThrow(`midiNote must be 28-100, got ${midiNote}`);
  });
});

describe('a strum', () => {
  test('contains the notes of the chord and none of their neighbours', async () => {
    const clip = await renderStrum(G_MAJOR);
    const candidates = Array.from({ length: 20 }, (_, index) => 40 + index);
    expect(candidates.filter((note) => containsNote(clip, note))).toEqual([43, 47, 50, 55, 59]);
  });

  test('when slow, adds one string at each step', async () => {
    const midiNotes = [62, 65, 71];
    const clip = await renderStrum(midiNotes, { isSlow: true });
    expect(
      clip.onsetSeconds.map((onset) =>
        midiNotes.filter((midiNote) => containsNote(clip, midiNote, onset, 0.35)),
      ),
    ).toEqual([[62], [62, 65], [62, 65, 71]]);
  });

  test('has at most six notes', async () => {
    await expect(renderStrum([...G_MAJOR, 71])).rejects.toThrow('at most 6 notes, got 7');
  });

  test('of any notes starts and ends in silence, and is loud without clipping', async () => {
    const chord = fc.array(fc.integer({ min: 38, max: 88 }), { minLength: 1, maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(chord, async (midiNotes) => {
        const { samples } = await renderStrum(midiNotes);
        expect(Math.abs(samples[0]) + Math.abs(samples.at(-1))).toBe(0);
        expect(measurePeak(samples)).toBeGreaterThan(0.3);
        expect(measurePeak(samples)).toBeLessThan(0.97);
      }),
      { seed: 2, numRuns: 30, examples: [[[57, 57, 57, 57, 57, 57]]] },
    );
  });
});

describe('a note sequence', () => {
  const steps = [[69], [72], [], [71, 74]].map((midiNotes) => ({
    midiNotes,
    durationSeconds: 0.4,
  }));

  test.each([false, true])('sounds each step alone from its onset (slow: %s)', async (isSlow) => {
    const clip = await renderNoteSequence(steps, { isSlow });
    expect(
      clip.onsetSeconds.map((onset) =>
        [69, 71, 72, 74].filter((midiNote) => containsNote(clip, midiNote, onset + 0.05, 0.3)),
      ),
    ).toEqual(steps.map((step) => step.midiNotes));
  });

  test('takes longer when slow', async () => {
    const { onsetSeconds } = await renderNoteSequence(steps, { isSlow: true });
    expect(onsetSeconds[1] - onsetSeconds[0]).toBeCloseTo(0.7);
  });

  test('damps a note before a rest without a click', async () => {
    const { samples, onsetSeconds } = await renderNoteSequence(steps);
    const beforeLastStep = samples.subarray(0, (onsetSeconds[3] - 0.01) * PLAYBACK_SAMPLE_RATE);
    const endIndex = beforeLastStep.findLastIndex((sample) => sample !== 0);
    expect(measurePeak(samples.subarray(endIndex - 24, endIndex + 1))).toBeLessThan(0.01);
  });

  test('refuses a step without a duration', async () => {
    await expect(renderNoteSequence([{ midiNotes: [60], durationSeconds: 0 }])).rejects.toThrow(
      'durationSeconds must be positive, got 0',
    );
  });
});
