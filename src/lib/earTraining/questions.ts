import { getFretMidi } from '@fretside/core';

import type { NeckPosition } from '../diagrams/neckGeometry';
import type { Answer } from './answers';
import { type ChoiceSet, type Exercise, hasDescendingQuestions, listChoiceSets } from './levels';
import type { WeakSpot } from './weakSpots';

export const QUESTION_COUNT = 10;

export interface Question {
  answer: Answer;
  /** In display order; includes `answer`. */
  choices: readonly Answer[];
  /** The first note, which all choices share: an interval's start, a root or an open string. */
  origin: NeckPosition;
  isDescending: boolean;
}

/** Returns a number from 0 up to, but not including, 1. */
type GetRandom = () => number;

/** An answer that is always missed weighs 1 + this, and one that is not a weak spot weighs 1. */
const MISS_RATE_WEIGHT = 3;

/** Every interval and chord shape from these frets stays within frets 1-12. */
const ORIGIN_FRETS = [3, 4, 5, 6, 7, 8];

function listPositions(stringIndexes: number[]): NeckPosition[] {
  return stringIndexes.flatMap((stringIndex) =>
    ORIGIN_FRETS.map((fret) => ({ stringIndex, fret })),
  );
}

// None is on the low E string, which a phone's speaker reproduces poorly.
const ASCENDING_ORIGINS = listPositions([1, 2, 3]);
const DESCENDING_ORIGINS = listPositions([3, 4, 5]);
const CHORD_ORIGINS = listPositions([1, 2]);

function sampleItem<Item>(
  items: readonly Item[],
  getRandom: GetRandom,
  getWeight: (item: Item) => number = () => 1,
): Item {
  const weights = items.map(getWeight);
  let remainingWeight = getRandom() * weights.reduce((sum, weight) => sum + weight, 0);
  const index = weights.findIndex((weight) => (remainingWeight -= weight) < 0);
  // Rounding can leave a remainder, and the index -1 then selects the last item.
  return items.at(index)!;
}

function shuffleItems<Item>(items: readonly Item[], getRandom: GetRandom): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}

/**
 * Draws the answer together with its set. Choosing distractors around a drawn answer would make
 * the middle choice the likeliest.
 */
function sampleChoices(
  choiceSets: readonly ChoiceSet[],
  previousAnswer: Answer | undefined,
  missRates: ReadonlyMap<string, number>,
  getRandom: GetRandom,
): Pick<Question, 'answer' | 'choices'> {
  // With major and minor alone, a weight or a ban on repeats would reveal the answer.
  if (choiceSets.length === 1) {
    return { answer: sampleItem(choiceSets[0]!, getRandom), choices: choiceSets[0]! };
  }
  // The previous answer is not offered at all, or it could be ruled out without listening.
  const candidates = choiceSets
    .filter((choices) => choices.every(({ id }) => id !== previousAnswer?.id))
    .flatMap((choices) => choices.map((answer) => ({ answer, choices })));
  const { answer, choices } = sampleItem(
    candidates,
    getRandom,
    (candidate) => 1 + MISS_RATE_WEIGHT * (missRates.get(candidate.answer.id) ?? 0),
  );
  return { answer, choices: shuffleItems(choices, getRandom) };
}

function listOrigins(answer: Answer, isDescending: boolean): readonly NeckPosition[] {
  if (answer.type === 'note_on_string') return [{ stringIndex: answer.stringIndex, fret: 0 }];
  if (answer.type === 'chord_quality') return CHORD_ORIGINS;
  return isDescending ? DESCENDING_ORIGINS : ASCENDING_ORIGINS;
}

export function getPositionMidi({ stringIndex, fret }: NeckPosition): number {
  return getFretMidi(stringIndex, fret);
}

/** Generates a round. Successive intervals and chords start on different notes. */
export function generateQuestions(
  exercise: Exercise,
  weakSpots: readonly WeakSpot[],
  getRandom: GetRandom,
): Question[] {
  const choiceSets = listChoiceSets(exercise);
  const missRates = new Map(
    weakSpots.map(({ answer, missCount, attemptCount }) => [answer.id, missCount / attemptCount]),
  );
  const questions: Question[] = [];

  while (questions.length < QUESTION_COUNT) {
    const previous = questions.at(-1);
    const { answer, choices } = sampleChoices(choiceSets, previous?.answer, missRates, getRandom);
    const isDescending = hasDescendingQuestions(exercise) && getRandom() < 0.5;
    const previousMidi = previous && getPositionMidi(previous.origin);
    const origins = listOrigins(answer, isDescending).filter(
      (origin) => origin.fret === 0 || getPositionMidi(origin) !== previousMidi,
    );
    questions.push({ answer, choices, isDescending, origin: sampleItem(origins, getRandom) });
  }
  return questions;
}

/** Returns a fixed question that demonstrates `answer`. */
export function createExampleQuestion(answer: Answer): Question {
  return { answer, choices: [answer], origin: listOrigins(answer, false)[0]!, isDescending: false };
}
