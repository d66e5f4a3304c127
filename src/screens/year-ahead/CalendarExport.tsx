import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ThemedText } from "@/components/ui/ThemedText";
import { useReminderRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { useToday } from "@/hooks/use-today";
import { buildCalendarFile } from "@/logic/calendar-file";
import type { ContactOccasion } from "@/logic/occasions";
import { getOccasionTitle } from "@/logic/reminder-texts";
import { SPACE } from "@/theme/metrics";

export function CalendarExport(): ReactNode {
  const { t } = useTranslation();
  const { clock, fileSharer } = useServices();
  const records = useReminderRecords();
  const today = useToday();

  function getTitle({ contact, occasion }: ContactOccasion): string {
    return `${contact.name}: ${getOccasionTitle(t, occasion)}`;
  }

  async function shareCalendarFile(): Promise<void> {
    const file = buildCalendarFile(records, { today, now: clock.getTime(), getTitle });
    if (file) await fileSharer.shareFile(file);
  }

  const shareMutation = useMutation({ mutationFn: shareCalendarFile });
  return (
    <View style={styles.container}>
      <Button
        icon="calendar-outline"
        label={t("yearAhead.calendar.add")}
        isLoading={shareMutation.isPending}
        onPress={() => shareMutation.mutate()}
      />
      {shareMutation.isError ? (
        <Banner
          severity="error"
          icon="alert-circle-outline"
          title={t("yearAhead.calendar.failedTitle")}
          message={t("yearAhead.calendar.failedMessage")}
        />
      ) : (
        <ThemedText variant="small" color="textSecondary" align="center">
          {t("yearAhead.calendar.hint")}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.md },
});
