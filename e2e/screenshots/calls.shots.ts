import { buildRecords } from "@dev/builders";
import { test } from "../support/fixtures";
import { openDrawerEntry } from "../support/navigation";

async function openCallSection(page, t, contact) {
  await openDrawerEntry(page, t, "contacts");
  await page.getByRole("button", { name: contact.name }).first().click();
  await page
    .getByRole("heading", { name: t("calls.title"), exact: true })
    .evaluate((element) => element.scrollIntoView());
}

test("call section with a cycle", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  const contact = getSampleContact("Anna Berger");
  await openApp(buildRecords({ contacts: [contact] }));
  await openCallSection(page, t, contact);
  await captureScreen("calls-cycle");

  await page.getByRole("button", { name: t("calls.lastCall.change") }).click();
  await page.getByLabel("Preview date picker").fill("2026-04-03");
  await captureScreen("calls-date-sheet");

  await page.getByRole("button", { name: t("common.done") }).click();
  await captureScreen("calls-overdue");

  await page.getByRole("button", { name: t("calls.frequency.changeLabel") }).click();
  await captureScreen("calls-frequency-sheet");

  await page.getByRole("radio", { name: t("labels.callFrequency.never") }).click();
  await captureScreen("calls-without-frequency");
});

test("call section of a paused contact", async ({
  page,
  t,
  openApp,
  getSampleContact,
  captureScreen,
}) => {
  const contact = { ...getSampleContact("Opa Karl"), reminders_paused: true };
  await openApp(buildRecords({ contacts: [contact] }));
  await openCallSection(page, t, contact);
  await captureScreen("calls-paused");
});
