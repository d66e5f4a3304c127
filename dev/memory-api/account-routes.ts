import { MAX_FEEDBACK_LENGTH } from "@/logic/limits";
import type { Schemas } from "@/services/api/api";
import { HttpError } from "./http-error";
import { getStoredRecords, type MemoryAccount } from "./memory-state";
import { createTextSchema } from "./record-validation";

export function registerDeviceToken(account: MemoryAccount, body: Schemas["DeviceToken"]): void {
  const otherTokens = account.deviceTokens.filter(({ token }) => token !== body.token);
  account.deviceTokens = [...otherTokens, body];
}

export function replaceSchedule(account: MemoryAccount, body: Schemas["Schedule"]): void {
  if (body.revision !== account.revision) throw new HttpError(409, "revision_stale");
  account.reminders = body.reminders;
  account.coverage = body.coverage;
}

export function renewCoverage(account: MemoryAccount, body: Schemas["Coverage"]): void {
  if (body.schedule_hash !== account.coverage?.schedule_hash) {
    throw new HttpError(409, "schedule_outdated");
  }
  account.coverage = body;
}

export function storeFeedback(account: MemoryAccount, body: Schemas["FeedbackRequest"]): void {
  if (!createTextSchema(1, MAX_FEEDBACK_LENGTH).safeParse(body.body).success) {
    throw new HttpError(400, "invalid_field", { field: "body" });
  }
  const isRepeated = body.id !== undefined && account.feedback.some(({ id }) => id === body.id);
  if (!isRepeated) account.feedback.push(body);
}

/** Exports the records, reminders and device tokens. The other sections stay empty. */
export function exportAccount(account: MemoryAccount, nowMs: number): Schemas["AccountExport"] {
  return {
    format_version: 1,
    exported_at: new Date(nowMs).toISOString(),
    email: account.email,
    created_at: account.createdAt,
    ...getStoredRecords(account),
    reminders: account.reminders,
    device_tokens: account.deviceTokens,
    reminder_mails: [],
    suggestion_views: [],
    feedback: [],
    sessions: [],
  };
}
