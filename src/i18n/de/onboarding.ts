import type { Translations } from "../en";

export const onboarding: Translations["onboarding"] = {
  progress: "Schritt {{stepNumber}} von {{stepCount}}",
  continue: "Weiter",
  name: {
    title: "Schön, dass du\u00a0da\u00a0bist",
    message: "Wie dürfen wir dich nennen?",
    label: "Dein Name",
  },
  reminders: {
    title: "Nichts verpassen",
    message:
      "Wir melden uns, wenn ein Glückwunsch, Anruf oder Geschenk ansteht. Höchstens einmal am Tag.",
    sampleTitle: "Anna hat bald Geburtstag",
    emailLabel: "Auch per E-Mail erinnern",
    allow: "Mitteilungen erlauben",
    skip: "Jetzt nicht",
  },
  firstContact: {
    title: "Wer liegt dir am Herzen, {{name}}?",
    message: "Fang mit einer Person an oder übernimm die Geburtstage, die dein Handy schon kennt.",
    add: "Ersten Kontakt hinzufügen",
    skip: "Das mache ich später",
  },
  permissionPrompt: {
    title: "Auf diesem Handy erinnern?",
  },
};
