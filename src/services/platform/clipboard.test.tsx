import { setStringAsync } from "expo-clipboard";
import { nativeClipboard } from "./clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

it("copies multi-line text unchanged", async () => {
  await nativeClipboard.copyText("Lindenweg 4\n79102 Freiburg");

  expect(setStringAsync).toHaveBeenCalledWith("Lindenweg 4\n79102 Freiburg");
});

it("resolves to true when the text was copied", async () => {
  expect(await nativeClipboard.copyText("Lindenweg 4")).toBe(true);
});

it("resolves to false when the clipboard is unavailable", async () => {
  setStringAsync.mockRejectedValueOnce(new Error("'CLIPBOARD_SERVICE' is unavailable"));

  expect(await nativeClipboard.copyText("Lindenweg 4")).toBe(false);
});
