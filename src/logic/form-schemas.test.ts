import { buildContact, buildOccasion } from "@dev/builders";
import { describe, expect, it } from "vitest";
import {
  createContactSchema,
  createOccasionSchema,
  getContactFormValues,
  getOccasionFormValues,
} from "./form-schemas";

const TODAY = "2027-01-08";
const occasion = buildOccasion({ contact_id: "anna" });

function parseContact(values) {
  return createContactSchema(TODAY).safeParse({
    ...getContactFormValues(buildContact()),
    ...values,
  });
}

function parseOccasion(values) {
  return createOccasionSchema(TODAY).safeParse({ ...getOccasionFormValues(occasion), ...values });
}

function getErrors({ error }) {
  return Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message]));
}

describe("contact form", () => {
  it("returns an unedited contact's fields unchanged", () => {
    const contact = buildContact({
      birth_day: 12,
      birth_month: 5,
      birth_year: 1990,
      phone: "030 1234567",
      interests: ["tea"],
    });
    expect(contact).toMatchObject(parseContact(getContactFormValues(contact)).data);
  });

  it("accepts a contact without a birth date", () => {
    expect(parseContact({}).data).toMatchObject({
      birth_day: null,
      birth_month: null,
      birth_year: null,
    });
  });

  it.each([
    [29, 2, "", null],
    [29, 2, "2000", 2000],
    [8, 3, " 1941 ", 1941],
    [8, 1, "2027", 2027],
  ])("accepts day %i of month %i in year %j", (day, month, year, expectedYear) => {
    expect(parseContact({ monthDay: { month, day }, year }).data).toMatchObject({
      birth_day: day,
      birth_month: month,
      birth_year: expectedYear,
    });
  });

  it.each([
    [29, 2, "1991", { year: "validation.yearNotLeap" }],
    [31, 4, "", { monthDay: "validation.dateImpossible" }],
    [1, 13, "", { monthDay: "validation.dateImpossible" }],
    [12, 5, "90", { year: "validation.yearNotFourDigits" }],
    [12, 5, "1899", { year: "validation.yearTooEarly" }],
    [9, 1, "2027", { year: "validation.birthDateInFuture" }],
  ])("rejects day %i of month %i in year %j", (day, month, year, expected) => {
    expect(getErrors(parseContact({ monthDay: { month, day }, year }))).toEqual(expected);
  });

  it("rejects a year without day and month", () => {
    expect(getErrors(parseContact({ year: "1990" }))).toEqual({
      monthDay: "validation.dateRequired",
    });
  });

  it("reports the errors of all fields at once", () => {
    const errors = getErrors(parseContact({ name: "", phone: "none", year: "1990" }));
    expect(Object.keys(errors).sort()).toEqual(["monthDay", "name", "phone"]);
  });
});

describe("occasion form", () => {
  it("returns an unedited occasion's fields unchanged", () => {
    expect(occasion).toMatchObject(parseOccasion({}).data);
  });

  it("stores the year 2000 when the year is empty", () => {
    expect(parseOccasion({ year: "" }).data).toMatchObject({ date: "2000-08-08", has_year: false });
  });

  it("accepts a future date", () => {
    expect(parseOccasion({ year: "2028" }).data.date).toBe("2028-08-08");
  });

  it.each([
    [{ monthDay: null }, { monthDay: "validation.dateRequired" }],
    [{ year: "", repeats_yearly: false }, { year: "validation.yearRequired" }],
    [{ year: "2201" }, { year: "validation.yearTooLate" }],
    [{ year: "2028", kind: "birthday" }, { year: "validation.birthDateInFuture" }],
    [{ kind: "other", title: " " }, { title: "validation.occasionTitleRequired" }],
  ])("rejects %j", (values, expected) => {
    expect(getErrors(parseOccasion(values))).toEqual(expected);
  });

  it("reports the errors of all fields at once", () => {
    const errors = getErrors(parseOccasion({ kind: "other", lead_days: "99", year: "16" }));
    expect(Object.keys(errors).sort()).toEqual(["lead_days", "title", "year"]);
  });
});
