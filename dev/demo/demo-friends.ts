import type { DemoPerson } from "./demo-person";

// The phone numbers are from a range that Germany reserves for fiction.
export const DEMO_FRIENDS: readonly DemoPerson[] = [
  {
    contact: {
      name: "Anna Berger",
      relation: "friend",
      interests: ["hiking", "reading"],
      phone: "+49 171 3920021",
      address: { street: "Lindenweg 4", postcode: "79098", city: "Freiburg", country: "Germany" },
    },
    birthday: { inDays: 22, yearCount: 36 },
    calls: { frequencyDays: 14, daysAgo: 4 },
    notes: [
      { body: "Would love a good head torch", daysAgo: 37 },
      { body: "Reads Nordic crime novels", daysAgo: 108 },
    ],
    gifts: [
      { title: "Merino trail socks, two pairs", status: "given" },
      { title: "Three Nordic crime novels", status: "idea" },
    ],
  },
  {
    contact: { name: "Aylin Demir", relation: "colleague", interests: ["coffee", "photography"] },
    birthday: { inDays: 136 },
    notes: [{ body: "Allergic to nuts, so no pralines", daysAgo: 90 }],
  },
  {
    contact: {
      name: "Jakob Roth",
      relation: "friend",
      interests: ["video_games", "movies"],
      phone: "+49 171 3920022",
    },
    birthday: { inDays: 211, yearCount: 34 },
  },
  {
    contact: {
      name: "Jonas Weber",
      relation: "friend",
      interests: ["cooking", "wine"],
      phone: "+49 171 3920023",
      address: {
        street: "Eppendorfer Weg 112",
        postcode: "20259",
        city: "Hamburg",
        country: "Germany",
      },
    },
    calls: { frequencyDays: 30, daysAgo: 29 },
    occasions: [{ kind: "anniversary", date: { inDays: 110, yearCount: 10 } }],
    notes: [{ body: "Ask how the first month in the new job went", daysAgo: 29 }],
  },
  {
    contact: {
      name: "Özlem Kaya",
      relation: "friend",
      interests: ["running", "fitness"],
      phone: "+49 171 3920024",
      address: { street: "Körnerstraße 17", postcode: "50823", city: "Köln", country: "Germany" },
    },
    birthday: { inDays: 49, yearCount: 40 },
    calls: { frequencyDays: 90, daysAgo: 31 },
    occasions: [
      {
        kind: "other",
        title: "First marathon",
        date: { inDays: 160, yearCount: 0 },
        repeats_yearly: false,
        lead_days: 0,
      },
    ],
    notes: [{ body: "Trains before sunrise and keeps her medals in a shoebox", daysAgo: 31 }],
  },
  {
    contact: {
      name: "Sophie Müller",
      relation: "friend",
      interests: ["fashion", "arts_crafts"],
      address: { street: "Neubaugasse 36", postcode: "1070", city: "Wien", country: "Austria" },
    },
    birthday: { inDays: 101, yearCount: 35 },
    gifts: [{ title: "Watercolour box, 24 colours", status: "given" }],
  },
  {
    contact: { name: "Zoë Laurent", relation: "friend", interests: ["water_sports", "travel"] },
    birthday: { inDays: 260, yearCount: 33 },
    calls: { frequencyDays: 90, daysAgo: 18 },
    notes: [{ body: "Moving to Marseille. Ask for the new address", daysAgo: 18 }],
  },
  {
    contact: {
      name: "Matteo Ricci",
      relation: "colleague",
      interests: ["football", "beer_spirits"],
    },
    birthday: { inDays: 151, yearCount: 45 },
  },
  {
    contact: { name: "Priya Nair", relation: "colleague", interests: ["tea", "board_games"] },
    birthday: { inDays: 331 },
  },
  {
    contact: {
      name: "Nils Hoffmann",
      relation: "friend",
      interests: ["camping", "winter_sports"],
      reminders_paused: true,
    },
    birthday: { inDays: 17, yearCount: 38 },
    notes: [{ body: "Sailing around the world for a year, mostly without a signal", daysAgo: 120 }],
  },
  {
    contact: { name: "Ursula Brandt", relation: "other", interests: ["pets", "sweets"] },
    birthday: { inDays: 350, yearCount: 73 },
    notes: [{ body: "Next door. Waters our plants, and her cat is called Minka", daysAgo: 200 }],
  },
];
