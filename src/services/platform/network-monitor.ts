import NetInfo from "@react-native-community/netinfo";

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // Without reachabilityUrl, NetInfo polls a Google host on iOS.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health` });
  return {
    // isConnected is null while the state is unknown, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
