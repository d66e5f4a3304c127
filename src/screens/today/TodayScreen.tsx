import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SyncProblemBanner } from "@/components/SyncProblemBanner";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useReminderRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { useTodayModel } from "@/hooks/use-today-model";
import { ICON_SIZE, SPACE } from "@/theme/metrics";
import { CountdownCard } from "./CountdownCard";
import { PermissionBanner } from "./PermissionBanner";
import { ReminderList } from "./ReminderList";
import { TodayEmptyView } from "./TodayEmptyView";
import { useMarkDone } from "./use-mark-done";

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDayMonth, formatWeekdayDayMonth } = useFormats();
  const isNarrow = useIsNarrowLayout();
  const today = useToday();
  const records = useReminderRecords();
  const markDone = useMarkDone();
  const model = useTodayModel();
  const { nextOccurrence } = model;
  const hasContacts = records.contacts.length > 0;

  function openYearAhead(): void {
    navigation.navigate("YearAhead");
  }

  return (
    <Screen>
      <ScreenHeader button="menu" title={t("common.screens.today")}>
        <View style={styles.date}>
          <ThemedText variant="small" color="textSecondary">
            {isNarrow ? formatShortDayMonth(today) : formatWeekdayDayMonth(today)}
          </ThemedText>
          {hasContacts && (
            <IconButton
              icon="calendar-outline"
              iconSize={ICON_SIZE.medium}
              color="link"
              label={t("yearAhead.open")}
              onPress={openYearAhead}
              style={styles.yearButton}
            />
          )}
        </View>
      </ScreenHeader>
      <ReminderList
        model={model}
        onMarkDone={markDone}
        header={
          <>
            <SyncProblemBanner />
            <View style={styles.header}>
              <PermissionBanner />
              {nextOccurrence && (
                <CountdownCard
                  key={nextOccurrence.occasion.id}
                  occurrence={nextOccurrence}
                  onMarkDone={markDone}
                />
              )}
            </View>
          </>
        }
        emptyView={<TodayEmptyView hasOccasions={nextOccurrence !== null} />}
        footer={
          nextOccurrence && (
            <Card style={styles.footer}>
              <ListRow
                leading={<IconCircle icon="calendar-outline" />}
                title={t("yearAhead.title")}
                titleVariant="bodyStrong"
                subtitle={t("yearAhead.teaser")}
                onPress={openYearAhead}
              />
            </Card>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  date: { flexDirection: "row", alignItems: "center" },
  // Aligns the icon, not its touch target, with the cards.
  yearButton: { marginRight: -SPACE.md },
  header: { gap: SPACE.md },
  footer: { marginTop: SPACE.xl },
});
