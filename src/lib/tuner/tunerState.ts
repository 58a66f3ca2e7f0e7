import type { FilteredPitch } from './pitchFilter';
import { createReading, type TunerReading } from './reading';

const TICK_SECONDS = 0.5;
/** Longer than the sharp attack of a hard pluck. */
const UNTICK_SECONDS = 1;
/** A ticked string in this range has drifted. Further off, it is probably being fretted. */
const DRIFT_RANGE_CENTS = { min: 10, max: 80 };
/** A pitch this close to the previous one is the same string, plucked again or being turned. */
const SAME_STRING_SEMITONES = 1;
const ON_STRING_SEMITONES = 0.5;

export interface TunerState {
  /** The target of each string, lowest string first. */
  stringMidis: readonly number[];
  targetIndex: number;
  /** True if the user chose the target string, false if the pitch chooses it. */
  isLocked: boolean;
  tunedIndexes: readonly number[];
  reading: TunerReading | null;
  /** The latest measured pitch, kept through silence. */
  previousMidi: number | null;
  /** How long the readings have contradicted the target's tick, or its lack of one. */
  pendingSeconds: number;
}

export function createTunerState(stringMidis: readonly number[]): TunerState {
  return {
    stringMidis,
    targetIndex: 0,
    isLocked: false,
    tunedIndexes: [],
    reading: null,
    previousMidi: null,
    pendingSeconds: 0,
  };
}

/** Returns the state without anything that was measured, except the ticks. */
export function clearReading(state: TunerState): TunerState {
  return { ...state, reading: null, previousMidi: null, pendingSeconds: 0 };
}

export function isTuningComplete({ tunedIndexes, stringMidis }: TunerState): boolean {
  return tunedIndexes.length === stringMidis.length;
}

/** Returns the state after `durationSeconds` of audio at `pitch`. */
export function applyPitch(
  state: TunerState,
  pitch: FilteredPitch | null,
  durationSeconds: number,
): TunerState {
  if (pitch === null) return state.reading ? { ...state, reading: null, pendingSeconds: 0 } : state;
  if (pitch.isHeld) return state;

  const targetIndex = state.isLocked ? state.targetIndex : selectTarget(state, pitch.midi);
  const reading = createReading(pitch.midi, state.stringMidis[targetIndex]!);
  const nextState = { ...state, targetIndex, reading, previousMidi: pitch.midi, pendingSeconds: 0 };

  const isTicked = state.tunedIndexes.includes(targetIndex);
  if (!(isTicked ? hasDrifted(reading) : reading.status === 'inTune')) return nextState;
  const pendingSeconds =
    durationSeconds + (targetIndex === state.targetIndex ? state.pendingSeconds : 0);
  if (pendingSeconds < (isTicked ? UNTICK_SECONDS : TICK_SECONDS))
    return { ...nextState, pendingSeconds };

  const tunedIndexes = isTicked
    ? state.tunedIndexes.filter((stringIndex) => stringIndex !== targetIndex)
    : [...state.tunedIndexes, targetIndex];
  return { ...nextState, tunedIndexes };
}

function hasDrifted({ targetCents }: TunerReading): boolean {
  const offsetCents = Math.abs(targetCents);
  return offsetCents > DRIFT_RANGE_CENTS.min && offsetCents < DRIFT_RANGE_CENTS.max;
}

/**
 * Selects the nearest string, an unticked one among equals. A string that is being turned keeps its
 * target until it reaches another's note: otherwise an overtightened string would be told to go up.
 */
function selectTarget(state: TunerState, midi: number): number {
  const { stringMidis, targetIndex, tunedIndexes, previousMidi } = state;
  const distances = stringMidis.map((stringMidi) => Math.abs(midi - stringMidi));
  const minDistance = Math.min(...distances);
  const nearestIndexes = [...distances.keys()].filter((index) => distances[index] === minDistance);

  const isSameString =
    previousMidi !== null && Math.abs(midi - previousMidi) < SAME_STRING_SEMITONES;
  const isOnAnotherString =
    minDistance < ON_STRING_SEMITONES && !nearestIndexes.includes(targetIndex);
  if (isSameString && !isOnAnotherString) return targetIndex;
  return nearestIndexes.find((index) => !tunedIndexes.includes(index)) ?? nearestIndexes[0]!;
}
