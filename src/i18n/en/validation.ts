import {
  MAX_ADDRESS_LENGTHS,
  MAX_AGE,
  MAX_BUDGET_CENTS,
  MAX_FEEDBACK_LENGTH,
  MAX_GIFT_PRICE_CENTS,
  MAX_GIFT_TITLE_LENGTH,
  MAX_LEAD_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OCCASION_TITLE_LENGTH,
  MAX_PHONE_LENGTH,
  MIN_YEAR,
} from "@/logic/limits";
import { FORMATS } from "../formats";

const { formatNumber, formatPrice } = FORMATS.en;

function formatTooLong(maxLength: number): string {
  return `Use at most ${formatNumber(maxLength)} characters.`;
}

export const validation = {
  nameRequired: "Enter a name.",
  nameTooLong: formatTooLong(MAX_NAME_LENGTH),
  occasionTitleRequired: "Give this occasion a title.",
  occasionTitleTooLong: formatTooLong(MAX_OCCASION_TITLE_LENGTH),
  giftTitleRequired: "Say what the gift is.",
  giftTitleTooLong: formatTooLong(MAX_GIFT_TITLE_LENGTH),
  noteRequired: "Write your note first.",
  noteTooLong: formatTooLong(MAX_NOTE_LENGTH),
  feedbackRequired: "Write your message first.",
  feedbackTooLong: formatTooLong(MAX_FEEDBACK_LENGTH),
  emailRequired: "Enter your e-mail address.",
  emailInvalid: "Enter an e-mail address like name@example.com.",
  phoneInvalid: "Enter a phone number like +49 30 1234567.",
  phoneTooLong: formatTooLong(MAX_PHONE_LENGTH),
  streetTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.street),
  postcodeTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.postcode),
  cityTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.city),
  countryTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.country),
  dateRequired: "Choose a day and month.",
  dateImpossible: "That month doesn’t have this day.",
  birthDateInFuture: "That date is in the future. The year is optional.",
  yearRequired: "Enter the year, or let the occasion repeat yearly.",
  yearNotFourDigits: "Enter the year with four digits, like 1990.",
  yearTooEarly: `Enter a year from ${MIN_YEAR} on.`,
  yearTooLate: "This year is too far in the future.",
  yearNotLeap: "That year has no 29 February.",
  leadDaysInvalid: `Enter a number of days from 0 to ${MAX_LEAD_DAYS}.`,
  ageInvalid: `Enter an age from 0 to ${MAX_AGE}.`,
  priceInvalid: "Enter an amount in euros, like 19.99.",
  priceTooHigh: `Enter at most ${formatPrice(MAX_GIFT_PRICE_CENTS)}.`,
  budgetTooHigh: `Enter at most ${formatPrice(MAX_BUDGET_CENTS)}.`,
  budgetReversed: "The maximum can’t be below the minimum.",
};
