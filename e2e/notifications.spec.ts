import { buildContact, buildRecords } from "@dev/builders";
import { Temporal } from "temporal-polyfill";
import { getButton, openContact, pickDate } from "./support/contact-steps";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";
import { advanceClock, getBanners } from "./support/notification-steps";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const jonas = buildContact({
  name: "Jonas Weber",
  call_frequency_days: 14,
  last_called_at: "2026-04-10",
});
const GIFT_ALERT_TEXT = "Anna's birthday is in 14 days. Time to find a gift.";

/** Expects an empty tray until a minute before `berlinDateTime`, and then one banner with `text`. */
async function expectNextNotification(page, berlinDateTime, text) {
  await advanceClock(
    page,
    Temporal.PlainDateTime.from(berlinDateTime).subtract({ minutes: 1 }).toString(),
  );
  await expect(getBanners(page)).toHaveCount(0);
  await advanceClock(page, berlinDateTime);
  await expect(getBanners(page)).toContainText(text);
}

test("a birthday entered in the form is notified 14 days ahead and on the day", async ({
  page,
  t,
  openApp,
}) => {
  await openApp(buildRecords());

  await getButton(page, "Add contact").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Anna Berger");
  await page.getByRole("button", { name: "Birthday" }).click();
  await pickDate(page, t, "1990-05-12");
  await getButton(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Anna Berger" })).toBeVisible();

  await expectNextNotification(page, "2026-04-28T09:00", GIFT_ALERT_TEXT);
  await getButton(page, "Dismiss notification").click();
  await expectNextNotification(page, "2026-05-12T09:00", "Anna turns 36 today");
});

test("acceptance check 5: the next call notification comes 14 days after Called today", async ({
  page,
  t,
  openApp,
}) => {
  await openApp(buildRecords({ contacts: [jonas] }));
  await openContact(page, t, jonas.name);

  await getButton(page, "Called today").click();

  await expectNextNotification(page, "2026-05-04T09:00", "Time to call Jonas");
});

test("acceptance check 12: no notification arrives for a deleted contact", async ({
  page,
  t,
  openApp,
}) => {
  const lena = buildContact({ name: "Lena Vogel", birth_day: 1, birth_month: 6 });
  await openApp(buildRecords({ contacts: [{ ...anna, call_frequency_days: 7 }, lena] }));
  await openContact(page, t, anna.name);

  await getButton(page, "Delete contact").click();
  await getButton(page.getByRole("dialog"), "Delete contact").click();
  await expect(page.getByText("was deleted")).toBeVisible();

  await expectNextNotification(page, "2026-05-18T09:00", "Lena's birthday is in 14 days");
});

test("a new reminder time applies to the next notification", async ({ page, t, openApp }) => {
  await openApp(buildRecords({ contacts: [anna] }));
  await openDrawerEntry(page, t, "settings");

  await page.getByRole("button", { name: "Reminder time" }).click();
  await page.getByLabel("Preview time picker").fill("18:30");
  await getButton(page, "Done").click();

  await expectNextNotification(page, "2026-04-28T18:30", GIFT_ALERT_TEXT);
});

test("a new language applies to the next notification", async ({ page, t, openApp }) => {
  await openApp(buildRecords({ contacts: [anna] }));
  await openDrawerEntry(page, t, "settings");

  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();

  await expectNextNotification(page, "2026-04-28T09:00", "Anna hat in 14 Tagen Geburtstag");
});

test("a call that is snoozed from its notification is notified again after 3 days", async ({
  page,
  openApp,
}) => {
  await openApp(buildRecords({ contacts: [jonas] }));
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await advanceClock(page, "2026-04-24T09:00");

  await getButton(getBanners(page), "Snooze 3 days").click();

  await expectNextNotification(page, "2026-04-27T09:00", "Time to call Jonas");
});

test("tapping a gift alert opens that contact's gift ideas", async ({ page, openApp }) => {
  await openApp(buildRecords({ contacts: [anna] }));
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  await advanceClock(page, "2026-04-28T09:00");

  await getBanners(page).getByText(GIFT_ALERT_TEXT).click();

  await expect(page.getByText("For Anna, 36")).toBeVisible();
});
