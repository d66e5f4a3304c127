import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./e2e/support/chromium-path";
import type { TestOptions } from "./e2e/support/fixtures";

const SCREENSHOT_TESTS = { testDir: "e2e/screenshots", testMatch: "*.shots.ts" };
const PHONE_INSETS = { top: 47, bottom: 34 };

export default defineConfig<TestOptions>({
  fullyParallel: true,
  // Each worker runs a browser and a server with a connection pool of its own.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    contextOptions: { reducedMotion: "reduce" },
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-gpu",
        "--disable-quic",
        "--disable-sync",
      ],
    },
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots-dark",
      ...SCREENSHOT_TESTS,
      use: { colorScheme: "dark", deviceScaleFactor: 2, safeAreaInsets: PHONE_INSETS },
    },
    {
      name: "screenshots-light",
      ...SCREENSHOT_TESTS,
      use: { colorScheme: "light", deviceScaleFactor: 2, safeAreaInsets: PHONE_INSETS },
    },
    {
      name: "screenshots-narrow",
      ...SCREENSHOT_TESTS,
      use: {
        colorScheme: "dark",
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 568 },
        locale: "de-DE",
        sampleKind: "longest",
        safeAreaInsets: { top: 20, bottom: 0 },
      },
    },
    {
      name: "screenshots-large-text",
      ...SCREENSHOT_TESTS,
      use: { colorScheme: "light", locale: "de-DE", fontScale: 2, safeAreaInsets: PHONE_INSETS },
    },
  ],
});
