import type { Translations } from "../en";

export const giftHistory: Translations["giftHistory"] = {};
