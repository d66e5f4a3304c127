import type { StoreApi } from "zustand/vanilla";

export function waitForState<TState>(
  store: StoreApi<TState>,
  predicate: (state: TState) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
