import { describe, expect, it } from "vitest";
import { createI18n } from "@/i18n/create-i18n";
import { FORMATS } from "@/i18n/formats";
import { getCauseText, getDiscardMessage } from "./rejection-texts";

const { t } = createI18n("en");

describe("getCauseText", () => {
  it.each([
    [{ code: "invalid_field", field: "birth_year" }, "birth date"],
    [{ code: "invalid_field", field: "address.postcode" }, "delivery address"],
    [{ code: "invalid_field", field: "timezone" }, "time zone"],
    [{ code: "invalid_field", field: "created_at" }, "didn’t accept"],
    [{ code: "limit_exceeded", field: "contacts", limit: 2000 }, "2,000 contacts"],
    [{ code: "limit_exceeded", field: "records", limit: 30_000 }, "30,000 entries"],
    [{ code: "contact_missing", field: "contact_id" }, "Its contact"],
    [{ code: "clock_skew", field: "updated_at" }, "clock"],
    [{ code: "malformed_request" }, "didn’t accept"],
  ])("describes %j", (rejection, expected) => {
    expect(getCauseText(t, FORMATS.en, rejection)).toContain(expected);
  });
});

describe("getDiscardMessage", () => {
  it.each([
    ["contact", true, "the version in your account comes back"],
    ["contact", false, "with its occasions, notes and gifts"],
    ["note", false, "This entry is only on this phone"],
  ])("names the loss for a %s with hasServerVersion %s", (type, hasServerVersion, expected) => {
    expect(getDiscardMessage(t, { change: { type }, hasServerVersion })).toContain(expected);
  });
});
