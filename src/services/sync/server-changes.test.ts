import { buildContact, buildNote } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { createReplica } from "./replica";
import { mergeServerChanges } from "./server-changes";

const contact = buildContact();

function mergeInOrder(...changes) {
  const replica = createReplica({ writeRecords() {}, writeCheckpoint() {} });
  for (const change of changes)
    replica.updateRecords((table) => mergeServerChanges(table, [change]));
  return replica.table.listAll().map((record) => record.change);
}

describe("mergeServerChanges", () => {
  it("keeps the local object when only the format of its timestamps differs", () => {
    const timestamp = "2026-01-01T11:00:00+01:00";
    const echo = { ...contact, created_at: timestamp, updated_at: timestamp };

    const [change] = mergeInOrder(
      { type: "contact", record: contact },
      { type: "contact", record: echo },
    );

    expect(change.record).toBe(contact);
  });

  it("drops a child that arrives after its contact's tombstone", () => {
    const record = { record_type: "contact", id: contact.id, updated_at: contact.updated_at };
    const tombstone = { type: "tombstone", record };

    const changes = mergeInOrder(tombstone, {
      type: "note",
      record: buildNote({ contact_id: contact.id }),
    });

    expect(changes).toEqual([tombstone]);
  });
});
