import type { Partner } from "../partner";

export const ERLEBNISKISTE: Partner = {
  name: "Erlebniskiste",
  feedFormat: "google-xml",
  defaultCategory: "experiences",
  brandColor: "#B3441E",
  departments: [
    {
      name: "Hiking",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["hiking"],
      listings: [
        {
          title: "Guided sunrise hike",
          description: "Set off by torchlight in a small group and have breakfast on the summit.",
          priceCents: 4900,
          emoji: "sunrise-over-mountains",
        },
        {
          title: "Alpaca walk for two",
          description: "Two hours through meadows and woods, at the alpacas' pace.",
          priceCents: 4500,
          emoji: "llama",
        },
        {
          title: "Mushroom foraging day",
          description: "A forester shows what to pick and what to leave. Basket provided.",
          priceCents: 3900,
          emoji: "brown-mushroom",
        },
      ],
    },
    {
      name: "Bookworm evenings",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["reading"],
      listings: [
        {
          title: "After hours at the bookshop",
          description: "Locked in with a friend until midnight, with tea, a sofa and every shelf.",
          priceCents: 3200,
          emoji: "open-book",
        },
      ],
    },
    {
      name: "Travel",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["travel"],
      listings: [
        {
          title: "Two nights in a castle",
          description: "A tower room for two, with breakfast in the knights' hall.",
          priceCents: 28900,
          emoji: "castle",
        },
        {
          title: "Panorama train across the Alps",
          description: "First-class window seats for two, over 190 bridges.",
          priceCents: 21900,
          emoji: "mountain-railway",
        },
        {
          title: "Northern lights weekend",
          description: "Three nights for two in a glass-roofed cabin in Lapland.",
          priceCents: 94900,
          emoji: "milky-way",
        },
      ],
    },
    {
      name: "Cooking",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["cooking"],
      listings: [
        {
          title: "Sushi class",
          description: "Roll maki and shape nigiri for three hours, then eat the results.",
          priceCents: 8900,
          emoji: "sushi",
        },
      ],
    },
    {
      name: "Baking",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["baking"],
      listings: [
        {
          title: "Croissant workshop",
          description: "A morning in a real bakehouse, and a dozen to take home.",
          priceCents: 7900,
          emoji: "croissant",
        },
      ],
    },
    {
      name: "Coffee",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["coffee"],
      listings: [
        {
          title: "Barista course",
          description: "From grinding the beans to pouring a passable heart.",
          priceCents: 6900,
          emoji: "hot-beverage",
        },
      ],
    },
    {
      name: "Wine",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["wine"],
      ageRange: [18, 120],
      listings: [
        {
          title: "Vineyard tour with wine tasting",
          description: "Six wines, poured where they grew. For ages 18 and up.",
          priceCents: 5400,
          emoji: "grapes",
        },
      ],
    },
    {
      name: "Beer",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["beer_spirits"],
      ageRange: [18, 120],
      listings: [
        {
          title: "Brew your own beer",
          description: "A day at the kettle with a master brewer. For ages 18 and up.",
          priceCents: 9900,
          emoji: "clinking-beer-mugs",
          backgroundColor: "#DDEBDF",
        },
      ],
    },
    {
      name: "Wellness",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["wellness"],
      listings: [
        {
          title: "Thermal spa day for two",
          description: "Warm pools, five saunas and nowhere else to be.",
          priceCents: 8400,
          emoji: "person-in-steamy-room",
        },
        {
          title: "Hot stone massage",
          description: "Seventy-five quiet minutes at one of 120 studios.",
          priceCents: 7200,
          emoji: "person-getting-massage",
        },
      ],
    },
    {
      name: "Music",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["music"],
      listings: [
        {
          title: "Jazz club evening for two",
          description: "A table near the stage, on a night of their choice.",
          priceCents: 5800,
          emoji: "saxophone",
        },
        {
          title: "String quartet concert",
          description: "An hour of Vivaldi in an old church, lit by a thousand flames.",
          priceCents: 4200,
          emoji: "violin",
        },
      ],
    },
    {
      name: "Cinema",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["movies"],
      listings: [
        {
          title: "Cinema night for two",
          description: "Two tickets for any film, with a large popcorn to share.",
          priceCents: 3500,
          emoji: "popcorn",
        },
      ],
    },
    {
      name: "Kayak and sailing",
      taxonomyId: 499969,
      category: "experiences",
      interests: ["water_sports"],
      listings: [
        {
          title: "Sailing taster day",
          description: "Take the helm on the lake, with a skipper at your side.",
          priceCents: 12900,
          emoji: "sailboat",
        },
      ],
    },
    {
      name: "Adventure",
      taxonomyId: 499969,
      category: "experiences",
      interests: [],
      ageRange: [16, 120],
      listings: [
        {
          title: "Tandem paragliding flight",
          description: "Twenty minutes above the valley, photos included. For ages 16 and up.",
          priceCents: 14900,
          emoji: "parachute",
        },
      ],
    },
    {
      name: "Family days",
      taxonomyId: 499969,
      category: "experiences",
      interests: [],
      ageRange: [6, 120],
      listings: [
        {
          title: "Feed the penguins",
          description: "Join the keeper behind the scenes at the zoo. For ages 6 and up.",
          priceCents: 5500,
          emoji: "penguin",
        },
      ],
    },
  ],
};
