import type { TestPhone } from "@dev/testing/test-phone";
import type { Edit, Note, Records } from "@/logic/records";
import { getRecordKey } from "@/services/sync/local-record";
import { buildContactEdit, buildDeletion, buildNoteEdit, listTexts } from "./fixtures";
import type { EditChoice } from "./random-steps";

/** Makes edits, each with a unique text, and records what the users did. */
export interface EditHistory {
  applyEdit(phoneIndex: number, choice: EditChoice): void;
  /** Returns each phone's last edit of each record. Earlier ones need not reach the server. */
  listLastEdits(): Edit[];
  /** Returns the texts that a phone shows although its user has overwritten or deleted them. */
  listRevertedTexts(phoneIndex: number): string[];
}

export function createEditHistory(phones: readonly TestPhone[]): EditHistory {
  const lastEdits = new Map<string, Edit>();
  const removedTextsByPhone = phones.map(() => new Set<string>());
  const deletedNotes: Note[] = [];
  let editCount = 0;

  /** Adds a contact or a note when `action` has no candidate. */
  function buildEdit({ contacts, notes }: Records, { action, targetIndex }: EditChoice): Edit {
    editCount += 1;
    const text = `Edit ${editCount}`;
    const contact = contacts[targetIndex % contacts.length];
    const note = notes[targetIndex % notes.length];
    const deletedNote = deletedNotes[targetIndex % deletedNotes.length];

    if (action === "addContact" || !contact) return buildContactEdit(text);
    if (action === "editContact") return buildContactEdit(text, contact.id);
    if (action === "deleteContact") return buildDeletion("contact", contact.id);
    if (action === "editNote" && note) return { type: "note", record: { ...note, body: text } };
    if (action === "deleteNote" && note) {
      deletedNotes.push(note);
      return buildDeletion("note", note.id);
    }
    if (action === "restoreNote" && deletedNote) {
      return { type: "note", record: { ...deletedNote, body: text } };
    }
    return buildNoteEdit(text, contact.id);
  }

  return {
    applyEdit(phoneIndex, choice) {
      const phone = phones[phoneIndex];
      const previousTexts = listTexts(phone.getRecords());
      const edit = buildEdit(phone.getRecords(), choice);
      phone.applyEdits(edit);

      lastEdits.set(`${phoneIndex}/${getRecordKey(edit)}`, edit);
      const currentTexts = listTexts(phone.getRecords());
      for (const text of previousTexts) {
        if (!currentTexts.includes(text)) removedTextsByPhone[phoneIndex].add(text);
      }
    },
    listLastEdits: () => [...lastEdits.values()],
    listRevertedTexts(phoneIndex) {
      const texts = listTexts(phones[phoneIndex].getRecords());
      return texts.filter((text) => removedTextsByPhone[phoneIndex].has(text));
    },
  };
}
