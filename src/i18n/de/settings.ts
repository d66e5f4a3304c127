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
    title: "Geschenk-Erinnerung",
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
    message: "Gilt für die App, Mitteilungen und E-Mails.",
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
    confirm: "Exportieren",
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
      "Deine Kontakte und Mitteilungen werden von diesem Handy entfernt. Sobald du dich anmeldest, ist alles wieder da.",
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
      "Das ist endgültig: Kontakte, Anlässe, Notizen, Geschenke und Erinnerungen werden von unserem Server und deinen Handys gelöscht.",
    label: "Gib zur Bestätigung {{word}} ein",
    mismatch: "Gib {{word}} in Großbuchstaben ein.",
    offline: "Zum Löschen musst du online sein.",
    failed: "Da ging etwas schief. Versuche es noch einmal.",
  },
};
