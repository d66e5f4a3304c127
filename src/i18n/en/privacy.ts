// Every sentence describes what the code does. docs/privacy.md names the source of each period.
export const privacy = {
  title: "Privacy promise",
  headline: "Your people are your business",
  summary: {
    purpose: "We use your data only to run Dearday for you.",
    advertising: "No ads, ad tracking or analytics.",
    addressBook: "From your address book, we take only the people you pick.",
    control: "Export or delete your data whenever you like.",
  },
  sections: {
    data: {
      title: "What we store",
      paragraphs: {
        account: {
          title: "About you",
          text: "Your e-mail address, name, language, time zone and reminder settings, and when you joined and signed in.",
        },
        contacts: {
          title: "About your people",
          text: "What you enter: names, relations, birthdays and other occasions, interests, phone numbers, delivery addresses, notes and gifts. Also how often you want to call, when you last did, and which reminders you paused, snoozed or finished.",
        },
        addressBook: {
          title: "From your address book",
          text: "Dearday reads it only when you open the import, with your permission, and never changes it. For the people you pick, we save the name, birthday, anniversary, one phone number, one address and the entry’s ID. Everyone else stays on your phone.",
        },
      },
    },
    location: {
      title: "Where it’s kept",
      paragraphs: {
        phone: {
          title: "On your phone",
          text: "The app keeps a copy in its own storage, so that it works offline. It also remembers your budgets, an unconfirmed order and unsent feedback there. All of it is left out of your phone’s cloud backup.",
        },
        server: {
          title: "On our server",
          text: "Your data travels to our database over an encrypted connection. No other user can see it. It isn’t end-to-end encrypted, so the people who run the server could technically read it.",
        },
      },
    },
    reminders: {
      title: "How reminders reach you",
      paragraphs: {
        notifications: {
          title: "Notifications",
          text: "Your phone creates them itself. They name the person, the occasion and the age, never a note or a gift you’ve chosen.",
        },
        emails: {
          title: "E-mails",
          text: "The app sends our server the dates and texts of your reminders for the next 400 days, even if e-mails are off, and tells it until when this phone will notify you. We e-mail reminders when none of your phones is set to notify you, or always, or never: you choose. Like sign-in codes, they pass through our mail provider and yours. We don’t track whether you open them.",
        },
        deviceToken: {
          title: "Device token",
          text: "The app asks Apple or Google for a token that identifies it for notifications. If it gets one, we store it with your sign-in. We send nothing through it.",
        },
      },
    },
    gifts: {
      title: "Gift ideas and shops",
      paragraphs: {
        search: {
          title: "While you browse",
          text: "The age, interests, category and budget go only to our server, which also delivers the pictures. It remembers which products it showed you for which contact, to bring you fresh ones. What you view or order never affects anyone else’s ideas.",
        },
        shops: {
          title: "When you send a gift",
          text: "Your phone contacts a partner shop only when you tap the button that opens it. The shop, and any partner network behind its link, then sees your IP address and may see that you came from Dearday. Their privacy rules apply there.",
        },
        order: {
          title: "Your order",
          text: "We pass the shop nothing about you or your contact. The delivery address is copied to your clipboard for you to paste. We never see your payment details, and know of an order only if you tell us.",
        },
      },
    },
    operations: {
      title: "Behind the scenes",
      paragraphs: {
        ipAddresses: {
          title: "IP addresses and logs",
          text: "Our server sees your IP address when the app connects, and uses it to limit sign-in attempts. It doesn’t write it to its database or logs. Logs hold no names, addresses or notes. A failed reminder e-mail is logged with your account’s random ID.",
        },
        crashReports: {
          title: "Crash reports",
          text: "After an error, the app may send the service Sentry its type, time and place in the code, with the app and system versions. A report holds nothing about you or your contacts. Sentry sees your IP address as it arrives. Reports that can’t be delivered are dropped.",
        },
        feedback: {
          title: "Feedback",
          text: "We see your message together with your e-mail address. Diagnostics go with it only if you switch them on, and you see them in full first.",
        },
      },
    },
    retention: {
      title: "How long we keep it",
      paragraphs: {
        ipAddresses: {
          title: "Up to 10 minutes",
          text: "Your IP address, in the server’s memory, after your last sign-in attempt.",
        },
        codes: {
          title: "About a day",
          text: "The e-mail address that asked for a sign-in code, and the number of tries. The code itself works for 10 minutes.",
        },
        reminders: {
          title: "Up to 8 days",
          text: "Past and cancelled reminders with their texts, and the dates on which we e-mailed you.",
        },
        views: { title: "30 days", text: "Which products you were shown." },
        sessions: {
          title: "Until you sign out",
          text: "A phone’s sign-in and device token. If you sign out offline or stop using the app, they’re deleted about 400 days after their last use.",
        },
        records: {
          title: "Until you delete it",
          text: "Everything you enter. An entry is deleted as soon as your phone syncs, and its reminders within 8 days. Only its ID, its kind and the time remain, so that your other phones remove it too. Those markers and your feedback stay until you delete your account.",
        },
      },
    },
    control: {
      title: "You’re in control",
      paragraphs: {
        export: {
          title: "Take it with you",
          text: "“Export my data” in Settings gives you your data in one file. That file and calendar files go only where you share them.",
        },
        signOut: {
          title: "Sign out",
          text: "Signing out removes your data and notifications from that phone. Product pictures may stay in its cache. If a sign-in only expires, the phone keeps its copy, so that nothing is lost.",
        },
        deletion: {
          title: "Delete your account",
          text: "Your data is removed from our database at once. Your other signed-in phones clear their copy the next time the app is opened online.",
        },
        remains: {
          title: "What remains afterwards",
          text: "A random ID for each sign-in stays for up to 400 days, so that those phones learn of the deletion. It’s no longer linked to you. Deleting doesn’t reach earlier backups of our database, logs, crash reports, e-mails already sent, files you shared or orders at shops.",
        },
      },
    },
  },
};
