import { advanceTimers, renderComponent } from "@dev/testing/render-component";
import { fireEvent, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { DURATION_MS } from "@/theme/metrics";
import { Button } from "./Button";
import { ScrollBody } from "./ScrollBody";
import { ScrollDivider } from "./ScrollDivider";
import { SwitchRow } from "./SwitchRow";
import { TextField } from "./TextField";

beforeEach(() => {
  jest.useFakeTimers();
});

describe("ScrollBody", () => {
  it.each([
    ["no divider when the content fits", { contentHeight: 600, offset: 0 }, [false, false]],
    ["the bottom divider at the start", { contentHeight: 900, offset: 0 }, [false, true]],
    ["both dividers in the middle", { contentHeight: 900, offset: 150 }, [true, true]],
    ["the top divider at the end", { contentHeight: 900, offset: 300 }, [true, false]],
  ])("shows %s", (_name, { contentHeight, offset }, expected) => {
    renderComponent(<ScrollBody testID="body" footer={<Button label="Save" />} />);
    const body = screen.getByTestId("body");
    fireEvent(body, "layout", { nativeEvent: { layout: { height: 600 } } });
    fireEvent(body, "contentSizeChange", 390, contentHeight);

    fireEvent.scroll(body, { nativeEvent: { contentOffset: { y: offset } } });

    const dividers = screen.UNSAFE_getAllByType(ScrollDivider);
    expect(dividers.map(({ props }) => props.isVisible)).toEqual(expected);
  });
});

describe("SwitchRow", () => {
  it("gives the native switch its label", () => {
    renderComponent(<SwitchRow title="Repeats yearly" isOn />);

    expect(screen.getByLabelText("Repeats yearly")).toHaveProp(
      "accessibilityLabel",
      "Repeats yearly",
    );
  });
});

if (Platform.OS === "android") {
  describe("a TextField with autoFocus", () => {
    it.each([
      ["is focused again when no keyboard appeared", { isFocused: true, hasKeyboard: false }, 1],
      [
        "is not focused again when the keyboard appeared",
        { isFocused: true, hasKeyboard: true },
        0,
      ],
      ["is not focused again after losing the focus", { isFocused: false, hasKeyboard: false }, 0],
    ])("%s", async (_name, { isFocused, hasKeyboard }, expectedFocusCount) => {
      const inputRef = createRef();
      renderComponent(<TextField ref={inputRef} label="Note" autoFocus />);
      Object.assign(inputRef.current, { isFocused: () => isFocused, focus: jest.fn() });
      jest.mocked(KeyboardController.isVisible).mockReturnValue(hasKeyboard);

      await advanceTimers(DURATION_MS.long);

      expect(inputRef.current.focus).toHaveBeenCalledTimes(expectedFocusCount);
    });
  });
}
