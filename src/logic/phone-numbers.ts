import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js";

// Ends at the first letter, comma or semicolon, which starts a remark or an extension.
const NUMBER_PATTERN = /[+\d][\d\s()[\]./\p{Pd}\p{Cf}]{2,}/u;
// A slash usually follows the area code. After nine digits and before a zero, it separates two numbers.
const FIRST_OF_TWO_PATTERN = /^(?:\D*\d){9,}?(?=\s*\/[\s(]*0)/;
const DIALABLE_PATTERN = /^\+?\d{3,17}$/;

/** Returns the digits of the first number in `text`, with "+" before a country code, or null. */
export function extractPhoneNumber(text: string): string | null {
  const numberText = NUMBER_PATTERN.exec(text.normalize("NFKC"))?.[0] ?? "";
  const firstNumberText = FIRST_OF_TWO_PATTERN.exec(numberText)?.[0] ?? numberText;
  const number = parseIncompletePhoneNumber(firstNumberText).replace(/^00/, "+");
  return DIALABLE_PATTERN.test(number) ? number : null;
}

/** Returns E.164 for a number with a country code, else its digits, or null without a number. */
function normalizePhoneNumber(text: string): string | null {
  const number = extractPhoneNumber(text);
  if (number === null) return null;
  // Parsing removes the trunk prefix in "+49 (0) 30", and keeps the zero that Italian numbers need.
  return parsePhoneNumberFromString(number)?.number ?? number;
}

/** Returns null when `phone` holds no number that can be dialled. */
export function getCallUrl(phone: string): string | null {
  const number = normalizePhoneNumber(phone);
  return number && `tel:${number}`;
}

/** Returns null when `phone` holds no number that can be dialled. */
export function getMessageUrl(phone: string): string | null {
  const number = normalizePhoneNumber(phone);
  return number && `sms:${number}`;
}

function isNationalFormOf(nationalNumber: string, internationalNumber: string): boolean {
  const defaultCallingCode = parsePhoneNumberFromString(internationalNumber)?.countryCallingCode;
  if (defaultCallingCode === undefined) return false;
  const parsedNumber = parsePhoneNumberFromString(nationalNumber, { defaultCallingCode });
  return parsedNumber?.number === internationalNumber;
}

/** A number without a country code is read with the other number's code. */
export function isSamePhoneNumber(first: string, second: string): boolean {
  const firstNumber = normalizePhoneNumber(first);
  const secondNumber = normalizePhoneNumber(second);
  if (firstNumber === null || secondNumber === null) return false;
  return (
    firstNumber === secondNumber ||
    isNationalFormOf(firstNumber, secondNumber) ||
    isNationalFormOf(secondNumber, firstNumber)
  );
}
