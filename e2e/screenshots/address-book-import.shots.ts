import { buildRecords } from "@dev/builders";
import {
  confirmImport,
  openAddressBook,
  openReview,
  selectGroup,
} from "../support/address-book-steps";
import { expect, test } from "../support/fixtures";

test("Address-book import", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords());
  await page.getByRole("button", { name: t("common.noContacts.import") }).click();
  await expect(page.getByText(t("addressBook.explanation.title"))).toBeVisible();
  await captureScreen("address-book-explanation");

  await page.getByRole("button", { name: t("addressBook.explanation.continue") }).click();
  await page.getByRole("checkbox", { name: "Agnes Lindner" }).click();
  await captureScreen("address-book-selection");

  await page.getByRole("searchbox").fill("Xaver");
  await expect(page.getByText(t("addressBook.selection.noMatchTitle"))).toBeVisible();
  await captureScreen("address-book-no-match");

  await page.getByRole("searchbox").fill("Dr.");
  await captureScreen("address-book-search");

  await page.getByRole("searchbox").clear();
  await selectGroup(page, t, "with_birthday");
  await openReview(page, t, 80);
  await expect(page.getByText(t("addressBook.review.title"))).toBeVisible();
  await captureScreen("address-book-review");

  await confirmImport(page, t, 80);
  await expect(page.getByText(t("addressBook.summary.added", { count: 80 }))).toBeVisible();
  await captureScreen("address-book-summary");
});

for (const access of ["denied", "limited"]) {
  test(`Address-book import with ${access} access`, async ({ page, t, openApp, captureScreen }) => {
    await openApp(buildRecords(), { addressBookAccess: access });
    await openAddressBook(page, t);
    await expect(page.getByText(t(`addressBook.${access}.title`))).toBeVisible();
    await captureScreen(`address-book-${access}`);
  });
}
