import type { Partner } from "../partner";

export const MOOS_UND_MOHN: Partner = {
  name: "Moos & Mohn",
  feedFormat: "awin-csv",
  defaultCategory: "home_garden",
  brandColor: "#4A6628",
  departments: [
    {
      name: "Gardening",
      category: "home_garden",
      interests: ["gardening"],
      listings: [
        {
          title: "Monstera in a clay pot",
          description: "Sixty centimetres tall and forgiving of a missed watering.",
          priceCents: 3600,
          emoji: "potted-plant",
        },
        {
          title: "Windowsill herb kit",
          description: "Basil, parsley and chives, with pots and soil.",
          priceCents: 1990,
          emoji: "seedling",
        },
        {
          title: "Fifty tulip bulbs",
          description: "Early and late varieties for eight weeks of colour.",
          priceCents: 2300,
          emoji: "tulip",
        },
        {
          title: "Giant sunflower seeds",
          description: "Three metres by August, with luck and a sunny wall.",
          priceCents: 590,
          emoji: "sunflower",
        },
        {
          title: "Young lemon tree",
          description: "Arrives with its first fruit already on the branch.",
          priceCents: 6400,
          emoji: "lemon",
        },
        {
          title: "Wild bee hotel",
          description: "Smooth nesting holes under a zinc roof.",
          priceCents: 2900,
          emoji: "honeybee",
        },
        {
          title: "Three small cacti",
          description: "In glazed pots, for people who forget to water.",
          priceCents: 1750,
          emoji: "cactus",
        },
      ],
    },
    {
      name: "Decor",
      category: "home_garden",
      interests: ["interior_design"],
      listings: [
        {
          title: "Fig and cedar candle",
          description: "Fifty hours of late summer, poured by hand.",
          priceCents: 2400,
          emoji: "candle",
        },
        {
          title: "Dried flower bouquet",
          description: "Meadow flowers that last all year.",
          priceCents: 3800,
          emoji: "bouquet",
        },
        {
          title: "Framed landscape print",
          description: "A signed linocut in an oak frame, 40 by 50 cm.",
          priceCents: 9500,
          emoji: "framed-picture",
        },
        {
          title: "Brass wall mirror",
          description: "A slim oval that brightens a narrow hall.",
          priceCents: 14500,
          emoji: "mirror",
        },
        {
          title: "Glass wind chime",
          description: "Mouth-blown, with a light and clear note.",
          priceCents: 2100,
          emoji: "wind-chime",
          backgroundColor: "#F7DCE2",
        },
        {
          title: "Half-hour sandglass",
          description: "For a break that has a visible end.",
          priceCents: 1800,
          emoji: "hourglass-done",
        },
      ],
    },
    {
      name: "Toolbox",
      category: "home_garden",
      interests: ["diy"],
      listings: [
        {
          title: "Steel toolbox, 64 pieces",
          description: "Everything a first flat needs, in a box that lasts.",
          priceCents: 9900,
          emoji: "toolbox",
        },
        {
          title: "Precision screwdriver set",
          description: "Forty-eight magnetic bits for the smallest repairs.",
          priceCents: 3290,
          emoji: "screwdriver",
        },
        {
          title: "Japanese pull saw",
          description: "Fine, straight cuts with very little effort.",
          priceCents: 4100,
          emoji: "carpentry-saw",
        },
      ],
    },
    {
      name: "Dog and cat",
      category: "home_garden",
      interests: ["pets"],
      listings: [
        {
          title: "Felted cat cave",
          description: "Warm merino wool, shaped by hand.",
          priceCents: 5600,
          emoji: "cat",
        },
        {
          title: "Dog treat box",
          description: "Six kinds of oven-baked biscuits, without grain.",
          priceCents: 1690,
          emoji: "bone",
          backgroundColor: "#F6E4D1",
        },
        {
          title: "Paw print casting kit",
          description: "Soft clay and a frame, for a keepsake in ten minutes.",
          priceCents: 2200,
          emoji: "paw-prints",
        },
        {
          title: "Washable dog bed",
          description: "Memory foam with a raised edge for the chin.",
          priceCents: 8800,
          emoji: "dog",
        },
      ],
    },
  ],
};
