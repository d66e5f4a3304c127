import { MAX_CLOCK_SKEW_MS } from "@/logic/limits";
import type { Change } from "@/logic/records";
import type { Schemas } from "../api/api";
import type { ErrorBody } from "../api/api-error";
import {
  getRecordKey,
  getUpdatedAtMs,
  type LocalRecord,
  listEarlierUpdatedAts,
  stampEdit,
} from "./local-record";
import { getParent, type RecordTable } from "./record-table";
import { mergeServerChanges } from "./server-changes";

interface CompletedPush {
  changes: readonly Change[];
  /** The phone's clock when the request was sent. */
  sentAtMs: number;
  response: Schemas["PushResponse"];
}

export function applyPushResults(table: RecordTable, push: CompletedPush): void {
  const { results } = push.response;
  push.changes.forEach((change, index) => {
    const result = results[index];
    const local = table.get(getRecordKey(change));
    if (!result || !local) return;

    // An edit made during the request stays pending and gets its own result.
    const wasEditedSince = local.change !== change;
    if (!result.error) {
      table.set({
        change: local.change,
        isPending: wasEditedSince,
        serverUpdatedAt: change.record.updated_at,
      });
    } else if (!wasEditedSince) {
      applyRejection(table, local, result.error, push);
    }
  });
  mergeServerChanges(
    table,
    results.flatMap((result) => result.stored_record ?? []),
  );
}

function applyRejection(
  table: RecordTable,
  local: LocalRecord,
  { code, field, limit }: ErrorBody,
  push: CompletedPush,
): void {
  if (code === "clock_skew") {
    const correctedMs = getCorrectedTimeMs(local, push);
    // Resending a timestamp that is no earlier would be rejected again, without end.
    if (correctedMs < getUpdatedAtMs(local.change)) {
      table.set({ ...local, change: stampEdit(local.change, correctedMs) });
      return;
    }
  }
  if (code === "contact_missing") {
    const parent = getParent(table, local.change);
    // The change itself is valid, and is sent again once its contact is stored.
    if (parent?.isPending && parent.serverUpdatedAt === null) return;
  }
  table.set({ ...local, rejection: { code, field, limit } });
}

/** Returns the time of the edit on the server's clock, so that an old edit does not become new. */
function getCorrectedTimeMs(local: LocalRecord, push: CompletedPush): number {
  const serverTimeMs = Date.parse(push.response.server_time);
  const editAgeMs = Math.max(0, push.sentAtMs - getUpdatedAtMs(local.change));
  // The edit must stay newer than every version that it replaces and that the server would accept.
  const replacedTimesMs = listEarlierUpdatedAts(local)
    .map((updatedAt) => Date.parse(updatedAt))
    .filter((timeMs) => timeMs <= serverTimeMs + MAX_CLOCK_SKEW_MS);
  return Math.max(serverTimeMs - editAgeMs, ...replacedTimesMs.map((timeMs) => timeMs + 1));
}
