import type { Translations } from "../en";

export const today: Translations["today"] = {};
