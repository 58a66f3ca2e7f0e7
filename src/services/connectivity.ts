import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    let hasReported = false;
    function reportState({ isConnected }: NetworkState): void {
      hasReported = true;
      // `isInternetReachable` is false on Android networks that block Google's probe but reach us.
      listener(isConnected !== false);
    }
    // On iOS this query can time out, and then reports no connection after a newer event.
    void getNetworkStateAsync().then((state) => hasReported || reportState(state));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
