import type { DemoPerson } from "./demo-person";

// The phone numbers are from a range that Germany reserves for fiction.
export const DEMO_FAMILY: readonly DemoPerson[] = [
  {
    contact: {
      name: "Lena Vogel",
      relation: "sibling",
      interests: ["yoga", "travel", "tea"],
      phone: "+49 171 3920011",
      address: { street: "Weserstraße 58", postcode: "12045", city: "Berlin", country: "Germany" },
    },
    birthday: { inDays: 5, yearCount: 30 },
    notes: [
      { body: "Wants a yoga mat, cork if possible", daysAgo: 12 },
      { body: "Saving up for three weeks in Japan", daysAgo: 75 },
    ],
    gifts: [{ title: "Enamelled teapot", status: "given" }],
  },
  {
    contact: {
      name: "Oma Hilde",
      relation: "grandparent",
      interests: ["gardening", "baking"],
      phone: "+49 171 3920012",
      address: {
        street: "Am Kirchberg 3",
        postcode: "79822",
        city: "Titisee-Neustadt",
        country: "Germany",
      },
    },
    calls: { frequencyDays: 7, daysAgo: 9 },
    occasions: [{ kind: "name_day", date: { month: 9, day: 17 }, lead_days: 7 }],
    notes: [{ body: "Best reached after her nap, from three o'clock", daysAgo: 44 }],
  },
  {
    contact: {
      name: "Luis Vogel",
      relation: "child",
      interests: ["football", "board_games", "technology"],
    },
    birthday: { year: 2016, month: 2, day: 29 },
    notes: [{ body: "Asks about the rings of Saturn every evening", daysAgo: 20 }],
    gifts: [
      { title: "Programmable robot", status: "given" },
      { title: "Water rocket", status: "idea" },
    ],
  },
  {
    contact: {
      name: "Tom Vogel",
      relation: "partner",
      interests: ["cycling", "coffee", "music"],
      phone: "+49 171 3920013",
    },
    birthday: { inDays: 172, yearCount: 39 },
    occasions: [
      {
        kind: "anniversary",
        title: "Our wedding day",
        date: { inDays: 61, yearCount: 11 },
        lead_days: 21,
      },
    ],
    notes: [{ body: "The old coffee grinder is giving up", daysAgo: 6 }],
    gifts: [
      { title: "Jazz club evening for two", status: "given" },
      { title: "Hand grinder for espresso", status: "idea" },
    ],
  },
  {
    contact: {
      name: "Renate Vogel",
      relation: "parent",
      interests: ["gardening", "reading", "wellness"],
      phone: "+49 171 3920014",
      address: { street: "Seestraße 21", postcode: "78464", city: "Konstanz", country: "Germany" },
    },
    birthday: { inDays: 27, yearCount: 64 },
    calls: { frequencyDays: 14, daysAgo: 1 },
    notes: [{ body: "Has cleared a sunny corner on the terrace", daysAgo: 15 }],
    gifts: [
      { title: "Photo album of the Sylt holiday", status: "given" },
      { title: "Young lemon tree", status: "ordered" },
    ],
  },
  {
    contact: {
      name: "Werner Vogel",
      relation: "parent",
      interests: ["diy", "barbecue", "wine"],
      phone: "+49 171 3920015",
      address: { street: "Seestraße 21", postcode: "78464", city: "Konstanz", country: "Germany" },
    },
    birthday: { inDays: 194, yearCount: 67 },
    occasions: [
      {
        kind: "other",
        title: "Retirement party",
        date: { inDays: 71, yearCount: 0 },
        repeats_yearly: false,
      },
    ],
    notes: [{ body: "Plans to build a garden bench. No more ties!", daysAgo: 58 }],
  },
  {
    contact: { name: "Paula Vogel", relation: "child", interests: ["arts_crafts", "pets"] },
    birthday: { inDays: 88, yearCount: 6 },
    notes: [{ body: "Everything has to be a unicorn at the moment", daysAgo: 3 }],
  },
  {
    contact: {
      name: "Opa Karl",
      relation: "grandparent",
      interests: ["board_games", "music"],
      phone: "+49 171 3920016",
    },
    birthday: { inDays: 233, yearCount: 90 },
    calls: { frequencyDays: 30, daysAgo: 6 },
    gifts: [{ title: "Retro kitchen radio", status: "given" }],
  },
  {
    contact: { name: "Tante Gisela", relation: "other", interests: ["sweets", "interior_design"] },
    birthday: { inDays: 281 },
  },
];
