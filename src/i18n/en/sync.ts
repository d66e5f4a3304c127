export const sync = {
  title: "Unsaved changes",
  introduction_one:
    "This change couldn’t be saved to your account. It stays on this phone until you correct or discard it.",
  introduction_other:
    "These changes couldn’t be saved to your account. They stay on this phone until you correct or discard them.",
  correct: "Correct",
  rejectedAgain: "This change still can’t be saved.",
  types: {
    settings: "Your settings",
    contact: "Contact",
    occasion: "Occasion",
    note: "Note",
    gift: "Gift",
    reminder_override: "Snoozed or finished reminder",
    tombstone: "Deleted entry",
  },
  invalid: {
    name: "The name is empty or too long.",
    relation: "The relation needs to be chosen again.",
    birthDate: "The birth date is in the future or doesn’t exist.",
    interests: "The interests need to be chosen again.",
    callFrequency: "The call reminder needs to be chosen again.",
    lastCall: "The date of the last call isn’t valid.",
    address: "Part of the delivery address is too long.",
    phone: "The phone number isn’t valid.",
    title: "The title is empty or too long.",
    date: "The date isn’t valid.",
    leadDays: "The gift alert is set too far ahead.",
    text: "The note is empty or too long.",
    price: "The price isn’t valid.",
  },
  causes: {
    contactLimit: "Your account holds up to {{limit}} contacts. Delete one, then try again.",
    recordLimit:
      "Your account holds up to {{limit}} entries. Delete some old notes or gifts, then try again.",
    lifetimeLimit:
      "Your account has reached {{limit}} entries, counting deleted ones. Please send us feedback from Settings.",
    contactMissing: "Its contact hasn’t been saved to your account.",
    clock: "This phone’s clock is ahead. Check its date and time, then try again.",
    timeZone: "We don’t know this phone’s time zone. Choose a nearby one in the phone’s settings.",
    unknown: "Our server didn’t accept this change.",
  },
  discard: {
    title: "Discard this change?",
    restore: "What you changed here is lost, and the version in your account comes back.",
    remove: "This entry is only on this phone, so it will be gone for good.",
    removeContact:
      "This contact is only on this phone, so it will be gone for good, with its occasions, notes and gifts.",
  },
  empty: {
    title: "Nothing to correct",
    saved: "All your changes are saved.",
    pending_one: "{{count}} change is waiting. We’ll send it as soon as we can.",
    pending_other: "{{count}} changes are waiting. We’ll send them as soon as we can.",
  },
  banner: {
    rejectedTitle_one: "{{count}} change couldn’t be saved",
    rejectedTitle_other: "{{count}} changes couldn’t be saved",
    rejectedMessage_one: "For now it’s only on this phone.",
    rejectedMessage_other: "For now they’re only on this phone.",
    review: "Take a look",
    storageTitle: "This phone can’t save your changes",
    storageMessage: "Its storage may be full. Free up some space before you close Dearday.",
  },
};
