import { createFakeKeyValueStorage } from "@dev/fakes/fake-key-value-storage";
import { createFakeTokenStorage } from "@dev/fakes/fake-token-storage";
import { storeSession } from "@dev/store-session";
import type { Page } from "@playwright/test";
import type { NotificationPermission } from "@/services/notifications/push-gateway";
import { type Account, pullAllChanges } from "./accounts";

const PERMISSION_KEY = "dearday-preview.notification-permission";

export interface LaunchOptions {
  /** Defaults to "granted" for a signed-in app and to "undetermined" for a fresh install. */
  notificationPermission?: NotificationPermission;
}

interface Launch extends LaunchOptions {
  previewUrl: string;
  /** The app starts with this session and its records stored, as after an earlier sync. */
  account?: Account;
}

export async function launchApp(
  page: Page,
  { previewUrl, account, notificationPermission }: Launch,
): Promise<void> {
  const keyValueStorage = createFakeKeyValueStorage();
  const defaultPermission = account ? "granted" : "undetermined";
  await keyValueStorage.setItem(PERMISSION_KEY, notificationPermission ?? defaultPermission);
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
