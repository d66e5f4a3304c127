import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FirstPullView } from "@/components/FirstPullView";
import { NoContactsView } from "@/components/NoContactsView";
import { Button } from "@/components/ui/Button";
import { StatusView } from "@/components/ui/StatusView";
import { useRecords } from "@/hooks/use-records";
import { useHasCompletedFirstPull } from "@/hooks/use-sync-status";
import { useToday } from "@/hooks/use-today";
import { getCallCycleByContactId } from "@/logic/calls";
import { TodaySkeleton } from "./TodaySkeleton";

/** Explains why Today has no reminder. */
export function TodayEmptyView({ hasOccasions }: { hasOccasions: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const records = useRecords();
  const callCycles = getCallCycleByContactId(records, useToday());
  const hasLaterReminders = hasOccasions || callCycles.size > 0;

  if (!hasCompletedFirstPull) return <FirstPullView skeleton={<TodaySkeleton />} />;
  if (records.contacts.length === 0) return <NoContactsView />;
  return (
    <StatusView
      icon="cafe"
      title={t("today.empty.title")}
      message={t(hasLaterReminders ? "today.empty.message" : "today.empty.withoutReminders")}
    >
      {!hasLaterReminders && (
        <Button
          icon="people-outline"
          label={t("today.empty.openContacts")}
          onPress={() => navigation.navigate("Home", { screen: "Contacts" })}
        />
      )}
    </StatusView>
  );
}
