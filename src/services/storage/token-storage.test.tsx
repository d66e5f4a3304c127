import * as SecureStore from "expo-secure-store";
import { nativeTokenStorage } from "./token-storage";

jest.mock("expo-secure-store", () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => valuesByKey.delete(key),
  };
});

it("reads the token that was written", async () => {
  await nativeTokenStorage.writeToken("token-1");

  expect(await nativeTokenStorage.readToken()).toBe("token-1");
});

it("reads null after the token is deleted", async () => {
  await nativeTokenStorage.writeToken("token-1");

  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.readToken()).toBeNull();
});

it("restricts the keychain item to this device", async () => {
  await nativeTokenStorage.writeToken("token-1");

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), "token-1", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
