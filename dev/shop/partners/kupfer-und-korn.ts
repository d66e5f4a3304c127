import type { Partner } from "../partner";

export const KUPFER_UND_KORN: Partner = {
  name: "Kupfer & Korn",
  feedFormat: "google-tsv",
  defaultCategory: "kitchen",
  brandColor: "#8A4B1F",
  departments: [
    {
      name: "Pots and tools",
      taxonomyId: 654,
      category: "kitchen",
      interests: ["cooking"],
      listings: [
        {
          title: "Cast-iron pan, 28 cm",
          description: "Seasoned and ready for the first fried egg. It only gets better.",
          priceCents: 5490,
          emoji: "cooking",
        },
        {
          title: "Damascus chef's knife",
          description: "67 layers of steel and an olive wood handle.",
          priceCents: 12900,
          emoji: "kitchen-knife",
        },
        {
          title: "Paella pan for six",
          description: "Polished steel from Valencia, with a tin of saffron.",
          priceCents: 3800,
          emoji: "shallow-pan-of-food",
        },
        {
          title: "Cheese fondue set",
          description: "A stoneware pot, a burner and six forks.",
          priceCents: 7900,
          emoji: "fondue",
        },
        {
          title: "Bamboo dumpling steamer",
          description: "Two tiers, cotton liners and a folding guide.",
          priceCents: 2190,
          emoji: "dumpling",
        },
        {
          title: "Ceramic salt mill",
          description: "Grinds from powder to flakes, with a 25-year guarantee.",
          priceCents: 1750,
          emoji: "salt",
          backgroundColor: "#F6E4D1",
        },
      ],
    },
    {
      name: "Bakeware",
      taxonomyId: 640,
      category: "kitchen",
      interests: ["baking"],
      listings: [
        {
          title: "Sourdough starter kit",
          description: "A proofing basket, a scoring blade and a 40-year-old culture.",
          priceCents: 3490,
          emoji: "bread",
        },
        {
          title: "Stoneware pie dish",
          description: "A fluted rim and an even, golden crust.",
          priceCents: 2800,
          emoji: "pie",
        },
        {
          title: "Cake decorating set",
          description: "A turntable, two palette knives and twelve nozzles.",
          priceCents: 3150,
          emoji: "birthday-cake",
        },
        {
          title: "Belgian waffle iron",
          description: "Deep pockets and crisp edges, straight from the hob.",
          priceCents: 5900,
          emoji: "waffle",
        },
      ],
    },
    {
      name: "Barbecue",
      taxonomyId: 3684,
      category: "kitchen",
      interests: ["barbecue"],
      listings: [
        {
          title: "Burger press in oak and steel",
          description: "Even patties every time, with 100 paper discs.",
          priceCents: 1990,
          emoji: "hamburger",
        },
        {
          title: "Wireless meat thermometer",
          description: "Tells the phone when the steak is ready.",
          priceCents: 7400,
          emoji: "cut-of-meat",
        },
        {
          title: "Pizza stone for the grill",
          description: "A blistered crust in four minutes. Peel included.",
          priceCents: 4600,
          emoji: "pizza",
        },
      ],
    },
    {
      name: "Coffee",
      taxonomyId: 736,
      category: "kitchen",
      interests: ["coffee"],
      listings: [
        {
          title: "Pour-over coffee set",
          description: "A porcelain dripper, a glass server and 100 filters.",
          priceCents: 4100,
          emoji: "hot-beverage",
        },
        {
          title: "Hand grinder for espresso",
          description: "Steel burrs and forty precise steps.",
          priceCents: 10900,
          emoji: "beans",
        },
      ],
    },
    {
      name: "Tea",
      taxonomyId: 672,
      category: "kitchen",
      interests: ["tea"],
      listings: [
        {
          title: "Enamelled teapot",
          description: "Holds 1.2 litres and keeps them warm through a long afternoon.",
          priceCents: 3900,
          emoji: "teapot",
        },
        {
          title: "Mate gourd with steel straw",
          description: "The traditional cup, with a first bag of leaves.",
          priceCents: 2350,
          emoji: "mate",
        },
      ],
    },
    {
      name: "Tableware",
      taxonomyId: 672,
      category: "kitchen",
      interests: [],
      listings: [
        {
          title: "Ramen bowls for two",
          description: "Hand-glazed, with chopsticks and wide spoons.",
          priceCents: 4400,
          emoji: "steaming-bowl",
        },
        {
          title: "Willow picnic basket",
          description: "Plates, cutlery and a cool bag for four.",
          priceCents: 8200,
          emoji: "basket",
        },
      ],
    },
    {
      name: "Hiking lunch",
      taxonomyId: 638,
      category: "kitchen",
      interests: ["hiking"],
      listings: [
        {
          title: "Leakproof steel lunch box",
          description: "Three compartments that keep the summit snack in shape.",
          priceCents: 2790,
          emoji: "bento-box",
        },
      ],
    },
  ],
};
