import type { Translations } from "../en";

export const notifications: Translations["notifications"] = {
  title: "Mitteilungen",
  permission: {
    granted: {
      title: "Mitteilungen sind an",
      message: "Höchstens eine am Tag, um {{time}} Uhr.",
    },
    denied: {
      title: "Mitteilungen sind aus",
      message:
        "Dieses Handy kann dich nicht erinnern. Erlaube in seinen Einstellungen Mitteilungen von Dearday.",
    },
    undetermined: {
      title: "Noch keine Mitteilungen",
      message: "Schalte sie ein, dann meldet sich dieses Handy, wenn ein Anlass näher rückt.",
    },
    allow: "Mitteilungen einschalten",
  },
  next: {
    title: "Nächste Mitteilung",
    unscheduledTitle: "Nächste Erinnerung",
    emptyTitle: "Noch steht nichts an",
    emptyMessage: "Trage bei einem Kontakt einen Geburtstag ein oder lass dich an Anrufe erinnern.",
  },
  coverage: {
    title: "Auf diesem Handy",
    until: "Geplant bis {{date}}",
    message: "Sie kommen auch offline. Öffnest du Dearday, plant die App weiter voraus.",
    laterTitle: "Danach",
    later: {
      when_inactive:
        "Eine letzte Mitteilung bittet dich, Dearday zu öffnen. Öffnest du die App bis zum {{date}} nicht, erinnern wir dich zur Sicherheit auch per E-Mail.",
      always:
        "Eine letzte Mitteilung bittet dich, Dearday zu öffnen. Deine E-Mails kommen unabhängig von diesem Handy.",
      never:
        "Eine letzte Mitteilung bittet dich, Dearday zu öffnen. Bis du das tust, erreicht dich keine Erinnerung.",
    },
  },
  failed: {
    title: "Nicht alle Mitteilungen sind geplant",
    message: "Dieses Handy hat nicht alle angenommen. Starte es neu, falls das wieder passiert.",
  },
  test: {
    send: "Test-Mitteilung senden",
    title: "Es klappt!",
    body: "So wird Dearday dich erinnern.",
    sent: "Gesendet. Nichts zu sehen? Prüfe, ob „Nicht stören“ aus ist.",
    failed: "Das Senden hat nicht geklappt. Bitte versuche es noch einmal.",
  },
  email: {
    title: "Auch per E-Mail",
    address:
      "E-Mails gehen an {{email}}, bis zu 13 Monate nachdem du Dearday zuletzt geöffnet hast.",
    withoutPermission:
      "Solange sich keines deiner Handys melden kann, kommt jede Erinnerung per E-Mail.",
    offline: "Deine E-Mail-Erinnerungen werden aktualisiert, sobald du wieder online bist.",
    failed: "Deine E-Mail-Erinnerungen sind noch nicht aktualisiert. Wir versuchen es wieder.",
  },
  nothingToSnooze: "Bei {{name}} steht kein Anruf an, den du verschieben könntest.",
};
