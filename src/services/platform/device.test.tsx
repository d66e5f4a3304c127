import { getCalendars, getLocales } from "expo-localization";
import { nativeDevice } from "./device";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

it.each([
  [["de", "en"], "de"],
  [["en", "de"], "en"],
  [["tr", "de"], "de"],
  [["fr", null], "en"],
])("converts the preferred languages %j to %s", (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(nativeDevice.getLocale()).toBe(expected);
});

it.each([
  ["Pacific/Auckland", "Pacific/Auckland"],
  [null, "UTC"],
])("converts the system time zone %s to %s", (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(nativeDevice.getTimeZone()).toBe(expected);
});
