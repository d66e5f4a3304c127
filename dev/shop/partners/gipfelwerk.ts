import type { Partner } from "../partner";

export const GIPFELWERK: Partner = {
  name: "Gipfelwerk",
  feedFormat: "google-xml",
  defaultCategory: "sports_outdoors",
  brandColor: "#2F6B4F",
  departments: [
    {
      name: "Hiking",
      taxonomyId: 988,
      category: "sports_outdoors",
      interests: ["hiking"],
      listings: [
        {
          title: "Daypack, 18 litres",
          description: "A light pack for day tours, with a rain cover and a pocket for the map.",
          priceCents: 4490,
          emoji: "backpack",
        },
        {
          title: "Rechargeable head torch",
          description:
            "400 lumens and a red night mode. It clips off the strap to become a hand torch.",
          priceCents: 3490,
          emoji: "flashlight",
        },
        {
          title: "Merino trail socks, two pairs",
          description: "Cushioned at heel and toe, and still fresh on the third day.",
          priceCents: 2900,
          emoji: "socks",
        },
        {
          title: "Foldable sun cap",
          description: "Quick-drying, with a brim that survives the bottom of any pack.",
          priceCents: 2200,
          emoji: "billed-cap",
        },
        {
          title: "Leather boot care set",
          description: "Wax, a horsehair brush and spare red laces in a tin.",
          priceCents: 1650,
          emoji: "hiking-boot",
        },
        {
          title: "Packable rain shell",
          description: "Fully taped and 210 grams light. It stuffs into its own pocket.",
          priceCents: 13900,
          emoji: "coat",
        },
        {
          title: "GPS mountain watch",
          description: "Offline maps, a barometer and three weeks of battery.",
          priceCents: 32900,
          emoji: "watch",
        },
      ],
    },
    {
      name: "Camping",
      taxonomyId: 988,
      category: "sports_outdoors",
      interests: ["camping"],
      listings: [
        {
          title: "Fire steel and tinder kit",
          description: "Throws sparks in wind and rain, some 10,000 times.",
          priceCents: 1490,
          emoji: "fire",
        },
        {
          title: "Solar lantern",
          description: "Charges on the pack by day and glows warmly all evening.",
          priceCents: 2690,
          emoji: "red-paper-lantern",
        },
        {
          title: "Hand-forged hatchet",
          description: "A hickory handle, a leather sheath and just the weight for kindling.",
          priceCents: 6900,
          emoji: "axe",
        },
        {
          title: "Telescopic fishing rod set",
          description: "Rod, reel and a box of lures that pack down to 45 cm.",
          priceCents: 5700,
          emoji: "fishing-pole",
        },
      ],
    },
    {
      name: "Camping and hiking",
      taxonomyId: 1013,
      category: "sports_outdoors",
      interests: ["hiking", "camping"],
      listings: [
        {
          title: "Two-person trekking tent",
          description: "Pitched in four minutes and under two kilos, with two porches.",
          priceCents: 24900,
          emoji: "tent",
        },
        {
          title: "Titanium pot set",
          description: "Two nesting pots and a lid, 190 grams in all.",
          priceCents: 4750,
          emoji: "pot-of-food",
        },
      ],
    },
    {
      name: "Winter sports",
      taxonomyId: 499844,
      category: "sports_outdoors",
      interests: ["winter_sports"],
      listings: [
        {
          title: "Beechwood sledge",
          description: "Steam-bent, with steel runners and room for two.",
          priceCents: 8900,
          emoji: "sled",
        },
        {
          title: "Mirrored snow goggles",
          description: "A double lens that resists fog and fits over glasses.",
          priceCents: 6490,
          emoji: "goggles",
        },
        {
          title: "Heated gloves",
          description: "Three heat levels and six warm hours on one charge.",
          priceCents: 11900,
          emoji: "gloves",
        },
        {
          title: "All-mountain skis with bindings",
          description: "A poplar core that forgives on the piste and floats beside it.",
          priceCents: 54900,
          emoji: "skis",
        },
      ],
    },
    {
      name: "Water sports",
      taxonomyId: 499811,
      category: "sports_outdoors",
      interests: ["water_sports"],
      listings: [
        {
          title: "Snorkel set",
          description: "A wide-view mask and a dry-top snorkel in a mesh bag.",
          priceCents: 3990,
          emoji: "diving-mask",
        },
        {
          title: "Inflatable canoe for two",
          description: "From the boot to the lake in ten minutes, paddles and pump included.",
          priceCents: 42900,
          emoji: "canoe",
        },
        {
          title: "Open-water swim buoy",
          description: "Keeps a swimmer visible, and keys and phone dry.",
          priceCents: 2490,
          emoji: "ring-buoy",
        },
      ],
    },
  ],
};
