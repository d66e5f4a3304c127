import { buildContact, buildGift, buildNote, buildOccasion } from "@dev/builders";
import { createTestAccount } from "@dev/testing/test-account";
import { describe, expect, it } from "vitest";
import { MAX_CONTACT_COUNT, MAX_RECORD_COUNT } from "@/logic/limits";

const contact = buildContact();
const note = buildNote({ contact_id: contact.id });
const noteEdit = { type: "note", record: { ...note, body: "Wants a yoga mat" } };
const contactDeletion = { type: "tombstone", record: { record_type: "contact", id: contact.id } };

function signInPhone(records = { contacts: [contact], notes: [note] }) {
  return createTestAccount(records).signInPhone();
}

describe("applyEdits", () => {
  it("shows an edit synchronously, stamped with the current time", async () => {
    const phone = await signInPhone();

    phone.applyEdits(noteEdit);

    expect(phone.getRecords().notes).toEqual([
      { ...noteEdit.record, updated_at: "2026-04-20T08:00:00.000Z" },
    ]);
  });

  it("stamps an edit 1 ms after the previous version when the clock is behind it", async () => {
    const phone = await signInPhone();
    phone.services.clock.setTime("2020-01-01T00:00:00Z");

    phone.applyEdits(noteEdit);

    expect(phone.getRecords().notes[0].updated_at).toBe("2026-01-01T10:00:00.001Z");
  });

  it("keeps the identity of the arrays of other record types", async () => {
    const phone = await signInPhone();
    const { contacts } = phone.getRecords();

    phone.applyEdits(noteEdit);

    expect(phone.getRecords().contacts).toBe(contacts);
  });

  it("keeps the snapshot's identity while its own edit syncs", async () => {
    const phone = await signInPhone();
    phone.applyEdits(noteEdit);
    const records = phone.getRecords();

    await phone.syncNow();

    expect(phone.getRecords()).toBe(records);
  });

  it("writes only the edited record to storage", async () => {
    const phone = await signInPhone();
    const { writtenKeys } = phone.services.keyValueStorage;
    writtenKeys.length = 0;

    phone.applyEdits(noteEdit);
    await phone.syncNow();

    expect(new Set(writtenKeys)).toEqual(
      new Set([`account/record/note:${note.id}`, "account/checkpoint"]),
    );
  });

  it("ignores edits after sign-out", async () => {
    const phone = await signInPhone();
    await phone.session.getState().signOut();

    phone.applyEdits({ type: "contact", record: contact });

    expect(phone.getRecords().contacts).toEqual([]);
  });
});

describe("deleting a contact", () => {
  it("leaves none of its content in storage", async () => {
    const phone = await signInPhone({
      contacts: [{ ...contact, name: "private" }],
      occasions: [buildOccasion({ contact_id: contact.id, title: "private" })],
      notes: [{ ...note, body: "private" }],
      gifts: [buildGift({ contact_id: contact.id, title: "private" })],
    });
    phone.setOnline(false);

    phone.applyEdits(contactDeletion);
    await phone.flushStorage();

    expect([...phone.services.keyValueStorage.items.values()].join()).not.toContain("private");
  });

  it.each([
    ["the contact", { type: "contact", record: contact }],
    ["its note", noteEdit],
  ])("drops a later edit to %s", async (_, edit) => {
    const phone = await signInPhone();
    phone.applyEdits(contactDeletion);
    await phone.syncNow();

    phone.applyEdits(edit);

    expect(phone.sync.getState().pendingCount).toBe(0);
  });
});

describe("inverse edits", () => {
  it.each([
    ["an update", noteEdit],
    ["a creation", { type: "note", record: buildNote({ contact_id: contact.id }) }],
    ["a deletion", { type: "tombstone", record: { record_type: "note", id: note.id } }],
  ])("undo %s that has already synced", async (_, edit) => {
    const account = createTestAccount({ contacts: [contact], notes: [note] });
    const phone = await account.signInPhone();
    const { inverseEdits } = phone.applyEdits(edit);
    await phone.syncNow();

    phone.applyEdits(...inverseEdits);
    await phone.syncNow();

    expect(account.getStored().notes).toMatchObject([{ id: note.id, body: note.body }]);
  });

  it("are one tombstone for a contact created with its children", async () => {
    const phone = await signInPhone({});

    const { inverseEdits } = phone.applyEdits({ type: "contact", record: contact }, noteEdit);

    expect(inverseEdits).toEqual([contactDeletion]);
  });
});

describe("limits", () => {
  const contacts = [
    contact,
    ...Array.from({ length: MAX_CONTACT_COUNT - 1 }, () => buildContact()),
  ];
  const contactCreation = { type: "contact", record: buildContact() };

  it("reports the contact limit", async () => {
    const phone = await signInPhone({ contacts });

    const result = phone.applyEdits(contactCreation);

    expect(result).toEqual({ status: "limit_exceeded", limit: "contacts", maxCount: 2000 });
  });

  it("reports the record limit", async () => {
    const phone = await signInPhone({ contacts: [contact] });
    const edits = Array.from({ length: MAX_RECORD_COUNT }, () => ({
      type: "note",
      record: buildNote({ contact_id: contact.id }),
    }));

    const result = phone.records.getState().applyEdits(edits);

    expect(result).toEqual({ status: "limit_exceeded", limit: "records", maxCount: 30_000 });
  });

  it("applies no edit of a call that exceeds a limit", async () => {
    const phone = await signInPhone({ contacts });

    phone.applyEdits(noteEdit, contactCreation);

    expect(phone.getRecords().notes).toEqual([]);
  });

  it("allows updating a contact at the limit", async () => {
    const phone = await signInPhone({ contacts });

    const result = phone.applyEdits({ type: "contact", record: { ...contact, name: "Anna" } });

    expect(result.status).toBe("applied");
  });
});
