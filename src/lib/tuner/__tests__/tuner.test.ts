import { convertMidiToFrequency, STANDARD_TUNING } from '@fretside/core';
import fc from 'fast-check';

import { createPitchFilter } from '../pitchFilter';
import { createReading } from '../reading';
import { applyPitch, createTunerState, isTuningComplete, type TunerState } from '../tunerState';

const CHUNK_SECONDS = 0.1;

function createTuner(overrides: Partial<TunerState> = {}) {
  const filter = createPitchFilter();
  let state = { ...createTunerState(STANDARD_TUNING), ...overrides };
  /** Sounds a fractional MIDI number, or silence for null, and returns the state after it. */
  return function playPitch(midi: number | null, chunkCount = 1) {
    for (let index = 0; index < chunkCount; index++) {
      const pitchHz = midi === null ? null : convertMidiToFrequency(midi);
      state = applyPitch(state, filter.processPitch(pitchHz, CHUNK_SECONDS), CHUNK_SECONDS);
    }
    return state;
  };
}

describe('a reading', () => {
  it.each([
    [39.94, 'flat'],
    [39.95, 'inTune'],
    [40.05, 'inTune'],
    [40.06, 'sharp'],
    [42.1, 'sharp'],
    [42.5, 'farSharp'],
  ])('of MIDI %d against 40 is %s', (midi, status) => {
    expect(createReading(midi, 40).status).toBe(status);
  });

  it('separates the nearest note from the target', () => {
    expect(createReading(40.03, 38)).toMatchObject({
      noteMidi: 40,
      noteCents: 3,
      targetMidi: 38,
      status: 'sharp',
    });
  });

  it('is within 50 cents of its note, and in tune only on the target', () => {
    fc.assert(
      fc.property(fc.double({ min: 36, max: 90, noNaN: true }), (midi) => {
        const { noteMidi, noteCents, status } = createReading(midi, 40);
        expect(Math.abs(noteCents)).toBeLessThanOrEqual(50);
        expect(status === 'inTune').toBe(noteMidi === 40 && Math.abs(noteCents) <= 5);
      }),
      { seed: 1, examples: [[40.054], [39.946], [39.5]] },
    );
  });
});

describe('the displayed pitch', () => {
  it('damps jitter of 2 cents to less than 1', () => {
    const playPitch = createTuner();
    playPitch(45, 3);
    const offsets = [45.02, 44.98, 45.02, 44.98].map(
      (midi) => playPitch(midi).reading!.targetCents,
    );
    expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(1);
  });

  it('follows a turn of 20 cents in one chunk', () => {
    const playPitch = createTuner();
    playPitch(44.8, 3);
    expect(playPitch(45).reading?.noteCents).toBe(0);
  });

  it('ignores one outlier and accepts a second', () => {
    const playPitch = createTuner();
    playPitch(45, 3);
    expect(playPitch(57).reading?.noteMidi).toBe(45);
    expect(playPitch(57).reading?.noteMidi).toBe(57);
  });

  it('is held through a short gap and clears after silence', () => {
    const playPitch = createTuner();
    playPitch(45);
    expect(playPitch(null, 10).reading?.noteMidi).toBe(45);
    expect(playPitch(null, 5).reading).toBeNull();
  });
});

describe('the target', () => {
  it('is the nearest string', () => {
    const playPitch = createTuner();
    expect([54.2, 41, 63].map((midi) => playPitch(midi, 2).targetIndex)).toEqual([3, 0, 5]);
  });

  it('stays on a locked string', () => {
    const state = createTuner({ isLocked: true, targetIndex: 1 })(50, 10);
    expect(state).toMatchObject({
      targetIndex: 1,
      tunedIndexes: [],
      reading: { status: 'farSharp' },
    });
  });

  it('stays on a string that is overtightened past the midpoint to the next', () => {
    const playPitch = createTuner();
    for (let midi = 40; midi < 43.5; midi += 0.4) playPitch(midi);
    playPitch(null, 20);
    expect(playPitch(43.6)).toMatchObject({ targetIndex: 0, reading: { status: 'farSharp' } });
  });

  it('moves to the string whose note a slack string reaches', () => {
    const playPitch = createTuner();
    for (let midi = 42; midi < 44.7; midi += 0.4) playPitch(midi);
    expect(playPitch(44.8).targetIndex).toBe(1);
  });

  it('is the unticked one of two strings in unison, and one note ticks only one', () => {
    const playPitch = createTuner({ stringMidis: [38, 45, 50, 50, 57, 62] });
    expect(playPitch(50, 20).tunedIndexes).toEqual([2]);
    playPitch(57, 2);
    expect(playPitch(50, 10).tunedIndexes).toEqual([2, 3]);
  });
});

describe('a tick', () => {
  it('needs 0.5 s within 5 cents', () => {
    const playPitch = createTuner();
    expect(playPitch(45.04, 4).tunedIndexes).toEqual([]);
    expect(playPitch(45.04).tunedIndexes).toEqual([1]);
  });

  it('is not set by passing through the note or by a held reading', () => {
    const playPitch = createTuner();
    playPitch(45, 3);
    playPitch(45.2);
    playPitch(45, 3);
    expect(playPitch(null, 10).tunedIndexes).toEqual([]);
  });

  it('is kept through a sharp attack and a fretted note, and removed by a drift', () => {
    const playPitch = createTuner({ tunedIndexes: [1] });
    playPitch(45.15, 4);
    expect(playPitch(46, 20).tunedIndexes).toEqual([1]);
    expect(playPitch(44.8, 13).tunedIndexes).toEqual([]);
  });

  it('on all six strings completes the tuning', () => {
    const playPitch = createTuner();
    const completions = STANDARD_TUNING.map((midi) => isTuningComplete(playPitch(midi, 7)));
    expect(completions).toEqual([false, false, false, false, false, true]);
  });
});
