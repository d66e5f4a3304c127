import { goBack, pressButton } from "@dev/testing/phone-actions";
import { advanceTimers, renderComponent } from "@dev/testing/render-component";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Keyboard, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { useReducedMotion } from "react-native-reanimated";
import { useSheet } from "@/hooks/use-sheet";
import { useSnackbar } from "@/hooks/use-snackbar";
import { DURATION_MS } from "@/theme/metrics";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { DateTimeSheet } from "./DateTimeSheet";
import { EditorSheet } from "./EditorSheet";

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function queryMountedText(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

describe("a closing sheet", () => {
  function openAndCloseSheet() {
    renderComponent(<BottomSheet isOpen title="Delete Anna?" />);
    screen.rerender(<BottomSheet isOpen={false} title="" />);
  }

  it("keeps its last content during the transition", async () => {
    openAndCloseSheet();

    await advanceTimers(DURATION_MS.medium - 1);

    expect(queryMountedText("Delete Anna?")).not.toBeNull();
  });

  it("is hidden from screen readers at once", () => {
    openAndCloseSheet();

    expect(screen.queryByRole("heading")).toBeNull();
  });

  it("is unmounted after the transition", async () => {
    openAndCloseSheet();

    await advanceTimers(DURATION_MS.medium);

    expect(queryMountedText("Delete Anna?")).toBeNull();
  });

  it("is unmounted at once under reduced motion", () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    openAndCloseSheet();

    expect(queryMountedText("Delete Anna?")).toBeNull();
  });

  it("stays when it is reopened during the transition", async () => {
    openAndCloseSheet();

    screen.rerender(<BottomSheet isOpen title="Delete Jonas?" />);
    await advanceTimers(DURATION_MS.medium);

    expect(screen.getByRole("heading", { name: "Delete Jonas?" })).toBeVisible();
  });
});

describe("dragging the handle", () => {
  it.each([
    ["a long drag closes the sheet", { translationY: 120, velocityY: 0 }, 1],
    ["a short, fast drag closes the sheet", { translationY: 30, velocityY: 1500 }, 1],
    ["a short, slow drag keeps it open", { translationY: 30, velocityY: 100 }, 0],
  ])("%s", (_name, drag, expectedCloseCount) => {
    const onClose = jest.fn();
    renderComponent(<BottomSheet isOpen title="Snooze" onClose={onClose} />);

    fireGestureHandler(getByGestureTestId("sheet-drag"), [{ state: State.END, ...drag }]);

    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
});

describe("a changed editor", () => {
  function FailingEditor() {
    const { isOpen, openSheet, closeSheet } = useSheet();
    const showSnackbar = useSnackbar();
    return (
      <>
        <Button label="Open" onPress={() => openSheet()} />
        <EditorSheet
          isOpen={isOpen}
          onClose={closeSheet}
          title="New note"
          isDirty
          onSave={() => showSnackbar({ text: "Not saved.", isError: true })}
        />
      </>
    );
  }

  async function openEditor() {
    renderComponent(<FailingEditor />);
    await pressButton("Open");
  }

  it("closes together with its confirmation when discarded", async () => {
    await openEditor();
    await goBack();

    await pressButton("Discard");

    expect(screen.queryAllByRole("heading")).toEqual([]);
  });

  it("shows the error of the snackbar that it covers", async () => {
    await openEditor();

    await pressButton("Save");

    expect(screen.getByRole("alert", { name: "Not saved." })).toBeVisible();
  });
});

if (Platform.OS === "ios") {
  it("dismisses the keyboard of the screen that a sheet covers", () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    renderComponent(<BottomSheet isOpen title="Relation" />);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["2026-04-21", "2026-04-20"],
    ["1850-01-01", "1900-01-01"],
  ])("confirms the date that the picker shows for %s, which is %s", async (date, expected) => {
    const onSelect = jest.fn();
    renderComponent(
      <DateTimeSheet
        isOpen
        onClose={jest.fn()}
        mode="date"
        value={new Date(date)}
        minimumDate={new Date("1900-01-01")}
        maximumDate={new Date("2026-04-20")}
        onSelect={onSelect}
      />,
    );

    await pressButton("Done");

    expect(onSelect).toHaveBeenCalledWith(new Date(expected));
  });
}

if (Platform.OS === "android") {
  it("closes the picker when its dialog fails to open", async () => {
    const onClose = jest.fn();
    renderComponent(<DateTimeSheet isOpen onClose={onClose} mode="time" value={new Date(0)} />);
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;

    await act(async () => dialog.onError(new Error("no current activity")));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
