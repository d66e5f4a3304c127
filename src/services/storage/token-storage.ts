import * as SecureStore from "expo-secure-store";

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = "session-token";

const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
