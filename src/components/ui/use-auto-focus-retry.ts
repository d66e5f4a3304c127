import { type RefObject, useEffect } from "react";
import { Platform, type TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { DURATION_MS } from "@/theme/metrics";

/**
 * In an Android Modal, `autoFocus` requests the keyboard before the dialog's window has the focus,
 * and the system ignores the request. This repeats it after the sheet's opening transition.
 */
export function useAutoFocusRetry(inputRef: RefObject<TextInput | null>, isEnabled = false): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const timeout = setTimeout(() => {
      const input = inputRef.current;
      if (!input?.isFocused() || KeyboardController.isVisible()) return;
      // focus() has no effect on a focused input.
      input.blur();
      input.focus();
    }, DURATION_MS.long);
    return () => clearTimeout(timeout);
  }, [inputRef, isEnabled]);
}
