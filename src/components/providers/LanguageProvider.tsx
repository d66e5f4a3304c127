import { type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useSettings } from "@/hooks/use-records";
import { createI18n } from "@/i18n/create-i18n";

/** Uses the account's language, or the phone's before the first sign-in. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useSettings();
  const i18n = useMemo(() => createI18n(locale), [locale]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
