import { useStore } from "zustand";
import type { SyncState } from "@/stores/sync-store";
import { useStores } from "./use-stores";

export function useSyncStatus(): SyncState {
  return useStore(useStores().sync);
}

/** False until the account's records have arrived. Does not re-render on later syncs. */
export function useHasCompletedFirstPull(): boolean {
  return useStore(useStores().sync, (state) => state.hasCompletedFirstPull);
}
