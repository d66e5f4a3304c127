import type { Partner } from "../partner";

export const FEINKRAM: Partner = {
  name: "Feinkram",
  feedFormat: "google-xml",
  defaultCategory: "crafts_stationery",
  brandColor: "#5B4791",
  departments: [
    {
      name: "Hiking keepsakes",
      taxonomyId: 988,
      category: "sports_outdoors",
      interests: ["hiking"],
      listings: [
        {
          title: "Brass compass with engraving",
          description: "A working pocket compass, with up to 40 characters inside the lid.",
          priceCents: 2750,
          emoji: "compass",
        },
      ],
    },
    {
      name: "Hiking journals",
      taxonomyId: 922,
      category: "crafts_stationery",
      interests: ["hiking"],
      listings: [
        {
          title: "Summit journal",
          description: "Waterproof pages for 60 peaks, with space for hut stamps.",
          priceCents: 2100,
          emoji: "mountain",
        },
      ],
    },
    {
      name: "For readers",
      taxonomyId: 6174,
      category: "crafts_stationery",
      interests: ["reading"],
      listings: [
        {
          title: "Personal library stamp",
          description: "Marks every volume with a name and a small fox.",
          priceCents: 3200,
          emoji: "fox",
        },
        {
          title: "Brass feather bookmark",
          description: "Etched, paper-thin and kind to pages.",
          priceCents: 1250,
          emoji: "feather",
        },
        {
          title: "Reading journal in linen",
          description: "Room for a hundred titles, favourite lines and who borrowed what.",
          priceCents: 2300,
          emoji: "notebook-with-decorative-cover",
        },
      ],
    },
    {
      name: "Stationery",
      taxonomyId: 922,
      category: "crafts_stationery",
      interests: [],
      listings: [
        {
          title: "Walnut fountain pen",
          description: "A smooth steel nib, a converter and a bottle of midnight blue ink.",
          priceCents: 5800,
          emoji: "fountain-pen",
        },
        {
          title: "Letter set with wax seal",
          description: "Twenty cotton sheets and envelopes, and a seal with one initial.",
          priceCents: 2450,
          emoji: "love-letter",
        },
        {
          title: "Perpetual desk calendar",
          description: "Oak and brass, turned by hand each morning.",
          priceCents: 1950,
          emoji: "tear-off-calendar",
        },
      ],
    },
    {
      name: "Travel stationery",
      taxonomyId: 922,
      category: "crafts_stationery",
      interests: ["travel"],
      listings: [
        {
          title: "Scratch-off world map",
          description: "Gold foil gives way to colour, one country at a time.",
          priceCents: 2290,
          emoji: "world-map",
        },
      ],
    },
    {
      name: "Arts and crafts",
      taxonomyId: 16,
      category: "crafts_stationery",
      interests: ["arts_crafts"],
      listings: [
        {
          title: "Watercolour box, 24 colours",
          description: "Artist-grade half pans in a tin that doubles as a palette.",
          priceCents: 4200,
          emoji: "artist-palette",
        },
        {
          title: "Beginner's knitting kit",
          description: "Chunky merino, bamboo needles and a pattern for one weekend.",
          priceCents: 3700,
          emoji: "yarn",
        },
        {
          title: "Brush lettering set",
          description: "Six brushes, sumi ink and practice sheets.",
          priceCents: 2600,
          emoji: "paintbrush",
        },
        {
          title: "Wildflower embroidery kit",
          description: "A printed hoop, twelve threads and clear instructions.",
          priceCents: 1890,
          emoji: "sewing-needle",
        },
        {
          title: "Graphite sketching set",
          description: "Twelve pencils from 4H to 8B in a canvas roll.",
          priceCents: 890,
          emoji: "pencil",
        },
      ],
    },
    {
      name: "Arts and crafts for children",
      taxonomyId: 16,
      category: "crafts_stationery",
      interests: ["arts_crafts"],
      ageRange: [3, 8],
      listings: [
        {
          title: "Beeswax crayons",
          description: "Sixteen sturdy colours that smell of honey. For ages 3 to 8.",
          priceCents: 1390,
          emoji: "crayon",
        },
      ],
    },
    {
      name: "Jewellery",
      taxonomyId: 188,
      category: "fashion_jewelry",
      interests: ["fashion"],
      listings: [
        {
          title: "Birthstone necklace",
          description: "A small faceted stone on a recycled silver chain.",
          priceCents: 6400,
          emoji: "gem-stone",
        },
        {
          title: "Freshwater pearl earrings",
          description: "No two pearls are alike. The hooks are gold-plated.",
          priceCents: 4800,
          emoji: "oyster",
        },
        {
          title: "Aquamarine ring",
          description: "A pale blue stone in a slim white gold band.",
          priceCents: 39000,
          emoji: "ring",
        },
        {
          title: "Automatic wristwatch",
          description: "A sapphire glass, a visible movement and a leather strap.",
          priceCents: 69000,
          emoji: "watch",
        },
      ],
    },
    {
      name: "Luggage",
      taxonomyId: 107,
      category: "fashion_jewelry",
      interests: ["travel"],
      listings: [
        {
          title: "Cabin suitcase",
          description: "Quiet wheels and a recycled shell that fits the overhead locker.",
          priceCents: 16900,
          emoji: "luggage",
        },
      ],
    },
  ],
};
