import type { components } from "@/services/api/schema.gen";

export {
  categoryValues as CATEGORIES,
  emailReminderModeValues as EMAIL_REMINDER_MODES,
  giftStatusValues as GIFT_STATUSES,
  interestValues as INTERESTS,
  localeValues as LOCALES,
  occasionKindValues as OCCASION_KINDS,
  relationValues as RELATIONS,
} from "@/services/api/schema.gen";

type Schemas = components["schemas"];

export type Settings = Schemas["Settings"];
export type Contact = Schemas["Contact"];
export type Address = Schemas["Address"];
export type Occasion = Schemas["Occasion"];
export type Note = Schemas["Note"];
export type Gift = Schemas["Gift"];
export type ReminderOverride = Schemas["ReminderOverride"];
type Tombstone = Schemas["Tombstone"];
export type Product = Schemas["Product"];

export type Category = Schemas["Category"];
export type DeletableRecordType = Schemas["DeletableRecordType"];
export type GiftStatus = Schemas["GiftStatus"];
export type Interest = Schemas["Interest"];
export type Locale = Schemas["Locale"];
export type OccasionKind = Schemas["OccasionKind"];
export type Relation = Schemas["Relation"];
export type ReminderType = Schemas["ReminderType"];

/** One record or tombstone, tagged with its type. */
export type Change = Schemas["Change"];

/** A record before the records store assigns its `updated_at`. */
export type Draft<TRecord> = Omit<TRecord, "updated_at">;

/** A local edit. Logic functions return these and the records store applies them. */
export type Edit =
  | { type: "settings"; record: Draft<Settings> }
  | { type: "contact"; record: Draft<Contact> }
  | { type: "occasion"; record: Draft<Occasion> }
  | { type: "note"; record: Draft<Note> }
  | { type: "gift"; record: Draft<Gift> }
  | { type: "reminder_override"; record: Draft<ReminderOverride> }
  | { type: "tombstone"; record: Draft<Tombstone> };

/** The visible records of one account. Every child record's contact is in `contacts`. */
export interface Records {
  settings: Settings;
  contacts: readonly Contact[];
  occasions: readonly Occasion[];
  notes: readonly Note[];
  gifts: readonly Gift[];
  reminderOverrides: readonly ReminderOverride[];
}

export const SETTINGS_ID = "00000000-0000-0000-0000-000000000000";
