import type { Translations } from "../en";

export const contactEdit: Translations["contactEdit"] = {
  newTitle: "Neuer Kontakt",
  editTitle: "Kontakt bearbeiten",
  name: "Name",
  relation: "Beziehung",
  birthday: "Geburtstag",
  clearBirthday: "Geburtstag entfernen",
  date: { monthDay: "Tag und Monat", year: "Jahr", optionalYear: "Jahr (optional)" },
  deleted: {
    title: "Auf einem anderen Handy gelöscht",
    message: "Den Kontakt gibt es nicht mehr. Die Angaben unten kannst du neu speichern.",
    saveAsNew: "Als neuen Kontakt speichern",
  },
  phone: {
    title: "Telefonnummer",
    message: "Damit kannst du direkt aus Dearday anrufen oder schreiben.",
    label: "Nummer",
  },
  address: {
    title: "Lieferadresse",
    message: "Wir kopieren sie für dich, wenn du ein Geschenk schickst.",
    street: "Straße und Hausnummer",
    postcode: "Postleitzahl",
    city: "Ort",
    country: "Land",
  },
};
