import { buildRecords } from "@dev/builders";
import { expect, test } from "../support/fixtures";
import { openDrawerEntry } from "../support/navigation";
import { advanceClock, getBanners } from "../support/notification-steps";

async function openScreen(page, t) {
  await openDrawerEntry(page, t, "settings");
  await page.getByRole("button", { name: t("settings.notifications.title") }).click();
}

test("notifications with permission", async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await openScreen(page, t);
  await expect(page.getByText(t("notifications.next.title"))).toBeVisible();
  await captureScreen("notifications");

  await page.getByRole("button", { name: t("notifications.test.send") }).click();
  await expect(getBanners(page)).toBeVisible();
  await captureScreen("notifications-test");
  await page.getByRole("button", { name: "Dismiss notification" }).click();
  await page.clock.fastForward("00:10");

  await page.context().setOffline(true);
  await page.getByRole("radio", { name: t("labels.emailReminderMode.always") }).click();
  await page.getByText(t("notifications.email.offline")).evaluate((text) => text.scrollIntoView());
  await captureScreen("notifications-offline");
});

test("notifications without permission", async ({
  page,
  t,
  openApp,
  sampleRecords,
  captureScreen,
}) => {
  await openApp(sampleRecords, { notificationPermission: "denied" });
  await openScreen(page, t);
  await expect(page.getByText(t("notifications.next.unscheduledTitle"))).toBeVisible();
  await captureScreen("notifications-denied");
});

test("notifications of a new account", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords(), { notificationPermission: "undetermined" });
  await page.getByRole("button", { name: t("onboarding.reminders.skip") }).click();
  await openScreen(page, t);
  await expect(page.getByText(t("notifications.next.emptyTitle"))).toBeVisible();
  await captureScreen("notifications-first-use");
});

test("notifications while scheduling", async ({
  page,
  t,
  openApp,
  sampleRecords,
  captureScreen,
}) => {
  await openApp(sampleRecords, { scheduleResult: "pending" });
  await openScreen(page, t);
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await captureScreen("notifications-loading");
});

test.describe("with a phone that rejects notifications", () => {
  test.use({ expectedConsolePattern: /simulated schedule failure/ });

  test("notifications after a failure", async ({
    page,
    t,
    openApp,
    sampleRecords,
    captureScreen,
  }) => {
    await openApp(sampleRecords, { scheduleResult: "failed" });
    await openScreen(page, t);
    await expect(page.getByText(t("notifications.failed.title"))).toBeVisible();
    await captureScreen("notifications-failed");

    await page.route("**/api/sync*", (route) => route.abort());
    await page.getByRole("radio", { name: t("labels.emailReminderMode.always") }).click();
    await page.getByText(t("notifications.email.failed")).evaluate((text) => text.scrollIntoView());
    await captureScreen("notifications-email-failed");
  });
});

test("a call notification", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  const contact = {
    ...getSampleContact("Anna Berger"),
    call_frequency_days: 7,
    last_called_at: "2026-04-13",
  };
  await openApp(buildRecords({ contacts: [contact] }));
  await expect(page.getByRole("button", { name: t("common.openMenu") })).toBeVisible();
  await advanceClock(page, "2026-04-20T09:00");
  await expect(getBanners(page)).toBeVisible();
  await captureScreen("notifications-call-banner");

  await getBanners(page)
    .getByRole("button", { name: t("reminders.action.called_today") })
    .click();
  await expect(page.getByRole("button", { name: t("common.undo") })).toBeVisible();
  await captureScreen("notifications-call-confirmed");
});
