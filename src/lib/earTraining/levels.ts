import { getAsciiNoteName, getFretMidi } from '@fretside/core';

import {
  type Answer,
  createChordAnswer,
  createIntervalAnswer,
  createNoteAnswer,
  type ExerciseType,
  type TaughtQuality,
} from './answers';

export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

export interface Exercise {
  type: ExerciseType;
  level: Level;
}

/** Answers that are easily confused, and so are offered together. */
export type ChoiceSet = readonly Answer[];

const NOTE_CHOICE_COUNT = 4;
const BASS_STRING_INDEXES = [0, 1];
const ALL_STRING_INDEXES = [0, 1, 2, 3, 4, 5];

function createIntervalSets(semitoneSets: number[][]): ChoiceSet[] {
  return semitoneSets.map((semitones) => semitones.map(createIntervalAnswer));
}

function createChordSets(qualitySets: TaughtQuality[][]): ChoiceSet[] {
  return qualitySets.map((qualities) => qualities.map(createChordAnswer));
}

/** Returns every run of four neighbouring notes on each string, from fret 1 to `lastFret`. */
function createNoteSets(options: {
  stringIndexes: number[];
  lastFret: number;
  hasAccidentals: boolean;
}): ChoiceSet[] {
  const { stringIndexes, lastFret, hasAccidentals } = options;
  return stringIndexes.flatMap((stringIndex) => {
    const isNatural = (fret: number) =>
      !getAsciiNoteName(getFretMidi(stringIndex, fret), false).endsWith('#');
    const notes = Array.from({ length: lastFret }, (_, index) => index + 1)
      .filter((fret) => hasAccidentals || isNatural(fret))
      .map((fret) => createNoteAnswer(stringIndex, fret));
    return notes
      .map((_, startIndex) => notes.slice(startIndex, startIndex + NOTE_CHOICE_COUNT))
      .filter((run) => run.length === NOTE_CHOICE_COUNT);
  });
}

/**
 * Each level keeps the answers of the one before. In a level with several sets, every answer is
 * absent from at least one, so that the next question can leave out the previous answer.
 */
const CHOICE_SETS: Record<ExerciseType, Record<Level, ChoiceSet[]>> = {
  interval: {
    // The first five notes of the major scale, and the octave.
    1: createIntervalSets([
      [2, 4, 5, 7],
      [2, 4, 5, 12],
      [2, 4, 7, 12],
      [2, 5, 7, 12],
      [4, 5, 7, 12],
    ]),
    // Major against minor seconds, thirds and sixths.
    2: createIntervalSets([
      [1, 2, 3, 4],
      [3, 4, 5, 7],
      [3, 4, 8, 9],
      [5, 7, 8, 9],
      [7, 8, 9, 12],
    ]),
    // All twelve, grouped first by size and then by consonance.
    3: createIntervalSets([
      [1, 2, 3, 4],
      [5, 6, 7, 8],
      [9, 10, 11, 12],
      [3, 4, 8, 9],
      [5, 6, 7, 12],
      [6, 9, 10, 11],
    ]),
  },
  chord_quality: {
    1: createChordSets([['major', 'minor']]),
    2: createChordSets([
      ['major', 'minor', 'sus2', 'sus4'],
      ['major', '7', 'maj7', 'm7'],
      ['minor', '7', 'maj7', 'm7'],
    ]),
    3: createChordSets([
      ['major', 'minor', 'sus2', 'sus4'],
      ['major', 'minor', 'dim', 'aug'],
      ['7', 'maj7', 'm7', 'm7b5'],
      ['7', 'm7', 'm7b5', 'dim7'],
      ['dim', 'aug', 'm7b5', 'dim7'],
    ]),
  },
  note_on_string: {
    1: createNoteSets({ stringIndexes: BASS_STRING_INDEXES, lastFret: 8, hasAccidentals: false }),
    2: createNoteSets({ stringIndexes: ALL_STRING_INDEXES, lastFret: 12, hasAccidentals: false }),
    3: createNoteSets({ stringIndexes: ALL_STRING_INDEXES, lastFret: 12, hasAccidentals: true }),
  },
};

const ANSWERS_BY_ID = new Map(
  Object.values(CHOICE_SETS)
    .flatMap((setsByLevel) => Object.values(setsByLevel).flat(2))
    .map((answer) => [answer.id, answer]),
);

export function listChoiceSets({ type, level }: Exercise): readonly ChoiceSet[] {
  return CHOICE_SETS[type][level];
}

export function findAnswer(answerId: string): Answer | undefined {
  return ANSWERS_BY_ID.get(answerId);
}

export function hasDescendingQuestions({ type, level }: Exercise): boolean {
  return type === 'interval' && level === 3;
}

export function getNextLevel(level: Level): Level | undefined {
  return LEVELS[LEVELS.indexOf(level) + 1];
}
