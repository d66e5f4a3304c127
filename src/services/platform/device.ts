import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";
import type { Locale } from "@/logic/records";

export interface Device {
  appVersion: string;
  platform: string;
  osVersion: string;
  /** Returns the first of the phone's preferred languages that the app supports, else English. */
  getLocale(): Locale;
  /** Returns the phone's IANA time zone name. */
  getTimeZone(): string;
}

export const nativeDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? "unknown",
  platform: Platform.OS,
  osVersion: String(Platform.Version),
  getLocale: () =>
    getLocales()
      .map((locale) => locale.languageCode)
      .find((languageCode) => languageCode === "de" || languageCode === "en") ?? "en",
  getTimeZone: () => getCalendars()[0]?.timeZone ?? "UTC",
};
