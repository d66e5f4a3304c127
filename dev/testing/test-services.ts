import { nativeDatePicker } from "@/services/platform/date-picker";
import { createFakeAddressBook } from "../fakes/fake-address-book";
import { createFakeKeyValueStorage } from "../fakes/fake-key-value-storage";
import { createFakeNetworkMonitor } from "../fakes/fake-network-monitor";
import { createFakePushGateway } from "../fakes/fake-push-gateway";
import { createFakeTokenStorage } from "../fakes/fake-token-storage";

/** The app's services for Jest: fakes, spies and the in-memory API `server`. */
export function createTestServices(clock, server, deviceLocale) {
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
