import type { Difficulty } from '../voicings/types';

/** In display order. */
export const GENRES = [
  'pop',
  'rock',
  'blues',
  'folk',
  'jazz',
  'soul_funk',
  'latin_reggae',
  'country',
] as const;
export type Genre = (typeof GENRES)[number];

export type ProgressionMode = 'major' | 'minor' | 'dorian' | 'mixolydian';
export type ProgressionTimeSignature = '2/4' | '3/4' | '4/4' | '6/8';

export interface Rhythm {
  timeSig: ProgressionTimeSignature;
  /** The note value that BPM counts. */
  tempoUnit: 'quarter' | 'dotted_quarter';
  /** Swing puts the off-beat at two thirds of the beat. */
  feel: 'straight' | 'swing';
  /** One character per eighth note: D down, U up, - no stroke. */
  strumPattern: string;
}

/** A catalogue entry. Its names are ASCII; `resolveProgression` gives display names. */
export interface Progression extends Rhythm {
  id: string;
  title: string;
  genre: Genre;
  /** "Bb major", "A dorian". */
  key: string;
  bpmDefault: number;
  difficulty: Difficulty;
  /** One entry per chord change; `beats` counts the time signature's denominator. */
  bars: readonly { chord: string; beats: number }[];
  soloScale: string;
  teachingFocus: string;
}

/** One eighth note of a strum pattern. */
export interface StrumSlot {
  stroke: 'down' | 'up' | null;
  /** Start from the beginning of the pattern, in tempo units: multiply by 60 / bpm for seconds. */
  offset: number;
  /** True where the slot starts a tempo unit. */
  isOnBeat: boolean;
  /** What a player counts: "1", "&", "2"; in 6/8, "1" to "6". */
  countLabel: string;
}

export interface StrumTiming extends Rhythm {
  slots: StrumSlot[];
  /** Length of the whole pattern, in tempo units. */
  patternDuration: number;
}
