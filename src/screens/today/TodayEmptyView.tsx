import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FirstPullView } from "@/components/FirstPullView";
import { NoContactsView } from "@/components/NoContactsView";
import { Button } from "@/components/ui/Button";
import { StatusView } from "@/components/ui/StatusView";
import { useHasCompletedFirstPull } from "@/hooks/use-sync-status";
import { TodaySkeleton } from "./TodaySkeleton";

interface TodayEmptyViewProps {
  hasContacts: boolean;
  hasOccasions: boolean;
}

/** Explains why Today has no reminder. */
export function TodayEmptyView({ hasContacts, hasOccasions }: TodayEmptyViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCompletedFirstPull = useHasCompletedFirstPull();

  if (!hasCompletedFirstPull) return <FirstPullView skeleton={<TodaySkeleton />} />;
  if (!hasContacts) return <NoContactsView />;
  return (
    <StatusView
      icon="cafe"
      title={t("today.empty.title")}
      message={t(hasOccasions ? "today.empty.message" : "today.empty.withoutOccasions")}
    >
      {!hasOccasions && (
        <Button
          icon="people-outline"
          label={t("today.empty.openContacts")}
          onPress={() => navigation.navigate("Home", { screen: "Contacts" })}
        />
      )}
    </StatusView>
  );
}
