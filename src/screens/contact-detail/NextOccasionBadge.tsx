import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OCCASION_ICONS } from "@/components/OccurrenceLabel";
import { Badge } from "@/components/ui/Badge";
import { useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { formatDaysAhead } from "@/i18n/day-counts";
import { getDaysBetween } from "@/logic/dates";
import { listContactOccurrences } from "@/logic/occasions";
import type { Contact } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";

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
  return (
    <Badge
      icon={date === today ? "sparkles" : OCCASION_ICONS[occasion.kind]}
      color="occasion"
      label={label}
    />
  );
}
