import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormats } from "@/hooks/use-formats";
import { parseDate } from "@/logic/dates";
import { MAX_FONT_SCALES } from "@/theme/typography";
import { ThemedText } from "./ui/ThemedText";

const MIN_WIDTH = 40;
// One width for every month keeps the titles of adjacent rows aligned.
const MONTH_TEXT_WIDTH = 30;

interface DateBadgeProps {
  date: string;
  isMuted?: boolean;
}

/** The day above the month, for the start of an occasion's row. */
export function DateBadge({ date, isMuted = false }: DateBadgeProps): ReactNode {
  const { formatShortMonth } = useFormats();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.smallStrong);
  const minWidth = Math.max(MIN_WIDTH, MONTH_TEXT_WIDTH * fontScale);
  return (
    <View style={[styles.badge, { minWidth }]}>
      <ThemedText variant="title">{parseDate(date).day}</ThemedText>
      <ThemedText variant="smallStrong" color={isMuted ? "textSecondary" : "occasion"}>
        {formatShortMonth(date)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center" },
});
