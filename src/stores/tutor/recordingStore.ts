import { createStore } from 'zustand';

import { encodeAudioRef } from '@/lib/audio/audioRef';
import { createVoiceRecorder, type VoiceRecorder } from '@/lib/audio/voiceRecorder';
import { i18n } from '@/locales/i18n';
import type { ListeningOutcome, ListeningSession, PcmChunk } from '@/services/audio/types';

import { getAudioCoordinator } from '../audioCoordinator';
import { createInputLevelStore } from '../inputLevelStore';
import type { AccountScope } from '../scope';
import { createAccountStoreHook } from '../scopeContext';
import { createToastStore } from '../toastStore';
import type { TurnResult } from './chatStore';

/**
 * A press counts as long once it has recorded this much. Time under the permission prompt records
 * nothing, so that press leaves the recording running.
 */
const MIN_HOLD_SECONDS = 0.3;

type SendRecording = (input: { audioRef: string }) => Promise<TurnResult>;

interface RecordingState {
  /** `starting` covers the permission prompt, and lasts until the first audio. */
  status: 'idle' | 'starting' | 'recording' | 'encoding';
  /** Whole seconds, so that a subscriber renders once a second. */
  elapsedSeconds: number;
  /** True while the finger that started the recording is on the button. */
  isHeld: boolean;
  isPermissionPromptOpen: boolean;
  /** Call the chat store's `checkCanSend` first. */
  startRecording: (sendRecording: SendRecording, options: { isHeld: boolean }) => void;
  releaseHold: () => void;
  /** Sends the recording if it has speech. */
  finishRecording: () => void;
  /** Finishes after a long press. After a short one the recording continues. */
  finishLongPress: () => void;
  /** Discards the recording, unless it is already finished. */
  cancelRecording: () => void;
  closePermissionPrompt: () => void;
}

interface Recording {
  session: ListeningSession;
  sendRecording: SendRecording;
  /** Created with the first chunk, which gives the sample rate. */
  recorder: VoiceRecorder | null;
}

/** One recording at a time with the microphone button. */
function createRecordingStore(account: AccountScope) {
  const { app } = account;
  const levelStore = app.getInstance(createInputLevelStore);
  const { showToast } = app.getInstance(createToastStore).getState();
  let recording: Recording | null = null;

  const store = createStore<RecordingState>((set, get) => ({
    status: 'idle',
    elapsedSeconds: 0,
    isHeld: false,
    isPermissionPromptOpen: false,
    startRecording(sendRecording, { isHeld }) {
      if (get().status !== 'idle') return;
      const session = getAudioCoordinator(app).startListening({ onChunk: appendChunk });
      recording = { session, sendRecording, recorder: null };
      set({ status: 'starting', elapsedSeconds: 0, isHeld });
      void session.completion.then((outcome) => {
        if (recording?.session === session) handleInterruption(outcome);
      });
    },
    releaseHold: () => set({ isHeld: false }),
    finishRecording: () => void finishRecording(),
    finishLongPress() {
      const durationSeconds = recording?.recorder?.getDurationSeconds() ?? 0;
      if (durationSeconds >= MIN_HOLD_SECONDS) void finishRecording();
    },
    cancelRecording() {
      if (recording) closeMicrophone('idle');
    },
    closePermissionPrompt: () => set({ isPermissionPromptOpen: false }),
  }));

  function appendChunk({ samples, sampleRate }: PcmChunk): void {
    if (!recording) return;
    const recorder = (recording.recorder ??= createVoiceRecorder(sampleRate));
    recorder.processSamples(samples);
    levelStore.setState({ level: recorder.getLevel() });
    const elapsedSeconds = Math.floor(recorder.getDurationSeconds());
    store.setState({ status: 'recording', elapsedSeconds });
    if (recorder.isFull()) void finishRecording();
  }

  function closeMicrophone(status: 'idle' | 'encoding'): void {
    recording?.session.stop();
    recording = null;
    levelStore.setState({ level: 0 });
    store.setState({ status, isHeld: false });
  }

  function handleInterruption(outcome: ListeningOutcome): void {
    closeMicrophone('idle');
    if (outcome === 'permissionDenied') store.setState({ isPermissionPromptOpen: true });
    if (outcome === 'failed') showToast(i18n.t('voice.microphoneFailed'));
  }

  async function finishRecording(): Promise<void> {
    if (!recording) return;
    const { recorder, sendRecording } = recording;
    if (!recorder?.hasSpeech()) {
      closeMicrophone('idle');
      return showToast(i18n.t('voice.noSpeech'));
    }

    closeMicrophone('encoding');
    const audioRef = await encodeAudioRef(recorder.getSamples());
    store.setState({ status: 'idle' });
    if (account.isDisposed) return;
    const { outcome } = await sendRecording({ audioRef });
    if (outcome === 'no_speech') showToast(i18n.t('voice.noSpeech'));
  }

  return store;
}

export const useRecordingStore = createAccountStoreHook(createRecordingStore);

export function useIsRecording(): boolean {
  return useRecordingStore(({ status }) => status !== 'idle');
}
