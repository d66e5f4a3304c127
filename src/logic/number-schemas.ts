import { z } from "zod";
import { MAX_AGE, MAX_BUDGET_CENTS, MAX_GIFT_PRICE_CENTS, MAX_LEAD_DAYS } from "./limits";
import { lineSchema } from "./text-schemas";
import { getErrorKey, rejectInput } from "./validation";

const CURRENCY_PATTERN = /^(?:€|euros?|eur)|(?:€|euros?|eur)$/gi;
// A separator before three digits groups thousands; before one or two, or a dash, it starts the cents.
const PRICE_PATTERN = /^([1-9]\d{0,2}(?:[., ]\d{3})+|\d*)(?:[.,](?:(\d{0,2})|[-–]+))?$/;

/** Reads euros in German or English notation and returns cents, or null when `text` is no price. */
function parsePriceCents(text: string): number | null {
  const match = text.replace(CURRENCY_PATTERN, "").trim().match(PRICE_PATTERN);
  if (match === null) return null;
  const [, euros = "", cents = ""] = match;
  if (euros === "" && cents === "") return null;
  return Number(euros.replace(/\D/g, "")) * 100 + Number(cents.padEnd(2, "0"));
}

function isIntegerUpTo(text: string, maximum: number): boolean {
  return /^\d+$/.test(text) && Number(text) <= maximum;
}

const centsSchema = lineSchema.transform((text, context) => {
  if (text === "") return null;
  return parsePriceCents(text) ?? rejectInput(context, "priceInvalid");
});

const budgetLimitSchema = centsSchema.refine(
  (cents) => cents === null || cents <= MAX_BUDGET_CENTS,
  getErrorKey("budgetTooHigh"),
);

/** Text to cents. An empty field gives null. */
export const giftPriceSchema = centsSchema.refine(
  (cents) => cents === null || cents <= MAX_GIFT_PRICE_CENTS,
  getErrorKey("priceTooHigh"),
);

/** Two texts to a range in cents. An empty field gives that end of the allowed range. */
export const budgetSchema = z
  .object({ min: budgetLimitSchema, max: budgetLimitSchema })
  .transform(({ min, max }, context) => {
    const range = { minCents: min ?? 0, maxCents: max ?? MAX_BUDGET_CENTS };
    return range.minCents <= range.maxCents ? range : rejectInput(context, "budgetReversed", "max");
  });

/** Text to years. An empty field gives null. */
export const ageSchema = lineSchema
  .refine((text) => text === "" || isIntegerUpTo(text, MAX_AGE), getErrorKey("ageInvalid"))
  .transform((text) => (text === "" ? null : Number(text)));

/** Takes the text of a field or the number of a stepper. */
export const leadDaysSchema = z
  .union([lineSchema, z.number()])
  .refine((value) => isIntegerUpTo(String(value), MAX_LEAD_DAYS), getErrorKey("leadDaysInvalid"))
  .transform(Number);
