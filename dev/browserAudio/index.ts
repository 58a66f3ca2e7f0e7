import type { AudioServices } from '@/services/audio/types';

import { createBrowserMicrophone, type MicrophoneControls } from './browserMicrophone';
import { createBrowserSoundOutput } from './browserSoundOutput';
import { createBrowserSpeechOutput, type SpeechControls } from './browserSpeechOutput';

type BrowserAudioControls = MicrophoneControls & SpeechControls;

/** Stand-ins for the phone's audio. `controls` lets a script decide what the app hears. */
export function createBrowserAudioServices(): AudioServices & { controls: BrowserAudioControls } {
  const { microphone, controls: microphoneControls } = createBrowserMicrophone();
  const { speechOutput, controls: speechControls } = createBrowserSpeechOutput();
  return {
    microphone,
    soundOutput: createBrowserSoundOutput(),
    speechOutput,
    controls: { ...microphoneControls, ...speechControls },
  };
}
