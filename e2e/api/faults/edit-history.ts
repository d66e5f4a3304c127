import type { TestPhone } from "@dev/testing/test-phone";
import type { Edit, Note, Records } from "@/logic/records";
import { buildContactEdit, buildDeletion, buildNoteEdit } from "./fixtures";
import type { EditChoice } from "./random-steps";

/** Makes edits, each with a unique text, and records what the users did. */
export interface EditHistory {
  edits: Edit[];
  /** The texts that a user saw and then overwrote or deleted. */
  replacedTexts: Set<string>;
  applyEdit(phone: TestPhone, choice: EditChoice): void;
}

export function createEditHistory(): EditHistory {
  const edits: Edit[] = [];
  const replacedTexts = new Set<string>();
  const deletedNotes: Note[] = [];

  /** Adds a contact or a note when `action` has no candidate. */
  function buildEdit({ contacts, notes }: Records, { action, targetIndex }: EditChoice): Edit {
    const text = `Edit ${edits.length}`;
    const contact = contacts[targetIndex % contacts.length];
    const note = notes[targetIndex % notes.length];
    const deletedNote = deletedNotes[targetIndex % deletedNotes.length];

    if (action === "addContact" || !contact) return buildContactEdit(text);
    if (action === "editContact") {
      replacedTexts.add(contact.name);
      return buildContactEdit(text, contact.id);
    }
    if (action === "deleteContact") return buildDeletion("contact", contact.id);
    if (action === "editNote" && note) {
      replacedTexts.add(note.body);
      return { type: "note", record: { ...note, body: text } };
    }
    if (action === "deleteNote" && note) {
      replacedTexts.add(note.body);
      deletedNotes.push(note);
      return buildDeletion("note", note.id);
    }
    if (action === "restoreNote" && deletedNote) {
      return { type: "note", record: { ...deletedNote, body: text } };
    }
    return buildNoteEdit(text, contact.id);
  }

  return {
    edits,
    replacedTexts,
    applyEdit(phone, choice) {
      const edit = buildEdit(phone.getRecords(), choice);
      edits.push(edit);
      phone.applyEdits(edit);
    },
  };
}
