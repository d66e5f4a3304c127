import type { Translations } from "../en";

export const calls: Translations["calls"] = {
  title: "Anrufe",
  call: "Anrufen",
  message: "Nachricht",
  callPerson: "{{name}} anrufen",
  messagePerson: "Nachricht an {{name}}",
  due: {
    inDays: "In {{dayCount}} Tagen",
    late_one: "Seit gestern",
    late_other: "Seit {{count}} Tagen",
    next: "Wieder am {{date}}",
    since: "Fällig seit {{date}}",
    snoozed: "Verschoben auf {{date}}",
  },
  frequency: {
    title: "Ans Anrufen erinnern",
    hint: "Wähle, wie oft ihr sprechen möchtet",
    change: "Ändern",
    changeLabel: "Anrufrhythmus ändern",
    saved: "Anruferinnerung: {{frequency}}",
  },
  paused: "Erinnerungen an Anrufe sind pausiert",
  lastCall: {
    today: "Zuletzt heute gesprochen",
    yesterday: "Zuletzt gestern gesprochen",
    onDate: "Letzter Anruf am {{date}}",
    none: "Noch kein Anruf notiert",
    change: "Datum ändern",
    question: "Wann habt ihr zuletzt gesprochen?",
    saved: "Letzter Anruf auf den {{date}} gesetzt",
  },
  logged: "Anruf bei {{name}} notiert",
  prompt: {
    title: "Hast du {{name}} erreicht?",
    withReminder: "Dann notieren wir den Anruf und erinnern dich am {{date}} wieder.",
    withoutReminder: "Dann notieren wir das als euren letzten Anruf.",
    completesOccasion: "„{{title}}“ wird als erledigt markiert.",
    confirm: "Ja, wir haben gesprochen",
    cancel: "Diesmal nicht",
  },
  unavailable: {
    call: "Mit diesem Gerät kannst du nicht telefonieren.",
    message: "Mit diesem Gerät kannst du keine SMS senden.",
    copyNumber: "Nummer kopieren",
    copied: "Nummer kopiert",
  },
};
