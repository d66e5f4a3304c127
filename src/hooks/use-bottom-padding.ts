import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING } from "@/theme/metrics";

/** Returns the padding that keeps the end of a screen's content clear of the home indicator. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + SCREEN_PADDING;
}
