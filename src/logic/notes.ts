import type { Note } from "./records";

/** The latest note first. */
export function listContactNotes(notes: readonly Note[], contactId: string): Note[] {
  return notes
    .filter((note) => note.contact_id === contactId)
    .sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
}
