import { expect, test } from "../support/fixtures";
import { openDrawerEntry } from "../support/navigation";

function clickSheetButton(page, name) {
  return page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

async function openSheet(page, rowName) {
  await page.getByRole("button", { name: rowName }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
}

async function closeSheet(page) {
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
}

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp();
  await openDrawerEntry(page, t, "settings");
});

test("Settings and its editors", async ({ page, t, captureScreen }) => {
  await expect(page.getByRole("button", { name: t("settings.reminderTime") })).toBeVisible();
  await captureScreen("settings");

  await page.getByText(/^Dearday \d/).evaluate((element) => element.scrollIntoView());
  await captureScreen("settings-end");

  const rowNamesBySheet = {
    name: "@example.com",
    time: t("settings.reminderTime"),
    "gift-alert": t("settings.giftAlert.title"),
    language: t("settings.language.title"),
    appearance: t("settings.appearance.title"),
  };
  for (const [sheetName, rowName] of Object.entries(rowNamesBySheet)) {
    await openSheet(page, rowName);
    await captureScreen(`settings-${sheetName}`);
    await closeSheet(page);
  }
});

test("the export", async ({ page, context, t, captureScreen }) => {
  await openSheet(page, t("settings.export.title"));
  await captureScreen("settings-export");

  await page.route("**/account/export", (route) => route.abort());
  await clickSheetButton(page, t("settings.export.confirm"));
  await expect(page.getByText(t("settings.export.failedTitle"))).toBeVisible();
  await captureScreen("settings-export-failed");

  await context.setOffline(true);
  await expect(page.getByText(t("settings.export.offline"))).toBeVisible();
  await captureScreen("settings-export-offline");
});

test("signing out", async ({ page, context, t, captureScreen }) => {
  await context.setOffline(true);
  await openSheet(page, t("settings.giftAlert.title"));
  await clickSheetButton(page, t("common.leadDays.decrease"));
  await clickSheetButton(page, t("common.save"));

  await openSheet(page, t("settings.signOut.action"));
  await captureScreen("settings-sign-out");

  await clickSheetButton(page, t("settings.signOut.action"));
  await expect(page.getByRole("button", { name: t("settings.signOut.stay") })).toBeVisible();
  await captureScreen("settings-sign-out-unsent");
});

test("deleting the account", async ({ page, context, t, captureScreen }) => {
  const deleteLabel = t("settings.deleteAccount.action");
  await openSheet(page, deleteLabel);
  await captureScreen("settings-delete");

  await clickSheetButton(page, deleteLabel);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen("settings-delete-invalid");

  await page.route("**/account", (route) => route.abort());
  await page.getByRole("textbox").fill("DELETE");
  await clickSheetButton(page, deleteLabel);
  await expect(page.getByText(t("settings.deleteAccount.failed"))).toBeVisible();
  await captureScreen("settings-delete-failed");

  await context.setOffline(true);
  await expect(page.getByText(t("settings.deleteAccount.offline"))).toBeVisible();
  await captureScreen("settings-delete-offline");
});

test("the privacy promise", async ({ page, t, captureScreen }) => {
  await page.getByRole("button", { name: t("privacy.title") }).click();
  await expect(page.getByText(t("privacy.headline"))).toBeVisible();
  await captureScreen("privacy-promise");

  for (const section of ["gifts", "retention"]) {
    const heading = page.getByRole("heading", { name: t(`privacy.sections.${section}.title`) });
    await heading.evaluate((element) => element.parentElement.scrollIntoView());
    await captureScreen(`privacy-promise-${section}`);
  }
});

test.describe("feedback", () => {
  function clickSend(page, t) {
    return page.getByRole("button", { name: t("feedback.send"), exact: true }).click();
  }

  test.beforeEach(async ({ page, t }) => {
    await page.getByRole("button", { name: t("feedback.title") }).click();
    await expect(page.getByRole("textbox")).toBeVisible();
  });

  test("from empty to sent", async ({ page, t, sampleRecords, captureScreen }) => {
    await captureScreen("feedback");

    await page.getByRole("textbox").fill("Dearday ".repeat(260));
    await expect(page.getByRole("alert")).toBeVisible();
    await captureScreen("feedback-too-long");

    await page.getByRole("textbox").fill(sampleRecords.notes[0].body);
    await page.getByRole("switch").click();
    await page.getByText(t("feedback.sender")).evaluate((element) => element.scrollIntoView());
    await captureScreen("feedback-diagnostics");

    await clickSend(page, t);
    await expect(page.getByText(t("feedback.sentMessage"))).toBeVisible();
    await captureScreen("feedback-sent");
  });

  test("that cannot be sent", async ({ page, context, t, sampleRecords, captureScreen }) => {
    await page.getByRole("textbox").fill(sampleRecords.notes[0].body);
    await context.setOffline(true);
    await expect(page.getByText(t("feedback.offline"))).toBeVisible();
    await captureScreen("feedback-offline");
    await context.setOffline(false);

    await page.route("**/feedback", (route) => route.abort());
    await clickSend(page, t);
    await expect(page.getByText(t("feedback.failedTitle"))).toBeVisible();
    await captureScreen("feedback-failed");

    const json = { code: "rate_limited", message: "", retry_after_seconds: 1500 };
    await page.route("**/feedback", (route) => route.fulfill({ status: 429, json }));
    await clickSend(page, t);
    await expect(page.getByText(t("feedback.rateLimitedTitle"))).toBeVisible();
    await captureScreen("feedback-rate-limited");
  });
});
