import type { Translations } from "../en";

export const privacy: Translations["privacy"] = {};
