import type { Translations } from "../en";

export const sync: Translations["sync"] = {
  title: "Nicht gespeichert",
  introduction_one:
    "Diese Änderung ließ sich nicht in deinem Konto speichern. Sie bleibt auf dem Handy, bis du sie korrigierst oder verwirfst.",
  introduction_other:
    "Diese Änderungen ließen sich nicht in deinem Konto speichern. Sie bleiben auf dem Handy, bis du sie korrigierst oder verwirfst.",
  correct: "Korrigieren",
  rejectedAgain: "Diese Änderung lässt sich noch immer nicht speichern.",
  types: {
    settings: "Deine Einstellungen",
    contact: "Kontakt",
    occasion: "Anlass",
    note: "Notiz",
    gift: "Geschenk",
    reminder_override: "Verschobene oder erledigte Erinnerung",
    tombstone: "Gelöschter Eintrag",
  },
  invalid: {
    name: "Der Name fehlt oder ist zu lang.",
    relation: "Die Beziehung muss neu gewählt werden.",
    birthDate: "Das Geburtsdatum liegt in der Zukunft oder existiert nicht.",
    interests: "Die Interessen müssen neu gewählt werden.",
    callFrequency: "Der Rhythmus der Anrufe muss neu gewählt werden.",
    lastCall: "Das Datum des letzten Anrufs ist ungültig.",
    address: "Ein Teil der Lieferadresse ist zu lang.",
    phone: "Die Telefonnummer ist ungültig.",
    title: "Der Titel fehlt oder ist zu lang.",
    date: "Das Datum ist ungültig.",
    leadDays: "Die Geschenk-Erinnerung ist zu früh eingestellt.",
    text: "Die Notiz ist leer oder zu lang.",
    price: "Der Preis ist ungültig.",
  },
  causes: {
    contactLimit:
      "In dein Konto passen bis zu {{limit}} Kontakte. Lösche einen und versuche es noch einmal.",
    recordLimit:
      "In dein Konto passen bis zu {{limit}} Einträge. Lösche alte Notizen oder Geschenke und versuche es noch einmal.",
    lifetimeLimit:
      "Dein Konto hat {{limit}} Einträge erreicht, gelöschte mitgezählt. Bitte schick uns in den Einstellungen ein Feedback.",
    contactMissing: "Der zugehörige Kontakt ist nicht in deinem Konto gespeichert.",
    clock: "Die Uhr dieses Handys geht vor. Prüfe Datum und Uhrzeit und versuche es noch einmal.",
    timeZone:
      "Wir kennen die Zeitzone dieses Handys nicht. Wähle in seinen Einstellungen eine benachbarte.",
    unknown: "Unser Server hat diese Änderung nicht angenommen.",
  },
  discard: {
    title: "Diese Änderung verwerfen?",
    restore: "Was du hier geändert hast, geht verloren. Der Stand aus deinem Konto kommt zurück.",
    remove: "Dieser Eintrag liegt nur auf diesem Handy und ist danach für immer weg.",
    removeContact:
      "Dieser Kontakt liegt nur auf diesem Handy und ist danach für immer weg, samt Anlässen, Notizen und Geschenken.",
  },
  empty: {
    title: "Nichts zu korrigieren",
    saved: "Alle Änderungen sind in deinem Konto gespeichert.",
    pending_one: "{{count}} Änderung wartet noch. Wir senden sie, sobald es geht.",
    pending_other: "{{count}} Änderungen warten noch. Wir senden sie, sobald es geht.",
  },
  banner: {
    rejectedTitle_one: "{{count}} Änderung nicht gespeichert",
    rejectedTitle_other: "{{count}} Änderungen nicht gespeichert",
    rejectedMessage_one: "Sie liegt vorerst nur auf diesem Handy.",
    rejectedMessage_other: "Sie liegen vorerst nur auf diesem Handy.",
    review: "Ansehen",
    storageTitle: "Dein Handy kann gerade nichts speichern",
    storageMessage:
      "Vielleicht ist der Speicher voll. Schaffe etwas Platz, bevor du Dearday schließt.",
  },
};
