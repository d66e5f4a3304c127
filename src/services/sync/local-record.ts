import { z } from "zod";
import type { Change, Edit } from "@/logic/records";
import { errorCodeValues } from "../api/schema.gen";

/**
 * The record's own fields are not validated: a rejected change is stored with invalid ones.
 * This runs for every record at launch, where a nested schema is slow.
 */
function hasChangeEnvelope(value: unknown): boolean {
  const { type, record } = (value ?? {}) as Partial<Change>;
  return (
    typeof type === "string" &&
    typeof record?.id === "string" &&
    typeof record.updated_at === "string"
  );
}

export const localRecordSchema = z.object({
  change: z.custom<Change>(hasChangeEnvelope),
  /** True until the server has acknowledged `change`. A rejected change stays pending. */
  isPending: z.boolean(),
  /** The `updated_at` of the server's version, or null when the server is not known to have one. */
  serverUpdatedAt: z.string().nullable(),
  /** The `updated_at` of each version that `change` replaced and that the server may have stored. */
  unacknowledgedUpdatedAts: z.array(z.string()).optional(),
  rejection: z
    .object({
      code: z.enum(errorCodeValues),
      field: z.string().optional(),
      limit: z.number().optional(),
    })
    .optional()
    // An error code of a newer server must not make the record corrupt. The change is sent again.
    .catch(undefined),
});

/** The phone's version of one record, or its tombstone, with its sync state. */
export type LocalRecord = z.infer<typeof localRecordSchema>;

/** Returns `<record type>:<id>`, which a record shares with its tombstone. */
export function getRecordKey(change: Edit): string {
  const recordType = change.type === "tombstone" ? change.record.record_type : change.type;
  return `${recordType}:${change.record.id}`;
}

/** Returns the record key of a child record's contact, else null. */
export function getParentKey({ record }: Edit): string | null {
  return "contact_id" in record ? `contact:${record.contact_id}` : null;
}

export function isContactTombstone(change: Edit): boolean {
  return change.type === "tombstone" && change.record.record_type === "contact";
}

export function getUpdatedAtMs(change: Change): number {
  return Date.parse(change.record.updated_at);
}

/** Returns the `updated_at` of each earlier version that the server has or may have. */
export function listEarlierUpdatedAts(local: LocalRecord): string[] {
  const { serverUpdatedAt, unacknowledgedUpdatedAts = [] } = local;
  return serverUpdatedAt === null
    ? unacknowledgedUpdatedAts
    : [serverUpdatedAt, ...unacknowledgedUpdatedAts];
}

export function stampEdit(edit: Edit, updatedAtMs: number): Change {
  const record = { ...edit.record, updated_at: new Date(updatedAtMs).toISOString() };
  // TypeScript loses the correlation between `type` and `record` in a spread.
  return { type: edit.type, record } as Change;
}
