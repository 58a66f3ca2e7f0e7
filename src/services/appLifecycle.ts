import { AppState } from 'react-native';

export interface AppLifecycle {
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const nativeAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS reports `inactive` for permission prompts and Control Centre, with the app still visible.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
