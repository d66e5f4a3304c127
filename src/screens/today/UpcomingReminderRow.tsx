import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OccurrenceLabel } from "@/components/OccurrenceLabel";
import { IconLabel } from "@/components/ui/IconLabel";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useToday } from "@/hooks/use-today";
import { formatDayCount } from "@/i18n/day-counts";
import { getDaysBetween } from "@/logic/dates";
import type { Reminder } from "@/logic/reminders";
import { SPACE } from "@/theme/metrics";
import { PersonRow } from "./PersonRow";

function ReminderLabel({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  switch (reminder.type) {
    case "call":
      return <IconLabel icon="call" iconColor="call" label={t("today.reminder.call")} />;
    case "gift_search":
      return <IconLabel icon="gift" iconColor="gift" label={t("today.reminder.giftSearch")} />;
    case "occasion":
      return <OccurrenceLabel occurrence={reminder.occurrence} />;
  }
}

function DaysLeft({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDayMonth } = useFormats();
  const isNarrow = useIsNarrowLayout();
  const dayCount = getDaysBetween(useToday(), date);
  return (
    <View style={isNarrow ? styles.inline : styles.stacked}>
      <ThemedText variant="smallStrong">{formatDayCount(t, dayCount)}</ThemedText>
      <ThemedText variant="small" color="textSecondary">
        {formatShortDayMonth(date)}
      </ThemedText>
    </View>
  );
}

export const UpcomingReminderRow = memo(function UpcomingReminderRow({
  reminder,
}: {
  reminder: Reminder;
}): ReactNode {
  return (
    <PersonRow
      contact={reminder.contact}
      subtitle={<ReminderLabel reminder={reminder} />}
      value={<DaysLeft date={reminder.date} />}
    />
  );
});

const styles = StyleSheet.create({
  stacked: { alignItems: "flex-end" },
  inline: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
});
