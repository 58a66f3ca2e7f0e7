import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the system's text size factor. Unlike `useWindowDimensions`, it ignores a rotation. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, () => Dimensions.get('window').fontScale);
}
