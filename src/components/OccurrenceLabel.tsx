import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-today";
import { isMilestone, type Occurrence } from "@/logic/occasions";
import type { OccasionKind } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";
import type { IconName } from "./ui/Icon";
import { IconLabel } from "./ui/IconLabel";

export const OCCASION_ICONS: Record<OccasionKind, IconName> = {
  birthday: "balloon",
  anniversary: "heart",
  name_day: "flower",
  other: "star",
};

function getOccurrenceText(t: TFunction, occurrence: Occurrence, today: string): string {
  const { occasion, date, yearCount } = occurrence;
  const title = getOccasionTitle(t, occasion);
  if (yearCount === null || occasion.kind === "name_day") return title;
  if (occasion.kind !== "birthday") return t("today.occasion.years", { title, count: yearCount });
  const textKey = date < today ? "today.occasion.turnedAge" : "today.occasion.turnsAge";
  return t(textKey, { title, age: yearCount });
}

/** A row's subtitle, such as "Birthday · turns 30", with a second line for a milestone. */
export function OccurrenceLabel({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <IconLabel
        icon={OCCASION_ICONS[occurrence.occasion.kind]}
        iconColor="occasion"
        label={getOccurrenceText(t, occurrence, today)}
      />
      {isMilestone(occurrence) && (
        <IconLabel icon="sparkles" color="gift" label={t("today.occasion.milestone")} />
      )}
    </>
  );
}
