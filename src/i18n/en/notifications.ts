export const notifications = {
  title: "Notifications",
  permission: {
    granted: {
      title: "Notifications are on",
      message: "At most one a day, at {{time}}.",
    },
    denied: {
      title: "Notifications are off",
      message:
        "This phone can’t alert you. Allow Dearday’s notifications in your phone’s settings.",
    },
    undetermined: {
      title: "Notifications aren’t on yet",
      message: "Turn them on, and this phone tells you when someone’s day is near.",
    },
    allow: "Turn on notifications",
  },
  next: {
    title: "Next notification",
    unscheduledTitle: "Next reminder",
    emptyTitle: "Nothing to remind you of yet",
    emptyMessage: "Add a birthday or a call reminder to a contact, and it will show up here.",
  },
  coverage: {
    title: "On this phone",
    until: "Scheduled until {{date}}",
    message: "They arrive even offline. Each time you open Dearday, it plans further ahead.",
    laterTitle: "After that",
    later: {
      when_inactive:
        "A last notification asks you to open Dearday. To be safe, e-mails start earlier if you haven’t opened it by {{date}}.",
      always:
        "A last notification asks you to open Dearday. Your e-mails don’t depend on this phone.",
      never: "A last notification asks you to open Dearday. Until you do, no reminder reaches you.",
    },
  },
  failed: {
    title: "Couldn’t schedule every notification",
    message: "This phone didn’t accept all of them. If it happens again, restart the phone.",
  },
  test: {
    send: "Send a test notification",
    title: "It works!",
    body: "This is how Dearday will remind you.",
    sent: "Sent. Nothing there? Check that Do Not Disturb is off.",
    failed: "Couldn’t send it. Please try again.",
  },
  email: {
    title: "Also by e-mail",
    address: "Sent to {{email}}, for up to 13 months after you last opened Dearday.",
    withoutPermission: "While none of your phones can alert you, every reminder comes by e-mail.",
    offline: "Your e-mail reminders will be updated when you’re back online.",
    failed: "Your e-mail reminders couldn’t be updated yet. We’ll try again.",
  },
  nothingToSnooze: "No call with {{name}} is due, so there’s nothing to snooze.",
};
