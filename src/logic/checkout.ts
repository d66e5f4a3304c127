import { z } from "zod";
import { getAddressLines } from "./addresses";
import { MS_PER_DAY } from "./dates";
import { getGiftOccasion } from "./gift-occurrences";
import {
  createEmptyGift,
  findProductGift,
  getProductFields,
  type ProductSummary,
  type Recipient,
} from "./gifts";
import type { Contact, Draft, Gift } from "./records";

const CHECKOUT_LIFETIME_MS = MS_PER_DAY;

export const pendingCheckoutSchema = z.object({
  /** Assigned in advance, so that confirming twice records one gift. */
  giftId: z.string(),
  contactId: z.string(),
  occasion: z.object({
    occasion_id: z.string().nullable(),
    occurrence_date: z.string().nullable(),
  }),
  product: z.object({
    id: z.string(),
    title: z.string(),
    partner: z.string(),
    price_cents: z.number(),
  }),
  /** Epoch milliseconds. */
  startedAt: z.number(),
});

/** A checkout that was opened and that the user has not yet confirmed or declined. */
export type PendingCheckout = z.infer<typeof pendingCheckoutSchema>;

/** A bookmarked idea of `product` becomes the order. `giftId` is used when there is none. */
export function createPendingCheckout(
  { id, title, partner, price_cents }: ProductSummary,
  { contact, occurrence, gifts }: Recipient,
  { giftId, now }: { giftId: string; now: number },
): PendingCheckout {
  return {
    giftId: findProductGift(gifts, id, "idea")?.id ?? giftId,
    contactId: contact.id,
    occasion: getGiftOccasion(occurrence),
    product: { id, title, partner, price_cents },
    startedAt: now,
  };
}

/** The text to paste into the shop's address field, or null when `contact` has no address. */
export function getDeliveryText({ name, address }: Contact): string | null {
  return address && [name, ...getAddressLines(address)].join("\n");
}

export function isCheckoutExpired({ startedAt }: PendingCheckout, now: number): boolean {
  return now - startedAt >= CHECKOUT_LIFETIME_MS;
}

export function buildOrderedGift(checkout: PendingCheckout, gifts: readonly Gift[]): Draft<Gift> {
  const { giftId, contactId, occasion, product, startedAt } = checkout;
  const idea = gifts.find(({ id }) => id === giftId);
  return {
    ...(idea ?? createEmptyGift(contactId, giftId, startedAt)),
    ...getProductFields(product),
    ...occasion,
    status: "ordered",
  };
}
