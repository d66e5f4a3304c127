import type { Translations } from "../en";

export const reminders: Translations["reminders"] = {
  when: {
    today: "heute",
    tomorrow: "morgen",
    inDays: "in {{dayCount}} Tagen",
  },
  occasion: {
    birthday: "{{name}} hat {{when}} Geburtstag",
    anniversary: "Der Jahrestag von {{name}} ist {{when}}",
    name_day: "{{name}} hat {{when}} Namenstag",
    other: "Für {{name}} ist {{when}} ein besonderer Tag",
    titled: "{{name}}: {{title}} {{when}}",
  },
  turnsAge: "{{name}} wird heute {{age}}",
  anniversaryYears_one: "Der Jahrestag von {{name}} ist heute: {{count}} Jahr",
  anniversaryYears_other: "Der Jahrestag von {{name}} ist heute: {{count}} Jahre",
  giftPrompt: "Zeit, ein Geschenk zu finden.",
  call: "Zeit, {{name}} anzurufen",
  summary: "Heute {{reminderCount}} Erinnerungen",
  others: "Außerdem:",
  openApp: {
    title: "Damit du weiter erinnert wirst",
    body: "Öffne Dearday und sieh nach, was ansteht. Dann plant die App deine nächsten Erinnerungen.",
  },
  channelName: "Erinnerungen",
  action: {
    called_today: "Heute angerufen",
    snooze_1_day: "Morgen",
    snooze_3_days: "In 3 Tagen",
  },
};
