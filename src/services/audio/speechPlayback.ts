import type { AudioSession } from './audioSession';
import { createCompletion } from './completion';
import type { Playback, PlaybackOutcome, SpeechOutput } from './types';

/** A speech engine can fail without any callback. The timeout is about twice the usual duration. */
const SPEECH_TIMEOUT_BASE_MS = 8000;
const SPEECH_TIMEOUT_PER_CHARACTER_MS = 130;

interface SpeechDependencies {
  session: AudioSession;
  speechOutput: SpeechOutput;
  onEnd: (outcome: PlaybackOutcome) => void;
}

export function startSpeechPlayback(
  text: string,
  { session, speechOutput, onEnd }: SpeechDependencies,
): Playback {
  const timeout = setTimeout(
    () => settle('failed'),
    SPEECH_TIMEOUT_BASE_MS + text.length * SPEECH_TIMEOUT_PER_CHARACTER_MS,
  );
  const { promise, isSettled, settle } = createCompletion<PlaybackOutcome>((outcome) => {
    clearTimeout(timeout);
    if (outcome !== 'finished') void session.stopSpeech();
    onEnd(outcome);
  });

  session
    .enterPlayback()
    .then(() => (isSettled() ? undefined : speechOutput.speak(text)))
    .then(
      () => settle('finished'),
      () => settle('failed'),
    );

  return { completion: promise, stop: () => settle('stopped') };
}
