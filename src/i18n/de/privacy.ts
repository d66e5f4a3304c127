import type { Translations } from "../en";

export const privacy: Translations["privacy"] = {
  title: "Datenschutz",
  headline: "Deine Liebsten sind Privatsache",
  summary: {
    purpose: "Wir nutzen deine Daten nur, damit Dearday für dich funktioniert.",
    advertising: "Keine Werbung, kein Werbe-Tracking, keine Analyse deiner Nutzung.",
    addressBook: "Aus deinem Adressbuch übernehmen wir nur, wen du auswählst.",
    control: "Du kannst deine Daten jederzeit exportieren oder löschen.",
  },
  sections: {
    data: {
      title: "Was wir speichern",
      paragraphs: {
        account: {
          title: "Über dich",
          text: "Deine E-Mail-Adresse, deinen Namen, Sprache, Zeitzone und die Einstellungen für Erinnerungen. Dazu, wann du dich registriert und angemeldet hast.",
        },
        contacts: {
          title: "Über deine Liebsten",
          text: "Was du einträgst: Namen, Beziehungen, Geburtstage und andere Anlässe, Interessen, Telefonnummern, Lieferadressen, Notizen und Geschenke. Außerdem, wie oft du anrufen möchtest, wann du es zuletzt getan hast und welche Erinnerungen du pausiert, verschoben oder erledigt hast.",
        },
        addressBook: {
          title: "Aus deinem Adressbuch",
          text: "Dearday liest es nur, wenn du den Import öffnest und es erlaubst, und ändert es nie. Von den Personen, die du auswählst, speichern wir Name, Geburtstag, Jahrestag, eine Telefonnummer, eine Adresse und die Kennung des Eintrags. Alle anderen bleiben auf deinem Handy.",
        },
      },
    },
    location: {
      title: "Wo die Daten liegen",
      paragraphs: {
        phone: {
          title: "Auf deinem Handy",
          text: "Die App legt eine Kopie in ihrem eigenen Speicher ab, damit sie auch offline funktioniert. Dort merkt sie sich auch deine Budgets, eine unbestätigte Bestellung und nicht gesendetes Feedback. Vom Cloud-Backup deines Handys ist all das ausgenommen.",
        },
        server: {
          title: "Auf unserem Server",
          text: "Deine Daten gelangen über eine verschlüsselte Verbindung in unsere Datenbank. Kein anderes Konto kann sie sehen. Sie sind nicht Ende-zu-Ende-verschlüsselt: Wer den Server betreibt, könnte sie technisch lesen.",
        },
      },
    },
    reminders: {
      title: "Wie wir dich erinnern",
      paragraphs: {
        notifications: {
          title: "Mitteilungen",
          text: "Dein Handy erstellt sie selbst. Sie nennen die Person, den Anlass und das Alter, aber nie eine Notiz oder ein ausgesuchtes Geschenk.",
        },
        emails: {
          title: "E-Mails",
          text: "Die App schickt unserem Server die Termine und Texte deiner Erinnerungen für die nächsten 400 Tage, auch wenn E-Mails aus sind, und meldet ihm, bis wann dieses Handy dich selbst erinnert. Wir mailen dir Erinnerungen, wenn keines deiner Handys dich erinnern kann, oder immer oder nie: Du entscheidest. Wie Anmeldecodes laufen sie über unseren und deinen E-Mail-Anbieter. Ob du sie öffnest, verfolgen wir nicht.",
        },
        deviceToken: {
          title: "Geräte-Token",
          text: "Die App fragt bei Apple oder Google nach einem Token, das sie für Mitteilungen ausweist. Bekommt sie eines, speichern wir es mit deiner Anmeldung. Wir senden nichts darüber.",
        },
      },
    },
    gifts: {
      title: "Geschenkideen und Shops",
      paragraphs: {
        search: {
          title: "Beim Stöbern",
          text: "Alter, Interessen, Kategorie und Budget gehen nur an unseren Server, der auch die Bilder liefert. Er merkt sich, welche Produkte er dir für welchen Kontakt gezeigt hat, um dir neue vorzuschlagen. Was du ansiehst oder bestellst, beeinflusst nie die Vorschläge für andere.",
        },
        shops: {
          title: "Wenn du etwas verschenkst",
          text: "Dein Handy kontaktiert einen Partnershop erst, wenn du ihn über den Button öffnest. Der Shop und ein mögliches Partnernetzwerk hinter seinem Link sehen dann deine IP-Adresse und eventuell, dass du von Dearday kommst. Dort gelten deren Regeln zum Datenschutz.",
        },
        order: {
          title: "Deine Bestellung",
          text: "Wir geben dem Shop nichts über dich oder deinen Kontakt weiter. Die Lieferadresse wird in deine Zwischenablage kopiert, damit du sie einfügen kannst. Deine Zahlungsdaten sehen wir nie, und von einer Bestellung erfahren wir nur durch dich.",
        },
      },
    },
    operations: {
      title: "Hinter den Kulissen",
      paragraphs: {
        ipAddresses: {
          title: "IP-Adressen und Protokolle",
          text: "Unser Server sieht deine IP-Adresse, wenn sich die App verbindet, und begrenzt damit Anmeldeversuche. Er schreibt sie weder in die Datenbank noch in seine Protokolle. Diese enthalten keine Namen, Adressen oder Notizen. Scheitert eine Erinnerung per E-Mail, steht dort die zufällige Kennung deines Kontos.",
        },
        crashReports: {
          title: "Fehlerberichte",
          text: "Nach einem Fehler kann die App dem Dienst Sentry dessen Art, Zeitpunkt und Stelle im Code senden, dazu die Version von App und System. Ein Bericht enthält nichts über dich oder deine Kontakte. Beim Empfang sieht Sentry deine IP-Adresse. Was nicht zugestellt werden kann, wird verworfen.",
        },
        feedback: {
          title: "Feedback",
          text: "Wir sehen deine Nachricht zusammen mit deiner E-Mail-Adresse. Diagnosedaten gehen nur mit, wenn du das einschaltest, und du siehst sie vorher vollständig.",
        },
      },
    },
    retention: {
      title: "Wie lange wir Daten behalten",
      paragraphs: {
        ipAddresses: {
          title: "Bis zu 10 Minuten",
          text: "Deine IP-Adresse im Arbeitsspeicher des Servers, ab deinem letzten Anmeldeversuch.",
        },
        codes: {
          title: "Etwa einen Tag",
          text: "Die E-Mail-Adresse, für die ein Anmeldecode angefordert wurde, und die Zahl der Versuche. Der Code selbst gilt 10 Minuten.",
        },
        reminders: {
          title: "Bis zu 8 Tage",
          text: "Vergangene und entfallene Erinnerungen samt Text und die Tage, an denen wir dir gemailt haben.",
        },
        views: { title: "30 Tage", text: "Welche Produkte dir gezeigt wurden." },
        sessions: {
          title: "Bis du dich abmeldest",
          text: "Die Anmeldung und das Geräte-Token eines Handys. Meldest du dich offline ab oder nutzt die App nicht mehr, löschen wir beides etwa 400 Tage nach der letzten Nutzung.",
        },
        records: {
          title: "Bis du es löschst",
          text: "Alles, was du einträgst. Einen Eintrag löschen wir beim nächsten Abgleich, seine Erinnerungen spätestens nach 8 Tagen. Es bleiben nur Kennung, Art und Zeitpunkt, damit ihn auch deine anderen Handys entfernen. Diese Vermerke und dein Feedback bleiben, bis du dein Konto löschst.",
        },
      },
    },
    control: {
      title: "Du entscheidest",
      paragraphs: {
        export: {
          title: "Daten mitnehmen",
          text: "„Meine Daten exportieren“ in den Einstellungen gibt dir deine Daten in einer Datei. Sie und Kalenderdateien gehen nur dorthin, wohin du sie schickst.",
        },
        signOut: {
          title: "Abmelden",
          text: "Beim Abmelden werden deine Daten und Mitteilungen von diesem Handy entfernt. Produktbilder können im Cache bleiben. Läuft eine Anmeldung nur ab, behält das Handy seine Kopie, damit nichts verloren geht.",
        },
        deletion: {
          title: "Dein Konto löschen",
          text: "Deine Daten werden sofort aus unserer Datenbank entfernt. Deine anderen angemeldeten Handys löschen ihre Kopie, sobald die App dort wieder online geöffnet wird.",
        },
        remains: {
          title: "Was danach bleibt",
          text: "Je Anmeldung bleibt bis zu 400 Tage eine zufällige Kennung, damit diese Handys von der Löschung erfahren. Sie ist nicht mehr mit dir verknüpft. Nicht gelöscht werden frühere Sicherungen unserer Datenbank, Protokolle, Fehlerberichte, bereits gesendete E-Mails, geteilte Dateien und Bestellungen bei Shops.",
        },
      },
    },
  },
};
