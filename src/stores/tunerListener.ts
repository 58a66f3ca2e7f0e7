import { createPitchTracker, type PitchTracker } from '@/lib/audio/pitchTracker';
import { createPitchFilter, type FilteredPitch, type PitchFilter } from '@/lib/tuner/pitchFilter';
import type { ListeningSession, ListeningStatus, PcmChunk } from '@/services/audio/types';

import { getAudioCoordinator } from './audioCoordinator';
import type { AppScope } from './scope';

export type MicrophoneStatus = ListeningStatus | 'askingPermission' | 'permissionDenied' | 'failed';

export function isMicrophoneUnavailable(status: MicrophoneStatus) {
  return status === 'permissionDenied' || status === 'failed';
}

interface TunerListenerHandlers {
  onPitch: (pitch: FilteredPitch | null, durationSeconds: number) => void;
  onStatusChange: (status: MicrophoneStatus) => void;
}

/**
 * Reports the microphone's pitch, and reopens the microphone when the app returns to the
 * foreground. Returns a function that stops it; no handler is called afterwards.
 */
export function startTunerListener(
  app: AppScope,
  { onPitch, onStatusChange }: TunerListenerHandlers,
): () => void {
  const audio = getAudioCoordinator(app);
  let session: ListeningSession | null = null;
  let analysis: { sampleRate: number; tracker: PitchTracker; filter: PitchFilter } | null = null;
  let isStopped = false;
  /** Since the latest session began. */
  let hasEnteredForeground = false;
  let shouldReopen = false;

  function setStatus(status: MicrophoneStatus): void {
    // The audio is discontinuous at each status change.
    analysis = null;
    if (!isStopped) onStatusChange(status);
  }

  function handleChunk({ samples, sampleRate }: PcmChunk): void {
    if (analysis?.sampleRate !== sampleRate) {
      analysis = {
        sampleRate,
        tracker: createPitchTracker(sampleRate),
        filter: createPitchFilter(),
      };
    }
    const durationSeconds = samples.length / sampleRate;
    const pitchHz = analysis.tracker.processSamples(samples);
    onPitch(analysis.filter.processPitch(pitchHz, durationSeconds), durationSeconds);
  }

  async function runSession(): Promise<void> {
    shouldReopen = false;
    hasEnteredForeground = false;
    const hasPermission = await audio.hasMicrophonePermission();
    if (isStopped) return;
    if (!hasPermission) setStatus('askingPermission');
    session = audio.startListening({ onChunk: handleChunk, onStatusChange: setStatus });

    const outcome = await session.completion;
    if (outcome === 'permissionDenied' || outcome === 'failed') setStatus(outcome);
    shouldReopen = outcome === 'backgrounded' || outcome === 'failed';
    // The app can return to the foreground before the microphone has closed.
    if (outcome === 'backgrounded' && hasEnteredForeground) openMicrophone();
  }

  function openMicrophone(): void {
    if (!isStopped && !app.isDisposed) runSession().catch(() => setStatus('failed'));
  }

  const unsubscribe = app.services.appLifecycle.subscribe((isForeground) => {
    hasEnteredForeground = isForeground;
    if (isForeground && shouldReopen) openMicrophone();
  });
  openMicrophone();

  return () => {
    isStopped = true;
    unsubscribe();
    session?.stop();
  };
}
