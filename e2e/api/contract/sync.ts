import { buildContact, buildGift, buildNote, buildRecords } from "@dev/builders";
import { buildDemoRecords } from "@dev/demo/demo-records";
import { uploadRecords } from "@dev/support/api-client";
import { expect, it } from "vitest";
import { buildLongestRecords } from "../../support/longest-records";
import {
  type ContractClient,
  EARLIER_TIMESTAMP,
  LATER_TIMESTAMP,
  readOutcome,
} from "./contract-client";

/** Makes records comparable: a pull has no defined order, and Go omits a zero fraction of a second. */
function normalizeRecords(records: readonly { id: string }[]): unknown {
  const recordsById = Object.fromEntries(records.map((record) => [record.id, record]));
  return JSON.parse(JSON.stringify(recordsById), (key, value) =>
    key === "created_at" || key === "updated_at" ? Date.parse(value) : value,
  );
}

export function defineSyncTests({ signIn }: ContractClient): void {
  it.each(["contacts", "occasions", "notes", "gifts"] as const)(
    "returns %s as they were pushed",
    async (recordType) => {
      const session = await signIn();
      const records = buildDemoRecords("2026-04-20");
      await uploadRecords(session.api, records);

      const page = await session.pullChanges();

      expect(normalizeRecords(page[recordType])).toEqual(normalizeRecords(records[recordType]));
    },
  );

  it("accepts texts of the maximum length", async () => {
    const { api } = await signIn();

    await expect(uploadRecords(api, buildLongestRecords("2026-04-20"))).resolves.toBeUndefined();
  });

  it("returns only the changes after the cursor", async () => {
    const session = await signIn();
    await session.pushChanges({ type: "contact", record: buildContact({ name: "Anna" }) });
    const { cursor } = await session.pullChanges();
    await session.pushChanges({ type: "contact", record: buildContact({ name: "Jonas" }) });

    const { contacts } = await session.pullChanges(cursor);

    expect(contacts).toMatchObject([{ name: "Jonas" }]);
  });

  it("continues on a second page after 2,000 revisions", async () => {
    const session = await signIn();
    const contact = buildContact();
    const notes = Array.from({ length: 2100 }, () => buildNote({ contact_id: contact.id }));
    await uploadRecords(session.api, buildRecords({ contacts: [contact], notes }));

    const firstPage = await session.pullChanges();
    const secondPage = await session.pullChanges(firstPage.cursor);

    expect([firstPage.has_more, secondPage.has_more]).toEqual([true, false]);
    expect(firstPage.notes.length + secondPage.notes.length).toBe(2100);
  });

  it("replaces a record with a newer version", async () => {
    const session = await signIn();
    const contact = buildContact();
    await session.pushChanges({ type: "contact", record: contact });

    await session.pushChanges({
      type: "contact",
      record: { ...contact, name: "Anna Roth", updated_at: LATER_TIMESTAMP },
    });

    expect((await session.pullChanges()).contacts).toMatchObject([{ name: "Anna Roth" }]);
  });

  it.each([
    ["an older", EARLIER_TIMESTAMP],
    ["an equally old", LATER_TIMESTAMP],
  ])("answers %s version with the stored record", async (_description, updated_at) => {
    const session = await signIn();
    const contact = buildContact({ name: "Anna Berger", updated_at: LATER_TIMESTAMP });
    await session.pushChanges({ type: "contact", record: contact });

    const { results } = await session.pushChanges({
      type: "contact",
      record: { ...contact, name: "Anna Roth", updated_at },
    });

    expect(results).toMatchObject([
      { status: "superseded", stored_record: { type: "contact", record: { name: "Anna Berger" } } },
    ]);
  });

  it("keeps the revision when a batch is replayed", async () => {
    const session = await signIn();
    const change = { type: "contact", record: buildContact() } as const;
    const firstResponse = await session.pushChanges(change);

    const secondResponse = await session.pushChanges(change);

    expect(secondResponse.revision).toBe(firstResponse.revision);
  });

  it("keeps two accounts' records of the same id apart", async () => {
    const owner = await signIn();
    const otherUser = await signIn();
    const contact = buildContact({ name: "Anna Berger" });
    await owner.pushChanges({ type: "contact", record: contact });

    await otherUser.pushChanges({
      type: "contact",
      record: { ...contact, name: "Jonas", updated_at: LATER_TIMESTAMP },
    });

    expect((await owner.pullChanges()).contacts).toMatchObject([{ name: "Anna Berger" }]);
  });

  it("refuses a pull with a known_revision that only another session has received", async () => {
    const firstSession = await signIn();
    const { revision } = await firstSession.pushChanges({
      type: "contact",
      record: buildContact(),
    });
    const { api } = await signIn(firstSession.email);

    const actual = await readOutcome(
      api.GET("/sync", { params: { query: { known_revision: revision } } }),
    );

    expect(actual).toMatchObject({ status: 409, code: "revision_conflict" });
  });

  it("refuses a push with a known_revision above the session's", async () => {
    const { api } = await signIn();

    const actual = await readOutcome(
      api.PUT("/sync", { body: { known_revision: 99, changes: [] } }),
    );

    expect(actual).toMatchObject({ status: 409, code: "revision_conflict" });
  });

  it("returns a gift stored by POST /gifts in the next pull", async () => {
    const session = await signIn();
    const contact = buildContact();
    await session.pushChanges({ type: "contact", record: contact });
    const gift = buildGift({ contact_id: contact.id });

    await session.api.POST("/gifts", { body: gift });

    expect((await session.pullChanges()).gifts).toMatchObject([{ id: gift.id }]);
  });
}
