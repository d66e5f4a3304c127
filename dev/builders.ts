import type { PlannedNotification } from "@/logic/notification-plan";
import {
  type Contact,
  type Gift,
  type Note,
  type Occasion,
  type Product,
  type Records,
  SETTINGS_ID,
  type Settings,
} from "@/logic/records";

const TIMESTAMP = "2026-01-01T10:00:00.000Z";

type ChildFields<TRecord> = Partial<TRecord> & { contact_id: string };

export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return {
    id: SETTINGS_ID,
    display_name: "Mara Vogel",
    reminder_time: "09:00",
    default_lead_days: 14,
    timezone: "Europe/Berlin",
    locale: "en",
    email_reminders: "when_inactive",
    onboarding_completed: true,
    updated_at: TIMESTAMP,
    ...fields,
  };
}

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    id: crypto.randomUUID(),
    name: "Anna Berger",
    relation: "friend",
    birth_day: null,
    birth_month: null,
    birth_year: null,
    interests: [],
    call_frequency_days: null,
    last_called_at: null,
    address: null,
    phone: null,
    address_book_id: null,
    reminders_paused: false,
    created_at: TIMESTAMP,
    updated_at: TIMESTAMP,
    ...fields,
  };
}

export function buildOccasion(fields: ChildFields<Occasion>): Occasion {
  return {
    id: crypto.randomUUID(),
    kind: "anniversary",
    title: "",
    date: "2016-08-08",
    has_year: true,
    repeats_yearly: true,
    lead_days: 14,
    updated_at: TIMESTAMP,
    ...fields,
  };
}

export function buildNote(fields: ChildFields<Note>): Note {
  return {
    id: crypto.randomUUID(),
    body: "Would love a good head torch",
    created_at: TIMESTAMP,
    updated_at: TIMESTAMP,
    ...fields,
  };
}

export function buildGift(fields: ChildFields<Gift>): Gift {
  return {
    id: crypto.randomUUID(),
    occasion_id: null,
    occurrence_date: null,
    product_id: null,
    title: "Daypack, 18 litres",
    partner: null,
    price_cents: null,
    status: "ordered",
    created_at: TIMESTAMP,
    updated_at: TIMESTAMP,
    ...fields,
  };
}

export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    id: `Gipfelwerk:${crypto.randomUUID()}`,
    partner: "Gipfelwerk",
    title: "Daypack, 18 litres",
    description: "A light pack for day tours, with a rain cover.",
    category: "sports_outdoors",
    price_cents: 4490,
    min_age: 13,
    max_age: 120,
    interests: ["hiking"],
    deeplink_url: "https://gipfelwerk.example/daypack",
    ...fields,
  };
}

export function buildRecords(fields: Partial<Records> = {}): Records {
  return {
    settings: buildSettings(),
    contacts: [],
    occasions: [],
    notes: [],
    gifts: [],
    reminderOverrides: [],
    ...fields,
  };
}

export function buildPlannedNotification(
  fields: Partial<PlannedNotification> = {},
): PlannedNotification {
  return {
    id: "reminders:2027-05-12",
    date: "2027-05-12",
    dueAt: Date.parse("2027-05-12T07:00:00Z"),
    title: "Anna Berger",
    body: "Anna turns 37 today",
    target: { screen: "contact", contactId: "anna" },
    contactIds: ["anna"],
    hasCallActions: false,
    ...fields,
  };
}
