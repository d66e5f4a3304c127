export const today = {
  sections: {
    dueNow: "Due now",
    belated: "Not too late for wishes",
    nextSevenDays: "Next 7 days",
    later: "Later",
  },
  occasion: {
    turnsAge: "{{title}}\u00A0· turns\u00A0{{age}}",
    turnedAge: "{{title}}\u00A0· turned\u00A0{{age}}",
    years_one: "{{title}}\u00A0· {{count}}\u00A0year",
    years_other: "{{title}}\u00A0· {{count}}\u00A0years",
    milestone: "Milestone",
  },
  countdown: {
    turnsAge: "{{name}} turns {{age}}",
    title: {
      birthday: "{{name}}’s birthday",
      anniversary: "{{name}}’s anniversary",
      name_day: "{{name}}’s name day",
      other: "{{name}}’s special day",
    },
    dayUnit_one: "day",
    dayUnit_other: "days",
    isToday: "Today’s the day!",
    giftOrdered: "Gift ordered: {{title}}",
    giftGiven: "Gift given: {{title}}",
    findGift: "Find gift",
    findAnotherGift: "Find another gift",
    markDone: "Mark as done",
  },
  reminder: {
    call: "Call",
    callDue: "Time for a call",
    giftSearch: "Look for a gift",
    daysLeft_one: "{{count}} day left",
    daysLeft_other: "{{count}} days left",
    daysAgo: "{{dayCount}} days ago",
  },
  actions: {
    calledToday: "Called today",
    snooze: "Snooze",
    findGift: "Find gift",
    done: "Done",
  },
  snooze: {
    call: "Snooze the call with {{name}}",
    giftSearch: "Snooze the gift alert for {{name}}",
    until: "Until {{date}}",
    saved: "Snoozed until {{date}}",
  },
  markedDone: "Marked as done for {{name}}",
  permission: {
    title: { denied: "Notifications are off", undetermined: "Get reminded in time" },
    cannotAlert: {
      denied: "This phone can’t alert you.",
      undetermined: "This phone can’t alert you yet.",
    },
    email: {
      when_inactive:
        "Reminders show here and come by e-mail at {{time}}, unless another phone gets them.",
      always: "Reminders show here and come by e-mail at {{time}}.",
      never: "E-mail reminders are off too, so your reminders only show here.",
    },
    allow: "Turn on notifications",
  },
  empty: {
    title: "Nothing in the next 30 days",
    message: "Enjoy the quiet. Whatever comes next will show up here in good time.",
    withoutReminders: "Add a birthday or a call reminder to a contact, and it will show up here.",
    openContacts: "Open contacts",
  },
  firstPull: {
    title: "Couldn’t load your people",
    offline: "They’ll appear as soon as this phone is online again.",
    failed: "Dearday can’t be reached right now. Nothing is lost.",
  },
};
