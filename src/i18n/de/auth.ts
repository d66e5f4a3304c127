import type { Translations } from "../en";

export const auth: Translations["auth"] = {
  tagline: "Keinen Geburtstag vergessen.\nImmer pünktlich schenken.",
  emailLabel: "Deine E-Mail-Adresse",
  emailPlaceholder: "name@example.com",
  sendCode: "Code senden",
  freeOfCharge: "Kostenlos, ohne Werbung und Tracking.",
  readPrivacyPromise: "So schützen wir deine Daten",
  sessionExpired: {
    title: "Bitte melde dich neu an",
    message: "Deine Sitzung ist abgelaufen. Alles Gespeicherte ist noch auf diesem Handy.",
  },
  accountDeleted: {
    title: "Dein Konto ist gelöscht",
    message:
      "Deine Kontakte, Notizen und Geschenke sind von unserem Server und diesem Handy entfernt.",
  },
  replaceAccount: {
    title: "Konto wechseln?",
    message_one:
      "{{count}} Änderung für {{email}} gibt es nur auf diesem Handy. Meldest du dich mit einer anderen Adresse an, wird sie gelöscht.",
    message_other:
      "{{count}} Änderungen für {{email}} gibt es nur auf diesem Handy. Meldest du dich mit einer anderen Adresse an, werden sie gelöscht.",
    confirm: "Trotzdem wechseln",
    cancel: "Änderungen behalten",
  },
  errors: {
    connectionMessage: "Zum Anmelden brauchst du Internet. Prüfe deine Verbindung.",
    rateLimitTitle: "Zu viele Versuche",
    retryInSeconds_one: "Versuche es in {{count}} Sekunde wieder.",
    retryInSeconds_other: "Versuche es in {{count}} Sekunden wieder.",
    retryInMinutes_one: "Versuche es in {{count}} Minute wieder.",
    retryInMinutes_other: "Versuche es in {{count}} Minuten wieder.",
    retryInHours_one: "Versuche es in {{count}} Stunde wieder.",
    retryInHours_other: "Versuche es in {{count}} Stunden wieder.",
    enterExistingCode: "Ich habe schon einen Code",
    mailTitle: "Die E-Mail ließ sich nicht senden",
    mailMessage: "Prüfe die Adresse oder versuche es in ein paar Minuten wieder.",
    serverTitle: "Das hat nicht geklappt",
    serverMessage: "Der Fehler liegt bei uns. Bitte versuche es gleich noch einmal.",
  },
  code: {
    title: "Gib deinen Code ein",
    sentTo: "6 Ziffern sind unterwegs an",
    label: "6-stelliger Code",
    verifying: "Code wird geprüft …",
    spamHint: "Schau auch im Spam nach",
    resendIn: "Erneut in {{time}}",
    resend: "Neuen Code senden",
    resent: "Ein neuer Code ist unterwegs.",
    invalid_zero: "Code ungültig. Kein Versuch mehr.",
    invalid_one: "Code ungültig. Noch {{count}} Versuch.",
    invalid_other: "Code ungültig. Noch {{count}} Versuche.",
    expired: "Dieser Code ist abgelaufen.",
    newCodeRequired: "Fordere einen neuen Code an, dann geht es weiter.",
  },
};
