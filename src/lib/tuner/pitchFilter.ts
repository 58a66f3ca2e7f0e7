import { convertMidiToFrequency } from '@fretside/core';

import { computeCents } from '@/lib/audio/pitch/cents';

/** A larger step between two readings is another note, not a peg being turned. */
const MAX_GLIDE_SEMITONES = 0.5;
/** The display outlasts the gap between two plucks. */
const HOLD_SECONDS = 1.2;
const SMOOTHING_SECONDS = 0.25;
/** A step of this size halves the smoothing time: jitter is damped, and a turning peg is not. */
const FAST_STEP_SEMITONES = 0.04;

export interface FilteredPitch {
  /** A fractional MIDI number. */
  midi: number;
  /** True while the value is repeated without a new measurement. */
  isHeld: boolean;
}

export interface PitchFilter {
  /** Takes the tracker's result for a chunk of `durationSeconds`, and returns what to display. */
  processPitch(pitchHz: number | null, durationSeconds: number): FilteredPitch | null;
}

/** Steadies the tracker's readings: smooths jitter, ignores single outliers and bridges gaps. */
export function createPitchFilter(): PitchFilter {
  let midi: number | null = null;
  let previousMeasuredMidi: number | null = null;
  let heldSeconds = 0;

  function holdPitch(durationSeconds: number): FilteredPitch | null {
    heldSeconds += durationSeconds;
    if (heldSeconds > HOLD_SECONDS) midi = null;
    return midi === null ? null : { midi, isHeld: true };
  }

  return {
    processPitch(pitchHz, durationSeconds) {
      if (pitchHz === null) {
        previousMeasuredMidi = null;
        return holdPitch(durationSeconds);
      }
      const measuredMidi = computeCents(pitchHz, convertMidiToFrequency(0)) / 100;
      const isConfirmed = isGlide(previousMeasuredMidi, measuredMidi);
      previousMeasuredMidi = measuredMidi;

      if (midi !== null && isGlide(midi, measuredMidi)) {
        const step = measuredMidi - midi;
        const smoothingSeconds = SMOOTHING_SECONDS / (1 + (step / FAST_STEP_SEMITONES) ** 2);
        midi += step * (1 - Math.exp(-durationSeconds / smoothingSeconds));
      } else if (midi === null || isConfirmed) {
        midi = measuredMidi;
      } else {
        return holdPitch(durationSeconds);
      }
      heldSeconds = 0;
      return { midi, isHeld: false };
    },
  };
}

function isGlide(fromMidi: number | null, toMidi: number): boolean {
  return fromMidi !== null && Math.abs(toMidi - fromMidi) <= MAX_GLIDE_SEMITONES;
}
