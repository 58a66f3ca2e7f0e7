import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import type { PlayerOptions, SoundOutput, SoundPlayer } from './types';

/**
 * Every field is given, since calls do not merge. On iOS only this combination has no category
 * options, and only then is the microphone's quiet measurement mode reset.
 */
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

const DIRECTORY_NAME = 'rendered-audio';
const LOAD_TIMEOUT_MS = 5000;
/** A player that is not playing this long after `play()` was refused the output. */
const START_TIMEOUT_MS = 1500;
/** A player also reports a pause just before its end and between loop items, so it is rechecked. */
const PAUSE_CONFIRMATION_MS = 200;

export function createExpoSoundOutput(): SoundOutput {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  let fileCount = 0;

  function createFile(): File {
    // Before the first file, remove what an earlier run left behind.
    if (fileCount === 0 && directory.exists) directory.delete();
    // The system can empty the cache directory at any time.
    directory.create({ idempotent: true, intermediates: true });
    return new File(directory, `${++fileCount}.wav`);
  }

  return {
    applyPlaybackMode: () => setAudioModeAsync(PLAYBACK_MODE),
    async createPlayer(wavBytes, options) {
      const file = createFile();
      let nativePlayer: AudioPlayer | undefined;
      function releaseResources(): void {
        nativePlayer?.pause();
        // `remove` only unregisters the player; `release` frees it.
        nativePlayer?.remove();
        nativePlayer?.release();
        deleteFile(file);
      }

      try {
        file.write(wavBytes);
        // By default iOS deactivates the session when a player ends, which cuts off speech.
        nativePlayer = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
        nativePlayer.loop = options.isLooping;
        await waitUntilLoaded(nativePlayer);
        return wrapPlayer(nativePlayer, options, releaseResources);
      } catch (error) {
        releaseResources();
        throw error;
      }
    },
  };
}

function deleteFile(file: File): void {
  try {
    file.delete();
  } catch {
    // It was never written or is already gone; otherwise the next run removes it.
  }
}

function waitUntilLoaded(nativePlayer: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => settle(`player did not load within ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    const subscription = nativePlayer.addListener('playbackStatusUpdate', (status) => {
      if (status.error || status.isLoaded) settle(status.error);
    });
    function settle(errorMessage: string | null): void {
      clearTimeout(timeout);
      subscription.remove();
      if (errorMessage) reject(new Error(errorMessage));
      else resolve();
    }
    if (nativePlayer.isLoaded) settle(null);
  });
}

function wrapPlayer(
  nativePlayer: AudioPlayer,
  { onEvent }: PlayerOptions,
  releaseResources: () => void,
): SoundPlayer {
  let hasStarted = false;
  let pauseCheckTimer: ReturnType<typeof setTimeout> | undefined;

  function schedulePauseCheck(delayMs: number, allowsBuffering = true): void {
    clearTimeout(pauseCheckTimer);
    pauseCheckTimer = setTimeout(() => {
      if (nativePlayer.playing) return;
      // iOS also reports buffering, without end, for a player that has lost its item.
      if (allowsBuffering && nativePlayer.isBuffering) schedulePauseCheck(START_TIMEOUT_MS, false);
      else onEvent('interrupted');
    }, delayMs);
  }

  const subscription = nativePlayer.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return onEvent('failed');
    if (status.didJustFinish) return onEvent('finished');
    hasStarted ||= status.playing;
    // A check that stayed pending could run between the end of a clip and its finish event.
    if (status.playing) clearTimeout(pauseCheckTimer);
    else if (hasStarted) schedulePauseCheck(PAUSE_CONFIRMATION_MS);
  });

  return {
    play() {
      try {
        nativePlayer.play();
        schedulePauseCheck(START_TIMEOUT_MS);
      } catch {
        // iOS throws when it cannot activate the session, as in a call. That is an interruption.
        schedulePauseCheck(0, false);
      }
    },
    // The default tolerance on iOS is unbounded.
    seekTo: (positionSeconds) => nativePlayer.seekTo(positionSeconds, 0, 0),
    setMuted(isMuted) {
      nativePlayer.muted = isMuted;
    },
    getPositionSeconds: () => nativePlayer.currentTime,
    release() {
      clearTimeout(pauseCheckTimer);
      subscription.remove();
      releaseResources();
    },
  };
}
