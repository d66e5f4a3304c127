import { setImmediate as waitForPendingPromises } from "node:timers/promises";
import { openBrowserAsync } from "expo-web-browser";
import { AppState, Platform } from "react-native";
import { nativeCheckoutBrowser } from "./native-checkout-browser";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openBrowserAsync: jest.fn(),
}));

const SHOP_URL = "https://gipfelwerk.example/daypack";
const appStateListeners = new Set();

async function emitAppState(state) {
  for (const listener of appStateListeners) listener(state);
  await waitForPendingPromises();
}

async function openCheckout() {
  const onReturn = jest.fn();
  nativeCheckoutBrowser.openCheckout(SHOP_URL).then(onReturn);
  await waitForPendingPromises();
  return onReturn;
}

beforeEach(() => {
  appStateListeners.clear();
  openBrowserAsync.mockReset();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

it("opens the shop's URL", async () => {
  openBrowserAsync.mockReturnValue(new Promise(() => {}));

  await openCheckout();

  expect(openBrowserAsync).toHaveBeenCalledWith(SHOP_URL, expect.anything());
});

it("rejects and leaves no listener when the browser cannot be opened", async () => {
  openBrowserAsync.mockRejectedValue(new Error("No matching activity"));

  await expect(nativeCheckoutBrowser.openCheckout(SHOP_URL)).rejects.toThrow(
    "No matching activity",
  );
  expect(appStateListeners.size).toBe(0);
});

if (Platform.OS === "ios") {
  it("resolves when the user closes the browser", async () => {
    openBrowserAsync.mockResolvedValue({ type: "cancel" });

    expect(await openCheckout()).toHaveBeenCalled();
  });

  it("stays pending when the user returns from another app to the open browser", async () => {
    openBrowserAsync.mockReturnValue(new Promise(() => {}));
    const onReturn = await openCheckout();

    await emitAppState("background");
    await emitAppState("active");

    expect(onReturn).not.toHaveBeenCalled();
  });

  it("rejects while another browser is being presented", async () => {
    openBrowserAsync.mockResolvedValue({ type: "locked" });

    await expect(nativeCheckoutBrowser.openCheckout(SHOP_URL)).rejects.toThrow(
      "another in-app browser",
    );
  });
}

if (Platform.OS === "android") {
  beforeEach(() => {
    openBrowserAsync.mockResolvedValue({ type: "opened" });
  });

  it.each(["background", "active"])("stays pending after the single state %s", async (state) => {
    const onReturn = await openCheckout();

    await emitAppState(state);

    expect(onReturn).not.toHaveBeenCalled();
  });

  it("resolves when the app returns to the foreground", async () => {
    const onReturn = await openCheckout();

    await emitAppState("background");
    await emitAppState("active");

    expect(onReturn).toHaveBeenCalled();
  });

  it("removes its listener after the return", async () => {
    await openCheckout();

    await emitAppState("background");
    await emitAppState("active");

    expect(appStateListeners.size).toBe(0);
  });
}
