import { useStore } from "zustand";
import type { SessionState } from "@/stores/session-store";
import { useStores } from "./use-stores";

export function useSession<TSelected>(selector: (state: SessionState) => TSelected): TSelected {
  return useStore(useStores().session, selector);
}
