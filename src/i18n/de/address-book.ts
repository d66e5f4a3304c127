import type { Translations } from "../en";

export const addressBook: Translations["addressBook"] = {};
