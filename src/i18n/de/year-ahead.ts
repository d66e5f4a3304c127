import type { Translations } from "../en";

export const yearAhead: Translations["yearAhead"] = {
  title: "Dein Jahr",
  open: "Jahresübersicht öffnen",
  teaser: "12 Monate im Überblick",
  occasionCount_one: "{{formattedCount}} Anlass",
  occasionCount_other: "{{formattedCount}} Anlässe",
  milestoneCount_one: "{{count}} Meilenstein",
  milestoneCount_other: "{{count}} Meilensteine",
  emptyMonth: "Keine Anlässe",
  calendar: {
    add: "In den Kalender",
    hint: "Du bekommst eine Datei für deine Kalender-App. Füge sie neu hinzu, wenn sich Termine ändern.",
    failedTitle: "Die Kalenderdatei ließ sich nicht teilen",
    failedMessage: "Prüfe, ob auf dem Handy noch Platz ist, und versuche es noch einmal.",
  },
  empty: {
    title: "Keine Anlässe in Sicht",
    message:
      "Trag Geburtstage und Jahrestage bei deinen Kontakten ein, dann siehst du hier das ganze Jahr.",
  },
};
