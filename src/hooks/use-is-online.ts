import { useStore } from "zustand";
import { useStores } from "./use-stores";

export function useIsOnline(): boolean {
  return useStore(useStores().sync, (state) => state.isOnline);
}
