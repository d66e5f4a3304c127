import { onTestFinished } from "vitest";
import type { Edit, Records } from "@/logic/records";
import { type AppStores, createAppStores } from "@/stores/app-stores";
import type { ApplyEditsResult } from "@/stores/records-store";
import type { StoreServices } from "@/stores/store-services";
import { FIXED_CODE } from "../demo/demo-login";
import {
  createFakeKeyValueStorage,
  type FakeKeyValueStorage,
} from "../fakes/fake-key-value-storage";
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from "../fakes/fake-network-monitor";
import { createFakeTokenStorage } from "../fakes/fake-token-storage";
import { waitForState } from "../support/wait-for-state";

export interface TestPhoneServices extends StoreServices {
  keyValueStorage: FakeKeyValueStorage;
  networkMonitor: FakeNetworkMonitor;
}

/** The app's data layer on fake storage, for Vitest. It stops when the test finishes. */
export interface TestPhone extends AppStores {
  services: TestPhoneServices;
  getRecords(): Records;
  applyEdits(...edits: Edit[]): ApplyEditsResult;
  setOnline(isOnline: boolean): void;
  syncNow(): Promise<void>;
  /** Signs in, by default with the fixed development code, and completes one sync attempt. */
  signIn(email: string, getCode?: (email: string) => Promise<string>): Promise<void>;
  /** Stops this instance after its queued writes, and starts another on the same services. */
  restart(): Promise<TestPhone>;
}

/** The phone gets no live updates unless `overrides` has an `openSocket`. */
export async function startTestPhone(
  overrides: Pick<StoreServices, "fetch" | "clock"> & Partial<TestPhoneServices>,
): Promise<TestPhone> {
  const services: TestPhoneServices = {
    apiUrl: "http://api.test",
    openSocket: () => ({ send() {}, close() {} }),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    device: { getLocale: () => "en", getTimeZone: () => "Europe/Berlin" },
    crashReporter: { reportError() {} },
    ...overrides,
  };
  const storageHandle = { ...services.keyValueStorage };
  const stores = createAppStores({
    ...services,
    keyValueStorage: storageHandle,
    // Resolved on each call, so that a test can replace `services.fetch`.
    fetch: (request) => services.fetch(request),
  });
  const stopStores = stores.start();
  onTestFinished(stopStores);
  await waitForState(stores.session, ({ status }) => status !== "loading");

  const { syncNow } = stores.sync.getState();
  return {
    ...stores,
    services,
    syncNow,
    getRecords: () => stores.records.getState().records,
    applyEdits: (...edits) => stores.records.getState().applyEdits(edits),
    setOnline: services.networkMonitor.setOnline,
    async signIn(email, getCode = async () => FIXED_CODE) {
      await stores.api.requestCode({ email });
      await stores.session.getState().verifyCode({ email, code: await getCode(email) });
      await syncNow();
    },
    async restart() {
      stopStores();
      await stores.flushStorage();
      // Like a killed process, the stopped instance must not complete a failed write later.
      Object.assign(storageHandle, createFakeKeyValueStorage());
      return startTestPhone(services);
    },
  };
}
