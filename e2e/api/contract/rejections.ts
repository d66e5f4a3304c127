import { buildContact, buildGift, buildNote, buildOccasion, buildSettings } from "@dev/builders";
import { expect, it } from "vitest";
import { MAX_CHANGES_PER_REQUEST } from "@/logic/limits";
import type { Change } from "@/logic/records";
import { type ContractClient, readOutcome } from "./contract-client";

const HOUR_MS = 3_600_000;

export function defineRejectionTests({ signIn }: ContractClient): void {
  const contact = buildContact();
  const contact_id = contact.id;

  it.each<Change & { field: string }>([
    {
      field: "default_lead_days",
      type: "settings",
      record: buildSettings({ default_lead_days: 61 }),
    },
    { field: "name", type: "contact", record: buildContact({ name: "a".repeat(81) }) },
    { field: "date", type: "occasion", record: buildOccasion({ contact_id, date: "2026-04-31" }) },
    { field: "lead_days", type: "occasion", record: buildOccasion({ contact_id, lead_days: 75 }) },
    { field: "body", type: "note", record: buildNote({ contact_id, body: "" }) },
    { field: "title", type: "gift", record: buildGift({ contact_id, title: " " }) },
  ])("names the invalid $field of a $type change", async ({ field, ...change }) => {
    const session = await signIn();
    await session.pushChanges({ type: "contact", record: contact });

    const { results } = await session.pushChanges(change);

    expect(results).toMatchObject([
      { status: "rejected", error: { code: "invalid_field", field } },
    ]);
  });

  it("counts a name's length in code points", async () => {
    const session = await signIn();

    const { results } = await session.pushChanges({
      type: "contact",
      record: buildContact({ name: "🌻".repeat(80) }),
    });

    expect(results).toMatchObject([{ status: "applied" }]);
  });

  it("applies the valid changes of a batch that has an invalid one", async () => {
    const session = await signIn();

    const { results } = await session.pushChanges(
      { type: "contact", record: buildContact({ name: "" }) },
      { type: "contact", record: contact },
    );

    expect(results).toMatchObject([{ status: "rejected" }, { status: "applied" }]);
  });

  it("rejects a record whose contact is unknown", async () => {
    const session = await signIn();

    const { results } = await session.pushChanges({
      type: "note",
      record: buildNote({ contact_id }),
    });

    expect(results).toMatchObject([{ status: "rejected", error: { code: "contact_missing" } }]);
  });

  it("rejects an updated_at that is an hour ahead", async () => {
    const session = await signIn();
    const updated_at = new Date(Date.now() + HOUR_MS).toISOString();

    const { results } = await session.pushChanges({
      type: "contact",
      record: { ...contact, updated_at },
    });

    expect(results).toMatchObject([{ status: "rejected", error: { code: "clock_skew" } }]);
  });

  it("refuses a batch above the change limit", async () => {
    const { api } = await signIn();
    const changes = Array.from(
      { length: MAX_CHANGES_PER_REQUEST + 1 },
      (): Change => ({ type: "contact", record: buildContact() }),
    );

    const actual = await readOutcome(api.PUT("/sync", { body: { changes } }));

    expect(actual).toMatchObject({
      status: 413,
      code: "limit_exceeded",
      limit: MAX_CHANGES_PER_REQUEST,
    });
  });
}
