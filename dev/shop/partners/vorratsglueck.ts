import type { Partner } from "../partner";

export const VORRATSGLUECK: Partner = {
  name: "Vorratsglück",
  feedFormat: "google-xml",
  defaultCategory: "food_drink",
  brandColor: "#8C2F4B",
  departments: [
    {
      name: "Confectionery",
      taxonomyId: 4748,
      category: "food_drink",
      interests: ["sweets"],
      listings: [
        {
          title: "Single-origin chocolate library",
          description: "Twelve bars from twelve farms, with flavour notes.",
          priceCents: 3900,
          emoji: "chocolate-bar",
        },
        {
          title: "Salted caramels",
          description: "Stirred in copper pots and wrapped by hand.",
          priceCents: 950,
          emoji: "candy",
        },
        {
          title: "Tin of butter biscuits",
          description: "Five kinds, in a tin that will later hold buttons.",
          priceCents: 1590,
          emoji: "cookie",
        },
        {
          title: "Six cupcakes by post",
          description: "Baked in the morning, and at the door the next day.",
          priceCents: 2400,
          emoji: "cupcake",
        },
        {
          title: "Giant swirl lollipop",
          description: "Raspberry and vanilla, and as wide as a saucer.",
          priceCents: 490,
          emoji: "lollipop",
        },
      ],
    },
    {
      name: "Roastery",
      taxonomyId: 1868,
      category: "food_drink",
      interests: ["coffee"],
      listings: [
        {
          title: "Coffee from three continents",
          description: "Three bags of whole beans, roasted this week.",
          priceCents: 2950,
          emoji: "beans",
        },
        {
          title: "Six months of fresh coffee",
          description: "A different small farm through the letterbox each month.",
          priceCents: 9600,
          emoji: "hot-beverage",
        },
      ],
    },
    {
      name: "Loose leaf",
      taxonomyId: 2073,
      category: "food_drink",
      interests: ["tea"],
      listings: [
        {
          title: "Jasmine tea blossoms",
          description: "Eight hand-tied buds that open in the pot.",
          priceCents: 1700,
          emoji: "blossom",
          backgroundColor: "#DDEBDF",
        },
        {
          title: "Alpine herb tea collection",
          description: "Six blends of mint, mallow and lemon balm from high meadows.",
          priceCents: 2150,
          emoji: "herb",
        },
        {
          title: "Bubble tea kit",
          description: "Tapioca pearls, brown sugar syrup and wide steel straws.",
          priceCents: 2500,
          emoji: "bubble-tea",
        },
      ],
    },
    {
      name: "Cellar",
      taxonomyId: 421,
      category: "food_drink",
      interests: ["wine"],
      ageRange: [18, 120],
      listings: [
        {
          title: "Three Pinot Noirs from Baden",
          description: "One grape from three villages, to compare side by side.",
          priceCents: 5700,
          emoji: "wine-glass",
        },
        {
          title: "Vintage champagne",
          description: "Eight years on the lees, in a wooden case.",
          priceCents: 8900,
          emoji: "bottle-with-popping-cork",
        },
        {
          title: "Sparkling Riesling with two glasses",
          description: "Dry, bottle-fermented and ready for a toast.",
          priceCents: 3400,
          emoji: "clinking-glasses",
          backgroundColor: "#F7DCE2",
        },
      ],
    },
    {
      name: "Brewery",
      taxonomyId: 414,
      category: "food_drink",
      interests: ["beer_spirits"],
      ageRange: [18, 120],
      listings: [
        {
          title: "Twelve Franconian beers",
          description: "A crate from twelve family breweries.",
          priceCents: 3690,
          emoji: "beer-mug",
        },
      ],
    },
    {
      name: "Distillery",
      taxonomyId: 417,
      category: "food_drink",
      interests: ["beer_spirits"],
      ageRange: [18, 120],
      listings: [
        {
          title: "Single malt whisky, 18 years",
          description: "Matured in sherry casks, with a little smoke at the end.",
          priceCents: 13500,
          emoji: "tumbler-glass",
          backgroundColor: "#F6E4D1",
        },
        {
          title: "Black Forest gin",
          description: "Distilled with spruce tips and lingonberries.",
          priceCents: 4200,
          emoji: "cocktail-glass",
          backgroundColor: "#F7DCE2",
        },
      ],
    },
    {
      name: "Cooking ingredients",
      taxonomyId: 422,
      category: "food_drink",
      interests: ["cooking"],
      listings: [
        {
          title: "New-harvest olive oil",
          description: "Green and peppery, from a single grove in Crete.",
          priceCents: 2250,
          emoji: "olive",
        },
        {
          title: "Five hot sauces",
          description: "Numbered from friendly to unwise.",
          priceCents: 2700,
          emoji: "hot-pepper",
        },
      ],
    },
    {
      name: "Delicatessen",
      taxonomyId: 422,
      category: "food_drink",
      interests: [],
      listings: [
        {
          title: "Trio of raw honeys",
          description: "Lime blossom, heather and forest, with a wooden dipper.",
          priceCents: 1850,
          emoji: "honey-pot",
        },
      ],
    },
    {
      name: "Hiking provisions",
      taxonomyId: 422,
      category: "food_drink",
      interests: ["hiking"],
      listings: [
        {
          title: "Summit snack hamper",
          description: "Mountain cheese, smoked sausage, rye crackers and trail mix.",
          priceCents: 3300,
          emoji: "cheese-wedge",
        },
      ],
    },
  ],
};
