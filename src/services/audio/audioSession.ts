import { createSerialQueue } from './serialQueue';
import type { AudioServices, MicrophoneStream, PcmChunk } from './types';

/** The device's audio session is in playback mode or recording, never both. */
export interface AudioSession {
  /** Closes the microphone and restores playback mode, unless that mode is already set. */
  enterPlayback(): Promise<void>;
  /** Opens the microphone, after closing any open stream. */
  enterRecording(onChunk: (chunk: PcmChunk) => void): Promise<void>;
  /** Queued like the transitions, so that speech has ended before the next one. Never rejects. */
  stopSpeech(): Promise<void>;
}

/** Transitions run in call order, because a native stream ignores `stop` while it is starting. */
export function createAudioSession(services: AudioServices): AudioSession {
  const enqueue = createSerialQueue();
  let openStream: MicrophoneStream | null = null;
  let isPlaybackMode = false;

  function closeStream(): void {
    const stream = openStream;
    openStream = null;
    stream?.stop();
  }

  return {
    enterPlayback: () =>
      enqueue(async () => {
        closeStream();
        if (isPlaybackMode) return;
        await services.soundOutput.applyPlaybackMode();
        isPlaybackMode = true;
      }),
    enterRecording: (onChunk) =>
      enqueue(async () => {
        closeStream();
        // Cleared first: on iOS even a failed start leaves the record category set.
        isPlaybackMode = false;
        openStream = await services.microphone.openStream(onChunk);
      }),
    stopSpeech: () => enqueue(() => services.speechOutput.stop()).catch(() => undefined),
  };
}
