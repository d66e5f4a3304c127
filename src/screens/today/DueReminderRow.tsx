import type { TFunction } from "i18next";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CallDueBadge } from "@/components/calls/CallDueBadge";
import { OccurrenceLabel } from "@/components/OccurrenceLabel";
import { Badge } from "@/components/ui/Badge";
import { IconLabel } from "@/components/ui/IconLabel";
import { useFormats } from "@/hooks/use-formats";
import { useToday } from "@/hooks/use-today";
import type { CallReminder } from "@/logic/calls";
import { getDaysBetween } from "@/logic/dates";
import type { Occurrence } from "@/logic/occasions";
import { getOccasionTitle } from "@/logic/reminder-texts";
import { PersonRow } from "./PersonRow";
import { ReminderActions, type ReminderActionsProps } from "./ReminderActions";

function CallSummary({ reminder }: { reminder: CallReminder }): ReactNode {
  const { t } = useTranslation();
  const daysUntilDue = getDaysBetween(useToday(), reminder.date);
  const status = daysUntilDue < 0 ? "overdue" : "due_soon";
  return (
    <PersonRow
      contact={reminder.contact}
      callStatus={status}
      subtitle={<IconLabel icon="call" iconColor="call" label={t("today.reminder.callDue")} />}
      value={<CallDueBadge daysUntilDue={daysUntilDue} status={status} />}
    />
  );
}

function GiftAlertSummary({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDayMonth } = useFormats();
  const dateText = formatShortDayMonth(occurrence.date);
  const occasionText = `${getOccasionTitle(t, occurrence.occasion)} · ${dateText}`;
  const count = getDaysBetween(useToday(), occurrence.date);
  const daysLeftText = count === 0 ? t("common.today") : t("today.reminder.daysLeft", { count });
  return (
    <PersonRow
      contact={occurrence.contact}
      subtitle={
        <>
          <IconLabel icon="gift" iconColor="gift" label={t("today.reminder.giftSearch")} />
          <IconLabel icon="calendar-clear-outline" label={occasionText} />
        </>
      }
      value={<Badge color="gift" label={daysLeftText} />}
    />
  );
}

function getDaysAgoText(t: TFunction, dayCount: number): string {
  if (dayCount === 0) return t("common.today");
  return dayCount === 1 ? t("common.yesterday") : t("today.reminder.daysAgo", { dayCount });
}

function OccasionSummary({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { t } = useTranslation();
  const dayCount = getDaysBetween(occurrence.date, useToday());
  return (
    <PersonRow
      contact={occurrence.contact}
      subtitle={<OccurrenceLabel occurrence={occurrence} />}
      value={<Badge color="occasion" label={getDaysAgoText(t, dayCount)} />}
    />
  );
}

/** A reminder dated today or earlier, with its actions. */
export const DueReminderRow = memo(function DueReminderRow({
  reminder,
  ...handlers
}: ReminderActionsProps): ReactNode {
  return (
    <>
      {reminder.type === "call" && <CallSummary reminder={reminder} />}
      {reminder.type === "gift_search" && <GiftAlertSummary occurrence={reminder.occurrence} />}
      {reminder.type === "occasion" && <OccasionSummary occurrence={reminder.occurrence} />}
      <ReminderActions reminder={reminder} {...handlers} />
    </>
  );
});
