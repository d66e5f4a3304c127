import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ThemedText } from "@/components/ui/ThemedText";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { isMilestone } from "@/logic/occasions";
import type { YearAheadMonth } from "@/logic/year-ahead";
import { SPACE } from "@/theme/metrics";
import { CalendarExport } from "./CalendarExport";
import { MonthChart } from "./MonthChart";

export function YearSummary({ months }: { months: readonly YearAheadMonth[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const occurrences = months.flatMap((month) => month.occurrences);
  const count = occurrences.length;
  const milestoneCount = occurrences.filter(isMilestone).length;
  return (
    <Card style={styles.card}>
      <WrappingRow style={styles.totals}>
        <ThemedText variant="title">
          {t("yearAhead.occasionCount", { count, formattedCount: formatNumber(count) })}
        </ThemedText>
        {milestoneCount > 0 && (
          <Badge
            icon="sparkles"
            color="gift"
            label={t("yearAhead.milestoneCount", { count: milestoneCount })}
          />
        )}
      </WrappingRow>
      <MonthChart months={months} />
      <CalendarExport />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, padding: SPACE.lg },
  totals: { justifyContent: "space-between" },
});
