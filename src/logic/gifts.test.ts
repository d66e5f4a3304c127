import { buildContact, buildGift, buildOccasion, buildProduct, buildRecords } from "@dev/builders";
import { describe, expect, it } from "vitest";
import {
  buildBookmarkEdits,
  getPurchaseStatus,
  getRecipient,
  listContactGifts,
  listGiftOccurrences,
} from "./gifts";

const TODAY = "2026-04-20";
const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const contact_id = anna.id;
const anniversary = buildOccasion({ contact_id, date: "2016-05-01" });
const records = buildRecords({ contacts: [anna], occasions: [anniversary] });

describe("getRecipient", () => {
  it.each([
    ["no occasion", undefined, "2026-05-01"],
    ["the birthday", anna.id, "2026-05-12"],
    ["a deleted occasion", "deleted-id", "2026-05-01"],
  ])("selects the occurrence when %s is requested", (_, occasionId, expected) => {
    expect(getRecipient(anna, records, TODAY, occasionId).occurrence.date).toBe(expected);
  });

  it.each([
    ["before the birthday", anniversary.id, 35],
    ["on the birthday", anna.id, 36],
  ])("uses the age on an occurrence %s", (_, occasionId, expected) => {
    expect(getRecipient(anna, records, TODAY, occasionId).age).toBe(expected);
  });

  it.each([
    ["2026-05-15", "2026-05-12"],
    ["2026-05-16", "2027-05-12"],
  ])("allows three days for a belated gift: on %s it selects %s", (today, expected) => {
    expect(getRecipient(anna, buildRecords(), today).occurrence.date).toBe(expected);
  });

  it("prefers tomorrow's occasion to one that passed three days ago", () => {
    const occasions = [buildOccasion({ contact_id, date: "2016-05-16" })];

    const { occurrence } = getRecipient(anna, buildRecords({ occasions }), "2026-05-15");

    expect(occurrence.date).toBe("2026-05-16");
  });

  it("has no age without a birth year", () => {
    expect(getRecipient({ ...anna, birth_year: null }, records, TODAY).age).toBeNull();
  });

  it("ignores a one-time occasion that has passed", () => {
    const contact = buildContact();
    const occasions = [buildOccasion({ contact_id: contact.id, repeats_yearly: false })];

    expect(getRecipient(contact, buildRecords({ occasions }), TODAY).occurrence).toBeNull();
  });
});

describe("listGiftOccurrences", () => {
  it("lists the upcoming occurrences, then those of the past year", () => {
    const actual = listGiftOccurrences(anna, records, TODAY).map(({ date }) => date);

    expect(actual).toEqual(["2026-05-01", "2026-05-12", "2025-05-12", "2025-05-01"]);
  });

  it("offers yesterday's birthday for a belated gift", () => {
    const actual = listGiftOccurrences(anna, buildRecords(), "2026-05-13").map(({ date }) => date);

    expect(actual).toEqual(["2027-05-12", "2026-05-12"]);
  });
});

describe("listContactGifts", () => {
  it("sorts by status, then with the latest occurrence first", () => {
    const expected = [
      buildGift({ contact_id, status: "idea" }),
      buildGift({ contact_id, status: "ordered" }),
      buildGift({ contact_id, status: "given", occurrence_date: "2025-05-12" }),
      buildGift({ contact_id, status: "given", occurrence_date: "2024-05-12" }),
    ];

    expect(listContactGifts([...expected].reverse(), contact_id)).toEqual(expected);
  });

  it("omits the gifts of other contacts", () => {
    expect(listContactGifts([buildGift({ contact_id: "other-id" })], contact_id)).toEqual([]);
  });
});

describe("getPurchaseStatus", () => {
  it.each([
    [["idea"], null],
    [["given"], "given"],
    [["given", "ordered"], "ordered"],
  ])("maps the statuses %j to %s", (statuses, expected) => {
    const gifts = statuses.map((status) => buildGift({ contact_id, product_id: "Shop:1", status }));

    expect(getPurchaseStatus(gifts, "Shop:1")).toBe(expected);
  });
});

describe("buildBookmarkEdits", () => {
  const product = buildProduct();
  const creation = { giftId: "new-id", now: 0 };

  it("copies the product into an idea for the recipient's occurrence", () => {
    const [edit] = buildBookmarkEdits(product, getRecipient(anna, records, TODAY), creation);

    expect(edit.record).toMatchObject({
      status: "idea",
      product_id: product.id,
      title: "Daypack, 18 litres",
      partner: "Gipfelwerk",
      price_cents: 4490,
      occasion_id: anniversary.id,
      occurrence_date: "2026-05-01",
    });
  });

  it("updates an existing idea of the same product", () => {
    const idea = buildGift({ contact_id, product_id: product.id, status: "idea" });
    const recipient = getRecipient(anna, buildRecords({ gifts: [idea] }), TODAY);

    const [edit] = buildBookmarkEdits(product, recipient, creation);

    expect(edit.record.id).toBe(idea.id);
  });
});
