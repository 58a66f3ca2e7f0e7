import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechOutput } from './types';

/** Android passes the whole tag to `Locale(language)`, which does not accept a region. */
const SPEECH_LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

export function createExpoSpeechOutput(): SpeechOutput {
  // This starts Android's engine early: an utterance queued while it starts cannot be stopped.
  // If the engine fails to start, `speak` reports it.
  Speech.getAvailableVoicesAsync().catch(() => undefined);

  return {
    speak: (text) =>
      new Promise((resolve, reject) => {
        Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
          language: SPEECH_LANGUAGE,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
      }),
    stop: () => Speech.stop(),
  };
}
