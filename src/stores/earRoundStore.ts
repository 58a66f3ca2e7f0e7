import { createStore } from 'zustand';

import type { Answer } from '@/lib/earTraining/answers';
import { addSession, getBestScore } from '@/lib/earTraining/history';
import type { Exercise } from '@/lib/earTraining/levels';
import { generateQuestions } from '@/lib/earTraining/questions';
import {
  advanceRound,
  answerQuestion,
  createSession,
  isRoundComplete,
  type Round,
  scoreRound,
} from '@/lib/earTraining/round';
import { listWeakSpots } from '@/lib/earTraining/weakSpots';
import { playHaptic } from '@/services/haptics';

import { createEarHistoryStore } from './earHistoryStore';
import type { AppScope } from './scope';

interface EarRoundState {
  round: Round;
  /** The last answer saves the round, so that leaving before the summary loses nothing. */
  submitAnswer: (choice: Answer) => void;
  showNextQuestion: () => void;
  /** Continues the streak. */
  startNextRound: (exercise: Exercise) => void;
}

/** Creates the state of one visit to the round screen. */
export function createEarRoundStore(app: AppScope, firstExercise: Exercise) {
  const historyStore = app.getInstance(createEarHistoryStore);

  function createRound(exercise: Exercise, initialStreak: number): Round {
    const history = historyStore.getState().value;
    return {
      id: app.services.createUuid(),
      exercise,
      startedAt: new Date().toISOString(),
      questions: generateQuestions(exercise, listWeakSpots(history.sessions), Math.random),
      chosenAnswers: [],
      questionIndex: 0,
      initialStreak,
      previousBestScore: getBestScore(history, exercise),
    };
  }

  return createStore<EarRoundState>((set, get) => ({
    round: createRound(firstExercise, 0),

    submitAnswer(choice) {
      const round = answerQuestion(get().round, choice);
      if (round === get().round) return;
      set({ round });
      playHaptic(scoreRound(round).results.at(-1) ? 'success' : 'warning');
      if (!isRoundComplete(round)) return;
      historyStore.getState().updateValue((history) => addSession(history, createSession(round)));
    },

    showNextQuestion: () => set({ round: advanceRound(get().round) }),

    startNextRound: (exercise) =>
      set({ round: createRound(exercise, scoreRound(get().round).streak) }),
  }));
}
