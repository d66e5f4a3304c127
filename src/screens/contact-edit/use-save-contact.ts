import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useContact, useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { getChangedContactFields } from "@/logic/changed-fields";
import { buildSaveContactEdits, createEmptyContact } from "@/logic/edits";
import type { ContactFields } from "@/logic/form-schemas";
import type { Contact, Draft } from "@/logic/records";

interface ContactSaving {
  /** True when another phone has deleted the contact. Saving then creates a new one. */
  isDeleted: boolean;
  isSaved: boolean;
  /** Leaves the screen, unless a limit of the account prevents saving. */
  saveContact(fields: ContactFields): void;
}

/** `initialContact` is the version that filled the form, or undefined for a new contact. */
export function useSaveContact(initialContact: Contact | undefined): ContactSaving {
  const navigation = useNavigation();
  const { clock, generateId } = useServices();
  const records = useRecords();
  const saveEdits = useSaveEdits();
  const currentContact = useContact(initialContact?.id);
  // One id per form, so that a double tap cannot create two contacts.
  const [newContactId] = useState(generateId);
  const [savedContactId, setSavedContactId] = useState<string | null>(null);

  // An effect, because the form must stop preventing its removal before the navigation.
  useEffect(() => {
    if (savedContactId === newContactId) {
      // Replaces this screen, or returns to the detail screen of the deleted contact.
      navigation.dispatch(StackActions.popTo("ContactDetail", { contactId: newContactId }));
    } else if (savedContactId !== null) {
      navigation.goBack();
    }
  }, [navigation, newContactId, savedContactId]);

  function buildContact(fields: ContactFields): Draft<Contact> {
    if (initialContact && currentContact) {
      return { ...currentContact, ...getChangedContactFields(initialContact, fields) };
    }
    return { ...createEmptyContact(newContactId, clock.getTime()), ...fields };
  }

  function saveContact(fields: ContactFields): void {
    const contact = buildContact(fields);
    if (saveEdits(buildSaveContactEdits(contact, records))) setSavedContactId(contact.id);
  }

  return {
    isDeleted: initialContact !== undefined && currentContact === undefined,
    isSaved: savedContactId !== null,
    saveContact,
  };
}
