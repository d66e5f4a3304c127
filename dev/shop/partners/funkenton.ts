import type { Partner } from "../partner";

export const FUNKENTON: Partner = {
  name: "Funkenton",
  feedFormat: "google-xml",
  defaultCategory: "electronics",
  brandColor: "#23395B",
  departments: [
    {
      name: "Audio",
      taxonomyId: 223,
      category: "electronics",
      interests: ["music", "technology"],
      listings: [
        {
          title: "Noise-cancelling headphones",
          description: "Forty hours of quiet on one charge.",
          priceCents: 19900,
          emoji: "headphone",
          backgroundColor: "#F7EDC9",
        },
        {
          title: "Waterproof pocket speaker",
          description: "Surprising bass for the shower, the park or the beach.",
          priceCents: 4900,
          emoji: "speaker-high-volume",
        },
        {
          title: "Retro kitchen radio",
          description: "Digital stations and Bluetooth behind a wooden front.",
          priceCents: 8900,
          emoji: "radio",
        },
        {
          title: "USB studio microphone",
          description: "Plug it in and record a song or a podcast.",
          priceCents: 10900,
          emoji: "studio-microphone",
          backgroundColor: "#F6E4D1",
        },
      ],
    },
    {
      name: "Cameras",
      taxonomyId: 142,
      category: "electronics",
      interests: ["photography"],
      listings: [
        {
          title: "Instant camera with 20 films",
          description: "Prints the moment while it is still going on.",
          priceCents: 9400,
          emoji: "camera-with-flash",
        },
        {
          title: "Mirrorless camera with 35 mm lens",
          description: "Real dials, 26 megapixels and a body that fits a coat pocket.",
          priceCents: 87900,
          emoji: "camera",
        },
        {
          title: "Pocket photo printer",
          description: "Turns phone pictures into stickers, without ink.",
          priceCents: 7900,
          emoji: "printer",
        },
      ],
    },
    {
      name: "Optics",
      taxonomyId: 141,
      category: "electronics",
      interests: [],
      listings: [
        {
          title: "Beginner's telescope",
          description: "Shows the rings of Saturn from a balcony.",
          priceCents: 17900,
          emoji: "telescope",
        },
      ],
    },
    {
      name: "E-readers",
      taxonomyId: 3539,
      category: "electronics",
      interests: ["reading", "technology"],
      listings: [
        {
          title: "E-reader with warm light",
          description: "Waterproof, glare-free and good for six weeks on a charge.",
          priceCents: 13900,
          emoji: "mobile-phone",
        },
      ],
    },
    {
      name: "Book lights",
      taxonomyId: 222,
      category: "electronics",
      interests: ["reading", "technology"],
      listings: [
        {
          title: "Clip-on reading light",
          description: "Amber light for one more chapter, without waking anyone.",
          priceCents: 2190,
          emoji: "light-bulb",
        },
      ],
    },
    {
      name: "Accessories",
      taxonomyId: 222,
      category: "electronics",
      interests: ["technology"],
      listings: [
        {
          title: "Slim power bank",
          description: "Two full phone charges, and no thicker than a pencil.",
          priceCents: 2990,
          emoji: "battery",
        },
        {
          title: "Key finder, set of two",
          description: "Rings from under the sofa when the phone asks.",
          priceCents: 3700,
          emoji: "key",
        },
        {
          title: "Mechanical keyboard",
          description: "Quiet switches in an aluminium case, for three devices.",
          priceCents: 11900,
          emoji: "keyboard",
        },
      ],
    },
    {
      name: "Consoles",
      taxonomyId: 1294,
      category: "electronics",
      interests: ["video_games", "technology"],
      listings: [
        {
          title: "Wireless game controller",
          description: "Drift-free sticks for console, computer and phone.",
          priceCents: 5990,
          emoji: "video-game",
        },
        {
          title: "Tabletop arcade machine",
          description: "Sixty classics and a proper clicking joystick.",
          priceCents: 8400,
          emoji: "joystick",
        },
      ],
    },
    {
      name: "Video games",
      taxonomyId: 1279,
      category: "toys_games",
      interests: ["video_games"],
      ageRange: [6, 120],
      listings: [
        {
          title: "Turbo Kart Party",
          description: "Split-screen racing for four on 32 tracks. For ages 6 and up.",
          priceCents: 4490,
          emoji: "racing-car",
        },
      ],
    },
    {
      name: "Home cinema",
      taxonomyId: 222,
      category: "electronics",
      interests: ["movies", "technology"],
      listings: [
        {
          title: "Portable projector",
          description: "Turns any white wall into a 100-inch screen.",
          priceCents: 27900,
          emoji: "film-projector",
        },
      ],
    },
    {
      name: "Films",
      taxonomyId: 839,
      category: "music_movies",
      interests: ["movies"],
      listings: [
        {
          title: "Ten film noir classics",
          description: "Restored on Blu-ray, with a booklet of essays.",
          priceCents: 5400,
          emoji: "clapper-board",
        },
      ],
    },
    {
      name: "Instruments",
      taxonomyId: 54,
      category: "music_movies",
      interests: ["music"],
      listings: [
        {
          title: "Mahogany ukulele",
          description: "With a tuner, a bag and four chords to begin with.",
          priceCents: 6200,
          emoji: "guitar",
        },
        {
          title: "Portable piano, 61 keys",
          description: "Touch-sensitive keys and built-in lessons.",
          priceCents: 15900,
          emoji: "musical-keyboard",
        },
      ],
    },
    {
      name: "Recordings",
      taxonomyId: 855,
      category: "music_movies",
      interests: ["music"],
      listings: [
        {
          title: "The Story of Soul, five CDs",
          description: "A hundred remastered songs from 1959 to 1975.",
          priceCents: 3100,
          emoji: "optical-disk",
          backgroundColor: "#F7EDC9",
        },
      ],
    },
  ],
};
