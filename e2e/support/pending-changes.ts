import { createFakeKeyValueStorage } from "@dev/fakes/fake-key-value-storage";
import { createFakeTokenStorage } from "@dev/fakes/fake-token-storage";
import { type PendingChange, storePendingChanges } from "@dev/support/seed-storage";
import type { Page } from "@playwright/test";

/** Restarts the signed-in app with `pendingChanges` in its queue. */
export async function restartWithPendingChanges(
  page: Page,
  pendingChanges: readonly PendingChange[],
): Promise<void> {
  const keyValueStorage = createFakeKeyValueStorage();
  await storePendingChanges(
    { keyValueStorage, tokenStorage: createFakeTokenStorage() },
    pendingChanges,
  );
  await page.evaluate(
    (items) => {
      for (const [key, value] of items) localStorage.setItem(key, value);
    },
    [...keyValueStorage.items],
  );
  await page.reload();
}
