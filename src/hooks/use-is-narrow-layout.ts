import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 350;

/** True on small phones and with large text, where side-by-side content has to be stacked. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
