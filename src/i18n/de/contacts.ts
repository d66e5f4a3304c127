import type { Translations } from "../en";

export const contacts: Translations["contacts"] = {
  count_one: "{{formattedCount}} Person",
  count_other: "{{formattedCount}} Personen",
  paused: "Pausiert",
  search: {
    label: "Name oder Notiz suchen",
    shortLabel: "Suchen",
    nameMatches: "Namen",
    noteMatches: "In Notizen",
    noMatchTitle: "Niemanden gefunden",
    noMatchMessage: "Kein Name und keine Notiz enthält „{{query}}“. Versuch ein kürzeres Wort.",
    showAll: "Alle anzeigen",
  },
  delete: {
    title: "{{name}} löschen?",
    message: "Das ist endgültig. Auf all deinen Handys verlierst du:",
    details: "Angaben und alle Erinnerungen",
    occasions_one: "{{count}} Anlass",
    occasions_other: "{{count}} Anlässe",
    notes_one: "{{count}} Notiz",
    notes_other: "{{count}} Notizen",
    gifts_one: "{{count}} Geschenk oder Idee",
    gifts_other: "{{count}} Geschenke und Ideen",
    pauseInstead: "Nur Erinnerungen pausieren",
    confirm: "Kontakt löschen",
    done: "{{name}} wurde gelöscht",
  },
  deleted: {
    title: "Dieser Kontakt wurde gelöscht",
    message: "Er wurde aus deinem Konto entfernt, vielleicht auf einem anderen Handy.",
    showContacts: "Zu den Kontakten",
  },
  unsavedText: {
    title: "Deine Eingabe wurde nicht gespeichert",
    copy: "Text kopieren",
    copied: "Text kopiert",
    copyFailed: "Der Text ließ sich nicht kopieren",
  },
};
