import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { parseJson } from "@/services/parse-json";
import type { AppStorage, StoredValues, ValueScope } from "@/services/storage/app-storage";

/** Describes a JSON value that stays on this phone. Declare it as a module constant. */
export interface LocalValue<TValue> {
  /** Unique within `scope`. */
  name: string;
  /** An `account` value is cleared with the account's data; a `device` value is kept. */
  scope: ValueScope;
  schema: z.ZodType<TValue>;
  /** Applies while no stored value matches `schema`. */
  defaultValue: TValue;
}

/** Phone-only values. They are loaded before the session leaves the status `loading`. */
export interface LocalValues {
  /** Returns the same object until the value changes. */
  getValue<TValue>(definition: LocalValue<TValue>): TValue;
  setValue<TValue>(definition: LocalValue<TValue>, value: TValue): void;
  /** Calls `listener` after any value changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface LocalValueStore extends LocalValues {
  /** Replaces the values in memory without writing to storage. */
  resetScope(scope: ValueScope, values: StoredValues): void;
}

export function createLocalValueStore(
  storage: Pick<AppStorage, "writeValue">,
  hasAccount: () => boolean,
): LocalValueStore {
  const store = createStore<Record<ValueScope, StoredValues>>(() => ({ account: {}, device: {} }));
  const parseCache = new WeakMap<LocalValue<unknown>, { json: string; value: unknown }>();

  return {
    getValue<TValue>(definition: LocalValue<TValue>): TValue {
      const json = store.getState()[definition.scope][definition.name];
      if (!json) return definition.defaultValue;
      const cached = parseCache.get(definition);
      if (cached?.json === json) return cached.value as TValue;

      const parsedValue = parseJson(json, definition.schema);
      const value = parsedValue === undefined ? definition.defaultValue : parsedValue;
      parseCache.set(definition, { json, value });
      return value;
    },
    setValue({ scope, name }, value) {
      if (scope === "account" && !hasAccount()) return;
      const json = JSON.stringify(value);
      const values = store.getState()[scope];
      if (values[name] === json) return;
      storage.writeValue(scope, name, json);
      store.setState({ [scope]: { ...values, [name]: json } });
    },
    subscribe: store.subscribe,
    resetScope: (scope, values) => store.setState({ [scope]: values }),
  };
}
