import type { SharedFile } from "@/services/platform/file-sharer";
import type { AppStores } from "@/stores/app-stores";

/** Returns the file that docs/export-format.md describes, or rejects with an `ApiError`. */
export async function fetchExportFile(
  { api, sync }: Pick<AppStores, "api" | "sync">,
  today: string,
): Promise<SharedFile> {
  await sync.getState().syncNow();
  // Read before the request: a change that syncs during it could otherwise be in neither part.
  const unsentChanges = sync.getState().listPendingChanges();
  const account = await api.exportAccount();
  return {
    name: `dearday-${today}.json`,
    mimeType: "application/json",
    content: JSON.stringify({ ...account, unsent_changes: unsentChanges }, null, 2),
  };
}
