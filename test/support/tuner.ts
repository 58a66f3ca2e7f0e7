import { act, waitFor } from '@testing-library/react-native';

import type { FakeAudioServices } from './fakeAudioServices';
import { pressControl } from './interactions';
import { generateTone } from './tones';

export async function openTuner(): Promise<void> {
  await pressControl('Tools');
  await pressControl(/^Tuner/);
}

export function waitForMicrophone({ controls }: FakeAudioServices, isOpen = true) {
  return waitFor(() => expect(controls.isMicrophoneOpen()).toBe(isOpen));
}

/** Delivers a decaying tone to the microphone service. */
export async function pluckString(
  audio: FakeAudioServices,
  frequencyHz: number,
  durationSeconds = 0.8,
): Promise<void> {
  await waitForMicrophone(audio);
  const samples = generateTone({ frequencyHz, durationSeconds, getDecayRate: () => 1.5 });
  await act(async () => audio.controls.pushPcm(samples));
}
