import { buildContact, buildRecords } from "@dev/builders";
import { MAX_CONTACT_COUNT } from "@/logic/limits";
import {
  confirmImport,
  openAddressBook,
  openReview,
  selectGroup,
} from "../support/address-book-steps";
import { expect, test } from "../support/fixtures";
import { openDrawerEntry } from "../support/navigation";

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

for (const readResult of ["empty", "failed"]) {
  test(`Address-book import after the read result "${readResult}"`, async ({
    page,
    t,
    openApp,
    captureScreen,
  }) => {
    await openApp(buildRecords(), { addressBookReadResult: readResult });
    await openAddressBook(page, t);
    await expect(page.getByText(t(`addressBook.${readResult}.title`))).toBeVisible();
    await captureScreen(`address-book-${readResult}`);
  });
}

test("Address-book import while loading", async ({ page, t, openApp, captureScreen }) => {
  await openApp(buildRecords(), { addressBookReadResult: "pending" });
  await openAddressBook(page, t);
  await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
  await captureScreen("address-book-loading");
});

test("Address-book import at the contact limit", async ({ page, t, openApp, captureScreen }) => {
  const contacts = [
    buildContact({ name: "Karl Brandt", birth_day: 3, birth_month: 9 }),
    buildContact({
      name: "Sophie Marchand",
      birth_day: 27,
      birth_month: 7,
      birth_year: 1996,
      phone: "0171 3920076",
    }),
    ...Array.from({ length: MAX_CONTACT_COUNT - 4 }, () => buildContact()),
  ];
  await openApp(buildRecords({ contacts }));
  await openDrawerEntry(page, t, "contacts");
  await openAddressBook(page, t);
  await page.getByRole("searchbox").fill("and");
  await selectGroup(page, t, "with_birthday");
  await captureScreen("address-book-already-imported");

  await openReview(page, t, 4);
  await confirmImport(page, t, 4);
  await expect(page.getByText(t("addressBook.overLimit.title", { count: 1 }))).toBeVisible();
  await captureScreen("address-book-over-limit");
});
