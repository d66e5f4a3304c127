export const reminders = {
  when: {
    today: "today",
    tomorrow: "tomorrow",
    inDays: "in {{dayCount}} days",
  },
  occasion: {
    birthday: "{{possessive}} birthday is {{when}}",
    anniversary: "{{possessive}} anniversary is {{when}}",
    name_day: "{{possessive}} name day is {{when}}",
    other: "{{possessive}} special day is {{when}}",
    titled: "{{name}}: {{title}} {{when}}",
  },
  turnsAge: "{{name}} turns {{age}} today",
  anniversaryYears_one: "{{possessive}} anniversary is today: {{count}} year",
  anniversaryYears_other: "{{possessive}} anniversary is today: {{count}} years",
  giftPrompt: "Time to find a gift.",
  call: "Time to call {{name}}",
  summary: "{{reminderCount}} reminders today",
  others: "Also:",
  openApp: {
    title: "Keep your reminders coming",
    body: "Open Dearday to see what’s next, so that it can plan your coming reminders.",
  },
  channelName: "Reminders",
  action: {
    called_today: "Called today",
    snooze_1_day: "Snooze 1 day",
    snooze_3_days: "Snooze 3 days",
  },
};
