import { fireEvent, screen } from "@testing-library/react-native";
import { FIXED_CODE } from "../demo/demo-login";
import { enterText, pressButton } from "./phone-actions";

export async function submitEmail(email: string) {
  await enterText("Your e-mail address", email);
  await pressButton("Send me a code");
}

export async function pasteCode(code: string) {
  // userEvent.paste ends with a blur event, which fails once sign-in has unmounted the input.
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), code);
}

export async function signIn(email: string) {
  await submitEmail(email);
  await pasteCode(FIXED_CODE);
}
