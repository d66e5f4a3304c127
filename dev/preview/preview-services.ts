import { randomUUID } from "expo-crypto";
import type { AppServices } from "@/services/app-services";
import { nativeClipboard } from "@/services/platform/clipboard";
import { systemClock } from "@/services/platform/clock";
import { nativeDevice } from "@/services/platform/device";
import type { FileSharer } from "@/services/platform/file-sharer";
import type { NetworkMonitor } from "@/services/platform/network-monitor";
import { openNativeSocket } from "@/services/platform/socket";
import { nativeKeyValueStorage } from "@/services/storage/native-key-value-storage";
import { getApiUrl } from "../api-url";
import type { FakePushGateway } from "../fakes/fake-push-gateway";
import { createFakeTokenStorage } from "../fakes/fake-token-storage";
import { PreviewDatePicker } from "./PreviewDatePicker";
import { createPreviewAddressBook } from "./preview-address-book";
import { createPreviewPushGateway } from "./preview-push-gateway";
import { showInAppBrowser, simulateOtherApp } from "./system-dialogs";

const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: controller.signal });
    window.addEventListener("offline", () => listener(false), { signal: controller.signal });
    // navigator.onLine is false on a computer without a network, where the local API still answers.
    listener(true);
    return () => controller.abort();
  },
};

const downloadFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
  deleteSharedFiles() {},
};

/** The native services that work in a browser, and stand-ins for the others. */
export function createPreviewServices(): AppServices & { pushGateway: FakePushGateway } {
  const pushGateway = createPreviewPushGateway();
  const addressBook = createPreviewAddressBook();
  return {
    apiUrl: getApiUrl(window.location),
    fetch: (request) => fetch(request),
    openSocket: openNativeSocket,
    networkMonitor: browserNetworkMonitor,
    keyValueStorage: nativeKeyValueStorage,
    tokenStorage: createFakeTokenStorage(nativeKeyValueStorage),
    clock: systemClock,
    generateId: randomUUID,
    device: nativeDevice,
    pushGateway,
    addressBook,
    checkoutBrowser: { openCheckout: showInAppBrowser },
    crashReporter: { reportError: console.error },
    clipboard: nativeClipboard,
    datePicker: { presentation: "inline", InlinePicker: PreviewDatePicker },
    fileSharer: downloadFileSharer,
    haptics: { playSuccess() {}, playError() {}, playSelection() {} },
    linkOpener: {
      openUrl: async (url) => simulateOtherApp(`A phone would open ${url} now.`),
      async openSystemSettings() {
        pushGateway.setPermission("granted");
        addressBook.setAccess("full");
        simulateOtherApp(
          "A phone would open its settings now. The preview grants every permission.",
        );
      },
    },
    setSystemColorScheme() {},
  };
}
