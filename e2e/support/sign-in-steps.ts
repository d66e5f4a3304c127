import { expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { MailSink } from "./mail-sink";

/** Submits `email` on the Welcome screen. */
export async function submitEmail(page: Page, t: TFunction, email: string): Promise<void> {
  await page.getByRole("textbox", { name: t("auth.emailLabel") }).fill(email);
  await page.getByRole("button", { name: t("auth.sendCode") }).click();
}

/** Pastes `code` on the Code entry screen, which submits a complete code by itself. */
export async function enterCode(page: Page, t: TFunction, code: string): Promise<void> {
  await page.getByRole("textbox", { name: t("auth.code.label") }).fill(code);
}

/** Signs in from the Welcome screen with the code from the real mail. */
export async function signInThroughScreens(
  page: Page,
  t: TFunction,
  mailSink: MailSink,
  email: string,
): Promise<void> {
  await submitEmail(page, t, email);
  await enterCode(page, t, await mailSink.waitForCode(email));
  await expect(page.getByRole("heading", { name: t("auth.code.title") })).toBeHidden();
}

export async function submitDisplayName(page: Page, t: TFunction, name: string): Promise<void> {
  await page.getByRole("textbox", { name: t("onboarding.name.label") }).fill(name);
  await page.getByRole("button", { name: t("onboarding.continue") }).click();
}

const FINAL_BUTTON_KEYS = {
  today: "onboarding.firstContact.skip",
  contactEdit: "onboarding.firstContact.add",
  addressBookImport: "common.noContacts.import",
} as const;

/** Completes Onboarding on a fresh install as Mara Vogel, allowing notifications. */
export async function finishOnboarding(
  page: Page,
  t: TFunction,
  nextScreen: keyof typeof FINAL_BUTTON_KEYS = "today",
): Promise<void> {
  await submitDisplayName(page, t, "Mara Vogel");
  await page.getByRole("button", { name: t("onboarding.reminders.allow") }).click();
  await page.getByRole("button", { name: t(FINAL_BUTTON_KEYS[nextScreen]) }).click();
}
