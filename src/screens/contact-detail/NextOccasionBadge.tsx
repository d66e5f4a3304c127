import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/ui/Badge";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { getDaysBetween } from "@/logic/dates";
import { listContactOccurrences } from "@/logic/occasions";
import type { Contact } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";

function formatDaysAhead(t: TFunction, dayCount: number): string {
  if (dayCount === 0) return t("reminders.when.today");
  return dayCount === 1 ? t("reminders.when.tomorrow") : t("reminders.when.inDays", { dayCount });
}

export function NextOccasionBadge({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [occurrence] = listContactOccurrences(contact, useRecords(), today);
  if (!occurrence || occurrence.date < today) return null;

  const { occasion, date, yearCount } = occurrence;
  const when = formatDaysAhead(t, getDaysBetween(today, date));
  const label =
    occasion.kind === "birthday" && yearCount !== null
      ? t("contactDetail.turnsAge", { age: yearCount, when })
      : t("contactDetail.nextOccasion", { title: getOccasionTitle(t, occasion), when });
  return <Badge icon={date === today ? "sparkles" : "balloon"} color="occasion" label={label} />;
}
