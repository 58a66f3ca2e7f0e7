import { listSoundingMidis, type ResolvedProgression, SWING_OFF_BEAT } from '@fretside/core';

import { getMeter, type TimeSignature, wrapPosition } from './meter';

interface ArrangedChord {
  /** From the lowest string to the highest. */
  midiNotes: readonly number[];
  /** In the unit of the time signature's denominator. */
  beats: number;
}

/** A strum pattern played over chords. One pass plays every chord once. */
export interface StrumArrangement {
  chords: readonly ArrangedChord[];
  /** One character per eighth note, repeated over the pass: D down, U up, - no stroke. */
  pattern: string;
  timeSignature: TimeSignature;
  bpm: number;
  /** Swing delays each off-beat to two thirds of its beat. It has no effect in 6/8. */
  feel: 'straight' | 'swing';
  isGuitarMuted?: boolean;
  /** The count-in always clicks. */
  isClickMuted?: boolean;
}

/** All indexes start at 0. During the count-in, `barIndex` and `chordIndex` are 0. */
export interface MusicalPosition {
  isCountIn: boolean;
  /** Within the pass. */
  barIndex: number;
  /** Within the bar. */
  beatIndex: number;
  /** Within the pattern. For the metronome, the subdivision within the beat. */
  slotIndex: number;
  chordIndex: number;
}

/** A position that rounding to samples or milliseconds left just short of a beat is on it. */
export const BEAT_TOLERANCE = 1e-3;

/** Arranges the displayed voicings of `progression` at its default tempo. */
export function arrangeProgression(progression: ResolvedProgression): StrumArrangement {
  return {
    chords: progression.chords.map(({ frets, beats }) => ({
      midiNotes: listSoundingMidis(frets),
      beats,
    })),
    pattern: progression.strumPattern,
    timeSignature: progression.timeSig,
    bpm: progression.bpm,
    feel: progression.feel,
  };
}

export function getPassBeatCount({ chords }: StrumArrangement): number {
  return chords.reduce((beatCount, chord) => beatCount + chord.beats, 0);
}

/** Returns the time of the slot `slotIndex`, in beats from the start of the first chord. */
export function getSlotBeat({ timeSignature, feel }: StrumArrangement, slotIndex: number): number {
  const { slotsPerBeat } = getMeter(timeSignature);
  const beat = slotIndex / slotsPerBeat;
  return feel === 'swing' && !Number.isInteger(beat) ? Math.floor(beat) + SWING_OFF_BEAT : beat;
}

/** Returns the chord at `passBeat`, which counts beats from the start of the pass. */
export function findChordIndex({ chords }: StrumArrangement, passBeat: number): number {
  let endBeat = 0;
  return chords.findIndex((chord) => {
    endBeat += chord.beats;
    return passBeat < endBeat;
  });
}

/** Describes the time `beat`, which is 0 at the first chord and negative during the count-in. */
export function getStrumPosition(arrangement: StrumArrangement, beat: number): MusicalPosition {
  const { beatsPerBar, slotsPerBeat } = getMeter(arrangement.timeSignature);
  const tolerantBeat = beat + BEAT_TOLERANCE;
  const isCountIn = tolerantBeat < 0;
  const passBeat = wrapPosition(
    tolerantBeat,
    isCountIn ? beatsPerBar : getPassBeatCount(arrangement),
  );
  const onBeatSlot = Math.floor(passBeat) * slotsPerBeat;
  const isOffBeat = passBeat >= getSlotBeat(arrangement, onBeatSlot + 1);
  return {
    isCountIn,
    barIndex: Math.floor(passBeat / beatsPerBar),
    beatIndex: Math.floor(passBeat) % beatsPerBar,
    slotIndex: (onBeatSlot + (isOffBeat ? 1 : 0)) % arrangement.pattern.length,
    chordIndex: isCountIn ? 0 : findChordIndex(arrangement, passBeat),
  };
}
