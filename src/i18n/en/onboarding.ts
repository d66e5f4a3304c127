export const onboarding = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  continue: "Continue",
  name: {
    title: "Good to have you here",
    message: "What should we call you?",
    label: "Your name",
  },
  reminders: {
    title: "Never miss their day",
    message: "We tell you when it’s time to celebrate, call or find a gift. Once a day at most.",
    sampleTitle: "Anna’s birthday is near",
    emailLabel: "Also remind me by e-mail",
    allow: "Allow notifications",
    skip: "Not now",
  },
  firstContact: {
    title: "Who is dear to you, {{name}}?",
    message: "Start with one person, or bring in the birthdays that your phone already knows.",
    add: "Add your first contact",
    skip: "I’ll do this later",
  },
  permissionPrompt: {
    title: "Get reminders on this phone?",
  },
};
