import * as z from 'zod';

import { EXERCISE_TYPES, type ExerciseType } from './answers';
import { type Exercise, type Level, LEVELS } from './levels';
import { QUESTION_COUNT } from './questions';

export const MAX_SESSION_COUNT = 100;
/** The score from which the next level is recommended. */
export const PASS_SCORE = 8;

const countSchema = z.int().nonnegative();
const scoreSchema = countSchema.max(QUESTION_COUNT);

const sessionSchema = z.object({
  id: z.string(),
  type: z.enum(EXERCISE_TYPES),
  level: z.literal(LEVELS),
  correct: scoreSchema,
  total: z.literal(QUESTION_COUNT),
  startedAt: z.iso.datetime(),
  /** Includes a streak that began in the preceding round. */
  longestStreak: countSchema,
  attempts: z.array(z.object({ answerId: z.string(), chosenId: z.string() })),
});

export type EarSession = z.infer<typeof sessionSchema>;

export interface EarHistory {
  /** The latest rounds, newest first. The other fields also cover rounds that were evicted. */
  sessions: EarSession[];
  /** By `getExerciseKey`. */
  bestScores: Record<string, number>;
  bestStreak: number;
  roundCount: number;
}

export const EMPTY_HISTORY: EarHistory = {
  sessions: [],
  bestScores: {},
  bestStreak: 0,
  roundCount: 0,
};

function getExerciseKey({ type, level }: Exercise): string {
  return `${type}.${level}`;
}

/** Raises the records to at least what the retained sessions show. */
function updateRecords(history: EarHistory): EarHistory {
  const { sessions } = history;
  const bestScores = { ...history.bestScores };
  for (const session of sessions) {
    const key = getExerciseKey(session);
    bestScores[key] = Math.max(bestScores[key] ?? 0, session.correct);
  }
  return {
    sessions,
    bestScores,
    bestStreak: Math.max(history.bestStreak, ...sessions.map((session) => session.longestStreak)),
    roundCount: Math.max(history.roundCount, sessions.length),
  };
}

/** A damaged session is dropped alone, and a damaged record is rebuilt from the sessions. */
export const historySchema = z
  .object({
    sessions: z
      .array(sessionSchema.nullable().catch(null))
      .catch([])
      .transform((sessions) => sessions.filter((session) => session !== null)),
    bestScores: z.record(z.string(), scoreSchema.catch(0)).catch({}),
    bestStreak: countSchema.catch(0),
    roundCount: countSchema.catch(0),
  })
  .transform(updateRecords);

export function addSession(history: EarHistory, session: EarSession): EarHistory {
  return updateRecords({
    ...history,
    sessions: [session, ...history.sessions].slice(0, MAX_SESSION_COUNT),
    roundCount: history.roundCount + 1,
  });
}

/** Returns null for a level that was never finished. */
export function getBestScore(history: EarHistory, exercise: Exercise): number | null {
  return history.bestScores[getExerciseKey(exercise)] ?? null;
}

/** Returns the level after the highest one that was passed, or undefined after the last. */
export function getRecommendedLevel(history: EarHistory, type: ExerciseType): Level | undefined {
  const isPassed = (level: Level) => (getBestScore(history, { type, level }) ?? 0) >= PASS_SCORE;
  return LEVELS.find((_, index) => !LEVELS.slice(index).some(isPassed));
}
