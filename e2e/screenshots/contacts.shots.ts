import { buildRecords, buildSettings } from "@dev/builders";
import { createAccount } from "../support/accounts";
import { getButton, getContactRow, swipeLeft } from "../support/contact-steps";
import { expect, test } from "../support/fixtures";
import { openDrawerEntry } from "../support/navigation";
import { signInThroughScreens } from "../support/sign-in-steps";

test("contact list", async ({ page, t, openApp, getSampleContact, captureScreen }) => {
  await openApp();
  await openDrawerEntry(page, t, "contacts");
  await captureScreen("contacts");

  await swipeLeft(page, getContactRow(page, getSampleContact("Aylin Demir").name));
  await expect(getButton(page, t("common.delete"))).toBeEnabled();
  await captureScreen("contacts-swiped");

  await getButton(page, t("common.delete")).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("contacts-delete");
});

test("contact search", async ({
  page,
  t,
  openApp,
  sampleKind,
  getSampleContact,
  captureScreen,
}) => {
  await openApp();
  await openDrawerEntry(page, t, "contacts");

  await page.getByRole("searchbox").fill(sampleKind === "demo" ? "ma" : "weihnacht");
  await expect(page.getByRole("heading", { name: t("contacts.search.noteMatches") })).toBeVisible();
  await captureScreen("contacts-search");

  await page.getByRole("searchbox").fill(getSampleContact("Nils Hoffmann").name);
  await expect(page.getByRole("button", { name: t("contacts.paused") })).toBeVisible();
  await captureScreen("contacts-paused");

  await page.getByRole("searchbox").fill("Xaver");
  await expect(page.getByText(t("contacts.search.noMatchTitle"))).toBeVisible();
  await captureScreen("contacts-no-match");
});

test("no contacts", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords());
  await openDrawerEntry(page, t, "contacts");
  await captureScreen("contacts-empty");
});

test("first sync", async ({
  page,
  t,
  stack,
  mailSink,
  language,
  openSignedOutApp,
  captureScreen,
}) => {
  const settings = buildSettings({ locale: language });
  const { email } = await createAccount(stack, buildRecords({ settings }));
  await page.route(/\/sync\b/, () => {});
  await openSignedOutApp({ notificationPermission: "granted" });
  await signInThroughScreens(page, t, mailSink, email);
  await openDrawerEntry(page, t, "contacts");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("contacts-loading");

  await page.context().setOffline(true);
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await captureScreen("contacts-offline");
});
