export const product = {
  reasons: {
    contactInterest: "{{name}} likes {{lowerCaseInterest}}",
    productInterest: "For fans of {{lowerCaseInterest}}",
    age: "Suits age {{age}}",
    budget: "Within budget",
  },
  purchaseStatus: { ordered: "Ordered for {{name}}", given: "Already given to {{name}}" },
  send: "Send to {{name}}",
  chooseRecipient: "Choose a recipient",
  partnerNotice: "Partner link. You order and pay at {{partner}}.",
  address: {
    copyHint: "Copied for you to paste at checkout",
    add: "Add a delivery address",
    addHint: "So it’s ready to paste at checkout",
    missingTitle: "No address for {{name}} yet",
    missingMessage: "Add it once, and it’s ready to paste every time you send a gift.",
    skip: "Continue without an address",
  },
  shopUnavailable: "Shop unavailable — try later",
  discontinued: {
    title: "No longer sold",
    message: "The shop no longer lists this product.",
    findOther: "Find another gift",
  },
  order: {
    title: "Did you order?",
    alertHint: "If you did, we’ll stop reminding you to look for a gift.",
    confirm: "Yes, I ordered it",
    decline: "Not yet",
    loadFailed: "The shop didn’t load",
  },
};
