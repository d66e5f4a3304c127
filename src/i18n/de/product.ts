import type { Translations } from "../en";

export const product: Translations["product"] = {
  reasons: {
    contactInterest: "{{name}} mag {{interest}}",
    productInterest: "Für alle, die {{interest}} mögen",
    age: "Passt zum Alter ({{age}})",
    budget: "Im Budget",
  },
  purchaseStatus: { ordered: "Für {{name}} bestellt", given: "Schon an {{name}} verschenkt" },
  send: "An {{name}} senden",
  chooseRecipient: "Person auswählen",
  partnerNotice: "Partnerlink. Du bestellst und zahlst bei {{partner}}.",
  address: {
    copyHint: "Wird zum Einfügen an der Kasse kopiert",
    add: "Lieferadresse hinzufügen",
    addHint: "Wir kopieren sie zum Einfügen an der Kasse",
    missingTitle: "Noch keine Adresse für {{name}}",
    missingMessage: "Einmal eingetragen, kannst du sie bei jedem Geschenk einfach einfügen.",
    skip: "Ohne Adresse weiter",
  },
  shopUnavailable: "Shop nicht erreichbar – versuche es später",
  discontinued: {
    title: "Nicht mehr erhältlich",
    message: "Der Shop hat dieses Produkt aus dem Sortiment genommen.",
    findOther: "Weitersuchen",
  },
  order: {
    title: "Hast du bestellt?",
    alertHint: "Wenn ja, erinnern wir dich nicht mehr an die Geschenksuche.",
    confirm: "Ja, ist bestellt",
    decline: "Noch nicht",
    loadFailed: "Der Shop lädt nicht",
  },
};
