import type { Answer } from './answers';
import type { EarSession } from './history';
import { findAnswer } from './levels';

/** Only an answer's latest attempts count, so that a weak spot clears with practice. */
const RECENT_ATTEMPT_COUNT = 6;
const MAX_ACCEPTED_MISS_RATE = 1 / 3;

export interface WeakSpot {
  answer: Answer;
  missCount: number;
  attemptCount: number;
  /** The most frequent wrong choice; the latest wins a tie. */
  confusedAnswer: Answer;
}

/** Returns the recently chosen ids, newest first, by the id of the right answer. */
function groupRecentChoices(sessions: readonly EarSession[]): Map<string, string[]> {
  const chosenIdsByAnswer = new Map<string, string[]>();
  for (const { attempts } of sessions) {
    for (const { answerId, chosenId } of [...attempts].reverse()) {
      const chosenIds = chosenIdsByAnswer.get(answerId) ?? [];
      if (chosenIds.length < RECENT_ATTEMPT_COUNT) chosenIds.push(chosenId);
      chosenIdsByAnswer.set(answerId, chosenIds);
    }
  }
  return chosenIdsByAnswer;
}

function findMostFrequent(ids: readonly string[]): string {
  const counts = ids.map((id) => ids.filter((otherId) => otherId === id).length);
  return ids[counts.indexOf(Math.max(...counts))]!;
}

/** Returns the answers that are often missed, worst first. `sessions` are newest first. */
export function listWeakSpots(sessions: readonly EarSession[]): WeakSpot[] {
  return [...groupRecentChoices(sessions)]
    .flatMap(([answerId, chosenIds]) => {
      const wrongIds = chosenIds.filter((chosenId) => chosenId !== answerId);
      if (wrongIds.length / chosenIds.length <= MAX_ACCEPTED_MISS_RATE) return [];
      const answer = findAnswer(answerId);
      const confusedAnswer = findAnswer(findMostFrequent(wrongIds));
      if (!answer || !confusedAnswer) return [];
      return { answer, confusedAnswer, missCount: wrongIds.length, attemptCount: chosenIds.length };
    })
    .sort(
      (left, right) => right.missCount - left.missCount || left.attemptCount - right.attemptCount,
    );
}
