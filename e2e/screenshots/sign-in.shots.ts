import { allocateEmail, getWrongCode } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import {
  enterCode,
  signInThroughScreens,
  submitDisplayName,
  submitEmail,
} from "../support/sign-in-steps";

function failCodeRequest(page, status, body) {
  return page.route("**/auth/code", (route) =>
    route.fulfill({ status, json: { message: "simulated failure", ...body } }),
  );
}

test("Welcome", async ({ page, context, t, openSignedOutApp, captureScreen }) => {
  await openSignedOutApp();
  await expect(page.getByRole("heading", { name: "Dearday" })).toBeVisible();
  await captureScreen("welcome");

  await submitEmail(page, t, "mara@example");
  await expect(page.getByText(t("validation.emailInvalid"))).toBeVisible();
  await captureScreen("welcome-invalid");

  await context.setOffline(true);
  await submitEmail(page, t, "mara@example.com");
  await expect(page.getByText(t("common.noConnection"))).toBeVisible();
  await captureScreen("welcome-offline");
  await context.setOffline(false);

  await failCodeRequest(page, 429, { code: "rate_limited", retry_after_seconds: 2500 });
  await submitEmail(page, t, "mara@example.com");
  await expect(page.getByText(t("auth.errors.rateLimitTitle"))).toBeVisible();
  await captureScreen("welcome-rate-limited");

  await failCodeRequest(page, 503, { code: "mail_unavailable" });
  await submitEmail(page, t, "mara@example.com");
  await expect(page.getByText(t("auth.errors.mailTitle"))).toBeVisible();
  await captureScreen("welcome-mail-failed");
});

test("Welcome after an expired session", async ({
  page,
  t,
  mailSink,
  openSignedOutApp,
  captureScreen,
}) => {
  await openSignedOutApp();
  await signInThroughScreens(page, t, mailSink, allocateEmail());
  await page.route("**/sync", (route) =>
    route.fulfill({ status: 401, json: { code: "unauthorized", message: "session revoked" } }),
  );
  await submitDisplayName(page, t, "Mara");
  await expect(page.getByText(t("auth.sessionExpired.title"))).toBeVisible();
  await captureScreen("welcome-session-expired");

  await submitEmail(page, t, "jonas@example.com");
  await expect(page.getByText(t("auth.replaceAccount.title"))).toBeVisible();
  await captureScreen("welcome-replace-account");
});

test("Welcome after account deletion", async ({ page, t, openApp, captureScreen }) => {
  const account = await openApp();
  await account.api.DELETE("/account");
  await expect(page.getByText(t("auth.accountDeleted.title"))).toBeVisible();
  await captureScreen("welcome-account-deleted");
});

test("Code entry", async ({ page, context, t, mailSink, openSignedOutApp, captureScreen }) => {
  const email = allocateEmail();
  await openSignedOutApp();
  await submitEmail(page, t, email);
  const wrongCode = getWrongCode(await mailSink.waitForCode(email));
  await enterCode(page, t, "481");
  await captureScreen("code-entry");

  await context.setOffline(true);
  await enterCode(page, t, "481203");
  await expect(page.getByText(t("common.noConnection"))).toBeVisible();
  await captureScreen("code-entry-offline");
  await context.setOffline(false);

  for (const count of [4, 3, 2, 1, 0]) {
    await enterCode(page, t, wrongCode);
    await expect(page.getByText(t("auth.code.invalid", { count }))).toBeVisible();
    if (count === 4) await captureScreen("code-entry-invalid");
  }
  await page.clock.fastForward("01:00");
  await expect(page.getByRole("button", { name: t("auth.code.resend") })).toBeVisible();
  await captureScreen("code-entry-new-code-required");

  await page.route("**/auth/code", (route) => route.fulfill({ status: 204 }));
  await page.getByRole("button", { name: t("auth.code.resend") }).click();
  await expect(page.getByText(t("auth.code.resent"))).toBeVisible();
  await captureScreen("code-entry-resent");
});

test("Onboarding", async ({
  page,
  t,
  mailSink,
  sampleRecords,
  openSignedOutApp,
  captureScreen,
}) => {
  const displayName = sampleRecords.settings.display_name;
  await openSignedOutApp();
  await signInThroughScreens(page, t, mailSink, allocateEmail());
  await captureScreen("onboarding-name");

  await submitDisplayName(page, t, displayName);
  await expect(page.getByText(t("onboarding.reminders.title"))).toBeVisible();
  await captureScreen("onboarding-reminders");

  await page.getByRole("button", { name: t("onboarding.reminders.allow") }).click();
  await expect(page.getByText(t("onboarding.firstContact.message"))).toBeVisible();
  await captureScreen("onboarding-first-contact");
});

test("Permission prompt", async ({ page, t, sampleRecords, openApp, captureScreen }) => {
  await openApp(sampleRecords, { notificationPermission: "undetermined" });
  await expect(page.getByText(t("onboarding.permissionPrompt.title"))).toBeVisible();
  await captureScreen("onboarding-permission-prompt");
});
