import { advanceTimers, renderComponent } from "@dev/testing/render-component";
import { SAFE_AREA_INSETS } from "@dev/testing/screen-metrics";
import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/Button";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { useSnackbar } from "@/hooks/use-snackbar";
import { SCREEN_PADDING } from "@/theme/metrics";

const TEXT = "Note deleted";

function DeleteButton({ onUndo }) {
  const showSnackbar = useSnackbar();
  const action = { label: "Undo", onPress: onUndo };
  return <Button label="Delete" onPress={() => showSnackbar({ text: TEXT, action })} />;
}

// Unlike userEvent.press, this does not advance the fake timers.
function firePress(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function showMessage(onUndo = jest.fn()) {
  renderComponent(<DeleteButton onUndo={onUndo} />);
  firePress("Delete");
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe("the snackbar", () => {
  it("stays for six seconds", async () => {
    showMessage();

    await advanceTimers(5999);

    expect(screen.getByText(TEXT)).toBeVisible();
  });

  it("disappears after six seconds", async () => {
    showMessage();

    await advanceTimers(6000);

    expect(screen.queryByText(TEXT)).toBeNull();
  });

  it("restarts its timeout for the next message", async () => {
    showMessage();
    await advanceTimers(5000);

    firePress("Delete");
    await advanceTimers(5999);

    expect(screen.getByText(TEXT)).toBeVisible();
  });

  it("announces a repeated message again", () => {
    showMessage();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    firePress("Delete");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(TEXT);
  });

  it("stays above the home indicator", () => {
    showMessage();

    expect(screen.getByTestId("snackbar")).toHaveStyle({
      bottom: SAFE_AREA_INSETS.bottom + SCREEN_PADDING,
    });
  });

  it("stays above a screen's footer", () => {
    const layout = { height: 160 };
    renderComponent(
      <ScreenFooter>
        <DeleteButton />
      </ScreenFooter>,
    );
    fireEvent(screen.getByTestId("screen-footer"), "layout", { nativeEvent: { layout } });

    firePress("Delete");

    expect(screen.getByTestId("snackbar")).toHaveStyle({ bottom: layout.height + SCREEN_PADDING });
  });

  it("runs its action", () => {
    const onUndo = jest.fn();
    showMessage(onUndo);

    firePress("Undo");

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it("disappears when its action is pressed", () => {
    showMessage();

    firePress("Undo");

    expect(screen.queryByText(TEXT)).toBeNull();
  });
});
