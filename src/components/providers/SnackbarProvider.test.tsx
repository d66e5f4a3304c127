import { advanceTimers, renderComponent } from "@dev/testing/render-component";
import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/ui/Button";
import { useSnackbar } from "@/hooks/use-snackbar";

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
