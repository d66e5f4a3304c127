import { createFakeKeyValueStorage } from "@dev/fakes/fake-key-value-storage";
import { createFakeTokenStorage } from "@dev/fakes/fake-token-storage";
import type { AddressBookReadResult } from "@dev/preview/preview-address-book";
import type { ScheduleResult } from "@dev/preview/preview-push-gateway";
import {
  ADDRESS_BOOK_ACCESS_KEY,
  ADDRESS_BOOK_READ_RESULT_KEY,
  FONT_SCALE_KEY,
  PERMISSION_KEY,
  SCHEDULE_RESULT_KEY,
} from "@dev/preview/storage-keys";
import { storeSession } from "@dev/support/seed-storage";
import type { Page } from "@playwright/test";
import type { AddressBookAccess } from "@/services/address-book/address-book";
import type { NotificationPermission } from "@/services/notifications/push-gateway";
import { type Account, pullAllChanges } from "./accounts";

export interface LaunchOptions {
  /** Defaults to "granted" for a signed-in app and to "undetermined" for a fresh install. */
  notificationPermission?: NotificationPermission;
  /** By default, scheduling a notification succeeds. */
  scheduleResult?: ScheduleResult;
  /** The answer to the address-book prompt. Defaults to "full". */
  addressBookAccess?: AddressBookAccess;
  /** By default, reading the address book returns the demo entries. */
  addressBookReadResult?: AddressBookReadResult;
  /** The phone's text size as a factor. Defaults to 1. */
  fontScale?: number;
}

interface Launch extends LaunchOptions {
  previewUrl: string;
  /** The app starts with this session and its records stored, as after an earlier sync. */
  account?: Account;
}

export async function launchApp(
  page: Page,
  {
    previewUrl,
    account,
    notificationPermission,
    scheduleResult,
    addressBookAccess = "full",
    addressBookReadResult,
    fontScale = 1,
  }: Launch,
): Promise<void> {
  const keyValueStorage = createFakeKeyValueStorage();
  const defaultPermission = account ? "granted" : "undetermined";
  await keyValueStorage.setItem(PERMISSION_KEY, notificationPermission ?? defaultPermission);
  await keyValueStorage.setItem(SCHEDULE_RESULT_KEY, scheduleResult ?? "");
  await keyValueStorage.setItem(ADDRESS_BOOK_ACCESS_KEY, addressBookAccess);
  await keyValueStorage.setItem(ADDRESS_BOOK_READ_RESULT_KEY, addressBookReadResult ?? "");
  await keyValueStorage.setItem(FONT_SCALE_KEY, String(fontScale));
  if (account) {
    const services = { keyValueStorage, tokenStorage: createFakeTokenStorage(keyValueStorage) };
    await storeSession(services, { ...account, changes: await pullAllChanges(account.api) });
  }

  const localStorage = [...keyValueStorage.items].map(([name, value]) => ({ name, value }));
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ origin: previewUrl, localStorage }] });
  await page.goto(previewUrl);
}
