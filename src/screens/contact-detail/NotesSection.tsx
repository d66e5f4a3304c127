import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordSection } from "@/components/RecordSection";
import { ListRow } from "@/components/ui/ListRow";
import { useFormats } from "@/hooks/use-formats";
import { useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { getLocalDate } from "@/logic/dates";
import { listContactNotes } from "@/logic/notes";
import type { Contact, Note } from "@/logic/records";
import { NoteSheet } from "./NoteSheet";

const MAX_NOTE_LINES = 6;

export function NotesSection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const { notes, settings } = useRecords();
  const sheet = useSheet<Note | null>();
  return (
    <>
      <RecordSection
        title={t("contactDetail.notes.title")}
        addLabel={t("contactDetail.notes.add")}
        items={listContactNotes(notes, contact.id)}
        getKey={(note) => note.id}
        renderRow={(note) => (
          <ListRow
            title={note.body}
            maxTitleLines={MAX_NOTE_LINES}
            subtitle={formatFullDate(getLocalDate(Date.parse(note.created_at), settings.timezone))}
            accessory={null}
            onPress={() => sheet.openSheet(note)}
          />
        )}
        emptyRow={
          <ListRow
            icon="document-text-outline"
            title={t("contactDetail.notes.emptyTitle")}
            subtitle={contact.reminders_paused ? undefined : t("contactDetail.notes.emptyMessage")}
            onPress={() => sheet.openSheet(null)}
          />
        }
        onAdd={() => sheet.openSheet(null)}
      />
      <NoteSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        contactId={contact.id}
        note={sheet.value ?? null}
      />
    </>
  );
}
