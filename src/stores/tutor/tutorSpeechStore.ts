import type { Message } from '@fretside/core';
import { createStore } from 'zustand';

import { i18n } from '@/locales/i18n';
import type { Playback, PlaybackOutcome } from '@/services/audio/types';

import { getAudioCoordinator } from '../audioCoordinator';
import type { AppScope } from '../scope';
import { createAppStoreHook } from '../scopeContext';
import { createToastStore } from '../toastStore';

interface TutorSpeechState {
  /** Identifies what is being spoken, or null. For an answer it is the message's id. */
  speechId: string | null;
  /** Replaces the current speech. Never rejects; a failure shows a toast. */
  speakText: (speechId: string, text: string) => Promise<PlaybackOutcome>;
  speakAnswer: (message: Message) => Promise<PlaybackOutcome>;
  stopSpeech: () => void;
}

/** The tutor's voice: answers, their replays and "Talk me through it". */
export function createTutorSpeechStore(app: AppScope) {
  let currentPlayback: Playback | null = null;

  return createStore<TutorSpeechState>((set, get) => ({
    speechId: null,
    async speakText(speechId, text) {
      const playback = getAudioCoordinator(app).speak(text);
      currentPlayback = playback;
      set({ speechId });
      const outcome = await playback.completion;
      if (currentPlayback === playback) set({ speechId: null });
      if (outcome === 'failed') {
        app.getInstance(createToastStore).getState().showToast(i18n.t('chat.speechFailed'));
      }
      return outcome;
    },
    speakAnswer: (message) => get().speakText(message.id, message.speechText),
    stopSpeech: () => currentPlayback?.stop(),
  }));
}

export const useTutorSpeechStore = createAppStoreHook(createTutorSpeechStore);
