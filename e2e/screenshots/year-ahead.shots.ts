import { buildRecords } from "@dev/builders";
import { scrollToTopOfList } from "../support/contact-steps";
import { expect, test } from "../support/fixtures";

test("The year ahead", async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await page.getByRole("button", { name: t("yearAhead.open") }).click();
  const calendarButton = page.getByRole("button", { name: t("yearAhead.calendar.add") });
  await expect(calendarButton).toBeVisible();
  await captureScreen("year-ahead");

  await scrollToTopOfList(page.getByRole("heading", { name: /^Jun[ei] 2026/ }));
  await captureScreen("year-ahead-months");

  // The preview's file sharer fails without this function.
  await page.evaluate(() => Reflect.deleteProperty(URL, "createObjectURL"));
  await calendarButton.click();
  await page.getByText(t("yearAhead.calendar.failedMessage")).scrollIntoViewIfNeeded();
  await captureScreen("year-ahead-sharing-failed");
});

test("The year ahead with one occasion", async ({
  page,
  t,
  openApp,
  captureScreen,
  getSampleContact,
}) => {
  await openApp(buildRecords({ contacts: [getSampleContact("Özlem Kaya")] }));
  await page.getByRole("button", { name: t("yearAhead.open") }).click();
  await expect(page.getByRole("button", { name: t("yearAhead.calendar.add") })).toBeVisible();
  await captureScreen("year-ahead-one-occasion");
});

test("The year ahead without occasions", async ({
  page,
  t,
  openApp,
  captureScreen,
  getSampleContact,
}) => {
  await openApp(buildRecords({ contacts: [getSampleContact("Oma Hilde")] }));
  await page.getByRole("button", { name: t("yearAhead.open") }).click();
  await expect(page.getByRole("heading", { name: t("yearAhead.empty.title") })).toBeVisible();
  await captureScreen("year-ahead-empty");
});
