import { buildDemoRecords } from "@dev/demo/demo-records";
import {
  MAX_ADDRESS_LENGTHS,
  MAX_GIFT_TITLE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OCCASION_TITLE_LENGTH,
  MAX_PHONE_LENGTH,
} from "@/logic/limits";
import type { Address, Records } from "@/logic/records";

const MAX_PARTNER_LENGTH = 80;
const MAX_GIFT_PRICE_CENTS = 99_999_999;

const FIRST_NAMES = ["Maximiliane", "Bartholomäus", "Friederike", "Konstantin", "Wilhelmine"];
const SECOND_NAMES = ["Alexis", "Dominique", "Maria", "Renée"];
const SURNAME = "von Hohenberg-Schwarzenfels zu Niederbreitenbach-Oberschleißheim";
const OCCASION_TITLE =
  "Fünfundzwanzigjähriges Dienstjubiläum bei der Wasserschutzpolizei Friedrichshafen";
const NOTE =
  "Wünscht sich höhenverstellbare Teleskopwanderstöcke und eine Kaffeemaschinenentkalkung, aber keinesfalls Weihnachtsbaumschmuck. Nahrungsmittelunverträglichkeiten beachten!";
const GIFT_TITLE =
  "Hochgebirgswanderrucksack mit Trinkblasenhalterung, Regenschutzhülle und höhenverstellbarem Rückenbelüftungssystem";
const PARTNER =
  "Schwarzwälder Bergsportausrüstung und Geschenkartikelversand Hinterzarten GmbH & Co. KG";

const ADDRESS: Address = {
  street: fillText(
    "Bischöflich-Geistlicher-Rat-Josef-Zinnbauer-Straße 128a, Hinterhaus, Dachgeschosswohnung links,",
    MAX_ADDRESS_LENGTHS.street,
  ),
  postcode: fillText("D-85635 Postfach 1204", MAX_ADDRESS_LENGTHS.postcode),
  city: fillText(
    "Höhenkirchen-Siegertsbrunn, Ortsteil Schmedeswurtherwesterdeich",
    MAX_ADDRESS_LENGTHS.city,
  ),
  country: fillText(
    "Vereinigtes Königreich Großbritannien und Nordirland",
    MAX_ADDRESS_LENGTHS.country,
  ),
};

/** Repeats or cuts `text` to exactly `length` characters, of which the last is not a space. */
function fillText(text: string, length: number): string {
  return "".padEnd(length, `${text} `).replace(/ $/, "e");
}

function buildName(index: number): string {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const secondName = SECOND_NAMES[index % SECOND_NAMES.length];
  return fillText(`${firstName}-${secondName} ${SURNAME}`, MAX_NAME_LENGTH);
}

/** Returns the demo records, with their ids and dates, and each text at its maximum length. */
export function buildLongestRecords(today: string): Records {
  const records = buildDemoRecords(today);
  return {
    ...records,
    settings: {
      ...records.settings,
      display_name: fillText(`Annemarie-Charlotte ${SURNAME}`, MAX_NAME_LENGTH),
    },
    contacts: records.contacts.map((contact, index) => ({
      ...contact,
      name: buildName(index),
      address: contact.address && ADDRESS,
      phone: contact.phone && fillText(`${contact.phone} / 0171 3920099 /`, MAX_PHONE_LENGTH),
    })),
    occasions: records.occasions.map((occasion) => ({
      ...occasion,
      title:
        occasion.kind === "birthday" ? "" : fillText(OCCASION_TITLE, MAX_OCCASION_TITLE_LENGTH),
    })),
    notes: records.notes.map((note) => ({ ...note, body: fillText(NOTE, MAX_NOTE_LENGTH) })),
    gifts: records.gifts.map((gift) => ({
      ...gift,
      title: fillText(GIFT_TITLE, MAX_GIFT_TITLE_LENGTH),
      partner: fillText(PARTNER, MAX_PARTNER_LENGTH),
      price_cents: MAX_GIFT_PRICE_CENTS,
    })),
  };
}
