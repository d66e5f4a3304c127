import NetInfo from "@react-native-community/netinfo";

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNativeNetworkMonitor(): NetworkMonitor {
  // On iOS NetInfo otherwise polls a Google host for isInternetReachable, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
