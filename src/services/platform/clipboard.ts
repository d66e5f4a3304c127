import { setStringAsync } from "expo-clipboard";

export interface Clipboard {
  /** Resolves to whether `text` was copied. */
  copyText(text: string): Promise<boolean>;
}

export const nativeClipboard: Clipboard = {
  copyText: (text) => setStringAsync(text),
};
