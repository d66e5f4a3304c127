import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, type ListRenderItemInfo, StyleSheet, View } from "react-native";
import { ContactAvatar } from "@/components/ContactAvatar";
import { BottomSheet, type SheetVisibility } from "@/components/ui/BottomSheet";
import { Card, CardSegment } from "@/components/ui/Card";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { SearchBox } from "@/components/ui/SearchBox";
import { StatusView } from "@/components/ui/StatusView";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useRecords } from "@/hooks/use-records";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { useToday } from "@/hooks/use-today";
import { getNextOccurrenceByContactId } from "@/logic/occasions";
import type { Contact } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";
import { buildSearchIndex, type SearchResult, searchContacts } from "@/logic/search";
import { SPACE } from "@/theme/metrics";

export interface RecipientSheetProps extends SheetVisibility {
  selectedContactId?: string;
  onSelect: (contact: Contact) => void;
  /** Adds a row that selects no contact. */
  onClear?: () => void;
}

function RecipientList({
  selectedContactId,
  onSelect,
  onClear,
  onClose,
}: RecipientSheetProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { formatShortDayMonth } = useFormats();
  const records = useRecords();
  const today = useToday();
  const [query, setQuery] = useState("");
  const searchIndex = useMemo(() => buildSearchIndex(records.contacts, []), [records.contacts]);
  const occurrences = useMemo(() => getNextOccurrenceByContactId(records, today), [records, today]);
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  const results = searchContacts(searchIndex, query);

  function selectContact(contact: Contact | null): void {
    Keyboard.dismiss();
    onClose();
    if (contact) onSelect(contact);
    else onClear?.();
  }

  function renderRow({ item: { contact }, index }: ListRenderItemInfo<SearchResult>): ReactElement {
    const occurrence = occurrences.get(contact.id);
    const isSelected = contact.id === selectedContactId;
    return (
      <CardSegment index={index} segmentCount={results.length}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          leading={!isNarrow && <ContactAvatar contact={contact} />}
          title={contact.name}
          titleVariant="bodyStrong"
          maxTitleLines={2}
          subtitle={
            <ThemedText variant="small" color="textSecondary" numberOfLines={1}>
              {occurrence
                ? `${getOccasionTitle(t, occurrence.occasion)} · ${formatShortDayMonth(occurrence.date)}`
                : t(`labels.relation.${contact.relation}`)}
            </ThemedText>
          }
          accessory={isSelected ? <Icon name="checkmark-circle" color="accent" /> : null}
          onPress={() => selectContact(contact)}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <SearchBox label={t("giftIdeas.recipient.search")} query={query} onChange={setQuery} />
      <View style={styles.list}>
        <ScrollDivider isVisible={hasContentAbove} />
        <FlatList
          {...scrollProps}
          data={results}
          keyExtractor={({ contact }) => contact.id}
          renderItem={renderRow}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListHeaderComponent={
            onClear && query === "" ? (
              <Card style={styles.clearCard}>
                <ListRow
                  leading={!isNarrow && <IconCircle icon="people-outline" />}
                  title={t("giftIdeas.recipient.nobody")}
                  accessory={null}
                  onPress={() => selectContact(null)}
                />
              </Card>
            ) : null
          }
          ListEmptyComponent={<StatusView icon="search" title={t("giftIdeas.recipient.noMatch")} />}
        />
        <ScrollDivider isVisible={hasContentBelow} />
      </View>
    </>
  );
}

/** A searchable contact picker. Selecting a contact also closes it. */
export function RecipientSheet(props: RecipientSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasContacts = useRecords().contacts.length > 0;
  const { isOpen, onClose } = props;

  function addContact(): void {
    onClose();
    navigation.navigate("ContactEdit");
  }

  if (!hasContacts) {
    return (
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t("common.noContacts.title")}
        message={t("common.noContacts.message")}
        confirmLabel={t("common.noContacts.add")}
        onConfirm={addContact}
      />
    );
  }
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("giftIdeas.recipient.title")}
      hasOwnList
    >
      <RecipientList {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  clearCard: { marginBottom: SPACE.md },
  list: { flex: 1 },
});
