import type { Partner } from "../partner";

export const WIRBELWIND: Partner = {
  name: "Wirbelwind",
  feedFormat: "google-xml",
  defaultCategory: "sports_outdoors",
  brandColor: "#0F6A73",
  departments: [
    {
      name: "Cycling",
      taxonomyId: 1025,
      category: "sports_outdoors",
      interests: ["cycling"],
      listings: [
        {
          title: "Brass bicycle bell",
          description: "One clear note that rings for ten seconds.",
          priceCents: 1890,
          emoji: "bell",
        },
        {
          title: "Bike multi-tool",
          description: "Sixteen functions in a case the size of a matchbox.",
          priceCents: 2600,
          emoji: "wrench",
          backgroundColor: "#F7EDC9",
        },
        {
          title: "Merino cycling jersey",
          description: "Three back pockets and a reflective hem.",
          priceCents: 8900,
          emoji: "person-biking",
        },
        {
          title: "Folding city bike",
          description: "Seven gears, and small enough for the train in 15 seconds.",
          priceCents: 74900,
          emoji: "bicycle",
        },
      ],
    },
    {
      name: "Running",
      taxonomyId: 988,
      category: "sports_outdoors",
      interests: ["running"],
      listings: [
        {
          title: "Reflective running vest",
          description: "Seen from 200 metres, with a pocket for the phone.",
          priceCents: 2490,
          emoji: "safety-vest",
        },
        {
          title: "Seamless running top",
          description: "Featherlight, with nothing that rubs at kilometre thirty.",
          priceCents: 3600,
          emoji: "running-shirt",
        },
        {
          title: "Cushioned running shoes",
          description: "For easy miles. The size can be exchanged free of charge.",
          priceCents: 13500,
          emoji: "running-shoe",
        },
        {
          title: "Race medal hanger",
          description: "Brushed steel, with room for thirty finishes.",
          priceCents: 2900,
          emoji: "sports-medal",
        },
      ],
    },
    {
      name: "Hiking",
      taxonomyId: 988,
      category: "sports_outdoors",
      interests: ["hiking"],
      listings: [
        {
          title: "Trail first-aid kit",
          description: "Blister plasters, bandages and a tick card in a waterproof pouch.",
          priceCents: 2150,
          emoji: "adhesive-bandage",
        },
      ],
    },
    {
      name: "Fitness",
      taxonomyId: 990,
      category: "sports_outdoors",
      interests: ["fitness"],
      listings: [
        {
          title: "Adjustable barbell set",
          description: "Thirty kilos that fit under the bed.",
          priceCents: 14900,
          emoji: "person-lifting-weights",
        },
        {
          title: "Five resistance bands",
          description: "From gentle to stubborn, with a door anchor.",
          priceCents: 1990,
          emoji: "flexed-biceps",
        },
        {
          title: "Leather boxing gloves",
          description: "Twelve ounces, with firm wrist support.",
          priceCents: 5800,
          emoji: "boxing-glove",
        },
        {
          title: "Interval timer",
          description: "Large digits and a beep that carries.",
          priceCents: 1550,
          emoji: "stopwatch",
        },
      ],
    },
    {
      name: "Yoga",
      taxonomyId: 999,
      category: "sports_outdoors",
      interests: ["fitness", "yoga"],
      listings: [
        {
          title: "Cork yoga mat",
          description: "Natural rubber below, and cork that grips better when damp.",
          priceCents: 4990,
          emoji: "person-in-lotus-position",
        },
        {
          title: "Meditation cushion",
          description: "Filled with buckwheat, under a washable cover.",
          priceCents: 4200,
          emoji: "lotus",
        },
        {
          title: "Yoga blocks and strap",
          description: "Two cork blocks that bring the floor a little closer.",
          priceCents: 2500,
          emoji: "person-cartwheeling",
        },
      ],
    },
    {
      name: "Football",
      taxonomyId: 1111,
      category: "sports_outdoors",
      interests: ["football"],
      ageRange: [6, 120],
      listings: [
        {
          title: "Match football",
          description: "Hand-stitched and fairly traded. For ages 6 and up.",
          priceCents: 3490,
          emoji: "soccer-ball",
        },
        {
          title: "Pop-up goals, set of two",
          description: "Any lawn becomes a pitch in seconds. For ages 6 and up.",
          priceCents: 4400,
          emoji: "goal-net",
        },
      ],
    },
    {
      name: "Park sports",
      taxonomyId: 988,
      category: "sports_outdoors",
      interests: [],
      ageRange: [6, 120],
      listings: [
        {
          title: "Badminton set for four",
          description: "Rackets, shuttles and a net in one bag. For ages 6 and up.",
          priceCents: 3900,
          emoji: "badminton",
        },
        {
          title: "Table tennis for any table",
          description: "A pull-out net, two bats and three balls. For ages 6 and up.",
          priceCents: 2390,
          emoji: "ping-pong",
        },
        {
          title: "Competition flying disc",
          description: "175 grams that fly straight and far. For ages 6 and up.",
          priceCents: 1200,
          emoji: "flying-disc",
        },
        {
          title: "Maple cruiser skateboard",
          description: "Soft wheels for rough pavements. For ages 6 and up.",
          priceCents: 9500,
          emoji: "skateboard",
        },
      ],
    },
  ],
};
