import { setStringAsync } from "expo-clipboard";

export interface Clipboard {
  /** Resolves to whether `text` was copied. */
  copyText(text: string): Promise<boolean>;
}

export const nativeClipboard: Clipboard = {
  // The native modules never resolve to false: Android rejects when it has no clipboard service.
  copyText: (text) => setStringAsync(text).catch(() => false),
};
