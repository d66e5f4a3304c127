import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { useFormats } from "@/hooks/use-formats";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useUnsavedText } from "@/hooks/use-unsaved-text";
import { buildDeleteEdits } from "@/logic/edits";
import { MAX_NOTE_LENGTH } from "@/logic/limits";
import type { Note } from "@/logic/records";
import { cleanMultilineText, countCodePoints } from "@/logic/text";
import { noteSchema } from "@/logic/text-schemas";

const COUNTER_MIN_LENGTH = MAX_NOTE_LENGTH * 0.9;

const formSchema = z.object({ body: noteSchema });

interface NoteSheetProps extends SheetVisibility {
  contactId: string;
  /** Null for a new note. */
  note: Note | null;
}

export function NoteSheet({ isOpen, onClose, contactId, note }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { clock, generateId } = useServices();
  const saveEdits = useSaveEdits();
  // One id per opening, so that a double tap cannot create two notes.
  const [newNoteId] = useState(generateId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { body: note?.body ?? "" },
  });
  const typedBody = useWatch({ control, name: "body" });
  useUnsavedText(typedBody, isOpen && formState.isDirty);
  const length = countCodePoints(cleanMultilineText(typedBody));
  const counter = t("contactDetail.notes.counter", {
    length: formatNumber(length),
    maxLength: formatNumber(MAX_NOTE_LENGTH),
  });

  function saveNote({ body }: Pick<Note, "body">): void {
    const createdAt = new Date(clock.getTime()).toISOString();
    const record = note
      ? { ...note, body }
      : { id: newNoteId, contact_id: contactId, body, created_at: createdAt };
    // Writing an unchanged text would overwrite an edit from another phone.
    const isUnchanged = body === note?.body;
    if (isUnchanged || saveEdits([{ type: "note", record }])) onClose();
  }

  function deleteNote(noteId: string): void {
    onClose();
    saveEdits(buildDeleteEdits("note", noteId), { undoMessage: t("contactDetail.notes.deleted") });
  }

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(note ? "contactDetail.notes.editTitle" : "contactDetail.notes.newTitle")}
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveNote)}
      onDelete={note ? () => deleteNote(note.id) : undefined}
    >
      {/* No maxLength: it would cut pasted text without telling the user. */}
      <FormTextField
        control={control}
        name="body"
        label={t("contactDetail.notes.label")}
        placeholder={t("contactDetail.notes.placeholder")}
        hint={length >= COUNTER_MIN_LENGTH ? counter : undefined}
        multiline
        autoFocus={note === null}
      />
    </EditorSheet>
  );
}
