import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Translations } from "@/i18n/en";

type DrawerEntry = keyof Translations["common"]["screens"];

/** Opens the drawer, chooses `entry` and waits until the drawer has closed. */
export async function openDrawerEntry(page: Page, t: TFunction, entry: DrawerEntry): Promise<void> {
  await page.getByRole("button", { name: t("common.openMenu") }).click();
  const tab = page.getByRole("tab", { name: t(`common.screens.${entry}`) });
  await tab.click();
  await expect(tab).not.toBeInViewport();
}
