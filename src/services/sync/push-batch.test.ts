import { buildContact, buildNote } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { writeEdits } from "./local-edits";
import { selectPushBatch } from "./push-batch";
import { createReplica } from "./replica";

const contact = buildContact();

function queueEdits(edits) {
  const replica = createReplica({ writeRecords() {}, writeCheckpoint() {} });
  replica.updateRecords((table) => writeEdits(table, edits, 0));
  return replica.table;
}

function buildNoteEdits(count, body = "Note") {
  return Array.from({ length: count }, () => ({
    type: "note",
    record: buildNote({ contact_id: contact.id, body }),
  }));
}

describe("selectPushBatch", () => {
  it("orders tombstones before contacts, and contacts before their children", () => {
    const table = queueEdits([
      ...buildNoteEdits(1),
      { type: "contact", record: contact },
      { type: "tombstone", record: { record_type: "note", id: crypto.randomUUID() } },
    ]);

    const types = selectPushBatch(table).map(({ type }) => type);

    expect(types).toEqual(["tombstone", "contact", "note"]);
  });

  it("selects only tombstones when one of them deletes a contact", () => {
    const table = queueEdits([
      { type: "contact", record: contact },
      { type: "tombstone", record: { record_type: "contact", id: crypto.randomUUID() } },
    ]);

    expect(selectPushBatch(table).map(({ type }) => type)).toEqual(["tombstone"]);
  });

  it("selects at most 200 changes", () => {
    expect(selectPushBatch(queueEdits(buildNoteEdits(201)))).toHaveLength(200);
  });

  it("selects at most 512 KiB of UTF-8", () => {
    const batch = selectPushBatch(queueEdits(buildNoteEdits(200, "🎁".repeat(2000))));

    const bytesPerChange = Buffer.byteLength(JSON.stringify(batch[0]));
    expect(batch).toHaveLength(Math.floor((512 * 1024) / bytesPerChange));
  });
});
