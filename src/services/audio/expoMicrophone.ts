import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking } from 'react-native';

import type { Microphone } from './types';

/** iOS keeps the requested rate for later playback, so a lower one would degrade the output. */
const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

export function createExpoMicrophone(): Microphone {
  return {
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    openSystemSettings: () => Linking.openSettings(),
    async openStream(onChunk) {
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onChunk({ samples: new Float32Array(data), sampleRate }),
      );
      function closeStream(): void {
        subscription.remove();
        stream.stop();
        stream.release();
      }
      try {
        await stream.start();
      } catch (error) {
        closeStream();
        throw error;
      }
      return { stop: closeStream };
    },
  };
}
