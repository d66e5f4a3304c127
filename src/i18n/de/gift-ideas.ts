import type { Translations } from "../en";

export const giftIdeas: Translations["giftIdeas"] = {};
