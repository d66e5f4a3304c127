import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Contact } from "@/logic/records";
import { getButton, openContact } from "./contact-steps";

export async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).last().click();
}

/** The product cards of the visible grid. Each is named "title, partner, price". */
export function getProductCards(page: Page): Locator {
  return page.getByTestId("product-grid").getByRole("button", { name: /, .*€/ });
}

export async function openGiftIdeas(page: Page, t: TFunction, contact: Contact): Promise<void> {
  await openContact(page, t, contact.name);
  await pressButton(page, t("contactDetail.findGift"));
  await getProductCards(page).first().waitFor();
}

export async function submitBudget(
  page: Page,
  t: TFunction,
  min: string,
  max: string,
): Promise<void> {
  await pressButton(page, t("giftIdeas.filters.all"));
  await page.getByRole("textbox", { name: t("giftIdeas.filters.min") }).fill(min);
  await page.getByRole("textbox", { name: t("giftIdeas.filters.max") }).fill(max);
  await pressButton(page, t("giftIdeas.filters.apply"));
}
