import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { DateBadge } from "@/components/DateBadge";
import { OccurrenceLabel } from "@/components/OccurrenceLabel";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import type { Occurrence } from "@/logic/occasions";

export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactNode {
  const navigation = useNavigation();
  const { formatShortWeekday } = useFormats();
  const isNarrow = useIsNarrowLayout();
  const { contact, date } = occurrence;
  return (
    <ListRow
      leading={<DateBadge date={date} />}
      title={contact.name}
      titleVariant="bodyStrong"
      maxTitleLines={2}
      subtitle={<OccurrenceLabel occurrence={occurrence} />}
      value={!isNarrow && formatShortWeekday(date)}
      accessory={null}
      onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
    />
  );
});
