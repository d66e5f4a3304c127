import type { TFunction } from "i18next";
import type { Translations } from "@/i18n/en";
import type { Formats } from "@/i18n/formats";
import type { Change } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";
import type { RejectedChange } from "@/services/sync/rejected-changes";

type FieldCause = keyof Translations["sync"]["invalid"];

/** The record fields that the user can edit. A nested field is listed by its parent. */
const CAUSES_BY_FIELD: Record<string, FieldCause> = {
  name: "name",
  display_name: "name",
  relation: "relation",
  birth_day: "birthDate",
  birth_month: "birthDate",
  birth_year: "birthDate",
  interests: "interests",
  call_frequency_days: "callFrequency",
  last_called_at: "lastCall",
  address: "address",
  phone: "phone",
  title: "title",
  date: "date",
  lead_days: "leadDays",
  default_lead_days: "leadDays",
  body: "text",
  price_cents: "price",
};

const CAUSES_BY_LIMIT: Record<string, "contactLimit" | "recordLimit" | "lifetimeLimit"> = {
  contacts: "contactLimit",
  records: "recordLimit",
  records_and_tombstones: "lifetimeLimit",
};

/** Returns undefined when editing the record cannot resolve the rejection. */
export function findFieldCause({ code, field = "" }: RejectedChange): FieldCause | undefined {
  const [topLevelField = ""] = field.split(".");
  return code === "invalid_field" ? CAUSES_BY_FIELD[topLevelField] : undefined;
}

export function getCauseText(t: TFunction, formats: Formats, rejection: RejectedChange): string {
  const { code, field, limit } = rejection;
  const fieldCause = findFieldCause(rejection);
  if (fieldCause) return t(`sync.invalid.${fieldCause}`);
  const limitCause = CAUSES_BY_LIMIT[field ?? ""];
  if (limitCause && limit !== undefined) {
    return t(`sync.causes.${limitCause}`, { limit: formats.formatNumber(limit) });
  }
  if (code === "contact_missing") return t("sync.causes.contactMissing");
  if (code === "clock_skew") return t("sync.causes.clock");
  if (field === "timezone") return t("sync.causes.timeZone");
  return t("sync.causes.unknown");
}

/** Returns the text by which the user recognises a child record, or "" when it has none. */
export function getExcerpt(t: TFunction, change: Change): string {
  switch (change.type) {
    case "occasion":
      return getOccasionTitle(t, change.record);
    case "note":
      return change.record.body;
    case "gift":
      return change.record.title;
    default:
      return "";
  }
}

export function getDiscardMessage(
  t: TFunction,
  { change, hasServerVersion }: RejectedChange,
): string {
  if (hasServerVersion) return t("sync.discard.restore");
  return t(change.type === "contact" ? "sync.discard.removeContact" : "sync.discard.remove");
}
