import { expect, test } from "../support/fixtures";

async function editAndOpenDrawer(page, t) {
  await page.getByRole("button", { name: t("today.actions.calledToday") }).click();
  await page.getByRole("button", { name: t("common.undo") }).click();
  await page.getByRole("button", { name: t("common.openMenu") }).click();
}

function getAccountRow(page, statusText) {
  return page.getByRole("tablist").locator("..").getByRole("button", { name: statusText });
}

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp();
  await expect(page.getByText(t("common.syncStatus.saved"))).toBeAttached();
});

test("drawer with everything saved", async ({ page, t, captureScreen }) => {
  await page.getByRole("button", { name: t("common.openMenu") }).click();
  await expect(getAccountRow(page, t("common.syncStatus.saved"))).toBeInViewport();
  await captureScreen("drawer-saved");
});

test("drawer while syncing", async ({ page, t, captureScreen }) => {
  await page.route("**/api/sync*", () => {});
  await editAndOpenDrawer(page, t);
  await expect(getAccountRow(page, t("common.syncStatus.saving"))).toBeInViewport();
  await captureScreen("drawer-saving");
});

test("drawer while offline", async ({ page, context, t, captureScreen }) => {
  await context.setOffline(true);
  await editAndOpenDrawer(page, t);
  await expect(getAccountRow(page, t("common.syncStatus.offline"))).toBeInViewport();
  await captureScreen("drawer-offline");
});

test("drawer after a failed sync", async ({ page, t, captureScreen }) => {
  await page.route("**/api/sync*", (route) => route.abort());
  await editAndOpenDrawer(page, t);
  await expect(getAccountRow(page, t("common.syncStatus.failed"))).toBeInViewport();
  await captureScreen("drawer-failed");
});

test("drawer with a rejected change", async ({ page, t, captureScreen }) => {
  await page.route("**/api/sync*", (route) => {
    const body = route.request().postData();
    return route.continue({
      postData: body?.replace('"call_frequency_days":7', '"call_frequency_days":8'),
    });
  });
  await editAndOpenDrawer(page, t);
  await expect(getAccountRow(page, t("common.syncStatus.rejected", { count: 1 }))).toBeInViewport();
  await captureScreen("drawer-rejected");
});

test.describe("with full storage", () => {
  test.use({ expectedConsolePattern: /quota exceeded/ });

  test("drawer after a failed write", async ({ page, t, captureScreen }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error("quota exceeded");
      };
    });
    await editAndOpenDrawer(page, t);
    await expect(getAccountRow(page, t("common.syncStatus.storage_failed"))).toBeInViewport();
    await captureScreen("drawer-storage-failed");
  });
});
