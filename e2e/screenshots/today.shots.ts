import { buildRecords } from "@dev/builders";
import { createAccount } from "../support/accounts";
import { scrollToTopOfList } from "../support/contact-steps";
import { expect, test } from "../support/fixtures";
import { setBirthDate } from "../support/sample-variants";
import { signInThroughScreens } from "../support/sign-in-steps";

test("Today with reminders", async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await expect(page.getByTestId("countdown-card")).toBeVisible();
  await captureScreen("today");

  await scrollToTopOfList(page.getByRole("heading", { name: t("today.sections.dueNow") }));
  await captureScreen("today-due-now");

  await page
    .getByRole("button", { name: t("today.actions.snooze") })
    .first()
    .click();
  await captureScreen("today-snooze-sheet");

  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.days", { count: 3 }) })
    .click();
  await expect(page.getByRole("button", { name: t("common.undo") })).toBeVisible();
  await captureScreen("today-snoozed");
});

test("Today's upcoming reminders", async ({ page, t, openApp, captureScreen }) => {
  await openApp();
  await scrollToTopOfList(page.getByRole("heading", { name: t("today.sections.nextSevenDays") }));
  await captureScreen("today-upcoming");

  await scrollToTopOfList(page.getByText(t("yearAhead.teaser")));
  await captureScreen("today-end");
});

test("Today on a birthday", async ({
  page,
  t,
  openApp,
  captureScreen,
  sampleRecords,
  getSampleContact,
}) => {
  const withBirthday = setBirthDate(sampleRecords, getSampleContact("Lena Vogel"), "1996-04-20");
  await openApp(setBirthDate(withBirthday, getSampleContact("Jakob Roth"), "1992-04-18"));
  await expect(page.getByTestId("confetti")).toBeVisible();
  await captureScreen("today-celebration");

  await scrollToTopOfList(page.getByRole("heading", { name: t("today.sections.belated") }));
  await captureScreen("today-belated");

  await page.getByTestId("countdown-card").getByText(t("calls.call"), { exact: true }).click();
  await page.getByRole("button", { name: "Return to Dearday" }).click();
  await expect(page.getByRole("button", { name: t("calls.prompt.confirm") })).toBeVisible();
  await captureScreen("today-call-prompt");
});

test("Today with an ordered gift", async ({
  page,
  openApp,
  captureScreen,
  sampleRecords,
  getSampleContact,
}) => {
  const { id } = getSampleContact("Renate Vogel");
  const contacts = sampleRecords.contacts.map((contact) => ({
    ...contact,
    reminders_paused: contact.id !== id,
  }));
  await openApp({ ...sampleRecords, contacts });
  await expect(page.getByTestId("countdown-card")).toBeVisible();
  await captureScreen("today-gift-ordered");
});

test("Today without contacts or permission", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords(), { notificationPermission: "denied" });
  await expect(page.getByText(t("today.permission.title.denied"))).toBeVisible();
  await captureScreen("today-no-contacts");
});

test("Today before the permission is decided", async ({ page, t, openApp, captureScreen }) => {
  await openApp(undefined, { notificationPermission: "undetermined" });
  await page.getByRole("button", { name: t("onboarding.reminders.skip") }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen("today-permission-undetermined");
});

for (const [name, demoName] of [
  ["today-nothing-in-30-days", "Jakob Roth"],
  ["today-no-occasions", "Nils Hoffmann"],
]) {
  test(name, async ({ page, t, openApp, captureScreen, getSampleContact }) => {
    await openApp(buildRecords({ contacts: [getSampleContact(demoName)] }));
    await expect(page.getByRole("heading", { name: t("today.empty.title") })).toBeVisible();
    await captureScreen(name);
  });
}

test("Today before the first pull", async ({
  page,
  context,
  t,
  stack,
  mailSink,
  language,
  sampleRecords,
  openSignedOutApp,
  captureScreen,
}) => {
  const settings = { ...sampleRecords.settings, locale: language };
  const { email } = await createAccount(stack, buildRecords({ settings }));
  await page.route("**/api/sync*", () => {});
  await openSignedOutApp({ notificationPermission: "granted" });
  await signInThroughScreens(page, t, mailSink, email);
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await captureScreen("today-loading");

  await context.setOffline(true);
  await expect(page.getByRole("heading", { name: t("today.firstPull.title") })).toBeVisible();
  await captureScreen("today-first-pull-offline");
});
