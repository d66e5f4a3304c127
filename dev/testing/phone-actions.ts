import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, userEvent, within } from "@testing-library/react-native";
import { AppState, type AppStateStatus, DeviceEventEmitter, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

const isAndroid = Platform.OS === "android";

function queryTopOverlay() {
  return screen.UNSAFE_queryAllByType(isAndroid ? Modal : FullWindowOverlay).at(-1);
}

/** Returns queries that are limited to the topmost sheet. */
export function withinSheet() {
  return within(queryTopOverlay());
}

/** Presses a button in the topmost sheet, or on the screen when no sheet is open. */
export async function pressButton(name: string | RegExp) {
  const scope = queryTopOverlay() ? withinSheet() : screen;
  await userEvent.press(await scope.findByRole("button", { name }));
}

/** Replaces the text of an input in the topmost sheet, or on the screen when no sheet is open. */
export async function enterText(label: string, text: string) {
  const scope = queryTopOverlay() ? withinSheet() : screen;
  await userEvent.paste(await scope.findByLabelText(label), text);
}

export async function openDrawerEntry(name: string) {
  await pressButton(/^(Open menu|Menü öffnen)$/);
  await userEvent.press(await screen.findByRole("tab", { name: new RegExp(`^${name}`) }));
}

/** Presses Android's back button. On iOS, taps a sheet's backdrop or the header's button. */
export async function goBack() {
  if (!isAndroid) return pressButton(/^(Back|Close)$/);
  const overlay = queryTopOverlay();
  await act(async () => {
    if (overlay) overlay.props.onRequestClose();
    else DeviceEventEmitter.emit("hardwareBackPress");
  });
}

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => DeviceEventEmitter.emit("appState:change", appState));
}

/** Confirms `localDateTime`, such as "1990-05-12T12:00", in the open native date or time picker. */
export async function pickDateTime(localDateTime: string) {
  const value = new Date(localDateTime);
  if (isAndroid) {
    const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    return act(async () => dialog.onValueChange({}, value));
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, value);
  await pressButton(/^(Done|Fertig)$/);
}
