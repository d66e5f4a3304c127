import { buildContact, buildRecords } from "@dev/builders";
import { allocateEmail, createAccount, getWrongCode, resetCodeLimits } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { openDrawerEntry } from "./support/navigation";
import {
  enterCode,
  finishOnboarding,
  signInThroughScreens,
  submitEmail,
} from "./support/sign-in-steps";

async function exhaustAttempts(page, t, code) {
  for (const remainder of ["4 attempts", "3 attempts", "2 attempts", "1 attempt", "No attempts"]) {
    await enterCode(page, t, getWrongCode(code));
    await expect(page.getByRole("alert")).toContainText(`Code invalid. ${remainder} left.`);
  }
}

test("acceptance check 1: a fresh install signs in, opens Onboarding and has no contacts", async ({
  page,
  t,
  mailSink,
  openSignedOutApp,
}) => {
  await openSignedOutApp();

  await signInThroughScreens(page, t, mailSink, allocateEmail());

  await expect(page.getByRole("heading", { name: "Good to have you here" })).toBeVisible();
  await finishOnboarding(page, t);
  await openDrawerEntry(page, t, "contacts");
  await expect(page.getByRole("heading", { name: "No contacts yet" })).toBeVisible();
});

test("acceptance check 2: five wrong codes each show an error, then a new code is required", async ({
  page,
  t,
  mailSink,
  openSignedOutApp,
}) => {
  const email = allocateEmail();
  await openSignedOutApp();
  await submitEmail(page, t, email);

  await exhaustAttempts(page, t, await mailSink.waitForCode(email));

  await expect(page.getByText("Request a new code to continue.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "6-digit code" })).toBeHidden();
});

test("a resent code signs in after five wrong ones", async ({
  page,
  t,
  stack,
  mailSink,
  openSignedOutApp,
}) => {
  const email = allocateEmail();
  await openSignedOutApp();
  await submitEmail(page, t, email);
  await exhaustAttempts(page, t, await mailSink.waitForCode(email));
  await page.clock.fastForward("01:00");
  await resetCodeLimits(stack, email);

  await page.getByRole("button", { name: "Send a new code" }).click();
  await enterCode(page, t, await mailSink.waitForCode(email));

  await expect(page.getByRole("heading", { name: "Good to have you here" })).toBeVisible();
});

test("the first code still works after going back and submitting the same address", async ({
  page,
  t,
  mailSink,
  openSignedOutApp,
}) => {
  const email = allocateEmail();
  await openSignedOutApp();
  await submitEmail(page, t, email);
  await page.getByRole("button", { name: "Back" }).click();

  await signInThroughScreens(page, t, mailSink, email);

  await expect(page.getByRole("heading", { name: "Good to have you here" })).toBeVisible();
});

test("a returning user lands on Today", async ({ page, t, stack, mailSink, openSignedOutApp }) => {
  const { email } = await createAccount(stack, buildRecords());
  await openSignedOutApp();

  await signInThroughScreens(page, t, mailSink, email);
  await page.getByRole("button", { name: "Allow notifications" }).click();

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});

test("a tap outside the permission prompt closes it", async ({ page, openApp }) => {
  await openApp(buildRecords(), { notificationPermission: "undetermined" });
  const prompt = page.getByRole("dialog", { name: "Get reminders on this phone?" });

  await prompt.getByRole("button", { name: "Close" }).click({ position: { x: 100, y: 100 } });

  await expect(prompt).toBeHidden();
});

test("an address with capitals and spaces reaches the same account", async ({
  page,
  t,
  stack,
  mailSink,
  openSignedOutApp,
}) => {
  const contacts = [buildContact({ name: "Anna Berger" })];
  const { email } = await createAccount(stack, buildRecords({ contacts }));
  await openSignedOutApp({ notificationPermission: "granted" });

  await submitEmail(page, t, ` ${email.replace("mara", "Mara").replace("example", "Example")} `);
  await enterCode(page, t, await mailSink.waitForCode(email));

  await openDrawerEntry(page, t, "contacts");
  await expect(page.getByRole("button", { name: /^Anna Berger/ })).toBeVisible();
});

test("changes queued under a revoked session sync after signing in again", async ({
  page,
  context,
  t,
  database,
  mailSink,
  openApp,
  openSecondClient,
}) => {
  const account = await openApp(buildRecords());
  await page.getByRole("button", { name: "Add contact" }).click();
  await context.setOffline(true);
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("Anna Berger");
  await page.getByRole("button", { name: "Save" }).click();
  await database.query(
    "DELETE FROM sessions USING users WHERE users.id = sessions.user_id AND users.email = $1",
    [account.email],
  );
  await context.setOffline(false);
  await expect(page.getByText("Please sign in again")).toBeVisible();

  await signInThroughScreens(page, t, mailSink, account.email);

  const secondPage = await openSecondClient(account);
  await openDrawerEntry(secondPage, t, "contacts");
  await expect(secondPage.getByRole("button", { name: /^Anna Berger/ })).toBeVisible();
});
