import type { Translations } from "../en";

export const calls: Translations["calls"] = {};
