import { notificationAsync, selectionAsync } from "expo-haptics";
import { nativeHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

it.each([
  ["playSuccess", "success"],
  ["playError", "error"],
])("maps %s to the %s notification feedback", (method, expected) => {
  nativeHaptics[method]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expected);
});

it("maps playSelection to the selection feedback", () => {
  nativeHaptics.playSelection();

  expect(selectionAsync).toHaveBeenCalled();
});
