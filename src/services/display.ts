import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export interface Display {
  lockOrientation(orientation: 'portrait' | 'landscape'): void;
  /** The screen stays awake while any tag is set. */
  setKeepAwake(tag: string, isAwake: boolean): void;
}

/** These calls reject when Android has no activity or the device lacks the orientation. Every layout works regardless. */
function ignoreRejection(): void {}

export const expoDisplay: Display = {
  lockOrientation(orientation) {
    const lock =
      orientation === 'portrait' ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE;
    lockAsync(lock).catch(ignoreRejection);
  },
  setKeepAwake(tag, isAwake) {
    (isAwake ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)).catch(ignoreRejection);
  },
};
