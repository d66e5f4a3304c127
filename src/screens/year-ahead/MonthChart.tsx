import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { isMilestone } from "@/logic/occasions";
import type { YearAheadMonth } from "@/logic/year-ahead";
import { MARK_COLORS } from "@/theme/mark";
import { RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

// Keeps a single occasion from filling its bar.
const MIN_SCALE_COUNT = 3;

/** Occasions per month, with the milestones on top. Decorative: the list below has the same data. */
export function MonthChart({ months }: { months: readonly YearAheadMonth[] }): ReactNode {
  const { colors } = useTheme();
  const { formatShortMonth } = useFormats();
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...months.map((month) => month.occurrences.length));
  return (
    <View aria-hidden style={styles.chart}>
      {months.map(({ startDate, occurrences }) => {
        const milestoneCount = occurrences.filter(isMilestone).length;
        return (
          <View key={startDate} style={styles.month}>
            <View style={[styles.bar, { backgroundColor: colors.border }]}>
              <View style={{ flexGrow: scaleCount - occurrences.length }} />
              <View style={{ flexGrow: milestoneCount, backgroundColor: MARK_COLORS.center }} />
              <View
                style={{
                  flexGrow: occurrences.length - milestoneCount,
                  backgroundColor: colors.accent,
                }}
              />
            </View>
            <ThemedText variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
              {formatShortMonth(startDate).charAt(0)}
            </ThemedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", marginHorizontal: -SPACE.xs },
  month: { flex: 1, alignItems: "center", gap: SPACE.xs },
  bar: { width: SPACE.md, height: 56, borderRadius: RADIUS.round, overflow: "hidden" },
});
