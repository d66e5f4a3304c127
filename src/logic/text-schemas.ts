import { z } from "zod";
import {
  MAX_ADDRESS_LENGTHS,
  MAX_FEEDBACK_LENGTH,
  MAX_GIFT_TITLE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OCCASION_TITLE_LENGTH,
  MAX_PHONE_LENGTH,
} from "./limits";
import { extractPhoneNumber } from "./phone-numbers";
import { cleanMultilineText, cleanText, countCodePoints } from "./text";
import { getErrorKey } from "./validation";

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;:<>()"]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const CODE_IN_TEXT_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

function hasMaxLength(maxLength: number): (text: string) => boolean {
  return (text) => countCodePoints(text) <= maxLength;
}

export const lineSchema = z.string().overwrite(cleanText);
const multilineSchema = z.string().overwrite(cleanMultilineText);

/** A contact's name or the user's display name. */
export const nameSchema = lineSchema
  .min(1, getErrorKey("nameRequired"))
  .refine(hasMaxLength(MAX_NAME_LENGTH), getErrorKey("nameTooLong"));

/** May be empty: the occasion then shows the name of its kind. */
export const occasionTitleSchema = lineSchema.refine(
  hasMaxLength(MAX_OCCASION_TITLE_LENGTH),
  getErrorKey("occasionTitleTooLong"),
);

export const giftTitleSchema = lineSchema
  .min(1, getErrorKey("giftTitleRequired"))
  .refine(hasMaxLength(MAX_GIFT_TITLE_LENGTH), getErrorKey("giftTitleTooLong"));

export const noteSchema = multilineSchema
  .min(1, getErrorKey("noteRequired"))
  .refine(hasMaxLength(MAX_NOTE_LENGTH), getErrorKey("noteTooLong"));

export const feedbackSchema = multilineSchema
  .min(1, getErrorKey("feedbackRequired"))
  .refine(hasMaxLength(MAX_FEEDBACK_LENGTH), getErrorKey("feedbackTooLong"));

export const emailSchema = lineSchema
  .toLowerCase()
  .min(1, getErrorKey("emailRequired"))
  .max(MAX_EMAIL_LENGTH, getErrorKey("emailInvalid"))
  .regex(EMAIL_PATTERN, getErrorKey("emailInvalid"));

/** The digits of a partly typed or pasted sign-in code, also when pasted with its sentence. */
export function extractCode(text: string): string {
  const codeText = text.match(CODE_IN_TEXT_PATTERN)?.[0] ?? text;
  return codeText.replace(/\D/g, "").slice(0, CODE_LENGTH);
}

/** Accepts any text with a number that can be dialled, and keeps it as typed. An empty field gives null. */
export const phoneSchema = lineSchema
  .refine((text) => text === "" || extractPhoneNumber(text) !== null, getErrorKey("phoneInvalid"))
  .refine(hasMaxLength(MAX_PHONE_LENGTH), getErrorKey("phoneTooLong"))
  .transform((text) => text || null);

/** Every field is optional. An address without any gives null. */
export const addressSchema = z
  .object({
    street: lineSchema.refine(
      hasMaxLength(MAX_ADDRESS_LENGTHS.street),
      getErrorKey("streetTooLong"),
    ),
    postcode: lineSchema.refine(
      hasMaxLength(MAX_ADDRESS_LENGTHS.postcode),
      getErrorKey("postcodeTooLong"),
    ),
    city: lineSchema.refine(hasMaxLength(MAX_ADDRESS_LENGTHS.city), getErrorKey("cityTooLong")),
    country: lineSchema.refine(
      hasMaxLength(MAX_ADDRESS_LENGTHS.country),
      getErrorKey("countryTooLong"),
    ),
  })
  .transform((address) => (Object.values(address).some((line) => line !== "") ? address : null));
