import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { BackHandler } from 'react-native';

export interface Display {
  lockOrientation(orientation: 'portrait' | 'landscape'): void;
  /** The screen stays awake while any tag is set. */
  setKeepAwake(tag: string, isAwake: boolean): void;
  /** Calls `listener` instead of going back on Android, until the returned function is called. */
  interceptBackButton(listener: () => void): () => void;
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
  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
