export const yearAhead = {
  title: "The year ahead",
  open: "Open the year ahead",
  teaser: "Twelve months at a glance",
  occasionCount_one: "{{formattedCount}} occasion",
  occasionCount_other: "{{formattedCount}} occasions",
  milestoneCount_one: "{{count}} milestone",
  milestoneCount_other: "{{count}} milestones",
  emptyMonth: "No occasions",
  calendar: {
    add: "Add to my calendar",
    hint: "Shares a file for your calendar app. Add it again when dates change.",
    failedTitle: "Couldn’t share the calendar file",
    failedMessage: "Check that this phone has free space, then try again.",
  },
  empty: {
    title: "No occasions ahead",
    message: "Add birthdays and anniversaries to your contacts, and see the whole year here.",
  },
};
