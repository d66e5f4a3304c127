import { type Locale, SETTINGS_ID, type Settings } from "@/logic/records";

/** Returns the settings of a new account, which also apply while no account is on the phone. */
export function createDefaultSettings(locale: Locale, timeZone: string): Settings {
  return {
    id: SETTINGS_ID,
    display_name: "",
    reminder_time: "09:00",
    default_lead_days: 14,
    timezone: timeZone,
    locale,
    email_reminders: "when_inactive",
    onboarding_completed: false,
    updated_at: new Date(0).toISOString(),
  };
}
