import { CommonActions, type NavigationAction, StackActions } from "@react-navigation/native";
import { useState } from "react";
import { useContact, useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { getChangedContactFields } from "@/logic/changed-fields";
import { buildSaveContactEdits, createEmptyContact } from "@/logic/edits";
import type { ContactFields } from "@/logic/form-schemas";
import type { Contact, Draft } from "@/logic/records";

interface SaveContactControls {
  /** True when another phone has deleted the contact. Saving then creates a new one. */
  isDeleted: boolean;
  /** Null until the contact is saved, which a limit of the account can prevent. */
  exitAction: NavigationAction | null;
  saveContact(fields: ContactFields): void;
}

/** `initialContact` is the version that filled the form, or undefined for a new contact. */
export function useSaveContact(initialContact: Contact | undefined): SaveContactControls {
  const { clock, generateId } = useServices();
  const records = useRecords();
  const saveEdits = useSaveEdits();
  const currentContact = useContact(initialContact?.id);
  // One id per form, so that a double tap cannot create two contacts.
  const [newContactId] = useState(generateId);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  function saveAndExit(contact: Draft<Contact>, action: NavigationAction): void {
    const isSaved = saveEdits(buildSaveContactEdits(contact, records));
    if (isSaved) setExitAction((firstAction) => firstAction ?? action);
  }

  function saveContact(fields: ContactFields): void {
    if (initialContact && currentContact) {
      const changedFields = getChangedContactFields(initialContact, fields);
      saveAndExit({ ...currentContact, ...changedFields }, CommonActions.goBack());
      return;
    }
    const contact = { ...createEmptyContact(newContactId, clock.getTime()), ...fields };
    // popTo replaces this screen, or reuses the detail screen of a deleted contact below it.
    saveAndExit(contact, StackActions.popTo("ContactDetail", { contactId: contact.id }));
  }

  return {
    isDeleted: initialContact !== undefined && currentContact === undefined,
    exitAction,
    saveContact,
  };
}
