// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import type { Locale } from "@/logic/records";
import { de } from "./de";
import { en, type Translations } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
