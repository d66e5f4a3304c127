import { screen, userEvent } from "@testing-library/react-native";
import { FIXED_CODE } from "../demo/demo-login";
import { pressButton } from "./phone-actions";

export async function submitEmail(email: string) {
  await userEvent.paste(await screen.findByLabelText("Your e-mail address"), email);
  await pressButton("Send me a code");
}

export async function pasteCode(code: string) {
  await userEvent.paste(await screen.findByLabelText("6-digit code"), code);
}

export async function signIn(email: string) {
  await submitEmail(email);
  await pasteCode(FIXED_CODE);
}
