import type { Locator, Page } from "@playwright/test";
import { Temporal } from "temporal-polyfill";

// Covers the scheduler's delay after an edit, and the preview's delivery interval.
const TIMER_DURATION_MS = 1000;

export function getBanners(page: Page): Locator {
  return page.getByRole("region", { name: "Notification tray" }).getByRole("article");
}

/** Moves the clock to `berlinDateTime`, such as "2026-05-12T09:00", and delivers what is then due. */
export async function advanceClock(page: Page, berlinDateTime: string): Promise<void> {
  const time = Temporal.ZonedDateTime.from(`${berlinDateTime}[Europe/Berlin]`);
  await page.clock.fastForward(TIMER_DURATION_MS);
  await page.clock.setSystemTime(time.epochMilliseconds);
  await page.clock.fastForward(TIMER_DURATION_MS);
}
