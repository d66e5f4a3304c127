import { format } from "node:util";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Dimensions, Platform } from "react-native";
import { WINDOW_SIZE } from "./screen-metrics";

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
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(() => true),
  LayoutAnimationConfig: ({ children }) => children,
}));

// The preset reports no usable version, which makes the drawer load a deprecated module.
const [major, minor, patch] = require("react-native/package.json").version.split(".").map(Number);
Platform.constants.reactNativeVersion = { major, minor, patch };

// Hermes does not implement these constructors.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.ListFormat;

// react-query drops unused data after five minutes. Those timers must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale: 1 } });
  AppState.currentState = "active";
  // The preset's AppState mock never calls its listeners. setAppState emits this event.
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener),
    );
});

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
