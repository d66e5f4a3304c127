import { z } from "zod";
import { getChangedFields } from "./changed-fields";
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

export type GiftFormValues = z.output<typeof giftFormSchema>;

/** Applies only the values that differ from `initialGift`, so that another phone's edits survive. */
export function applyGiftForm(
  { occasion, ...fields }: GiftFormValues,
  initialGift: Draft<Gift>,
  currentGift: Draft<Gift>,
): Draft<Gift> {
  const editedGift = { ...initialGift, ...fields, ...occasion };
  return {
    ...currentGift,
    ...getChangedFields(initialGift, editedGift, ["occasion_id", "occurrence_date"]),
  };
}
