import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
import { CardSegment } from "@/components/ui/Card";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { ThemedText } from "@/components/ui/ThemedText";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { useFormats } from "@/hooks/use-formats";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import type { YearAheadMonth } from "@/logic/year-ahead";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { OccurrenceRow } from "./OccurrenceRow";
import { YearSummary } from "./YearSummary";

function MonthHeader({ startDate, isEmpty }: { startDate: string; isEmpty: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormats();
  return (
    <SectionHeader
      title={formatMonthYear(startDate)}
      action={
        isEmpty && (
          <ThemedText variant="small" color="textSecondary">
            {t("yearAhead.emptyMonth")}
          </ThemedText>
        )
      }
    />
  );
}

export function MonthList({ months }: { months: readonly YearAheadMonth[] }): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshControl = usePullToRefresh();
  const { hasContentAbove, scrollProps } = useScrollEdges();
  const sections = months.map(({ startDate, occurrences }) => ({
    key: startDate,
    data: occurrences,
  }));
  return (
    <>
      <ScrollDivider isVisible={hasContentAbove} />
      <SectionList
        {...scrollProps}
        testID="month-list"
        sections={sections}
        keyExtractor={({ occasion }) => occasion.id}
        // The list counts a header and a footer for each month, and empty months are short.
        initialNumToRender={24}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<YearSummary months={months} />}
        renderSectionHeader={({ section }) => (
          <MonthHeader startDate={section.key} isEmpty={section.data.length === 0} />
        )}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} segmentCount={section.data.length}>
            <OccurrenceRow occurrence={item} />
          </CardSegment>
        )}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.xs },
});
