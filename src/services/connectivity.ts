import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    // `isInternetReachable` is false on Android networks that block Google's probe but reach us.
    const reportState = (state: NetworkState) => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
