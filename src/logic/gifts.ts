import { getAgeOnDate } from "./birthdays";
import { compareStrings } from "./collections";
import { addDays, getDaysBetween } from "./dates";
import { getGiftOccasion } from "./gift-occurrences";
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
import { BELATED_DAYS } from "./reminders";

const PAST_OCCURRENCE_DAYS = 365;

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

/**
 * Selects the occurrence of `occasionId`, else the one nearest to `today`. One that has just passed
 * still counts, so that a belated gift does not cancel next year's gift alert.
 */
export function getRecipient(
  contact: Contact,
  records: Pick<Records, "settings" | "occasions" | "gifts">,
  today: string,
  occasionId?: string,
): Recipient {
  const firstDate = addDays(today, -BELATED_DAYS);
  const getDistance = ({ date }: Occurrence): number => Math.abs(getDaysBetween(today, date));
  const candidates = listContactOccurrences(contact, records, firstDate)
    .filter(({ date }) => date >= firstDate)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const occurrence =
    candidates.find(({ occasion }) => occasion.id === occasionId) ?? candidates[0] ?? null;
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
