import assert from "node:assert";
import { requireSuccess } from "@dev/support/api-client";
import { expect, type Locator, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Account } from "./accounts";
import { openDrawerEntry } from "./navigation";

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getContactRow(page: Page, name: string): Locator {
  return page.getByRole("button", { name: `${name},` });
}

/** Opens Contact detail from a screen that has the drawer. */
export async function openContact(page: Page, t: TFunction, name: string): Promise<void> {
  await openDrawerEntry(page, t, "contacts");
  await page.getByRole("searchbox").fill(name);
  await getContactRow(page, name).click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

/** Swipes with touch events, which Playwright itself offers only for taps. */
export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.scrollIntoViewIfNeeded();
  const box = await row.boundingBox();
  assert(box, "row must be visible");
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 160; distance += 20) {
    await session.send("Input.dispatchTouchEvent", {
      type: distance === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: box.x + 200 - distance, y: box.y + box.height / 2 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

/** Confirms `date` in the open stand-in for the native date picker. */
export async function pickDate(page: Page, t: TFunction, date: string): Promise<void> {
  await page.getByLabel("Preview date picker").fill(date);
  await getButton(page, t("common.done")).click();
}

/** Deletes the contact through the API, as another phone would. */
export async function deleteContactRemotely({ api }: Account, id: string): Promise<void> {
  const record = { record_type: "contact", id, updated_at: new Date().toISOString() } as const;
  await requireSuccess(api.PUT("/sync", { body: { changes: [{ type: "tombstone", record }] } }));
}

/** Saves a new contact from a screen that offers "Add contact", and ends on Contact detail. */
export async function addContact(
  page: Page,
  t: TFunction,
  name: string,
  birthDate: string,
): Promise<void> {
  await getButton(page, t("common.noContacts.add")).click();
  await page.getByRole("textbox", { name: t("contactEdit.name") }).fill(name);
  await page.getByRole("button", { name: t("contactEdit.birthday") }).click();
  await pickDate(page, t, birthDate);
  await getButton(page, t("common.save")).click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}

export function scrollToTopOfList(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}
