import fc from 'fast-check';

import { createTestRound, simulateSession } from '../../../../test/support/earTraining';
import { createRandomGenerator } from '../../../../test/support/tones';
import {
  addSession,
  EMPTY_HISTORY,
  getBestScore,
  getRecommendedLevel,
  historySchema,
  MAX_SESSION_COUNT,
} from '../history';
import { advanceRound, answerQuestion, scoreRound, tallyAnswers } from '../round';
import { listWeakSpots } from '../weakSpots';

const EXERCISE = { type: 'interval', level: 1 };

function createSession(correctCount, exercise = EXERCISE) {
  return simulateSession(exercise, correctCount, createRandomGenerator(1));
}

function createHistory(...sessions) {
  return sessions.reduce(addSession, EMPTY_HISTORY);
}

/** One session of questions on the major 3rd, answered with these intervals in order. */
function createThirdSession(...chosenSemitones) {
  const attempts = chosenSemitones.map((semitones) => ({
    answerId: 'interval:4',
    chosenId: `interval:${semitones}`,
  }));
  return { ...createSession(0), attempts };
}

describe('a round', () => {
  const round = createTestRound(EXERCISE, createRandomGenerator(1));

  function playRound(initialStreak, results) {
    return results.reduce(
      (current, isCorrect, index) => {
        const { answer, choices } = round.questions[index];
        const choice = choices.find((candidate) => (candidate === answer) === isCorrect);
        return advanceRound(answerQuestion(current, choice));
      },
      { ...round, initialStreak },
    );
  }

  it('keeps the first of two answers to one question', () => {
    const [first, second] = round.questions[0].choices;
    expect(answerQuestion(answerQuestion(round, first), second).chosenAnswers).toEqual([first]);
  });

  it('does not skip a question when it is advanced twice', () => {
    expect(advanceRound(playRound(0, [true])).questionIndex).toBe(1);
  });

  it('ends the streak at a mistake and remembers the longest', () => {
    expect(scoreRound(playRound(0, [true, true, true, false, true]))).toMatchObject({
      correctCount: 4,
      streak: 1,
      longestStreak: 3,
    });
  });

  it('tallies each answer, with the missed one last', () => {
    const tallies = tallyAnswers(playRound(0, [false, ...Array(9).fill(true)]));
    const { answer } = round.questions[0];
    const questionCount = round.questions.filter((other) => other.answer.id === answer.id).length;
    expect(tallies.at(-1)).toEqual({ answer, questionCount, correctCount: questionCount - 1 });
    expect(tallies.reduce((sum, tally) => sum + tally.questionCount, 0)).toBe(10);
  });

  it('extends the streak of the preceding round', () => {
    expect(scoreRound(playRound(10, [true, true, false])).longestStreak).toBe(12);
  });
});

describe('the history', () => {
  it('evicts the oldest rounds and keeps their records', () => {
    const laterSessions = Array.from({ length: MAX_SESSION_COUNT }, () => createSession(3));
    const history = createHistory(createSession(9), ...laterSessions);
    expect(history.sessions).toEqual(laterSessions.reverse());
    expect(history).toMatchObject({ bestStreak: 9, roundCount: MAX_SESSION_COUNT + 1 });
    expect(getBestScore(history, EXERCISE)).toBe(9);
  });

  it('tells a score of 0 from a level that was never played', () => {
    const history = createHistory(createSession(0));
    expect(getBestScore(history, EXERCISE)).toBe(0);
    expect(getBestScore(history, { ...EXERCISE, level: 2 })).toBeNull();
  });

  it.each([
    { level: 1, score: 7, expectedLevel: 1 },
    { level: 1, score: 8, expectedLevel: 2 },
    { level: 2, score: 8, expectedLevel: 3 },
    { level: 3, score: 8, expectedLevel: undefined },
  ])(
    'recommends $expectedLevel after $score at level $level',
    ({ level, score, expectedLevel }) => {
      const history = createHistory(createSession(score, { ...EXERCISE, level }));
      expect(getRecommendedLevel(history, 'interval')).toBe(expectedLevel);
    },
  );

  it('is unchanged by storage', () => {
    const history = createHistory(createSession(4), createSession(9));
    expect(historySchema.parse(JSON.parse(JSON.stringify(history)))).toEqual(history);
  });

  it('drops a damaged round and keeps the others', () => {
    const history = createHistory(createSession(4));
    const sessions = [{ ...createSession(5), correct: 11 }, null, ...history.sessions];
    expect(historySchema.parse({ ...history, sessions })).toEqual(history);
  });

  it('rebuilds any damaged record from the rounds', () => {
    const history = createHistory(createSession(10));
    const fieldArbitrary = fc.constantFrom('bestScores', 'bestStreak', 'roundCount');
    fc.assert(
      fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
        const parsedHistory = historySchema.parse({ ...history, [field]: value });
        expect(getBestScore(parsedHistory, EXERCISE)).toBe(10);
        expect(parsedHistory.bestStreak).toBeGreaterThanOrEqual(10);
        expect(parsedHistory.roundCount).toBeGreaterThanOrEqual(1);
      }),
      { seed: 7 },
    );
  });
});

describe('weak spots', () => {
  it('name the most frequent confusion', () => {
    expect(listWeakSpots([createThirdSession(5, 5, 4, 2)])).toMatchObject([
      { answer: { semitones: 4 }, confusedAnswer: { semitones: 5 }, missCount: 3, attemptCount: 4 },
    ]);
  });

  it('clear once the latest attempts are right', () => {
    const missedSession = createThirdSession(5, 5, 5, 5, 5, 5, 5, 5);
    expect(listWeakSpots([createThirdSession(4, 4, 4), missedSession])).toHaveLength(1);
    expect(listWeakSpots([createThirdSession(4, 4, 4, 4), missedSession])).toEqual([]);
  });

  it('come worst first', () => {
    const missCounts = listWeakSpots([createSession(0)]).map(({ missCount }) => missCount);
    expect(new Set(missCounts).size).toBeGreaterThan(1);
    expect(missCounts).toEqual([...missCounts].sort((left, right) => right - left));
  });

  it('leave out a stored id that no level has', () => {
    expect(listWeakSpots([createThirdSession(99)])).toEqual([]);
  });
});
