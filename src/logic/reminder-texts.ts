import type { TFunction } from "i18next";
import { formatDaysAhead } from "@/i18n/day-counts";
import { isBirthdayOccasion } from "./birthdays";
import { memoize } from "./collections";
import { getDaysBetween } from "./dates";
import { getDistinctNameById } from "./names";
import type { Contact, Draft, Occasion, OccasionKind, Relation } from "./records";
import type { OccurrenceReminder, Reminder } from "./reminders";

type Template = (values: Record<string, string | number>) => string;
type TextVariant = OccasionKind | "titled";

const KEEP_PLACEHOLDERS = { skipInterpolation: true };

export interface ReminderFormatter {
  /** The contact's short name, or a longer one where another contact shares it. */
  formatName(contact: Contact): string;
  /** A text that is true on the reminder's date. It names no note and no gift. */
  formatText(reminder: Reminder): string;
}

/** The user's own title, else the name of the occasion's kind. */
export function getOccasionTitle(t: TFunction, occasion: Pick<Occasion, "kind" | "title">): string {
  return occasion.title || t(`labels.occasionKind.${occasion.kind}`);
}

// Only the English texts use this. The German ones need no genitive, so they fit every name.
function getEnglishPossessive(name: string): string {
  return name.endsWith("s") ? `${name}'` : `${name}'s`;
}

function getTextVariant(occasion: Draft<Occasion>): TextVariant {
  return occasion.title === "" || isBirthdayOccasion(occasion) ? occasion.kind : "titled";
}

/** `text` has i18next placeholders. Filling them here avoids a slow call of `t` per reminder. */
function compileTemplate(text: string): Template {
  // Splitting with a capture group puts the placeholder names at the odd indexes.
  const parts = text.split(/\{\{(\w+)\}\}/);
  return (values) => parts.map((part, index) => (index % 2 === 1 ? values[part] : part)).join("");
}

/** `contacts` are all of the account's contacts: they decide which short names are ambiguous. */
export function createReminderFormatter(
  t: TFunction,
  contacts: readonly Contact[],
): ReminderFormatter {
  const formatRelation = memoize((relation: Relation): string => t(`labels.relation.${relation}`));
  const namesById = getDistinctNameById(contacts, formatRelation);
  const formatWhen = memoize((dayCount: number): string => formatDaysAhead(t, dayCount));
  const giftPrompt = t("reminders.giftPrompt");
  const formatCall = compileTemplate(t("reminders.call", KEEP_PLACEHOLDERS));
  const formatAge = compileTemplate(t("reminders.turnsAge", KEEP_PLACEHOLDERS));
  const getAnniversaryTemplate = memoize(
    (count: number): Template =>
      compileTemplate(t("reminders.anniversaryYears", { ...KEEP_PLACEHOLDERS, count })),
  );
  const getOccasionTemplate = memoize(
    (variant: TextVariant): Template =>
      compileTemplate(t(`reminders.occasion.${variant}`, KEEP_PLACEHOLDERS)),
  );

  function formatName(contact: Contact): string {
    return namesById.get(contact.id) ?? contact.name;
  }

  function formatOccurrenceText({ type, contact, date, occurrence }: OccurrenceReminder): string {
    const name = formatName(contact);
    const possessive = getEnglishPossessive(name);
    const { occasion, yearCount } = occurrence;
    const variant = getTextVariant(occasion);
    if (type === "occasion" && yearCount !== null) {
      if (variant === "birthday") return formatAge({ name, age: yearCount });
      if (variant === "anniversary") {
        return getAnniversaryTemplate(yearCount)({ name, possessive, count: yearCount });
      }
    }
    const when = formatWhen(getDaysBetween(date, occurrence.date));
    const text = getOccasionTemplate(variant)({ name, possessive, when, title: occasion.title });
    return type === "gift_search" ? `${text}. ${giftPrompt}` : text;
  }

  function formatText(reminder: Reminder): string {
    if (reminder.type === "call") return formatCall({ name: formatName(reminder.contact) });
    return formatOccurrenceText(reminder);
  }

  return { formatName, formatText };
}
