import type { AudioCoordinator } from '@/services/audio/audioCoordinator';

import { resetDevice } from './fakeExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('./fakeExpoAudio').expoAudio);
jest.mock('expo-speech', () => jest.requireActual('./fakeExpoAudio').expoSpeech);
jest.mock('expo-file-system', () => jest.requireActual('./fakeExpoAudio').expoFileSystem);
jest.mock('react-native', () => ({ Platform: { OS: 'ios' }, Linking: {} }));

export const ONE_SECOND_CLIP = {
  samples: new Int16Array(8000),
  sampleRate: 8000,
  onsetSeconds: [0],
};

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** Gives each test of the file a coordinator over the real adapters, a fake device and fake timers. */
export function setUpAudioHarness() {
  const { createAudioCoordinator } = jest.requireActual('@/services/audio/audioCoordinator');
  const { createExpoAudioServices } = jest.requireActual('@/services/audio/expoAudioServices');
  const harness = {} as { audio: AudioCoordinator; setForeground: (value: boolean) => void };

  beforeEach(() => {
    jest.useFakeTimers();
    resetDevice();
    harness.audio = createAudioCoordinator(createExpoAudioServices(), {
      subscribe(listener: (isForeground: boolean) => void) {
        harness.setForeground = listener;
        return () => undefined;
      },
    });
  });

  afterEach(async () => {
    harness.audio.dispose();
    await advanceTime(1000);
    jest.useRealTimers();
  });

  return harness;
}
