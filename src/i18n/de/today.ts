import type { Translations } from "../en";

export const today: Translations["today"] = {
  sections: {
    dueNow: "Jetzt fällig",
    belated: "Nachträglich gratulieren",
    nextSevenDays: "Nächste 7 Tage",
    later: "Danach",
  },
  occasion: {
    turnsAge: "{{title}} · wird\u00A0{{age}}",
    turnedAge: "{{title}} · wurde\u00A0{{age}}",
    years_one: "{{title}} · {{count}}\u00A0Jahr",
    years_other: "{{title}} · {{count}}\u00A0Jahre",
    milestone: "Meilenstein",
  },
  countdown: {
    turnsAge: "{{name}} wird\u00A0{{age}}",
    title: {
      birthday: "Geburtstag von {{name}}",
      anniversary: "Jahrestag von {{name}}",
      name_day: "Namenstag von {{name}}",
      other: "Großer Tag für {{name}}",
    },
    dayUnit_one: "Tag",
    dayUnit_other: "Tage",
    isToday: "Heute ist es so weit!",
    giftOrdered: "Geschenk bestellt: {{title}}",
    giftGiven: "Schon verschenkt: {{title}}",
    findAnotherGift: "Noch ein Geschenk finden",
    markDone: "Als erledigt markieren",
  },
  reminder: {
    call: "Anruf",
    callDue: "Zeit anzurufen",
    giftSearch: "Geschenk suchen",
    daysLeft_one: "Noch {{count}} Tag",
    daysLeft_other: "Noch {{count}} Tage",
    daysAgo: "Vor {{dayCount}} Tagen",
  },
  actions: {
    calledToday: "Angerufen",
    snooze: "Später",
    findGift: "Geschenk finden",
    done: "Erledigt",
  },
  snooze: {
    call: "Anruf bei {{name}} verschieben",
    giftSearch: "Geschenksuche für {{name}} verschieben",
    until: "Auf {{date}}",
    saved: "Verschoben auf {{date}}",
  },
  markedDone: "Für {{name}} als erledigt markiert",
  permission: {
    title: { denied: "Mitteilungen sind aus", undetermined: "Lass dich rechtzeitig erinnern" },
    cannotAlert: {
      denied: "Dieses Handy kann sich nicht melden.",
      undetermined: "Dieses Handy kann sich noch nicht melden.",
    },
    email: {
      when_inactive:
        "Deine Erinnerungen stehen weiter hier und kommen um {{time}} Uhr per E-Mail, wenn dich kein anderes Handy erinnert.",
      always: "Deine Erinnerungen stehen weiter hier und kommen um {{time}} Uhr per E-Mail.",
      never: "Auch E-Mails sind aus, deine Erinnerungen stehen also nur hier.",
    },
    allow: "Mitteilungen einschalten",
  },
  empty: {
    title: "Nichts in den nächsten 30 Tagen",
    message: "Genieß die Ruhe. Was als Nächstes ansteht, siehst du rechtzeitig hier.",
    withoutOccasions:
      "Trag bei einem Kontakt einen Geburtstag oder eine Anruferinnerung ein, dann siehst du hier, was ansteht.",
    openContacts: "Kontakte öffnen",
  },
  firstSync: {
    title: "Deine Kontakte sind noch nicht geladen",
    offline: "Sie erscheinen, sobald dieses Handy wieder online ist.",
    failed: "Dearday ist gerade nicht erreichbar. Es geht nichts verloren.",
  },
};
