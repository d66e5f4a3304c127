// These localStorage keys hold the preview's simulated phone settings.

/** "granted", "denied" or "undetermined" */
export const PERMISSION_KEY = "dearday-preview.notification-permission";

/** Replaces the scheduling of notifications: "failed" or "pending". */
export const SCHEDULE_RESULT_KEY = "dearday-preview.schedule-result";

/** The answer to the address-book prompt: "full", "limited" or "denied". */
export const ADDRESS_BOOK_ACCESS_KEY = "dearday-preview.address-book-access";

/** Replaces the demo address book: "empty", "failed" or "pending". */
export const ADDRESS_BOOK_READ_RESULT_KEY = "dearday-preview.address-book-read-result";

/** The system's text size, for example "2" for 200%. */
export const FONT_SCALE_KEY = "dearday-preview.font-scale";
