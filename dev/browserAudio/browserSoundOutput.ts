import type { SoundOutput } from '@/services/audio/types';

export function createBrowserSoundOutput(): SoundOutput {
  return {
    applyPlaybackMode: () => Promise.resolve(),
    async createPlayer(wavBytes, { isLooping, onEvent }) {
      const url = URL.createObjectURL(new Blob([wavBytes.slice()], { type: 'audio/wav' }));
      const element = new Audio(url);
      element.loop = isLooping;
      await new Promise((resolve, reject) => {
        element.oncanplaythrough = resolve;
        element.onerror = () =>
          reject(new Error(`audio failed to load: ${element.error?.message}`));
      });

      let isReleased = false;
      element.onended = () => onEvent('finished');
      return {
        play() {
          element.play().catch(() => {
            if (!isReleased) onEvent('failed');
          });
        },
        seekTo(positionSeconds) {
          element.currentTime = positionSeconds;
          return Promise.resolve();
        },
        setMuted(isMuted) {
          element.muted = isMuted;
        },
        getPositionSeconds: () => element.currentTime,
        release() {
          isReleased = true;
          element.onended = null;
          element.pause();
          URL.revokeObjectURL(url);
        },
      };
    },
  };
}
