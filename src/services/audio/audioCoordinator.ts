import type { Clip } from '@/lib/audio/clip';
import type { AppLifecycle } from '@/services/appLifecycle';

import { createAudioSession } from './audioSession';
import { startClipPlayback } from './clipPlayback';
import { type ManagedListeningSession, startListeningSession } from './listeningSession';
import { createSerialQueue } from './serialQueue';
import { startSpeechPlayback } from './speechPlayback';
import { createTransport } from './transport';
import type { Transport } from './transportTypes';
import type {
  AudioServices,
  ClipPlayback,
  ListeningHandlers,
  ListeningSession,
  Playback,
  PlaybackOutcome,
} from './types';

/** The room's echo and a Bluetooth speaker's latency outlast the end of a sound. */
const OUTPUT_TAIL_MS = 300;

/**
 * The one owner of the audio session. The microphone and the output are never active together,
 * and neither is active in the background.
 */
export interface AudioCoordinator {
  /** Replaces the clip that is playing. Takes a render's promise: `playClip(renderStrum(notes))`. */
  playClip(clip: Clip | Promise<Clip>): ClipPlayback;
  /** Replaces the speech that is playing. Ends as `failed` if the engine never reports the end. */
  speak(text: string): Playback;
  /**
   * Asks for permission if needed and opens the microphone. Stops any clip, speech and earlier
   * session, and suspends the transport until the session ends. A clip or speech that starts
   * during the session closes the microphone for as long as it sounds.
   */
  startListening(handlers: ListeningHandlers): ListeningSession;
  /** Reads the permission without prompting. */
  hasMicrophonePermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  transport: Transport;
  dispose(): void;
}

export function createAudioCoordinator(
  services: AudioServices,
  appLifecycle: AppLifecycle,
): AudioCoordinator {
  const { microphone, soundOutput, speechOutput } = services;
  const session = createAudioSession(services);
  const enqueueLoad = createSerialQueue();
  let isForeground = true;
  let clipPlayback: ClipPlayback | undefined;
  let speechPlayback: Playback | undefined;
  let listeningSession: ManagedListeningSession | undefined;
  /** Counted, so that replacing one does not release the session in between. */
  let playbackCount = 0;
  let listeningCount = 0;
  let outputSilentAtMs = 0;

  const transport = createTransport({
    session,
    soundOutput,
    getBlockedStatus() {
      if (!isForeground) return 'paused';
      return listeningCount > 0 ? 'suspended' : null;
    },
  });

  function handlePlaybackEnd(outcome: PlaybackOutcome): void {
    playbackCount--;
    if (outcome === 'finished') outputSilentAtMs = performance.now() + OUTPUT_TAIL_MS;
    listeningSession?.handleOutputChange();
  }

  function replacePlayback<Handle extends Playback>(
    previousPlayback: Playback | undefined,
    startPlayback: () => Handle,
  ): Handle {
    playbackCount++;
    previousPlayback?.stop();
    listeningSession?.handleOutputChange();
    const playback = startPlayback();
    if (!isForeground) playback.stop();
    return playback;
  }

  function stopPlaybacks(): void {
    clipPlayback?.stop();
    speechPlayback?.stop();
  }

  const unsubscribe = appLifecycle.subscribe((isNowForeground) => {
    isForeground = isNowForeground;
    listeningSession?.handleLifecycleChange();
    transport.handleBlockChange();
    if (!isForeground) stopPlaybacks();
  });

  return {
    playClip(clip) {
      clipPlayback = replacePlayback(clipPlayback, () =>
        startClipPlayback(clip, { session, soundOutput, enqueueLoad, onEnd: handlePlaybackEnd }),
      );
      return clipPlayback;
    },
    speak(text) {
      speechPlayback = replacePlayback(speechPlayback, () =>
        startSpeechPlayback(text, { session, speechOutput, onEnd: handlePlaybackEnd }),
      );
      return speechPlayback;
    },
    startListening(handlers) {
      listeningCount++;
      listeningSession?.stop();
      stopPlaybacks();
      transport.handleBlockChange();
      listeningSession = startListeningSession(handlers, {
        session,
        microphone,
        isForeground: () => isForeground,
        getOutputDelayMs: () =>
          playbackCount > 0 ? Infinity : outputSilentAtMs - performance.now(),
        onEnd() {
          listeningCount--;
          transport.handleBlockChange();
        },
      });
      return listeningSession;
    },
    hasMicrophonePermission: () => microphone.hasPermission(),
    openSystemSettings: () => microphone.openSystemSettings(),
    transport,
    dispose() {
      unsubscribe();
      // A disposed coordinator refuses late requests as it does in the background.
      isForeground = false;
      transport.stop();
      listeningSession?.stop();
      stopPlaybacks();
    },
  };
}
