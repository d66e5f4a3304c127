import type { Translations } from "../en";

export const feedback: Translations["feedback"] = {};
