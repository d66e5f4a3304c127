import type { KeyValueStorage } from "@/services/storage/key-value-storage";

export interface FakeKeyValueStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Every key that was set or removed, in order. */
  writtenKeys: string[];
  failReads(): void;
  /** Fails writes after `successCount` more keys, which can interrupt a `multiSet` as on iOS. */
  failWrites(successCount?: number): void;
  clearFailures(): void;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const items = new Map<string, string>();
  const writtenKeys: string[] = [];
  let isReadable = true;
  let remainingWriteCount = Number.POSITIVE_INFINITY;

  function readItems(): Map<string, string> {
    if (!isReadable) throw new Error("simulated storage read failure");
    return items;
  }

  function writeItem(key: string, value: string | null): void {
    if (remainingWriteCount === 0) throw new Error("simulated storage write failure");
    remainingWriteCount -= 1;
    writtenKeys.push(key);
    if (value === null) items.delete(key);
    else items.set(key, value);
  }

  return {
    items,
    writtenKeys,
    getItem: async (key) => readItems().get(key) ?? null,
    getAllKeys: async () => [...readItems().keys()],
    multiGet: async (keys) => keys.map((key) => [key, readItems().get(key) ?? null]),
    setItem: async (key, value) => writeItem(key, value),
    removeItem: async (key) => writeItem(key, null),
    async multiSet(entries) {
      for (const [key, value] of entries) writeItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) writeItem(key, null);
    },
    failReads() {
      isReadable = false;
    },
    failWrites(successCount = 0) {
      remainingWriteCount = successCount;
    },
    clearFailures() {
      isReadable = true;
      remainingWriteCount = Number.POSITIVE_INFINITY;
    },
  };
}
