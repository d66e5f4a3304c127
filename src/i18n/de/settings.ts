import type { Translations } from "../en";

export const settings: Translations["settings"] = {
  sections: { reminders: "Erinnerungen", app: "App", account: "Konto" },
  version: "Dearday {{version}}",
  name: {
    title: "Wie sollen wir dich nennen?",
    label: "Dein Name",
    add: "Namen eintragen",
    hint: "Ändert deinen Namen",
  },
  reminderTime: "Uhrzeit",
  giftAlert: {
    // The soft hyphen applies at large text sizes.
    title: "Geschenk\u00ADhinweis",
    message: "Wie früh sollen wir dich daran erinnern, ein Geschenk zu suchen?",
    scope: "Gilt für neue Anlässe. Deine bisherigen behalten ihre eigene Einstellung.",
  },
  notifications: {
    title: "Mitteilungen",
    granted: "An",
    denied: "Aus",
    undetermined: "Nicht eingerichtet",
  },
  language: {
    title: "Sprache",
    message: "Für die App, ihre Mitteilungen und deine Erinnerungen per E-Mail.",
    de: "Deutsch",
    en: "English",
  },
  appearance: {
    title: "Darstellung",
    message: "„System“ folgt dem hellen oder dunklen Modus deines Handys.",
    system: "System",
    light: "Hell",
    dark: "Dunkel",
  },
  counts: {
    contacts_one: "{{number}} Kontakt",
    contacts_other: "{{number}} Kontakte",
    occasions_one: "{{number}} Anlass",
    occasions_other: "{{number}} Anlässe",
    notes_one: "{{number}} Notiz",
    notes_other: "{{number}} Notizen",
    gifts_one: "{{number}} Geschenk",
    gifts_other: "{{number}} Geschenke",
  },
  export: {
    title: "Meine Daten exportieren",
    message:
      "Alles aus deinem Konto in einer JSON-Datei. Wer sie hat, kann sie lesen. Bewahre sie also gut auf.",
    confirm: "Datei sichern",
    offline: "Für den Export musst du online sein.",
    failedTitle: "Das hat nicht geklappt",
    failedMessage: "Versuche es gleich noch einmal.",
    shareFailed:
      "Die Datei ließ sich nicht teilen. Prüfe den freien Speicher und versuche es noch einmal.",
  },
  signOut: {
    action: "Abmelden",
    title: "Auf diesem Handy abmelden?",
    message:
      "Deine Kontakte und Mitteilungen werden von diesem Handy entfernt. Wenn du dich wieder anmeldest, ist alles zurück.",
    emails:
      "Per E-Mail können dich Erinnerungen weiter erreichen. Das änderst du unter „Mitteilungen“.",
    unsentTitle_one: "{{count}} Änderung ist noch nicht in deinem Konto",
    unsentTitle_other: "{{count}} Änderungen sind noch nicht in deinem Konto",
    unsentMessage_one:
      "Sie liegt nur auf diesem Handy. Meldest du dich jetzt ab, geht sie verloren.",
    unsentMessage_other:
      "Sie liegen nur auf diesem Handy. Meldest du dich jetzt ab, gehen sie verloren.",
    stay: "Angemeldet bleiben",
    force: "Trotzdem abmelden",
  },
  deleteAccount: {
    action: "Konto löschen",
    title: "Dein Konto löschen?",
    message:
      "Deine Kontakte, Anlässe, Notizen, Geschenke und Erinnerungen werden für immer von unserem Server und deinen Handys gelöscht.",
    label: "Gib zur Bestätigung {{word}} ein",
    mismatch: "Gib {{word}} in Großbuchstaben ein.",
    offline: "Zum Löschen musst du online sein.",
    failed: "Die Löschung wurde nicht bestätigt. Versuche es noch einmal.",
  },
};
