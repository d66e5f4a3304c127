import assert from "node:assert";
import path from "node:path";
import { buildDemoRecords } from "@dev/demo/demo-records";
import { ROOT_DIRECTORY } from "@dev/support/paths";
import { type BrowserContext, test as baseTest, expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { Temporal } from "temporal-polyfill";
import { createI18n } from "@/i18n/create-i18n";
import type { Contact, Locale, Records } from "@/logic/records";
import { type Account, createAccount, signIn } from "./accounts";
import { collectConsoleProblems } from "./console-problems";
import { type LaunchOptions, launchApp } from "./launch-app";
import { buildLongestRecords } from "./longest-records";
import type { MailSink } from "./mail-sink";
import { startPreviewServer } from "./preview-server";
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  waitForAssets,
} from "./screen-checks";
import { type Stack, startStack } from "./stack";
import type { TestDatabase } from "./test-database";

export { expect };

const STACK_TIMEOUT_MS = 120_000;

/** Set these in playwright.config.ts or with `test.use`. */
export interface TestOptions {
  /** The browser's date at the start of the test. The server keeps the real time. */
  today: string;
  /** The browser's local time, as `HH:MM`, at the start of the test. The clock then runs. */
  timeOfDay: string;
  sampleKind: "demo" | "longest";
  /** The default of `LaunchOptions.fontScale` for `page`. */
  fontScale: number;
  /** The heights of the status bar and the home bar that `page` emulates. */
  safeAreaInsets: { top: number; bottom: number } | null;
  /** Matches the console messages and exceptions that the test provokes on purpose. */
  expectedConsolePattern: RegExp | null;
}

interface TestFixtures {
  language: Locale;
  t: TFunction;
  /** The demo records, or those with the longest allowed texts, depending on `sampleKind`. */
  sampleRecords: Records;
  /** Returns the contact of `sampleRecords` that is named `demoName` in the demo records. */
  getSampleContact(demoName: string): Contact;
  database: TestDatabase;
  mailSink: MailSink;
  /** Sets the clock of `context`, and fails the test if one of its pages logs a problem. */
  prepareContext(context: BrowserContext): Promise<void>;
  /** Opens `page` signed in to a new account in `language`. `records` defaults to `sampleRecords`. */
  openApp(records?: Records, options?: LaunchOptions): Promise<Account>;
  /** Opens `page` as a fresh install. */
  openSignedOutApp(options?: LaunchOptions): Promise<void>;
  /** Opens the app in a new browser context, with a session of its own for the same account. */
  openSecondClient(account: Pick<Account, "email">, options?: LaunchOptions): Promise<Page>;
  /** Writes screenshots/<project>/<name>.png and checks accessibility and overflow. */
  captureScreen(name: string): Promise<void>;
}

interface WorkerFixtures {
  stack: Stack;
  previewUrl: string;
}

export const test = baseTest.extend<TestOptions & TestFixtures, WorkerFixtures>({
  today: ["2026-04-20", { option: true }],
  timeOfDay: ["08:00", { option: true }],
  sampleKind: ["demo", { option: true }],
  fontScale: [1, { option: true }],
  safeAreaInsets: [null, { option: true }],
  expectedConsolePattern: [null, { option: true }],

  stack: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const stack = await startStack();
      await use(stack);
      await stack.stop();
    },
    { scope: "worker", timeout: STACK_TIMEOUT_MS },
  ],
  previewUrl: [
    async ({ stack }, use) => {
      const previewServer = await startPreviewServer(stack.server.url);
      await use(previewServer.url);
      await previewServer.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),
  database: ({ stack }, use) => use(stack.database),
  mailSink: ({ stack }, use) => use(stack.mailSink),
  language: ({ locale }, use) => use(locale?.startsWith("de") ? "de" : "en"),
  t: ({ language }, use) => use(createI18n(language).t),
  sampleRecords: ({ sampleKind, today }, use) =>
    use(sampleKind === "longest" ? buildLongestRecords(today) : buildDemoRecords(today)),
  getSampleContact: ({ sampleRecords, today }, use) =>
    use((demoName) => {
      const index = buildDemoRecords(today).contacts.findIndex(({ name }) => name === demoName);
      const contact = sampleRecords.contacts[index];
      assert(contact, `demoName must name a demo contact, received "${demoName}"`);
      return contact;
    }),

  prepareContext: async ({ today, timeOfDay, timezoneId, expectedConsolePattern }, use) => {
    const startTime = Temporal.ZonedDateTime.from(`${today}T${timeOfDay}[${timezoneId}]`);
    const problems: string[] = [];
    await use(async (context) => {
      collectConsoleProblems(context, problems);
      await context.clock.install({ time: startTime.epochMilliseconds });
    });
    const unexpectedProblems = problems.filter((problem) => !expectedConsolePattern?.test(problem));
    expect(unexpectedProblems, "console warnings, errors and uncaught exceptions").toEqual([]);
  },
  context: async ({ context, prepareContext }, use) => {
    await prepareContext(context);
    await use(context);
  },
  page: async ({ page, context, safeAreaInsets }, use) => {
    if (safeAreaInsets) {
      const cdpSession = await context.newCDPSession(page);
      await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
    }
    await use(page);
  },

  openApp: ({ page, stack, previewUrl, fontScale, language, sampleRecords }, use) =>
    use(async (records = sampleRecords, options = {}) => {
      const settings = { ...records.settings, locale: language };
      const account = await createAccount(stack, { ...records, settings });
      // The app gets its own session, so that `account.api` acts as another phone would.
      await launchApp(page, {
        fontScale,
        ...options,
        previewUrl,
        account: await signIn(stack, account.email),
      });
      return account;
    }),
  openSignedOutApp: ({ page, previewUrl, fontScale }, use) =>
    use((options) => launchApp(page, { fontScale, ...options, previewUrl })),
  openSecondClient: async ({ browser, stack, previewUrl, prepareContext }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ email }, options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context);
      const page = await context.newPage();
      await launchApp(page, { ...options, previewUrl, account: await signIn(stack, email) });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  captureScreen: ({ page }, use, testInfo) =>
    use(async (name) => {
      await waitForAssets(page);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", testInfo.project.name, `${name}.png`),
        animations: "disabled",
      });
      expect.soft(await findAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
      expect.soft(await findHorizontalOverflow(page), `horizontal overflow in ${name}`).toEqual([]);
    }),
});
