import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { ContactAvatar } from "@/components/ContactAvatar";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useToday } from "@/hooks/use-today";
import { formatDayCount } from "@/i18n/day-counts";
import { formatRelationLine } from "@/i18n/relation-line";
import type { CallStatus } from "@/logic/calls";
import { getDaysBetween } from "@/logic/dates";
import type { Occurrence } from "@/logic/occasions";
import { getOccasionTitle } from "@/logic/reminder-texts";
import type { SearchResult } from "@/logic/search";
import { ICON_SIZE } from "@/theme/metrics";
import { MatchedNote } from "./MatchedNote";
import { SwipeToDelete } from "./SwipeToDelete";

const MAX_COUNTDOWN_DAYS = 30;

interface ContactRowProps extends SearchResult {
  query: string;
  nextOccurrence: Occurrence | undefined;
  callStatus: CallStatus | undefined;
  isSwiped: boolean;
  onSwipeChange: (contactId: string, isSwiped: boolean) => void;
  onDelete: (contactId: string) => void;
}

export const ContactRow = memo(function ContactRow({
  contact,
  matchedNote,
  query,
  nextOccurrence,
  callStatus,
  isSwiped,
  onSwipeChange,
  onDelete,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDayMonth } = useFormats();
  const navigation = useNavigation();
  const today = useToday();
  const isPaused = contact.reminders_paused;

  function getDetail(): string {
    if (isPaused) return t("contacts.paused");
    if (!nextOccurrence) return "";
    const dateText = formatShortDayMonth(nextOccurrence.date);
    return `${getOccasionTitle(t, nextOccurrence.occasion)} ${dateText}`;
  }

  function getCountdown(): string | undefined {
    if (!nextOccurrence || isPaused || matchedNote) return undefined;
    const dayCount = getDaysBetween(today, nextOccurrence.date);
    return dayCount <= MAX_COUNTDOWN_DAYS ? formatDayCount(t, dayCount) : undefined;
  }

  function openContact(): void {
    if (isSwiped) return;
    Keyboard.dismiss();
    navigation.navigate("ContactDetail", { contactId: contact.id });
  }

  const summary = formatRelationLine(t, contact.relation, getDetail());
  const countdown = getCountdown();
  const callLabel = callStatus && t(`common.callStatus.${callStatus}`);
  const labelParts = [contact.name, summary, countdown, callLabel, matchedNote?.body];

  return (
    <SwipeToDelete
      isOpen={isSwiped}
      onOpenChange={(isOpen) => onSwipeChange(contact.id, isOpen)}
      onDelete={() => onDelete(contact.id)}
    >
      <ListRow
        aria-label={labelParts.filter(Boolean).join(", ")}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={() => onDelete(contact.id)}
        leading={<ContactAvatar contact={contact} callStatus={callStatus} />}
        title={contact.name}
        titleVariant="bodyStrong"
        maxTitleLines={2}
        subtitle={
          <>
            {summary !== "" && (
              <ThemedText variant="small" color="textSecondary">
                {summary}
              </ThemedText>
            )}
            {matchedNote && (
              <MatchedNote body={matchedNote.body} contactName={contact.name} query={query} />
            )}
          </>
        }
        value={countdown && <Badge label={countdown} color="occasion" />}
        accessory={
          isPaused && <Icon name="moon-outline" size={ICON_SIZE.small} color="textSecondary" />
        }
        onPress={openContact}
        style={matchedNote && styles.topAligned}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  topAligned: { alignItems: "flex-start" },
});
