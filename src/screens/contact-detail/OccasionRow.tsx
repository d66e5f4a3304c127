import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateBadge } from "@/components/DateBadge";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useToday } from "@/hooks/use-today";
import { getYear } from "@/logic/dates";
import type { Occurrence } from "@/logic/occasions";
import { getOccasionTitle } from "@/logic/reminder-texts";

function formatRecurrence(t: TFunction, { occasion, yearCount }: Occurrence): string {
  const year = getYear(occasion.date);
  if (!occasion.repeats_yearly) return t("contactDetail.occasions.once", { year });
  if (occasion.kind === "birthday" || !occasion.has_year) {
    return t("contactDetail.occasions.yearly");
  }
  return yearCount === null
    ? t("contactDetail.occasions.yearlyFrom", { year })
    : t("contactDetail.occasions.yearlySince", { year });
}

function formatSchedule(t: TFunction, occurrence: Occurrence): string {
  const recurrence = formatRecurrence(t, occurrence);
  const leadDays = occurrence.occasion.lead_days;
  if (occurrence.contact.reminders_paused) return recurrence;
  const giftAlert =
    leadDays === 0
      ? t("contactDetail.occasions.noGiftAlert")
      : t("contactDetail.occasions.giftAlert", { count: leadDays });
  return `${recurrence} · ${giftAlert}`;
}

interface OccasionRowProps {
  occurrence: Occurrence;
  onPress: () => void;
}

export function OccasionRow({ occurrence, onPress }: OccasionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const { contact, occasion, date } = occurrence;
  const hasPassed = date < useToday();
  const title = getOccasionTitle(t, occasion);
  const subtitle = hasPassed
    ? t("contactDetail.occasions.passed", { year: getYear(date) })
    : formatSchedule(t, occurrence);
  return (
    <ListRow
      aria-label={`${title}, ${formatDayMonth(date)}, ${subtitle}`}
      leading={<DateBadge date={date} isMuted={hasPassed || contact.reminders_paused} />}
      title={title}
      titleVariant={hasPassed ? "body" : "bodyStrong"}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
