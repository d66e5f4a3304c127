import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FirstPullView } from "@/components/FirstPullView";
import { NoContactsView } from "@/components/NoContactsView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useRecords } from "@/hooks/use-records";
import { useHasCompletedFirstPull } from "@/hooks/use-sync-status";
import { ContactsSkeleton } from "./ContactsSkeleton";
import { SearchableContacts } from "./SearchableContacts";

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const count = useRecords().contacts.length;
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  const refreshControl = usePullToRefresh();
  return (
    <Screen>
      <ScreenHeader button="menu" title={t("common.screens.contacts")}>
        {count > 0 && (
          <ThemedText variant="small" color="textSecondary">
            {t("contacts.count", { count, formattedCount: formatNumber(count) })}
          </ThemedText>
        )}
      </ScreenHeader>
      {count > 0 ? (
        <SearchableContacts />
      ) : (
        <ScrollBody refreshControl={refreshControl}>
          {hasCompletedFirstPull ? (
            <NoContactsView />
          ) : (
            <FirstPullView skeleton={<ContactsSkeleton />} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
