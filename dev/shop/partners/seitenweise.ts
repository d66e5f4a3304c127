import type { Partner } from "../partner";

export const SEITENWEISE: Partner = {
  name: "Seitenweise",
  feedFormat: "google-tsv",
  defaultCategory: "books",
  brandColor: "#7A3B2E",
  departments: [
    {
      name: "Fiction",
      taxonomyId: 784,
      category: "books",
      interests: ["reading"],
      listings: [
        {
          title: "Three Nordic crime novels",
          description: "Dark winters, small harbours and an inspector who trusts no one.",
          priceCents: 3600,
          emoji: "books",
        },
        {
          title: "The Lighthouse Year",
          description: "A warm, funny novel about two sisters who inherit an island.",
          priceCents: 2400,
          emoji: "blue-book",
        },
        {
          title: "A Poem for Every Evening",
          description: "366 poems, bound in linen with two ribbons.",
          priceCents: 2800,
          emoji: "closed-book",
        },
        {
          title: "Beyond the Ninth Moon",
          description: "The complete science fiction trilogy in one volume.",
          priceCents: 1990,
          emoji: "ringed-planet",
        },
        {
          title: "A year of surprise novels",
          description: "Our booksellers choose and wrap one new novel every month.",
          priceCents: 18900,
          emoji: "wrapped-gift",
        },
      ],
    },
    {
      name: "Nature and history",
      taxonomyId: 784,
      category: "books",
      interests: ["reading"],
      listings: [
        {
          title: "The Secret Life of Owls",
          description: "A naturalist's ten years of nights in the forest, with 80 drawings.",
          priceCents: 2600,
          emoji: "owl",
        },
        {
          title: "Rome in Fifty Objects",
          description: "A thousand years told through coins, sandals and shopping lists.",
          priceCents: 3200,
          emoji: "amphora",
        },
      ],
    },
    {
      name: "Hiking guides",
      taxonomyId: 784,
      category: "books",
      interests: ["hiking", "reading"],
      listings: [
        {
          title: "Hut to Hut: 40 Alpine Trails",
          description: "Routes of two to seven days, with maps and the best dumplings on the way.",
          priceCents: 2990,
          emoji: "snow-capped-mountain",
        },
      ],
    },
    {
      name: "Travel writing",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "travel"],
      listings: [
        {
          title: "Europe by Night Train",
          description: "25 journeys that begin at dusk and end with breakfast somewhere new.",
          priceCents: 2700,
          emoji: "locomotive",
        },
      ],
    },
    {
      name: "Cooking",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "cooking"],
      listings: [
        {
          title: "Pasta All Year",
          description: "Ninety seasonal recipes, most of them ready before the water boils.",
          priceCents: 3400,
          emoji: "spaghetti",
        },
      ],
    },
    {
      name: "Baking",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "baking"],
      listings: [
        {
          title: "Slow Bread",
          description:
            "Sourdough explained patiently, from the first starter to a proper baguette.",
          priceCents: 1800,
          emoji: "baguette-bread",
        },
      ],
    },
    {
      name: "Gardening",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "gardening"],
      listings: [
        {
          title: "The Balcony Harvest",
          description: "How to grow tomatoes, herbs and berries on four square metres.",
          priceCents: 1690,
          emoji: "tomato",
        },
      ],
    },
    {
      name: "Photography",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "photography"],
      listings: [
        {
          title: "Cities After Dark",
          description: "Two hundred large-format night views, from Lisbon to Seoul.",
          priceCents: 6800,
          emoji: "night-with-stars",
        },
      ],
    },
    {
      name: "Football",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "football"],
      listings: [
        {
          title: "Ninety Minutes",
          description: "The fifty matches that changed the game, each with a hand-drawn diagram.",
          priceCents: 1900,
          emoji: "stadium",
        },
      ],
    },
    {
      name: "Cinema",
      taxonomyId: 784,
      category: "books",
      interests: ["reading", "movies"],
      listings: [
        {
          title: "A Century of Film Posters",
          description: "Six hundred posters and the stories of the people who painted them.",
          priceCents: 5900,
          emoji: "film-frames",
        },
      ],
    },
    {
      name: "First books",
      taxonomyId: 784,
      category: "books",
      interests: ["reading"],
      ageRange: [1, 3],
      listings: [
        {
          title: "Good Night, Little Hedgehog",
          description: "Thick pages and felt flaps for bedtime. For ages 1 to 3.",
          priceCents: 990,
          emoji: "hedgehog",
        },
      ],
    },
    {
      name: "Picture books",
      taxonomyId: 784,
      category: "books",
      interests: ["reading"],
      ageRange: [4, 8],
      listings: [
        {
          title: "The Dragon Who Was Afraid of Toast",
          description: "A read-aloud story about being a little bit brave. For ages 4 to 8.",
          priceCents: 1500,
          emoji: "dragon",
        },
        {
          title: "The Big Dinosaur Atlas",
          description: "Fold-out maps show who stomped where. For ages 4 to 8.",
          priceCents: 2200,
          emoji: "sauropod",
        },
      ],
    },
    {
      name: "Young readers",
      taxonomyId: 784,
      category: "books",
      interests: ["reading"],
      ageRange: [8, 12],
      listings: [
        {
          title: "The Midnight Detectives",
          description: "Four friends and five cases in a slipcase. For ages 8 to 12.",
          priceCents: 3200,
          emoji: "magnifying-glass-tilted-left",
        },
        {
          title: "The School for Second-Best Wizards",
          description: "Every spell goes slightly wrong, and that saves the day. For ages 8 to 12.",
          priceCents: 1400,
          emoji: "magic-wand",
        },
      ],
    },
  ],
};
