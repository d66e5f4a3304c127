import { useCallback, useSyncExternalStore } from "react";
import type { LocalValue } from "@/stores/local-values";
import { useStores } from "./use-stores";

/** Like `useState`, for a value that is stored on this phone and never synced. */
export function useLocalValue<TValue>(
  definition: LocalValue<TValue>,
): [value: TValue, setValue: (value: TValue) => void] {
  const { localValues } = useStores();
  const value = useSyncExternalStore(localValues.subscribe, () => localValues.getValue(definition));
  const setValue = useCallback(
    (nextValue: TValue) => localValues.setValue(definition, nextValue),
    [localValues, definition],
  );
  return [value, setValue];
}
