import { buildGift } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { applyGiftForm } from "./gift-form";

const gift = buildGift({ contact_id: "contact-id" });
const values = {
  title: gift.title,
  price_cents: null,
  status: gift.status,
  occasion: { occasion_id: null, occurrence_date: null },
};

describe("applyGiftForm", () => {
  it("keeps a field that another phone changed meanwhile", () => {
    const actual = applyGiftForm({ ...values, status: "given" }, gift, { ...gift, title: "Tent" });

    expect(actual).toMatchObject({ title: "Tent", status: "given" });
  });

  it("changes the occasion together with its date", () => {
    const occasion = { occasion_id: "occasion-id", occurrence_date: "2026-05-12" };

    expect(applyGiftForm({ ...values, occasion }, gift, gift)).toEqual({ ...gift, ...occasion });
  });
});
