import type { Translations } from "../en";

export const today: Translations["today"] = {
  sections: {
    dueNow: "Jetzt fällig",
    belated: "Nachträglich gratulieren",
    nextSevenDays: "Nächste 7 Tage",
    later: "Danach",
  },
  occasion: {
    turnsAge: "{{title}}\u00A0· wird\u00A0{{age}}",
    turnedAge: "{{title}}\u00A0· wurde\u00A0{{age}}",
    years_one: "{{title}}\u00A0· {{count}}\u00A0Jahr",
    years_other: "{{title}}\u00A0· {{count}}\u00A0Jahre",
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
    findGift: "Geschenk finden",
    findAnotherGift: "Weitere Ideen finden",
    markDone: "Als erledigt markieren",
  },
  reminder: {
    call: "Anruf",
    callDue: "Zeit anzurufen",
    giftSearch: "Geschenk suchen",
    daysLeft_one: "{{count}} Tag",
    daysLeft_other: "{{count}} Tage",
    daysAgo: "Vor {{dayCount}} Tagen",
  },
  actions: {
    calledToday: "Angerufen",
    snooze: "Später",
    findGift: "Ideen finden",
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
      denied: "Dieses Handy kann dich nicht erinnern.",
      undetermined: "Dieses Handy kann dich noch nicht erinnern.",
    },
    email: {
      when_inactive:
        "Was ansteht, siehst du hier. Meldet sich kein anderes Handy, kommt um {{time}}\u00A0Uhr eine E-Mail.",
      always: "Was ansteht, erfährst du hier und um {{time}}\u00A0Uhr per E-Mail.",
      never: "Auch E-Mails sind aus. Was ansteht, siehst du also nur hier.",
    },
    allow: "Mitteilungen einschalten",
  },
  empty: {
    title: "Nichts in den nächsten 30\u00A0Tagen",
    message: "Genieß die Ruhe. Was als Nächstes ansteht, siehst du rechtzeitig hier.",
    withoutReminders:
      "Trag bei einem Kontakt einen Geburtstag oder eine Anruf-Erinnerung ein, dann siehst du hier, was ansteht.",
    openContacts: "Kontakte öffnen",
  },
  firstPull: {
    title: "Deine Kontakte sind noch nicht geladen",
    offline: "Sie erscheinen, sobald dieses Handy wieder online ist.",
    failed: "Dearday ist gerade nicht erreichbar. Es geht nichts verloren.",
  },
};
