import { createStore } from 'zustand';

import type { AppScope } from './scope';
import { createAppStoreHook } from './scopeContext';

export function createConnectivityStore(app: AppScope) {
  const store = createStore(() => ({ isOnline: true }));
  app.onDispose(app.services.connectivity.subscribe((isOnline) => store.setState({ isOnline })));
  return store;
}

const useConnectivityStore = createAppStoreHook(createConnectivityStore);

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

/**
 * Calls `listener` when server data may have changed unseen: on reconnecting, and on returning to
 * the foreground. Returns a function that unsubscribes.
 */
export function subscribeToResume(app: AppScope, listener: () => void): () => void {
  const connectivityStore = app.getInstance(createConnectivityStore);
  const unsubscribeFromConnectivity = connectivityStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
  const unsubscribeFromLifecycle = app.services.appLifecycle.subscribe((isForeground) => {
    if (isForeground && connectivityStore.getState().isOnline) listener();
  });
  return () => {
    unsubscribeFromConnectivity();
    unsubscribeFromLifecycle();
  };
}
