import type { Translations } from "../en";

export const product: Translations["product"] = {};
