export type TaughtQuality =
  | 'major'
  | 'minor'
  | '7'
  | 'm7'
  | 'maj7'
  | 'sus2'
  | 'sus4'
  | 'dim'
  | 'aug'
  | 'm7b5'
  | 'dim7';

export const EXERCISE_TYPES = ['interval', 'chord_quality', 'note_on_string'] as const;
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

/** Something that a question can ask for. The history stores `id`, so an id never changes. */
export type Answer = { id: string } & (
  | { type: 'interval'; semitones: number }
  | { type: 'chord_quality'; quality: TaughtQuality }
  | { type: 'note_on_string'; stringIndex: number; fret: number }
);

export function createIntervalAnswer(semitones: number): Answer {
  return { id: `interval:${semitones}`, type: 'interval', semitones };
}

export function createChordAnswer(quality: TaughtQuality): Answer {
  return { id: `chord:${quality}`, type: 'chord_quality', quality };
}

export function createNoteAnswer(stringIndex: number, fret: number): Answer {
  return { id: `note:${stringIndex}.${fret}`, type: 'note_on_string', stringIndex, fret };
}
