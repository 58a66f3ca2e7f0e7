import type { Answer } from './answers';
import type { EarSession } from './history';
import type { Exercise } from './levels';
import { type Question, QUESTION_COUNT } from './questions';

export interface Round {
  id: string;
  exercise: Exercise;
  startedAt: string;
  questions: readonly Question[];
  /** Parallel to `questions`, as far as they are answered. */
  chosenAnswers: readonly Answer[];
  /** Equals the number of questions once the summary shows. */
  questionIndex: number;
  /** The streak that the preceding round ended on. */
  initialStreak: number;
  /** The level's best score when the round started. */
  previousBestScore: number | null;
}

/** Ignores a second answer to the same question. */
export function answerQuestion(round: Round, chosenAnswer: Answer): Round {
  if (isRoundComplete(round) || round.chosenAnswers.length > round.questionIndex) return round;
  return { ...round, chosenAnswers: [...round.chosenAnswers, chosenAnswer] };
}

/** Moves to the first unanswered question, so a question cannot be skipped. */
export function advanceRound(round: Round): Round {
  return { ...round, questionIndex: round.chosenAnswers.length };
}

export function isRoundComplete(round: Round): boolean {
  return round.chosenAnswers.length === round.questions.length;
}

export interface RoundScore {
  /** Whether each answered question was right. */
  results: boolean[];
  correctCount: number;
  streak: number;
  longestStreak: number;
}

export function scoreRound({ questions, chosenAnswers, initialStreak }: Round): RoundScore {
  const results = chosenAnswers.map(({ id }, index) => id === questions[index]!.answer.id);
  let streak = initialStreak;
  let longestStreak = 0;
  for (const isCorrect of results) {
    streak = isCorrect ? streak + 1 : 0;
    longestStreak = Math.max(longestStreak, streak);
  }
  return { results, correctCount: results.filter(Boolean).length, streak, longestStreak };
}

interface AnswerTally {
  answer: Answer;
  correctCount: number;
  questionCount: number;
}

/** Returns the score for each distinct right answer, best first. */
export function tallyAnswers(round: Round): AnswerTally[] {
  const tallies = new Map<string, AnswerTally>();
  scoreRound(round).results.forEach((isCorrect, index) => {
    const { answer } = round.questions[index]!;
    const tally = tallies.get(answer.id) ?? { answer, correctCount: 0, questionCount: 0 };
    tally.questionCount++;
    if (isCorrect) tally.correctCount++;
    tallies.set(answer.id, tally);
  });
  const getRate = ({ correctCount, questionCount }: AnswerTally) => correctCount / questionCount;
  return [...tallies.values()].sort((left, right) => getRate(right) - getRate(left));
}

export function createSession(round: Round): EarSession {
  const { id, exercise, startedAt, questions, chosenAnswers } = round;
  const { correctCount, longestStreak } = scoreRound(round);
  return {
    id,
    type: exercise.type,
    level: exercise.level,
    correct: correctCount,
    total: QUESTION_COUNT,
    startedAt,
    longestStreak,
    attempts: chosenAnswers.map((chosenAnswer, index) => ({
      answerId: questions[index]!.answer.id,
      chosenId: chosenAnswer.id,
    })),
  };
}
