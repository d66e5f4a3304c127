import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { CardSegment } from "@/components/ui/Card";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { useSheet } from "@/hooks/use-sheet";
import type { Reminder } from "@/logic/reminders";
import { listSectionRows, TODAY_SECTIONS, type TodayModel, type TodaySection } from "@/logic/today";
import { DURATION_MS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { DueReminderRow } from "./DueReminderRow";
import { SnoozeSheet } from "./SnoozeSheet";
import { UpcomingReminderRow } from "./UpcomingReminderRow";

type ListItem =
  | { type: "header"; key: string; section: TodaySection }
  | { type: "due" | "upcoming"; key: string; reminder: Reminder; index: number; rowCount: number };

interface ReminderListProps {
  model: TodayModel;
  header: ReactElement;
  emptyView: ReactElement;
  footer: ReactElement | null;
  onMarkDone: (reminder: Reminder) => void;
}

const ROW_TRANSITION = LinearTransition.duration(DURATION_MS.medium);

// One flat list, because Reanimated animates the layout of a FlatList but not of a SectionList.
function buildListItems(model: TodayModel): ListItem[] {
  const items: ListItem[] = [];
  for (const section of TODAY_SECTIONS) {
    const reminders = listSectionRows(model, section);
    const rowCount = reminders.length;
    const type = section === "dueNow" || section === "belated" ? "due" : "upcoming";
    if (rowCount > 0) items.push({ type: "header", key: section, section });
    for (const [index, reminder] of reminders.entries()) {
      items.push({ type, key: reminder.id, reminder, index, rowCount });
    }
  }
  return items;
}

export function ReminderList({
  model,
  header,
  emptyView,
  footer,
  onMarkDone,
}: ReminderListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshControl = usePullToRefresh();
  const { hasContentAbove, scrollProps } = useScrollEdges();
  const snoozeSheet = useSheet<Reminder>();
  const items = useMemo(() => buildListItems(model), [model]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "header") {
      return <SectionHeader title={t(`today.sections.${item.section}`)} />;
    }
    return (
      <CardSegment index={item.index} segmentCount={item.rowCount}>
        {item.type === "due" ? (
          <DueReminderRow
            reminder={item.reminder}
            onMarkDone={onMarkDone}
            onSnooze={snoozeSheet.openSheet}
          />
        ) : (
          <UpcomingReminderRow reminder={item.reminder} />
        )}
      </CardSegment>
    );
  }

  return (
    <>
      <ScrollDivider isVisible={hasContentAbove} />
      <Animated.FlatList
        {...scrollProps}
        testID="reminder-list"
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        itemLayoutAnimation={ROW_TRANSITION}
        ListHeaderComponent={header}
        // The list also has no row when the only due reminder is on the countdown card.
        ListEmptyComponent={model.dueNow.length === 0 ? emptyView : null}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {snoozeSheet.value && (
        <SnoozeSheet
          isOpen={snoozeSheet.isOpen}
          onClose={snoozeSheet.closeSheet}
          reminder={snoozeSheet.value}
          isDue={model.dueNow.some(({ id }) => id === snoozeSheet.value?.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACE.xs },
});
