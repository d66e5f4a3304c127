import { buildRecords } from "@dev/builders";
import { openContact, scrollToTopOfList } from "../support/contact-steps";
import { expect, test } from "../support/fixtures";

async function openCallSection(page, t, contact) {
  await openContact(page, t, contact.name);
  await scrollToTopOfList(page.getByRole("heading", { name: t("calls.title"), exact: true }));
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

test("a device that cannot make calls", async ({
  page,
  t,
  openApp,
  getSampleContact,
  captureScreen,
}) => {
  const contact = getSampleContact("Anna Berger");
  await openApp(buildRecords({ contacts: [contact] }));
  await openCallSection(page, t, contact);

  // The preview's link opener fails when it cannot redefine this property.
  await page.evaluate(() =>
    Reflect.defineProperty(document, "visibilityState", { value: "visible" }),
  );
  await page.getByRole("button", { name: t("calls.callPerson", { name: contact.name }) }).click();
  await expect(page.getByText(t("calls.unavailable.call"))).toBeVisible();
  await captureScreen("calls-unavailable");
});
