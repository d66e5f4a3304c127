import AsyncStorage from "@react-native-async-storage/async-storage";
import { nativeKeyValueStorage } from "./native-key-value-storage";

const ENTRIES = Array.from({ length: 600 }, (_, index) => [`key-${index}`, `value-${index}`]);
const KEYS = ENTRIES.map(([key]) => key);

beforeEach(() => AsyncStorage.multiGet.mockClear());

it("reads every entry that was written", async () => {
  await nativeKeyValueStorage.multiSet(ENTRIES);

  expect(await nativeKeyValueStorage.multiGet(KEYS)).toEqual(ENTRIES);
});

it("reads at most 250 keys at a time", async () => {
  await nativeKeyValueStorage.multiGet(KEYS);

  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 100]);
});
