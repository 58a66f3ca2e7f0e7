import type { Connectivity } from '@/services/connectivity';

export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const connectivity = {
    isOnline: true,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(connectivity.isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      connectivity.isOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
  return connectivity satisfies Connectivity;
}
