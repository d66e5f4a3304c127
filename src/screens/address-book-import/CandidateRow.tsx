import { type ComponentProps, memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { type AddressBookDate, convertToCalendarDate } from "@/logic/address-book-entry";
import type { ImportCandidate } from "@/logic/address-book-import";
import { ICON_SIZE } from "@/theme/metrics";

export type ChangeSelection = (ids: readonly string[], isSelected: boolean) => void;

interface CandidateRowProps extends Omit<ComponentProps<typeof ListRow>, "title"> {
  candidate: ImportCandidate;
}

export function CandidateRow({ candidate, ...rowProps }: CandidateRowProps): ReactNode {
  const { id, name, birthday, anniversary, phones, status, problems } = candidate;
  const { t } = useTranslation();
  const { formatDayMonth, formatFullDate } = useFormats();
  const isNarrow = useIsNarrowLayout();

  function formatEntryDate(date: AddressBookDate): string {
    const calendarDate = convertToCalendarDate(date);
    return date.year === null ? formatDayMonth(calendarDate) : formatFullDate(calendarDate);
  }

  return (
    <ListRow
      title={name}
      titleVariant="bodyStrong"
      leading={<Avatar name={name} colorKey={id} size={isNarrow ? 32 : 44} />}
      subtitle={
        <>
          {birthday && (
            <IconLabel icon="balloon" iconColor="occasion" label={formatEntryDate(birthday)} />
          )}
          {anniversary && (
            <IconLabel
              icon="heart"
              iconColor="occasion"
              label={`${t("labels.occasionKind.anniversary")} ${formatEntryDate(anniversary)}`}
            />
          )}
          {!birthday && phones[0] && <IconLabel icon="call" iconColor="call" label={phones[0]} />}
          {problems.includes("date_unreadable") && (
            <IconLabel
              icon="alert-circle"
              iconColor="gift"
              label={t("addressBook.selection.unreadableDate")}
            />
          )}
          {status === "has_new_details" && (
            <IconLabel
              icon="sparkles"
              color="link"
              label={t("addressBook.selection.hasNewDetails")}
            />
          )}
        </>
      }
      {...rowProps}
    />
  );
}

interface SelectableRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onChangeSelection: ChangeSelection;
}

export const SelectableRow = memo(function SelectableRow({
  candidate,
  isSelected,
  onChangeSelection,
}: SelectableRowProps): ReactNode {
  if (candidate.status === "imported") {
    return (
      <CandidateRow candidate={candidate} accessory={<Icon name="checkmark-done" color="call" />} />
    );
  }
  return (
    <CandidateRow
      candidate={candidate}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChangeSelection([candidate.id], !isSelected)}
      accessory={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          color={isSelected ? "accent" : "textSecondary"}
          size={ICON_SIZE.large}
        />
      }
    />
  );
});
