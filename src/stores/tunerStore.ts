import { createStore } from 'zustand';

import { renderStrum } from '@/lib/audio/guitarClips';
import type { FilteredPitch } from '@/lib/tuner/pitchFilter';
import {
  applyPitch,
  clearReading,
  createTunerState,
  type TunerState,
} from '@/lib/tuner/tunerState';
import { convertNoteToMidi } from '@/lib/tuner/tunings';
import { i18n } from '@/locales/i18n';
import type { Playback } from '@/services/audio/types';
import { playHaptic } from '@/services/haptics';

import { getAudioCoordinator } from './audioCoordinator';
import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';
import { createToastStore } from './toastStore';
import { type MicrophoneStatus, startTunerListener } from './tunerListener';
import { createTuningsStore, getSelectedTuning } from './tuningsStore';

interface TunerStoreState {
  tuner: TunerState;
  microphoneStatus: MicrophoneStatus;
  isReferencePlaying: boolean;
  /** Also restarts a microphone that was denied or has failed. */
  startListening: () => void;
  /** Releases the microphone, stops the reference tone and forgets the progress. */
  stopTuner: () => void;
  lockString: (stringIndex: number) => void;
  unlockString: () => void;
  resetProgress: () => void;
  playReference: () => void;
  stopReference: () => void;
}

export function createTunerStore(app: AppScope) {
  const tuningsStore = app.getInstance(createTuningsStore);
  const getSelectedNotes = () => getSelectedTuning(tuningsStore.getState().value).notes;
  const createInitialState = () => createTunerState(getSelectedNotes().map(convertNoteToMidi));
  let stopListener: (() => void) | undefined;
  let referencePlayback: Playback | undefined;

  const store = createStore<TunerStoreState>((set, get) => {
    function handlePitch(pitch: FilteredPitch | null, durationSeconds: number): void {
      const previousTuner = get().tuner;
      const tuner = applyPitch(previousTuner, pitch, durationSeconds);
      if (tuner === previousTuner) return;
      if (tuner.tunedIndexes.length > previousTuner.tunedIndexes.length) playHaptic('success');
      set({ tuner });
    }

    function setMicrophoneStatus(microphoneStatus: MicrophoneStatus): void {
      set({ microphoneStatus, tuner: clearReading(get().tuner) });
    }

    return {
      tuner: createInitialState(),
      microphoneStatus: 'listening',
      isReferencePlaying: false,
      startListening() {
        stopListener?.();
        setMicrophoneStatus('listening');
        stopListener = startTunerListener(app, {
          onPitch: handlePitch,
          onStatusChange: setMicrophoneStatus,
        });
      },
      stopTuner() {
        stopListener?.();
        get().resetProgress();
      },
      lockString(targetIndex) {
        set({ tuner: { ...clearReading(get().tuner), targetIndex, isLocked: true } });
        if (get().isReferencePlaying) get().playReference();
      },
      unlockString() {
        set({ tuner: { ...clearReading(get().tuner), isLocked: false } });
      },
      resetProgress() {
        get().stopReference();
        set({ tuner: createInitialState() });
      },
      playReference() {
        const { stringMidis, targetIndex } = get().tuner;
        const playback = getAudioCoordinator(app).playClip(
          renderStrum([stringMidis[targetIndex]!]),
        );
        referencePlayback = playback;
        set({ isReferencePlaying: true });
        void playback.completion.then((outcome) => {
          if (referencePlayback === playback) set({ isReferencePlaying: false });
          if (outcome !== 'failed') return;
          app.getInstance(createToastStore).getState().showToast(i18n.t('tuner.referenceFailed'));
        });
      },
      stopReference: () => referencePlayback?.stop(),
    };
  });

  tuningsStore.subscribe(() => {
    const { tuner, resetProgress } = store.getState();
    const hasChanged = getSelectedNotes().some(
      (note, stringIndex) => convertNoteToMidi(note) !== tuner.stringMidis[stringIndex],
    );
    if (hasChanged) resetProgress();
  });
  return store;
}

export const useTunerStore = createAppStoreHook(createTunerStore);
