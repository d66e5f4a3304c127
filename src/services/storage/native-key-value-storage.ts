import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueEntry, KeyValueStorage } from "./key-value-storage";

// AsyncStorage.multiGet removes duplicate keys in quadratic time, on the JavaScript thread.
const READ_BATCH_SIZE = 250;

async function readInBatches(keys: readonly string[]): Promise<KeyValueEntry[]> {
  const entries: KeyValueEntry[] = [];
  // The reads are sequential, because AsyncStorage merges concurrent ones into one batch.
  for (let offset = 0; offset < keys.length; offset += READ_BATCH_SIZE) {
    const batch = await AsyncStorage.multiGet(keys.slice(offset, offset + READ_BATCH_SIZE));
    entries.push(...batch);
  }
  return entries;
}

export const nativeKeyValueStorage: KeyValueStorage = { ...AsyncStorage, multiGet: readInBatches };
