import type { Translations } from "../en";

export const product: Translations["product"] = {
  reasons: {
    contactInterest: "{{name}} mag {{interest}}",
    productInterest: "Für alle, die {{interest}} mögen",
    age: "Passt zum Alter ({{age}})",
    budget: "Im Budget",
  },
  purchaseStatus: { ordered: "Für {{name}} bestellt", given: "Schon an {{name}} verschenkt" },
  readMore: "Weiterlesen",
  send: "An {{name}} senden",
  chooseRecipient: "Kontakt auswählen",
  partnerNotice: "Partnerlink. Du bestellst und zahlst bei {{partner}}.",
  address: {
    copyHint: "Wir kopieren sie dir für die Bestellung",
    copyFailed: "Die Adresse ließ sich nicht kopieren. Bitte gib sie im Shop selbst ein.",
    add: "Lieferadresse hinzufügen",
    addHint: "Dann fügst du sie im Shop nur noch ein",
    missingTitle: "Noch keine Adresse für {{name}}",
    missingMessage:
      "Trag sie einmal ein, dann kannst du sie bei jeder Bestellung einfach einfügen.",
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
