import type { AddressBookEntry } from "@/logic/address-book-entry";
import type { Address } from "@/logic/records";

export function buildAddressBookEntry(fields: Partial<AddressBookEntry> = {}): AddressBookEntry {
  const name = fields.name ?? "Karl Brandt";
  return {
    id: `entry:${name}`,
    name,
    birthday: null,
    anniversary: null,
    phones: [],
    address: null,
    hasUnreadableDate: false,
    ...fields,
  };
}

const BIRTHDAYS: [name: string, year: number | null, month: number, day: number][] = [
  ["Agnes Lindner", 1950, 1, 5],
  ["Alexander Roth", 1987, 6, 21],
  ["Amelie Krüger", 1976, 11, 3],
  ["Andreas Pohl", 1992, 4, 4],
  ["Aylin Demir", null, 9, 19],
  ["Barbara Seidel", 1941, 2, 17],
  ["Benedikt Haas", 1981, 7, 2],
  ["Birgit Lorenz", 1942, 12, 14],
  ["Carla Moretti", 1988, 5, 3],
  ["Christoph Engel", 1982, 10, 3],
  ["Clara Winkler", 1992, 3, 14],
  ["Daniel Okafor", 1976, 8, 27],
  ["David Rosenthal", 1993, 1, 4],
  ["Dimitra Pappas", null, 6, 21],
  ["Elif Kaya", 1995, 11, 19],
  ["Emil Sandberg", 2008, 4, 19],
  ["Emma Thiele", 2017, 9, 13],
  ["Fabian Groß", 1976, 2, 8],
  ["Fatima Haddad", 1976, 7, 18],
  ["Felix Baumann", 1979, 12, 10],
  ["Finn Petersen", 2014, 5, 5],
  ["Franziska Ott", 1992, 10, 4],
  ["Frieda Albrecht", null, 3, 10],
  ["Georg Hartung", 1957, 8, 27],
  ["Greta Sommer", 1996, 1, 6],
  ["Hannah Vogt", 1978, 6, 19],
  ["Hans-Peter Kuhn", 1958, 11, 21],
  ["Helene Böhm", 1981, 4, 12],
  ["Henrik Dahl", 1978, 9, 18],
  ["Ida Martens", 2019, 2, 3],
  ["Ingrid Sauer", 1958, 7, 2],
  ["Isabel Ferreira", null, 12, 7],
  ["Jakob Stein", 1990, 5, 22],
  ["Jana Novák", 1992, 10, 14],
  ["Johanna Frey", 1999, 3, 11],
  ["Julian Beck", 1989, 8, 19],
  ["Jürgen Weiß", 1954, 1, 12],
  ["Katarzyna Zielińska", 1984, 6, 8],
  ["Kerstin Arndt", 2000, 11, 6],
  ["Lars Jansen", 1997, 4, 25],
  ["Laura Pfeiffer", null, 9, 3],
  ["Leon Ziegler", 1993, 2, 10],
  ["Linh Nguyen", 1991, 7, 16],
  ["Lotte Busch", 2022, 12, 11],
  ["Luca Romano", 1998, 5, 15],
  ["Magdalena Graf", 1984, 10, 20],
  ["Malte Hinrichs", 1977, 3, 4],
  ["Marlene Kraus", 1991, 8, 14],
  ["Mats Eriksen", 2010, 1, 25],
  ["Mehmet Aydın", null, 6, 5],
  ["Mia Schubert", 2022, 11, 16],
  ["Miriam Adler", 1988, 4, 2],
  ["Moritz Lang", 1996, 9, 3],
  ["Nadia Benali", 1999, 2, 18],
  ["Nele Voigt", 1993, 7, 26],
  ["Niklas Horn", 1985, 12, 11],
  ["Nora Fuchs", 1997, 5, 12],
  ["Olga Petrenko", 1994, 10, 16],
  ["Oskar Reuter", null, 3, 26],
  ["Paula Dietrich", 1989, 8, 3],
  ["Priya Raman", 1977, 1, 9],
  ["Rainer Möller", 1955, 6, 23],
  ["Renate Jäger", 1961, 11, 3],
  ["Rosa Jiménez", 1976, 4, 24],
  ["Samuel Mensah", 1997, 9, 10],
  ["Siobhán O’Neill", 1995, 2, 19],
  ["Sophie Marchand", 1996, 7, 27],
  ["Theo Wendt", null, 12, 10],
  ["Ulrike von Hagen", 1962, 5, 13],
  ["Valentin Kern", 1996, 10, 12],
  ["Wiebke Claasen", 1975, 3, 15],
  ["Yuki Tanaka", 1986, 8, 6],
];

const ADDRESSES: Address[] = [
  { street: "Lindenweg 4", postcode: "79102", city: "Freiburg", country: "Deutschland" },
  { street: "Am Mühlbach 17", postcode: "04109", city: "Leipzig", country: "Deutschland" },
  { street: "Birkenallee 52", postcode: "22303", city: "Hamburg", country: "" },
  { street: "Gartengasse 9/3", postcode: "1050", city: "Wien", country: "Österreich" },
];

// The phone numbers are in ranges that Germany reserves for fiction.
const REGULAR_ENTRIES = BIRTHDAYS.map(([name, year, month, day], index) =>
  buildAddressBookEntry({
    name,
    birthday: { year, month, day },
    phones: index % 4 === 3 ? [] : [`+49 171 39200${index + 10}`],
    address: ADDRESSES[index % 15] ?? null,
  }),
);

const IRREGULAR_ENTRIES: Partial<AddressBookEntry>[] = [
  {
    name: "Karl Brandt",
    birthday: { year: 1958, month: 9, day: 3 },
    anniversary: { year: 1984, month: 6, day: 16 },
    phones: ["+49 (0) 30 / 23125-101"],
  },
  { name: "Özlem Yılmaz", birthday: { year: 1992, month: 2, day: 29 } },
  { name: "Zoë Müller", birthday: { year: null, month: 2, day: 29 } },
  {
    name: "🌻 Tante Gisela",
    birthday: { year: 1949, month: 7, day: 31 },
    address: {
      street: "Seniorenhaus am Park\nParkstraße 2",
      postcode: "34117",
      city: "Kassel",
      country: "",
    },
  },
  { name: "  otto   lehmann ", birthday: { year: 1971, month: 12, day: 31 } },
  {
    name: "Prof. Dr. Maximiliane Freifrau von Hohenfels-Lichtenau (Chor, Elternbeirat und Lesekreis)",
    birthday: { year: 1966, month: 1, day: 1 },
  },
  {
    name: "Wagner, Tobias",
    birthday: { year: 1985, month: 10, day: 30 },
    anniversary: { year: null, month: 8, day: 8 },
    phones: ["\u202a+49 171 3920090\u202c"],
  },
  { name: "Sabine Keller", birthday: { year: 1969, month: 3, day: 30 }, hasUnreadableDate: true },
  { name: "Brandt Karl", phones: ["030 23125101"] },
  { name: "Bernd Hoffmann", phones: ["0171 3920091"], hasUnreadableDate: true },
  { name: "Petra Simon", birthday: { year: 1977, month: 4, day: 31 } },
  { name: "Eva & Martin Scholz", anniversary: { year: 2002, month: 5, day: 18 } },
  { id: "entry:thomas-1", name: "Thomas Schmidt", phones: ["0171 3920092"] },
  { id: "entry:thomas-2", name: "Thomas Schmidt", phones: ["0171 3920093"] },
  { name: "Zahnarztpraxis Dr. Falk", phones: ["030 23125-200"] },
  { name: "Hausverwaltung", phones: ["030 23125-300"] },
  { name: "Chris Bouldern", phones: ["0171/3920094"] },
  { name: "Pizzeria Da Nino", phones: ["(030) 23125 400"] },
  { name: "", phones: ["0171 3920095"] },
];

/** 90 named entries, 80 of them with a valid birthday, and one without a name. */
export const DEMO_ADDRESS_BOOK_ENTRIES: readonly AddressBookEntry[] = [
  ...REGULAR_ENTRIES,
  ...IRREGULAR_ENTRIES.map(buildAddressBookEntry),
];
