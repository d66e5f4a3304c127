import { buildContact, buildNote, buildRecords } from "@dev/builders";
import { test } from "vitest";
import type { DeletableRecordType, Edit, Records } from "@/logic/records";
import { type Account, createAccount } from "../../support/accounts";
import { type Stack, startStack } from "../../support/stack";

export const ANNA = buildContact({ name: "Anna" });

interface Fixtures {
  /** Shared by the tests of one file, which run in sequence. */
  stack: Stack;
  /** A new account whose only contact is `ANNA`. */
  account: Account;
}

export const it = test.extend<Fixtures>({
  stack: [
    // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const stack = await startStack({ hasCatalog: false });
      await use(stack);
      await stack.stop();
    },
    { scope: "file" },
  ],
  account: async ({ stack }, use) => {
    await use(await createAccount(stack, buildRecords({ contacts: [ANNA] })));
  },
});

export function buildContactEdit(name: string, id = crypto.randomUUID()): Edit {
  return { type: "contact", record: buildContact({ id, name }) };
}

export function buildBirthdayEdit(): Edit {
  return { type: "contact", record: { ...ANNA, birth_day: 12, birth_month: 5 } };
}

export function buildNoteEdit(body: string, contactId = ANNA.id): Edit {
  return { type: "note", record: buildNote({ contact_id: contactId, body }) };
}

export function buildContactWithNote(name: string, body: string): Edit[] {
  const contactEdit = buildContactEdit(name);
  return [contactEdit, buildNoteEdit(body, contactEdit.record.id)];
}

export function buildDeletion(recordType: DeletableRecordType, id: string): Edit {
  return { type: "tombstone", record: { record_type: recordType, id } };
}

/** Returns the contacts' names and the notes' bodies, sorted. */
export function listTexts({ contacts, notes }: Records): string[] {
  return [...contacts.map(({ name }) => name), ...notes.map(({ body }) => body)].sort();
}
