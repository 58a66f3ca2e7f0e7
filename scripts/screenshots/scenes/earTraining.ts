import { addSession, type EarHistory, EMPTY_HISTORY } from '@/lib/earTraining/history';
import type { Exercise } from '@/lib/earTraining/levels';
import { generateQuestions } from '@/lib/earTraining/questions';
import { listWeakSpots } from '@/lib/earTraining/weakSpots';
import { getAnswerName } from '@/locales/earTrainingText';

import { simulateSession } from '../../../test/support/earTraining';
import { createRandomGenerator } from '../../../test/support/tones';
import type { Scene, SceneContext } from '../scene';

const HOUR_MS = 60 * 60 * 1000;
const EXERCISE_NAMES = {
  interval: 'Intervals',
  chord_quality: 'Chord quality',
  note_on_string: 'Note on string',
};

function createSampleHistory(): EarHistory {
  const getRandom = createRandomGenerator(7);
  const rounds = [
    ['interval', 1, 4],
    ['interval', 1, 6],
    ['chord_quality', 1, 7],
    ['interval', 1, 9],
    ['chord_quality', 1, 10],
    ['note_on_string', 1, 5],
    ['interval', 2, 5],
    ['chord_quality', 2, 6],
    ['note_on_string', 1, 7],
    ['chord_quality', 2, 8],
    ['interval', 2, 7],
    ['chord_quality', 3, 6],
  ] as const;
  return rounds
    .map(([type, level, correctCount], index) => ({
      ...simulateSession({ type, level }, correctCount, getRandom),
      startedAt: new Date(Date.now() - (rounds.length - index) * 11 * HOUR_MS).toISOString(),
    }))
    .reduce(addSession, EMPTY_HISTORY);
}

async function openEarTraining({ press }: SceneContext): Promise<void> {
  await press('Tools');
  await press(/^Ear training/);
}

async function scrollToText({ page }: SceneContext, text: string): Promise<void> {
  await page.getByText(text).evaluate((element) => element.scrollIntoView());
}

/** Starts a round whose questions the scene knows, by giving their generator known numbers. */
async function startRound(context: SceneContext, exercise: Exercise, history = EMPTY_HISTORY) {
  const getRandom = createRandomGenerator(3);
  const randomValues: number[] = [];
  const questions = generateQuestions(exercise, listWeakSpots(history.sessions), () => {
    randomValues.push(getRandom());
    return randomValues.at(-1)!;
  });
  await context.page.evaluate(`{
    const values = ${JSON.stringify(randomValues)};
    const getNativeRandom = Math.random;
    Math.random = () =>
      new Error().stack.includes('generateQuestions') ? values.shift() : getNativeRandom();
  }`);
  await context.press(new RegExp(`^${EXERCISE_NAMES[exercise.type]}, level ${exercise.level}`));

  async function answerQuestion(isCorrect: boolean): Promise<void> {
    const { answer, choices } = questions.shift()!;
    const choice = choices.find(({ id }) => (id === answer.id) === isCorrect)!;
    await context.press(getAnswerName(choice, false));
  }

  async function answerAndAdvance(results: boolean[]): Promise<void> {
    for (const isCorrect of results) {
      await answerQuestion(isCorrect);
      await context.press(/^(Next|See results)$/);
    }
  }
  return { answerQuestion, answerAndAdvance };
}

export const scenes: Scene[] = [
  {
    name: 'ear-first-run',
    async run(context) {
      const { press, capture } = context;
      await openEarTraining(context);
      await capture('ear-home-first-run', { isMainScreen: true });

      const round = await startRound(context, { type: 'interval', level: 3 });
      await round.answerAndAdvance([true, true]);
      await capture('ear-interval-question', { isMainScreen: true });
      await round.answerQuestion(true);
      await capture('ear-interval-right');
      await press('Next');
      await round.answerQuestion(false);
      await capture('ear-interval-wrong', { isMainScreen: true });
      await press(/your answer$/);
      await capture('ear-interval-compare');
      await press('Close');
      await capture('ear-leave');
      await press('Cancel');
      await press('Next');
      await round.answerAndAdvance([true, false, true, false, true, false]);
      await capture('ear-summary-retry', { isMainScreen: true });
      await press('Done');
      await capture('ear-home-one-round');

      const chordRound = await startRound(context, { type: 'chord_quality', level: 1 });
      await capture('ear-chord-question');
      await chordRound.answerAndAdvance(Array<boolean>(10).fill(true));
      await capture('ear-summary-perfect');
    },
  },
  {
    name: 'ear-history',
    isLeftHanded: true,
    async run(context) {
      const { page, press, capture, waitForText } = context;
      const history = createSampleHistory();
      await page.evaluate(
        (json) => localStorage.setItem('fretside:earHistory', json),
        JSON.stringify({ version: 1, data: history }),
      );
      await page.reload();
      await openEarTraining(context);
      await capture('ear-home-history', { isMainScreen: true });
      await scrollToText(context, 'Weak spots');
      await capture('ear-home-weak-spots');

      const noteRound = await startRound(context, { type: 'note_on_string', level: 3 }, history);
      await capture('ear-note-question');
      await noteRound.answerQuestion(false);
      await capture('ear-note-left-handed', { isMainScreen: true });
      await press(/^Show .* fullscreen/);
      await capture('ear-note-fullscreen', { isLandscape: true });
      await press('Close fullscreen');
      await press('Close');
      await press('Leave round');

      const round = await startRound(context, { type: 'chord_quality', level: 3 }, history);
      await round.answerAndAdvance([true, true, true, true]);
      await round.answerQuestion(false);
      await capture('ear-chord-wrong', { isMainScreen: true });
      await press('Next');
      await round.answerAndAdvance([true, true, true, true, true]);
      await capture('ear-summary-best');

      await page.evaluate('URL.createObjectURL = () => { throw new Error("storage is full"); }');
      await press('Play again');
      await waitForText('Couldn’t play that');
      await capture('ear-play-failed');
    },
  },
];
