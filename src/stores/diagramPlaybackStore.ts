import type { ResolvedDiagram } from '@fretside/core';
import { createStore } from 'zustand';

import type { ClipOptions } from '@/lib/audio/guitarClips';
import { getPlaybackKey, renderDiagram } from '@/lib/diagrams/diagramAudio';
import { i18n } from '@/locales/i18n';
import type { ClipPlayback, Playback } from '@/services/audio/types';

import { getAudioCoordinator } from './audioCoordinator';
import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';
import { createToastStore } from './toastStore';

const STEP_POLL_INTERVAL_MS = 30;

interface DiagramPlaybackState {
  /** The `getPlaybackKey` of the diagram that is playing. */
  playbackKey: string | null;
  stepIndex: number | null;
  /** Replaces the diagram that is playing. A failure shows a toast and ends as `failed`. */
  playDiagram: (diagram: ResolvedDiagram, options?: ClipOptions) => Playback;
  /** Stops whichever diagram is playing, or only the one with `playbackKey`. */
  stopDiagram: (playbackKey?: string) => void;
}

export function createDiagramPlaybackStore(app: AppScope) {
  let currentPlayback: ClipPlayback | null = null;

  return createStore<DiagramPlaybackState>((set, get) => ({
    playbackKey: null,
    stepIndex: null,

    playDiagram(diagram, options) {
      const playback = getAudioCoordinator(app).playClip(renderDiagram(diagram, options));
      currentPlayback = playback;
      set({ playbackKey: getPlaybackKey(diagram), stepIndex: null });

      const timer = setInterval(() => {
        const stepIndex = playback.getStepIndex();
        if (stepIndex !== null && stepIndex !== get().stepIndex) set({ stepIndex });
      }, STEP_POLL_INTERVAL_MS);

      void playback.completion.then((outcome) => {
        clearInterval(timer);
        if (currentPlayback === playback) get().stopDiagram();
        if (outcome !== 'failed') return;
        app.getInstance(createToastStore).getState().showToast(i18n.t('diagrams.playFailed'));
      });
      return playback;
    },

    stopDiagram(playbackKey) {
      if (playbackKey !== undefined && playbackKey !== get().playbackKey) return;
      currentPlayback?.stop();
      currentPlayback = null;
      set({ playbackKey: null, stepIndex: null });
    },
  }));
}

export const useDiagramPlaybackStore = createAppStoreHook(createDiagramPlaybackStore);
