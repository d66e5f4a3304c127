import type { Partner } from "../partner";

export const SAMTSTUNDE: Partner = {
  name: "Samtstunde",
  feedFormat: "google-tsv",
  defaultCategory: "beauty",
  brandColor: "#8B3A6B",
  departments: [
    {
      name: "Bath and body",
      taxonomyId: 473,
      category: "beauty",
      interests: ["wellness"],
      listings: [
        {
          title: "Four olive oil soaps",
          description: "Lavender, rose, citrus and one without scent.",
          priceCents: 1600,
          emoji: "soap",
        },
        {
          title: "Mineral bath salts",
          description: "Three jars for three kinds of long day.",
          priceCents: 2290,
          emoji: "bathtub",
        },
        {
          title: "Almond body lotion",
          description: "Rich, quickly absorbed and in a refillable bottle.",
          priceCents: 1950,
          emoji: "lotion-bottle",
        },
        {
          title: "Wild rose face oil",
          description: "Cold-pressed. Three drops are enough.",
          priceCents: 4300,
          emoji: "rose",
        },
        {
          title: "Fizzing bath bombs",
          description: "Six colours, with cocoa butter and no glitter.",
          priceCents: 1290,
          emoji: "bubbles",
          backgroundColor: "#D5EEEC",
        },
        {
          title: "Coconut hair mask",
          description: "Ten minutes once a week for dry ends.",
          priceCents: 1450,
          emoji: "coconut",
        },
        {
          title: "Orange blossom eau de parfum",
          description: "Neroli and a little musk, blended in Grasse.",
          priceCents: 9200,
          emoji: "tangerine",
        },
      ],
    },
    {
      name: "Make-up",
      taxonomyId: 473,
      category: "beauty",
      interests: ["wellness"],
      listings: [
        {
          title: "Refillable lipstick",
          description: "A red that suits nearly everyone, in a brass case.",
          priceCents: 3100,
          emoji: "lipstick",
        },
        {
          title: "Plant-based nail polish trio",
          description: "Three quiet shades that last a week.",
          priceCents: 2700,
          emoji: "nail-polish",
        },
      ],
    },
    {
      name: "Grooming",
      taxonomyId: 2915,
      category: "beauty",
      interests: [],
      listings: [
        {
          title: "Safety razor set",
          description: "A chrome razor, a brush and sandalwood shaving cream.",
          priceCents: 6700,
          emoji: "razor",
        },
        {
          title: "Beard care kit",
          description: "Oil, balm and a pearwood comb.",
          priceCents: 3500,
          emoji: "barber-pole",
        },
      ],
    },
    {
      name: "Accessories",
      taxonomyId: 166,
      category: "fashion_jewelry",
      interests: ["fashion"],
      listings: [
        {
          title: "Cashmere scarf",
          description: "Two metres long, and soft enough to wear indoors.",
          priceCents: 9800,
          emoji: "scarf",
        },
        {
          title: "Leather handbag",
          description: "Vegetable-tanned, with a strap that adjusts or comes off.",
          priceCents: 22900,
          emoji: "handbag",
        },
        {
          title: "Polarised sunglasses",
          description: "A classic frame in plant-based acetate.",
          priceCents: 7900,
          emoji: "sunglasses",
        },
        {
          title: "Clasp purse",
          description: "Soft nappa that closes with a satisfying click.",
          priceCents: 3900,
          emoji: "purse",
        },
        {
          title: "Woven silk tie",
          description: "A fine texture that knots well.",
          priceCents: 5200,
          emoji: "necktie",
        },
        {
          title: "Storm-proof umbrella",
          description: "Sixteen ribs and a chestnut handle.",
          priceCents: 4600,
          emoji: "umbrella",
        },
      ],
    },
    {
      name: "Clothing",
      taxonomyId: 166,
      category: "fashion_jewelry",
      interests: ["fashion"],
      listings: [
        {
          title: "Printed kimono robe",
          description: "Light cotton for slow Sunday mornings.",
          priceCents: 8500,
          emoji: "kimono",
        },
        {
          title: "A week of bright socks",
          description: "Seven pairs, none of them grey.",
          priceCents: 3300,
          emoji: "socks",
        },
        {
          title: "Lined lambswool gloves",
          description: "Warm, slim and able to work a phone.",
          priceCents: 2800,
          emoji: "gloves",
        },
      ],
    },
  ],
};
