import type { Partner } from "../partner";

export const KREISELKIND: Partner = {
  name: "Kreiselkind",
  feedFormat: "google-tsv",
  defaultCategory: "toys_games",
  brandColor: "#1F63A8",
  departments: [
    {
      name: "Baby toys",
      taxonomyId: 1253,
      category: "toys_games",
      interests: [],
      ageRange: [0, 3],
      listings: [
        {
          title: "Organic cotton teddy",
          description: "Soft, washable and with embroidered eyes. For ages 0 to 3.",
          priceCents: 2690,
          emoji: "teddy-bear",
        },
        {
          title: "Natural rubber bath duck",
          description: "Made in one piece, so no water gets in. For ages 0 to 3.",
          priceCents: 1190,
          emoji: "duck",
        },
        {
          title: "Bunny comforter",
          description: "Long muslin ears for small fists. For ages 0 to 3.",
          priceCents: 1790,
          emoji: "rabbit",
          backgroundColor: "#F7EDC9",
        },
        {
          title: "Wooden stacking rainbow",
          description: "Seven arches that become bridges, tunnels and cradles. For ages 0 to 3.",
          priceCents: 3200,
          emoji: "rainbow",
        },
      ],
    },
    {
      name: "Toys",
      taxonomyId: 1253,
      category: "toys_games",
      interests: [],
      ageRange: [3, 12],
      listings: [
        {
          title: "Wooden railway, 52 pieces",
          description: "A figure of eight with a bridge, a station and a red engine.",
          priceCents: 5900,
          emoji: "locomotive",
        },
        {
          title: "Fire engine with ladder",
          description: "The ladder turns, and the hose squirts real water.",
          priceCents: 3490,
          emoji: "fire-engine",
        },
        {
          title: "Rainbow kite",
          description: "Rises in the lightest breeze, with a six-metre tail.",
          priceCents: 1850,
          emoji: "kite",
        },
        {
          title: "Dinosaur dig kit",
          description: "Chisel out the bones and assemble a T. rex.",
          priceCents: 1490,
          emoji: "t-rex",
        },
        {
          title: "Plush unicorn",
          description: "Forty centimetres tall, with a mane for brushing.",
          priceCents: 2490,
          emoji: "unicorn",
        },
        {
          title: "Three-wheeled scooter",
          description: "Steers by leaning and grows with its rider.",
          priceCents: 7900,
          emoji: "kick-scooter",
        },
      ],
    },
    {
      name: "Science toys",
      taxonomyId: 1253,
      category: "toys_games",
      interests: [],
      ageRange: [8, 14],
      listings: [
        {
          title: "Junior microscope",
          description: "Magnifies 640 times and comes with 15 slides. For ages 8 to 14.",
          priceCents: 4990,
          emoji: "microscope",
        },
        {
          title: "Water rocket",
          description: "Flies 30 metres high on tap water and air. For ages 8 to 14.",
          priceCents: 2190,
          emoji: "rocket",
        },
      ],
    },
    {
      name: "Gadget toys",
      taxonomyId: 1253,
      category: "toys_games",
      interests: ["technology"],
      ageRange: [8, 14],
      listings: [
        {
          title: "Programmable robot",
          description: "Build it, then teach it to follow a line. For ages 8 to 14.",
          priceCents: 9900,
          emoji: "robot",
        },
      ],
    },
    {
      name: "Games",
      taxonomyId: 1246,
      category: "toys_games",
      interests: ["board_games"],
      ageRange: [6, 120],
      listings: [
        {
          title: "Walnut chess set",
          description: "Weighted pieces and a board that folds to hold them.",
          priceCents: 7400,
          emoji: "chess-pawn",
        },
        {
          title: "Harbour Traders",
          description: "Ship, haggle and bluff. For two to five players, in about an hour.",
          priceCents: 3990,
          emoji: "anchor",
        },
        {
          title: "Dice games in a leather cup",
          description: "Six dice, a score pad and the rules of twenty games.",
          priceCents: 1350,
          emoji: "game-die",
        },
        {
          title: "Mahjong in a wooden case",
          description: "144 engraved tiles and a guide for the first evening.",
          priceCents: 6200,
          emoji: "mahjong-red-dragon",
        },
        {
          title: "Illustrated playing cards",
          description: "Two linen-finish decks with gilded edges.",
          priceCents: 1600,
          emoji: "joker",
          backgroundColor: "#DDEBDF",
        },
      ],
    },
    {
      name: "Puzzles",
      taxonomyId: 3867,
      category: "toys_games",
      interests: ["board_games"],
      ageRange: [12, 120],
      listings: [
        {
          title: "Coral reef jigsaw, 1,000 pieces",
          description: "Matt, sturdy and full of hidden fish. For ages 12 and up.",
          priceCents: 1990,
          emoji: "puzzle-piece",
        },
        {
          title: "Escape room in a box",
          description: "Ninety minutes, three locks and one missing professor. For ages 12 and up.",
          priceCents: 2790,
          emoji: "old-key",
        },
      ],
    },
  ],
};
