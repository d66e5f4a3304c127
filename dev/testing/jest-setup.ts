import { format } from "node:util";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Hermes does not implement these constructors.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.ListFormat;

configure({ asyncUtilTimeout: 15_000 });

let consoleWarnings = [];

beforeEach(() => {
  consoleWarnings = [];
  for (const method of ["warn", "error"]) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleWarnings.push(format(...values));
    });
  }
});

afterEach(() => {
  expect(consoleWarnings).toEqual([]);
});
