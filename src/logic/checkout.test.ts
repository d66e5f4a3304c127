import { buildContact, buildGift, buildProduct, buildRecords } from "@dev/builders";
import { describe, expect, it } from "vitest";
import {
  buildOrderedGift,
  createPendingCheckout,
  getDeliveryText,
  isCheckoutExpired,
} from "./checkout";
import { MS_PER_DAY } from "./dates";
import { getRecipient } from "./gifts";
import { computeReminders } from "./reminders";

const TODAY = "2026-04-20";
const NOW = Date.parse(TODAY);
const anna = buildContact({ birth_day: 12, birth_month: 5 });
const product = buildProduct();

function createCheckout(gifts = []) {
  const recipient = getRecipient(anna, buildRecords({ gifts }), TODAY);
  return createPendingCheckout(product, recipient, { giftId: "new-id", now: NOW });
}

describe("getDeliveryText", () => {
  it.each([
    [
      { street: "Lindenweg 4", postcode: "79098", city: "Freiburg", country: "Germany" },
      "Anna Berger\nLindenweg 4\n79098 Freiburg\nGermany",
    ],
    [
      { street: "Lindenweg 4", postcode: "", city: "Freiburg", country: "" },
      "Anna Berger\nLindenweg 4\nFreiburg",
    ],
    [null, null],
  ])("writes the address %j", (address, expected) => {
    expect(getDeliveryText({ ...anna, address })).toBe(expected);
  });
});

describe("isCheckoutExpired", () => {
  it.each([
    [MS_PER_DAY - 1, false],
    [MS_PER_DAY, true],
  ])("after %i ms returns %s", (elapsedMs, expected) => {
    expect(isCheckoutExpired(createCheckout(), NOW + elapsedMs)).toBe(expected);
  });
});

describe("buildOrderedGift", () => {
  it("cancels the gift alert of that occurrence only", () => {
    const gifts = [buildOrderedGift(createCheckout(), [])];

    const alertDates = computeReminders(buildRecords({ contacts: [anna], gifts }), TODAY)
      .filter(({ type }) => type === "gift_search")
      .map(({ date }) => date);

    expect(alertDates).toEqual(["2027-04-28"]);
  });

  it("turns a bookmarked idea into the order, at the current price", () => {
    const idea = buildGift({
      contact_id: anna.id,
      product_id: product.id,
      status: "idea",
      price_cents: 100,
    });

    const actual = buildOrderedGift(createCheckout([idea]), [idea]);

    expect(actual).toMatchObject({ id: idea.id, status: "ordered", price_cents: 4490 });
  });

  it.each([
    ["a given gift", { contact_id: anna.id, status: "given" }],
    ["another contact's idea", { contact_id: "other-id", status: "idea" }],
  ])("creates a new gift beside %s of the same product", (_, fields) => {
    const gifts = [buildGift({ ...fields, product_id: product.id })];

    expect(buildOrderedGift(createCheckout(gifts), gifts).id).toBe("new-id");
  });
});
