import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ContactAvatar } from "@/components/ContactAvatar";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useRecords } from "@/hooks/use-records";
import type { Recipient } from "@/logic/gifts";
import { getShortName } from "@/logic/names";
import { listContactNotes } from "@/logic/notes";
import { getOccasionTitle } from "@/logic/reminder-texts";
import { cleanText } from "@/logic/text";
import { ICON_SIZE, SPACE } from "@/theme/metrics";
import { NotesButton } from "./NotesButton";

interface RecipientCardProps {
  recipient: Recipient | null;
  onPress: () => void;
}

export function RecipientCard({ recipient, onPress }: RecipientCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const records = useRecords();
  const isNarrow = useIsNarrowLayout();
  const chevron = <Icon name="chevron-down" size={ICON_SIZE.small} color="textSecondary" />;

  if (recipient === null) {
    return (
      <Card>
        <ListRow
          leading={!isNarrow && <IconCircle icon="people-outline" />}
          title={t("giftIdeas.recipient.title")}
          titleVariant="bodyStrong"
          subtitle={t("giftIdeas.recipient.hint")}
          accessory={chevron}
          onPress={onPress}
        />
      </Card>
    );
  }

  const { contact, occurrence, age } = recipient;
  const name = getShortName(contact.name);
  const notes = listContactNotes(records.notes, contact.id);

  function getSubtitle(): string {
    if (notes[0]) return t("giftIdeas.notes.quote", { text: cleanText(notes[0].body) });
    if (occurrence === null) return t(`labels.relation.${contact.relation}`);
    return `${getOccasionTitle(t, occurrence.occasion)} · ${formatDayMonth(occurrence.date)}`;
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={!isNarrow && <ContactAvatar contact={contact} size={40} />}
        title={
          age === null
            ? t("giftIdeas.recipient.name", { name })
            : t("giftIdeas.recipient.nameAndAge", { name, age })
        }
        titleVariant="bodyStrong"
        maxTitleLines={2}
        subtitle={
          <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
            {getSubtitle()}
          </ThemedText>
        }
        accessory={chevron}
        accessibilityHint={t("giftIdeas.recipient.changeHint")}
        onPress={onPress}
        style={styles.row}
      />
      {notes.length > 0 && <NotesButton name={name} notes={notes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  row: { flex: 1, gap: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
});
