// The server enforces the same limits; see server/openapi.yaml. Lengths count code points.
export const MAX_NAME_LENGTH = 80;
export const MAX_OCCASION_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_GIFT_TITLE_LENGTH = 200;
export const MAX_PHONE_LENGTH = 40;
export const MAX_ADDRESS_LENGTHS = { street: 120, postcode: 20, city: 80, country: 80 } as const;
export const MAX_LEAD_DAYS = 60;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;
export const MAX_AGE = 120;
export const MAX_BUDGET_CENTS = 100_000;
export const MAX_CONTACT_COUNT = 2000;
export const MAX_RECORD_COUNT = 30_000;
export const MAX_CHANGES_PER_REQUEST = 200;
export const MAX_SCHEDULED_REMINDER_COUNT = 10_000;
