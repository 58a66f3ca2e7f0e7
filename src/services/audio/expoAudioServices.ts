import { createExpoMicrophone } from './expoMicrophone';
import { createExpoSoundOutput } from './expoSoundOutput';
import { createExpoSpeechOutput } from './expoSpeechOutput';
import type { AudioServices } from './types';

/** The phone's adapters. Only entry points import this module, since it loads native modules. */
export function createExpoAudioServices(): AudioServices {
  return {
    microphone: createExpoMicrophone(),
    soundOutput: createExpoSoundOutput(),
    speechOutput: createExpoSpeechOutput(),
  };
}
