import type { Translations } from "../en";

export const contactDetail: Translations["contactDetail"] = {};
