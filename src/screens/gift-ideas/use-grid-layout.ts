import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";

export const GRID_GAP = SPACE.md;

const MIN_COLUMN_WIDTH = 136;

/** Two columns on a phone, and one with large text. */
export function useGridLayout(): { columnCount: number; columnWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gridWidth = width - insets.left - insets.right - 2 * SCREEN_PADDING;
  const minColumnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(1, Math.floor(gridWidth / minColumnWidth));
  return { columnCount, columnWidth: (gridWidth - GRID_GAP * (columnCount - 1)) / columnCount };
}
