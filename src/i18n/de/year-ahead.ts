import type { Translations } from "../en";

export const yearAhead: Translations["yearAhead"] = {};
