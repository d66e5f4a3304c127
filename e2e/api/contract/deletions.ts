import { buildContact, buildGift, buildNote, buildOccasion } from "@dev/builders";
import { expect, it } from "vitest";
import type { Change, DeletableRecordType } from "@/logic/records";
import { type ContractClient, LATER_TIMESTAMP, LATEST_TIMESTAMP } from "./contract-client";

const contact = buildContact();
const occasion = buildOccasion({ contact_id: contact.id });
const note = buildNote({ contact_id: contact.id });
const gift = buildGift({
  contact_id: contact.id,
  occasion_id: occasion.id,
  occurrence_date: "2026-08-08",
});

function buildTombstone(record_type: DeletableRecordType, id: string): Change {
  return { type: "tombstone", record: { record_type, id, updated_at: LATER_TIMESTAMP } };
}

export function defineDeletionTests({ signIn }: ContractClient): void {
  async function signInWithRecords() {
    const session = await signIn();
    await session.pushChanges(
      { type: "contact", record: contact },
      { type: "occasion", record: occasion },
      { type: "note", record: note },
      { type: "gift", record: gift },
    );
    return session;
  }

  it("returns a tombstone in place of a deleted record", async () => {
    const session = await signInWithRecords();

    await session.pushChanges(buildTombstone("note", note.id));

    expect(await session.pullChanges()).toMatchObject({
      notes: [],
      tombstones: [{ record_type: "note", id: note.id }],
    });
  });

  it("deletes a contact's other records with it", async () => {
    const session = await signInWithRecords();

    await session.pushChanges(buildTombstone("contact", contact.id));

    expect(await session.pullChanges()).toMatchObject({
      contacts: [],
      occasions: [],
      notes: [],
      gifts: [],
    });
  });

  it.each<Change>([
    { type: "contact", record: { ...contact, updated_at: LATEST_TIMESTAMP } },
    { type: "note", record: { ...note, updated_at: LATEST_TIMESTAMP } },
  ])("answers a later $type change of a deleted contact with its tombstone", async (change) => {
    const session = await signInWithRecords();
    await session.pushChanges(buildTombstone("contact", contact.id));

    const { results } = await session.pushChanges(change);

    const expectedRecord = {
      type: "tombstone",
      record: { record_type: "contact", id: contact.id },
    };
    expect(results).toMatchObject([{ status: "superseded", stored_record: expectedRecord }]);
  });

  it("deletes a contact even if it was edited after the deletion", async () => {
    const session = await signIn();
    await session.pushChanges({
      type: "contact",
      record: { ...contact, updated_at: LATEST_TIMESTAMP },
    });

    await session.pushChanges(buildTombstone("contact", contact.id));

    expect((await session.pullChanges()).contacts).toEqual([]);
  });

  it("restores a deleted note from a newer version", async () => {
    const session = await signInWithRecords();
    await session.pushChanges(buildTombstone("note", note.id));

    await session.pushChanges({ type: "note", record: { ...note, updated_at: LATEST_TIMESTAMP } });

    expect(await session.pullChanges()).toMatchObject({ notes: [{ id: note.id }], tombstones: [] });
  });

  it("keeps a gift whose occasion is deleted", async () => {
    const session = await signInWithRecords();

    await session.pushChanges(buildTombstone("occasion", occasion.id));

    expect(await session.pullChanges()).toMatchObject({ occasions: [], gifts: [{ id: gift.id }] });
  });

  it("keeps a contact whose birthday occasion, of the same id, is deleted", async () => {
    const session = await signInWithRecords();

    await session.pushChanges(buildTombstone("occasion", contact.id));

    expect((await session.pullChanges()).contacts).toMatchObject([{ id: contact.id }]);
  });
}
