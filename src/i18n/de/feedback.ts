import type { Translations } from "../en";

export const feedback: Translations["feedback"] = {
  title: "Feedback geben",
  introduction: "Eine Idee, ein Wunsch oder etwas, das hakt? Sag es den Menschen hinter Dearday.",
  label: "Deine Nachricht",
  placeholder: "Was hast du auf dem Herzen?",
  sender: "Wir sehen zur Nachricht deine E-Mail-Adresse, damit wir antworten können.",
  send: "Senden",
  diagnostics: {
    title: "Diagnose mitsenden",
    subtitle: "Du siehst vorher jede Angabe.",
    fields: {
      app_version: "App-Version",
      platform: "System",
      os_version: "Systemversion",
      locale: "Sprache",
      timezone: "Zeitzone",
      notification_permission: "Mitteilungen",
      contact_count: "Anzahl der Kontakte",
      pending_change_count: "Offene Änderungen",
    },
  },
  offline: "Dein Entwurf bleibt auf diesem Handy. Sende ihn, sobald du wieder online bist.",
  failedTitle: "Das Senden hat nicht geklappt",
  failedMessage: "Dein Entwurf ist noch da. Versuche es gleich noch einmal.",
  rateLimitedTitle: "Ganz schön viel Feedback für eine Stunde",
  rateLimitedMessage_one: "Dein Entwurf ist noch da. In {{count}} Minute kannst du ihn senden.",
  rateLimitedMessage_other: "Dein Entwurf ist noch da. In {{count}} Minuten kannst du ihn senden.",
  sentTitle: "Vielen Dank",
  sentMessage: "Dein Feedback ist bei uns angekommen.",
};
