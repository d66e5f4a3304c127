import { getAgeOnDate } from "./birthdays";
import { compareStrings } from "./collections";
import { addDays } from "./dates";
import { listContactOccurrences, type Occurrence } from "./occasions";
import {
  type Contact,
  type Draft,
  type Edit,
  GIFT_STATUSES,
  type Gift,
  type GiftStatus,
  type Product,
  type Records,
} from "./records";

const PAST_OCCURRENCE_DAYS = 365;

export type GiftOccasion = Pick<Gift, "occasion_id" | "occurrence_date">;
export type ProductSummary = Pick<Product, "id" | "title" | "partner" | "price_cents">;
export type PurchaseStatus = Exclude<GiftStatus, "idea">;

/** The contact and the occurrence that the user is shopping for. */
export interface Recipient {
  contact: Contact;
  occurrence: Occurrence | null;
  /** The age on the date of `occurrence`, or today without one. Null without a birth year. */
  age: number | null;
  gifts: Gift[];
}

function getGiftDate(gift: Gift): string {
  return gift.occurrence_date ?? gift.created_at;
}

/** Ideas, then orders, then given gifts, each with the latest first. */
export function listContactGifts(gifts: readonly Gift[], contactId: string): Gift[] {
  return gifts
    .filter((gift) => gift.contact_id === contactId)
    .sort(
      (first, second) =>
        GIFT_STATUSES.indexOf(first.status) - GIFT_STATUSES.indexOf(second.status) ||
        compareStrings(getGiftDate(second), getGiftDate(first)) ||
        compareStrings(first.title, second.title),
    );
}

/** Uses the next occurrence of `occasionId`, else the contact's next occurrence of any occasion. */
export function getRecipient(
  contact: Contact,
  records: Pick<Records, "settings" | "occasions" | "gifts">,
  today: string,
  occasionId?: string,
): Recipient {
  const upcoming = listContactOccurrences(contact, records, today).filter(
    ({ date }) => date >= today,
  );
  const occurrence =
    upcoming.find(({ occasion }) => occasion.id === occasionId) ?? upcoming[0] ?? null;
  return {
    contact,
    occurrence,
    age: getAgeOnDate(contact, occurrence?.date ?? today),
    gifts: listContactGifts(records.gifts, contact.id),
  };
}

/** The occurrences that a gift can be assigned to: upcoming ones, then those of the past year. */
export function listGiftOccurrences(
  contact: Contact,
  records: Pick<Records, "settings" | "occasions">,
  today: string,
): Occurrence[] {
  const upcoming = listContactOccurrences(contact, records, today);
  const past = listContactOccurrences(contact, records, addDays(today, -PAST_OCCURRENCE_DAYS));
  return [
    ...upcoming.filter(({ date }) => date >= today),
    ...past
      .filter(({ date }) => date < today)
      .sort((first, second) => compareStrings(second.date, first.date)),
  ];
}

export function getGiftOccasion(occurrence: Occurrence | null): GiftOccasion {
  return {
    occasion_id: occurrence?.occasion.id ?? null,
    occurrence_date: occurrence?.date ?? null,
  };
}

export function findProductGift(
  gifts: readonly Gift[],
  productId: string,
  status: GiftStatus,
): Gift | undefined {
  return gifts.find((gift) => gift.product_id === productId && gift.status === status);
}

/** An open order takes precedence over an earlier gift of the same product. */
export function getPurchaseStatus(
  gifts: readonly Gift[],
  productId: string,
): PurchaseStatus | null {
  if (findProductGift(gifts, productId, "ordered")) return "ordered";
  return findProductGift(gifts, productId, "given") ? "given" : null;
}

/** An idea without a title, created at `now` (epoch milliseconds). */
export function createEmptyGift(contactId: string, id: string, now: number): Draft<Gift> {
  return {
    id,
    contact_id: contactId,
    ...getGiftOccasion(null),
    product_id: null,
    title: "",
    partner: null,
    price_cents: null,
    status: "idea",
    created_at: new Date(now).toISOString(),
  };
}

/** A gift copies these fields, so that the history outlives the catalogue. */
export function getProductFields({
  id,
  title,
  partner,
  price_cents,
}: ProductSummary): Pick<Gift, "product_id" | "title" | "partner" | "price_cents"> {
  return { product_id: id, title, partner, price_cents };
}

/** Saves `product` as an idea. An existing idea of the same product is updated, not duplicated. */
export function buildBookmarkEdits(
  product: ProductSummary,
  { contact, occurrence, gifts }: Recipient,
  { giftId, now }: { giftId: string; now: number },
): Edit[] {
  const idea =
    findProductGift(gifts, product.id, "idea") ?? createEmptyGift(contact.id, giftId, now);
  const record = { ...idea, ...getProductFields(product), ...getGiftOccasion(occurrence) };
  return [{ type: "gift", record }];
}
