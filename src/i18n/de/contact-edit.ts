import type { Translations } from "../en";

export const contactEdit: Translations["contactEdit"] = {};
