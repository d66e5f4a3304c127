import { focusManager } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "@/App";
import type { Locale, Product, Records } from "@/logic/records";
import type { AppServices } from "@/services/app-services";
import { nativeDatePicker } from "@/services/platform/date-picker";
import { buildRecords } from "../builders";
import { createFakeAddressBook } from "../fakes/fake-address-book";
import { createFakeClock } from "../fakes/fake-clock";
import { createFakeKeyValueStorage } from "../fakes/fake-key-value-storage";
import { createFakeNetworkMonitor } from "../fakes/fake-network-monitor";
import { createFakePushGateway } from "../fakes/fake-push-gateway";
import { createFakeTokenStorage } from "../fakes/fake-token-storage";
import { createMemoryApi } from "../memory-api/memory-api";
import { storeSession } from "../support/seed-storage";
import { SAFE_AREA_INSETS, WINDOW_SIZE } from "./screen-metrics";

export const USER_EMAIL = "mara@example.com";

interface RenderOptions {
  /** The account's records, on the server and on the phone. */
  records?: Partial<Records>;
  /** Starts as a fresh install. The account exists only if `records` is given. */
  isSignedOut?: boolean;
  now?: string;
  deviceLocale?: Locale;
  products?: readonly Product[];
  services?: Partial<AppServices>;
}

function createTestServices(clock, server, deviceLocale) {
  return {
    apiUrl: "http://api.test",
    fetch: server.fetch,
    openSocket: server.openSocket,
    networkMonitor: createFakeNetworkMonitor(),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    clock,
    generateId: () => crypto.randomUUID(),
    device: {
      appVersion: "1.2.3",
      platform: process.env.EXPO_OS,
      osVersion: "18",
      getLocale: () => deviceLocale,
      getTimeZone: () => "Europe/Berlin",
    },
    pushGateway: createFakePushGateway(),
    addressBook: createFakeAddressBook(),
    checkoutBrowser: { openCheckout: jest.fn(async () => {}) },
    crashReporter: { reportError: jest.fn() },
    clipboard: { copyText: jest.fn(async () => true) },
    datePicker: nativeDatePicker,
    fileSharer: { shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn() },
    haptics: { playSuccess: jest.fn(), playError: jest.fn(), playSelection: jest.fn() },
    linkOpener: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    setSystemColorScheme: jest.fn(),
  };
}

async function mountApp(services) {
  // Sync, storage and timers run as they do on a phone, so updates also arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  focusManager.setFocused(true);
  render(
    <SafeAreaProvider
      initialMetrics={{ frame: { x: 0, y: 0, ...WINDOW_SIZE }, insets: SAFE_AREA_INSETS }}
    >
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByTestId("screen");
}

/** Renders the whole app on the in-memory API, signed in on Monday 20 April 2026 at 08:00 in Berlin. */
export async function renderApp(options: RenderOptions = {}) {
  const { records, isSignedOut = false, now = "2026-04-20T06:00:00Z", products } = options;
  const clock = createFakeClock(now);
  const server = createMemoryApi({ clock, products });
  const services = {
    ...createTestServices(clock, server, options.deviceLocale ?? "en"),
    ...options.services,
  };

  if (!isSignedOut) {
    await storeSession(services, server.seedAccount(USER_EMAIL, buildRecords(records)));
  } else if (records) {
    server.seedAccount(USER_EMAIL, buildRecords(records));
  }
  await mountApp(services);

  return {
    user: userEvent.setup(),
    services,
    server,
    /** Returns what the server has stored for the account. */
    getStored: () => server.getAccount(USER_EMAIL),
    /** Starts the app again on the same storage, as after the process was killed. */
    async restartApp() {
      screen.unmount();
      await mountApp(services);
    },
  };
}
