import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StatusView } from "@/components/ui/StatusView";
import { useReminderRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { getYearAhead } from "@/logic/year-ahead";
import { MonthList } from "./MonthList";

function NoOccasionsView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <StatusView
        icon="calendar"
        title={t("yearAhead.empty.title")}
        message={t("yearAhead.empty.message")}
      >
        <Button
          icon="people-outline"
          label={t("today.empty.openContacts")}
          onPress={() => navigation.navigate("Home", { screen: "Contacts" }, { pop: true })}
        />
        <LinkButton
          align="center"
          size="regular"
          label={t("common.noContacts.import")}
          onPress={() => navigation.navigate("AddressBookImport")}
        />
      </StatusView>
    </ScrollBody>
  );
}

export function YearAheadScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const records = useReminderRecords();
  const months = useMemo(() => getYearAhead(records, today), [records, today]);
  const hasOccasions = months.some(({ occurrences }) => occurrences.length > 0);
  return (
    <Screen>
      <ScreenHeader button="back" title={t("yearAhead.title")} />
      {hasOccasions ? <MonthList months={months} /> : <NoOccasionsView />}
    </Screen>
  );
}
