import type { NetworkMonitor } from "@/services/platform/network-monitor";

export interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(isInitiallyOnline = true): FakeNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
