import { buildContact, buildGift } from "@dev/builders";
import { expect, test } from "../support/fixtures";
import { restartWithPendingChanges } from "../support/pending-changes";

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp();
  await expect(page.getByText(t("common.syncStatus.saved"))).toBeAttached();
});

test("rejected changes", async ({ page, t, getSampleContact, captureScreen }) => {
  const gift = buildGift({ contact_id: getSampleContact("Anna Berger").id, price_cents: -1 });
  const discardButton = { name: t("common.discard.confirm"), exact: true };
  await restartWithPendingChanges(page, [
    { change: { type: "gift", record: gift } },
    {
      change: { type: "contact", record: buildContact({ name: "Paula Brandt" }) },
      rejection: { code: "limit_exceeded", field: "contacts", limit: 2000 },
    },
  ]);
  await expect(page.getByText(t("sync.banner.rejectedTitle", { count: 2 }))).toBeVisible();
  await captureScreen("today-rejected-changes");

  await page.getByRole("button", { name: t("sync.banner.review"), exact: true }).click();
  await expect(page.getByText(t("sync.invalid.price"))).toBeVisible();
  await captureScreen("rejected-changes");

  await page.getByRole("button", discardButton).first().click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen("rejected-changes-discard");

  await page.getByRole("dialog").getByRole("button", discardButton).click();
  await page.getByRole("button", discardButton).click();
  await page.getByRole("dialog").getByRole("button", discardButton).click();
  await expect(page.getByText(t("sync.empty.saved"))).toBeVisible();
  await captureScreen("rejected-changes-empty");
});

test.describe("after a simulated failure", () => {
  test.use({ expectedConsolePattern: /simulated failure/ });

  test("the storage banner", async ({ page, t, captureScreen }) => {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error("simulated failure");
      };
    });

    await page
      .getByRole("button", { name: t("today.actions.calledToday") })
      .first()
      .click();

    const title = page.getByText(t("sync.banner.storageTitle"));
    await title.evaluate((element) => element.scrollIntoView({ block: "end" }));
    await captureScreen("today-storage-failed");
  });

  test("recovery from unreadable storage", async ({ page, t, captureScreen }) => {
    await page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key.startsWith("account/")) throw new Error("simulated failure");
        return getItem.call(this, key);
      };
    });

    await page.reload();

    await expect(page.getByText(t("common.recovery.storageTitle"))).toBeVisible();
    await captureScreen("recovery-storage");
  });
});

test.describe("with a record that cannot be rendered", () => {
  test.use({ expectedConsolePattern: /TypeError/ });

  test("recovery from the render error", async ({ page, t, getSampleContact, captureScreen }) => {
    const record = { ...getSampleContact("Anna Berger"), name: null };

    await restartWithPendingChanges(page, [{ change: { type: "contact", record } }]);

    await expect(page.getByText(t("common.recovery.renderTitle"))).toBeVisible();
    await captureScreen("recovery-render");
  });
});
