import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { CandidateGroup } from "@/logic/address-book-import";

/** Opens the import from a screen that offers it, and answers the system's prompt. */
export async function openAddressBook(page: Page, t: TFunction): Promise<void> {
  await page.getByRole("button", { name: t("common.noContacts.import") }).click();
  await page.getByRole("button", { name: t("addressBook.explanation.continue") }).click();
}

export async function selectGroup(page: Page, t: TFunction, group: CandidateGroup): Promise<void> {
  const title = t(`addressBook.selection.groups.${group}`);
  await page
    .getByRole("button", { name: `${t("addressBook.selection.selectAll")}: ${title}` })
    .click();
}

export async function openReview(page: Page, t: TFunction, count: number): Promise<void> {
  await page.getByRole("button", { name: t("addressBook.selection.continue", { count }) }).click();
}

export async function confirmImport(page: Page, t: TFunction, count: number): Promise<void> {
  await page.getByRole("button", { name: t("addressBook.review.import", { count }) }).click();
}
