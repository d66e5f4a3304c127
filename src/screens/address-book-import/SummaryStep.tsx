import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatusView } from "@/components/ui/StatusView";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ImportProblem } from "@/logic/address-book-cleaning";
import type { ImportSummary } from "@/logic/address-book-import";
import { MAX_CONTACT_COUNT } from "@/logic/limits";

const MAX_LISTED_NAME_COUNT = 10;

const PROBLEM_ICONS: Record<ImportProblem, IconName> = {
  date_unreadable: "calendar-clear-outline",
  year_invalid: "calendar-outline",
  name_shortened: "cut-outline",
  phone_invalid: "call-outline",
  address_invalid: "home-outline",
  duplicate_merged: "people-outline",
};

function formatNames(t: TFunction, allNames: readonly string[]): string {
  // A comma would be ambiguous in names such as "Wagner, Tobias".
  const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(" · ");
  const count = allNames.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t("addressBook.summary.moreNames", { names, count }) : names;
}

function getMessage(t: TFunction, { hasDates, addedCount }: ImportSummary): string | undefined {
  if (hasDates) return t("addressBook.summary.remindersPlanned");
  return addedCount > 0 ? t("addressBook.summary.addDates") : undefined;
}

export function SummaryStep({ summary }: { summary: ImportSummary }): ReactNode {
  const { addedCount, updatedCount, overLimitCount, problems } = summary;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updatedText = t("addressBook.summary.updated", { count: updatedCount });
  const hasOnlyUpdates = addedCount === 0 && updatedCount > 0;
  const title = hasOnlyUpdates
    ? updatedText
    : t("addressBook.summary.added", { count: addedCount });
  useAnnouncement(title);

  return (
    <ScrollBody footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      {overLimitCount > 0 && (
        <Banner
          severity="warning"
          icon="warning-outline"
          title={t("addressBook.overLimit.title", { count: overLimitCount })}
          message={t("addressBook.overLimit.message", { limit: MAX_CONTACT_COUNT })}
        />
      )}
      <StatusView
        icon={addedCount + updatedCount > 0 ? "checkmark-circle" : "alert-circle"}
        title={title}
        message={getMessage(t, summary)}
      >
        {addedCount > 0 && updatedCount > 0 && (
          <Badge icon="sparkles" color="link" label={updatedText} />
        )}
      </StatusView>
      {problems.length > 0 && <SectionHeader title={t("addressBook.summary.notes")} />}
      <CardList>
        {problems.map(({ problem, names }) => (
          <ListRow
            key={problem}
            icon={PROBLEM_ICONS[problem]}
            title={t(`addressBook.summary.problems.${problem}`)}
            titleVariant="smallStrong"
            subtitle={formatNames(t, names)}
          />
        ))}
      </CardList>
    </ScrollBody>
  );
}
