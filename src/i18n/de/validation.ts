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
import type { Translations } from "../en";
import { FORMATS } from "../formats";

const { formatNumber, formatPrice } = FORMATS.de;

function formatTooLong(maxLength: number): string {
  return `Verwende höchstens ${formatNumber(maxLength)} Zeichen.`;
}

export const validation: Translations["validation"] = {
  nameRequired: "Gib einen Namen ein.",
  nameTooLong: formatTooLong(MAX_NAME_LENGTH),
  occasionTitleRequired: "Gib dem Anlass einen Titel.",
  occasionTitleTooLong: formatTooLong(MAX_OCCASION_TITLE_LENGTH),
  giftTitleRequired: "Gib an, was das Geschenk ist.",
  giftTitleTooLong: formatTooLong(MAX_GIFT_TITLE_LENGTH),
  noteRequired: "Schreib zuerst deine Notiz.",
  noteTooLong: formatTooLong(MAX_NOTE_LENGTH),
  feedbackRequired: "Schreib zuerst deine Nachricht.",
  feedbackTooLong: formatTooLong(MAX_FEEDBACK_LENGTH),
  emailRequired: "Gib deine E-Mail-Adresse ein.",
  emailInvalid: "Gib eine E-Mail-Adresse wie name@example.com ein.",
  phoneInvalid: "Gib eine Telefonnummer wie +49 30 1234567 ein.",
  phoneTooLong: formatTooLong(MAX_PHONE_LENGTH),
  streetTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.street),
  postcodeTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.postcode),
  cityTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.city),
  countryTooLong: formatTooLong(MAX_ADDRESS_LENGTHS.country),
  dateRequired: "Wähle Tag und Monat.",
  dateImpossible: "Diesen Tag gibt es in dem Monat nicht.",
  birthDateInFuture: "Das Datum liegt in der Zukunft. Das Jahr darf leer bleiben.",
  yearRequired: "Gib das Jahr ein oder wiederhole den Anlass jährlich.",
  yearNotFourDigits: "Gib das Jahr vierstellig ein, zum Beispiel 1990.",
  yearTooEarly: `Gib ein Jahr ab ${MIN_YEAR} ein.`,
  yearTooLate: "Dieses Jahr liegt zu weit in der Zukunft.",
  yearNotLeap: "In dem Jahr gibt es keinen 29. Februar.",
  leadDaysInvalid: `Gib 0 bis ${MAX_LEAD_DAYS} Tage ein.`,
  ageInvalid: `Gib ein Alter von 0 bis ${MAX_AGE} ein.`,
  priceInvalid: "Gib einen Betrag in Euro ein, zum Beispiel 19,99.",
  priceTooHigh: `Gib höchstens ${formatPrice(MAX_GIFT_PRICE_CENTS)} ein.`,
  budgetTooHigh: `Gib höchstens ${formatPrice(MAX_BUDGET_CENTS)} ein.`,
  budgetReversed: "Der Höchstpreis darf nicht unter dem Mindestpreis liegen.",
};
