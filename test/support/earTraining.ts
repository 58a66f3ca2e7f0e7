import { randomUUID } from 'node:crypto';

import type { EarSession } from '@/lib/earTraining/history';
import type { Exercise } from '@/lib/earTraining/levels';
import { generateQuestions } from '@/lib/earTraining/questions';
import { createSession, type Round } from '@/lib/earTraining/round';

export function createTestRound(exercise: Exercise, getRandom: () => number): Round {
  return {
    id: randomUUID(),
    exercise,
    startedAt: new Date().toISOString(),
    questions: generateQuestions(exercise, [], getRandom),
    chosenAnswers: [],
    questionIndex: 0,
    initialStreak: 0,
    previousBestScore: null,
  };
}

/** Returns a finished round whose first `correctCount` answers are right. */
export function simulateSession(
  exercise: Exercise,
  correctCount: number,
  getRandom: () => number,
): EarSession {
  const round = createTestRound(exercise, getRandom);
  const chosenAnswers = round.questions.map(({ answer, choices }, index) =>
    index < correctCount ? answer : choices.find(({ id }) => id !== answer.id)!,
  );
  return createSession({ ...round, chosenAnswers });
}
