import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { nativeDatePicker } from "./date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const OPTIONS = { mode: "date", value: new Date(1990, 4, 12), maximumDate: new Date(2026, 3, 20) };
const SELECTED_DATE = new Date(1941, 2, 8);

if (Platform.OS === "ios") {
  const { InlinePicker } = nativeDatePicker;

  it("reports the selected date", () => {
    const onChange = jest.fn();
    render(
      <InlinePicker {...OPTIONS} languageTag="de-DE" colorScheme="dark" onChange={onChange} />,
    );

    fireEvent(screen.root, "valueChange", {}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it("uses the app's language and appearance", () => {
    render(
      <InlinePicker {...OPTIONS} languageTag="de-DE" colorScheme="dark" onChange={jest.fn()} />,
    );

    expect(screen.root.props).toMatchObject({ locale: "de-DE", themeVariant: "dark" });
  });
}

if (Platform.OS === "android") {
  const openNativeDialog = DateTimePickerAndroid.open;

  it("resolves to the selected date", async () => {
    openNativeDialog.mockImplementation(({ onValueChange }) => onValueChange({}, SELECTED_DATE));

    expect(await nativeDatePicker.openDialog(OPTIONS)).toEqual(SELECTED_DATE);
  });

  it("resolves to null when the dialog is dismissed", async () => {
    openNativeDialog.mockImplementation(({ onDismiss }) => onDismiss());

    expect(await nativeDatePicker.openDialog(OPTIONS)).toBeNull();
  });

  it("rejects when the dialog cannot be shown", async () => {
    openNativeDialog.mockImplementation(({ onError }) => onError(new Error("No activity")));

    await expect(nativeDatePicker.openDialog(OPTIONS)).rejects.toThrow("No activity");
  });

  it("allows years before 1970 when only maximumDate is given", async () => {
    openNativeDialog.mockImplementation(({ onDismiss }) => onDismiss());

    await nativeDatePicker.openDialog(OPTIONS);

    expect(openNativeDialog.mock.lastCall[0].minimumDate).toEqual(new Date(1900, 0, 1));
  });
}
