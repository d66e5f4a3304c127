import { buildContact, buildNote, buildSettings } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { buildSnapshot } from "./snapshot";

const contactChange = { type: "contact", record: buildContact() };
const noteChange = { type: "note", record: buildNote({ contact_id: contactChange.record.id }) };

describe("buildSnapshot", () => {
  it("hides a child whose contact has not arrived", () => {
    expect(buildSnapshot([noteChange], buildSettings()).notes).toEqual([]);
  });

  it("shows the child once its contact has arrived", () => {
    const previous = buildSnapshot([noteChange], buildSettings());

    const snapshot = buildSnapshot([noteChange, contactChange], buildSettings(), previous);

    expect(snapshot.notes).toEqual([noteChange.record]);
  });
});
