import type { KeyValueStorage } from "@/services/storage/key-value-storage";
import type { TokenStorage } from "@/services/storage/token-storage";
import { createFakeKeyValueStorage } from "./fake-key-value-storage";

const TOKEN_KEY = "fake-session-token";

/** Keeps the token unencrypted in `storage`. Pass a persistent one to survive a browser reload. */
export function createFakeTokenStorage(
  storage: KeyValueStorage = createFakeKeyValueStorage(),
): TokenStorage {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
