import { buildNote } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { listContactNotes } from "./notes";

describe("listContactNotes", () => {
  it("sorts the latest note first, with or without fractional seconds", () => {
    const earlier = buildNote({ contact_id: "anna", created_at: "2026-03-14T10:00:00Z" });
    const later = buildNote({ contact_id: "anna", created_at: "2026-03-14T10:00:00.5Z" });

    expect(listContactNotes([earlier, later], "anna")).toEqual([later, earlier]);
  });

  it("omits the notes of other contacts", () => {
    expect(listContactNotes([buildNote({ contact_id: "jakob" })], "anna")).toEqual([]);
  });
});
