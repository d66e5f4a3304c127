import { z } from "zod";
import type { GiftOccasion } from "./gift-occurrences";
import { giftPriceSchema } from "./number-schemas";
import { type Draft, GIFT_STATUSES, type Gift } from "./records";
import { giftTitleSchema } from "./text-schemas";

export const giftFormSchema = z.object({
  title: giftTitleSchema,
  price_cents: giftPriceSchema,
  status: z.enum(GIFT_STATUSES),
  occasion: z.custom<GiftOccasion>(),
});

/** Applies only the `values` that differ from `initialGift`, so that another phone's edits survive. */
export function applyGiftForm(
  { title, price_cents, status, occasion }: z.output<typeof giftFormSchema>,
  initialGift: Draft<Gift>,
  currentGift: Draft<Gift>,
): Draft<Gift> {
  const hasOccasionChanged =
    occasion.occasion_id !== initialGift.occasion_id ||
    occasion.occurrence_date !== initialGift.occurrence_date;
  return {
    ...currentGift,
    ...(title !== initialGift.title && { title }),
    ...(price_cents !== initialGift.price_cents && { price_cents }),
    ...(status !== initialGift.status && { status }),
    ...(hasOccasionChanged && occasion),
  };
}
