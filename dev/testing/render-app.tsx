import { focusManager } from "@tanstack/react-query";
import { render, screen, userEvent } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "@/App";
import type { Locale, Product, Records } from "@/logic/records";
import type { AppServices } from "@/services/app-services";
import { buildRecords } from "../builders";
import { createFakeClock } from "../fakes/fake-clock";
import { createMemoryApi } from "../memory-api/memory-api";
import { storeSession } from "../support/seed-storage";
import { SAFE_AREA_METRICS } from "./screen-metrics";
import { createTestServices } from "./test-services";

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

async function mountApp(services) {
  // Sync, storage and timers run as they do on a phone, so updates also arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  focusManager.setFocused(true);
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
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
