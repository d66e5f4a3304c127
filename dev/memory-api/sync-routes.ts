import { MAX_CHANGES_PER_REQUEST, MAX_CLOCK_SKEW_MS } from "@/logic/limits";
import type { Change, Gift } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import type { ErrorCode } from "@/services/api/api-error";
import {
  getParentKey,
  getRecordKey,
  getUpdatedAtMs,
  isContactTombstone,
} from "@/services/sync/local-record";
import { groupChanges } from "@/services/sync/server-changes";
import { HttpError } from "./http-error";
import { type MemoryAccount, type MemorySession, storeChange } from "./memory-state";
import { findInvalidField } from "./record-validation";

const REVISIONS_PER_PAGE = 2000;

export function pullChanges(
  session: MemorySession,
  query: URLSearchParams,
): Schemas["PullResponse"] {
  checkKnownRevision(session, Number(query.get("known_revision")));
  const { account } = session;
  const startCursor = Number(query.get("cursor"));
  if (startCursor > account.revision) throw new HttpError(409, "revision_conflict");
  const cursor = Math.min(startCursor + REVISIONS_PER_PAGE, account.revision);
  const changes = [...account.versions.values()]
    .filter(({ revision }) => revision > startCursor && revision <= cursor)
    .map(({ change }) => change);

  session.revision = account.revision;
  return {
    revision: account.revision,
    cursor,
    has_more: cursor < account.revision,
    ...groupChanges(changes),
  };
}

export function pushChanges(
  session: MemorySession,
  body: Schemas["PushRequest"],
  nowMs: number,
): Schemas["PushResponse"] {
  if (body.changes.length > MAX_CHANGES_PER_REQUEST) {
    throw new HttpError(413, "limit_exceeded", {
      field: "changes",
      limit: MAX_CHANGES_PER_REQUEST,
    });
  }
  checkKnownRevision(session, body.known_revision ?? 0);
  const results = body.changes.map((change) => applyChange(session.account, change, nowMs));

  session.revision = session.account.revision;
  return { revision: session.revision, server_time: new Date(nowMs).toISOString(), results };
}

export function saveGift(account: MemoryAccount, gift: Gift, nowMs: number): void {
  const { error } = applyChange(account, { type: "gift", record: gift }, nowMs);
  if (error) throw new HttpError(error.code === "invalid_field" ? 400 : 422, error.code, error);
}

function checkKnownRevision(session: MemorySession, knownRevision: number): void {
  if (knownRevision > session.revision) throw new HttpError(409, "revision_conflict");
}

function applyChange(
  account: MemoryAccount,
  change: Change,
  nowMs: number,
): Schemas["ChangeResult"] {
  const invalidField = findInvalidField(change);
  if (invalidField) return createRejection("invalid_field", invalidField);
  if (getUpdatedAtMs(change) > nowMs + MAX_CLOCK_SKEW_MS) {
    return createRejection("clock_skew", "updated_at");
  }

  const parentKey = getParentKey(change);
  if (parentKey !== null) {
    const parent = account.versions.get(parentKey)?.change;
    if (!parent) return createRejection("contact_missing", "contact_id");
    if (parent.type === "tombstone") return { status: "superseded", stored_record: parent };
  }

  const stored = account.versions.get(getRecordKey(change))?.change;
  if (stored && isSupersededBy(change, stored))
    return { status: "superseded", stored_record: stored };
  storeChange(account, change);
  return { status: "applied" };
}

function isSupersededBy(change: Change, stored: Change): boolean {
  if (isContactTombstone(stored)) return true;
  return !isContactTombstone(change) && getUpdatedAtMs(stored) >= getUpdatedAtMs(change);
}

function createRejection(code: ErrorCode, field: string): Schemas["ChangeResult"] {
  return { status: "rejected", error: { code, field, message: `${field}: ${code}` } };
}
