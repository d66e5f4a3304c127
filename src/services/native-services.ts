import { randomUUID } from "expo-crypto";
import { Appearance } from "react-native";
import { nativeAddressBook } from "./address-book/native-address-book";
import type { AppServices } from "./app-services";
import { nativeCheckoutBrowser } from "./checkout/native-checkout-browser";
import { createSentryCrashReporter } from "./crash-reports/sentry-crash-reporter";
import { createNativePushGateway } from "./notifications/native-push-gateway";
import { nativeClipboard } from "./platform/clipboard";
import { systemClock } from "./platform/clock";
import { nativeDatePicker } from "./platform/date-picker";
import { nativeDevice } from "./platform/device";
import { nativeFileSharer } from "./platform/file-sharer";
import { nativeHaptics } from "./platform/haptics";
import { nativeLinkOpener } from "./platform/link-opener";
import { createNativeNetworkMonitor } from "./platform/network-monitor";
import { openNativeSocket } from "./platform/socket";
import { nativeKeyValueStorage } from "./storage/native-key-value-storage";
import { nativeTokenStorage } from "./storage/token-storage";

interface NativeServiceOptions {
  apiUrl: string;
  sentryDsn?: string;
}

export function createNativeServices(options: NativeServiceOptions): AppServices {
  return {
    apiUrl: options.apiUrl.replace(/\/$/, ""),
    fetch: (request) => fetch(request),
    openSocket: openNativeSocket,
    networkMonitor: createNativeNetworkMonitor(),
    keyValueStorage: nativeKeyValueStorage,
    tokenStorage: nativeTokenStorage,
    clock: systemClock,
    generateId: randomUUID,
    device: nativeDevice,
    pushGateway: createNativePushGateway(),
    addressBook: nativeAddressBook,
    checkoutBrowser: nativeCheckoutBrowser,
    crashReporter: createSentryCrashReporter(options.sentryDsn),
    clipboard: nativeClipboard,
    datePicker: nativeDatePicker,
    fileSharer: nativeFileSharer,
    haptics: nativeHaptics,
    linkOpener: nativeLinkOpener,
    setSystemColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
  };
}
