import { buildContact, buildOccasion } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { getChangedContactFields, getChangedOccasionFields } from "./changed-fields";

describe("getChangedContactFields", () => {
  it("returns only the changed field", () => {
    const contact = buildContact({ interests: ["hiking"] });
    const edited = { ...contact, interests: ["hiking"], name: "Anna Sommer" };

    expect(getChangedContactFields(contact, edited)).toEqual({ name: "Anna Sommer" });
  });

  it("ignores the key order of an address", () => {
    const contact = buildContact({
      address: { city: "Ulm", country: "", postcode: "", street: "" },
    });
    const edited = { ...contact, address: { street: "", postcode: "", city: "Ulm", country: "" } };

    expect(getChangedContactFields(contact, edited)).toEqual({});
  });

  it("returns the whole birth date when one part has changed", () => {
    const contact = buildContact({ birth_day: 12, birth_month: 5 });

    expect(getChangedContactFields(contact, { ...contact, birth_day: 31 })).toEqual({
      birth_day: 31,
      birth_month: 5,
      birth_year: null,
    });
  });
});

describe("getChangedOccasionFields", () => {
  it("returns the date when the occasion stops repeating", () => {
    const occasion = buildOccasion({ contact_id: "anna", date: "2016-08-08" });

    expect(getChangedOccasionFields(occasion, { ...occasion, repeats_yearly: false })).toEqual({
      date: "2016-08-08",
      has_year: true,
      repeats_yearly: false,
    });
  });
});
