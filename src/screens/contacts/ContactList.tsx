import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, type ReactNode, type Ref, useCallback, useMemo, useState } from "react";
import { type FlatList, Keyboard, StyleSheet } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { DeleteContactSheet } from "@/components/DeleteContactSheet";
import { CardSegment } from "@/components/ui/Card";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useBottomPadding } from "@/hooks/use-bottom-padding";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useContact, useReminderRecords } from "@/hooks/use-records";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { getCallCycleByContactId } from "@/logic/calls";
import { getNextOccurrenceByContactId } from "@/logic/occasions";
import { DURATION_MS, SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { ADD_BUTTON_SIZE } from "./AddContactButton";
import { ContactRow } from "./ContactRow";
import { type ContactListItem, useContactList } from "./use-contact-list";

const ITEM_TRANSITION = LinearTransition.duration(DURATION_MS.medium);

interface ContactListProps {
  ref: Ref<FlatList<ContactListItem>>;
  query: string;
  noMatchView: ReactElement;
}

export function ContactList({ ref, query, noMatchView }: ContactListProps): ReactNode {
  const records = useReminderRecords();
  const today = useToday();
  const items = useContactList(query);
  const refreshControl = usePullToRefresh();
  const { hasContentAbove, scrollProps } = useScrollEdges();
  const paddingBottom = useBottomPadding() + ADD_BUTTON_SIZE + SPACE.lg;
  const nextOccurrences = useMemo(
    () => getNextOccurrenceByContactId(records, today),
    [records, today],
  );
  const callCycles = useMemo(() => getCallCycleByContactId(records, today), [records, today]);
  const [swipedContactId, setSwipedContactId] = useState<string | null>(null);
  const { openSheet: openDeleteSheet, ...deleteSheet } = useSheet<string>();
  const contactToDelete = useContact(deleteSheet.value);

  const closeSwipedRow = useCallback(() => setSwipedContactId(null), []);
  useFocusEffect(closeSwipedRow);

  const handleSwipeChange = useCallback((contactId: string, isSwiped: boolean) => {
    // A row reports closing after the next one has reported opening.
    if (isSwiped) setSwipedContactId(contactId);
    else setSwipedContactId((currentId) => (currentId === contactId ? null : currentId));
  }, []);

  const confirmDeletion = useCallback(
    (contactId: string) => {
      Keyboard.dismiss();
      closeSwipedRow();
      openDeleteSheet(contactId);
    },
    [closeSwipedRow, openDeleteSheet],
  );

  function renderItem({ item }: { item: ContactListItem }): ReactElement {
    if (item.type === "header") return <SectionHeader title={item.title} />;
    const { contact } = item;
    return (
      <CardSegment index={item.index} segmentCount={item.rowCount}>
        <ContactRow
          contact={contact}
          matchedNote={item.matchedNote}
          query={query}
          nextOccurrence={nextOccurrences.get(contact.id)}
          callStatus={callCycles.get(contact.id)?.status}
          isSwiped={contact.id === swipedContactId}
          onSwipeChange={handleSwipeChange}
          onDelete={confirmDeletion}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <ScrollDivider isVisible={hasContentAbove} />
      <Animated.FlatList
        {...scrollProps}
        ref={ref}
        data={items}
        renderItem={renderItem}
        itemLayoutAnimation={ITEM_TRANSITION}
        initialNumToRender={14}
        windowSize={7}
        ListEmptyComponent={noMatchView}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={closeSwipedRow}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {contactToDelete && (
        <DeleteContactSheet
          isOpen={deleteSheet.isOpen}
          onClose={deleteSheet.closeSheet}
          contact={contactToDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
});
