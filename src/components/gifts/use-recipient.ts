import { useMemo } from "react";
import { useContact, useRecords } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { getRecipient, type Recipient } from "@/logic/gifts";

export interface RecipientIds {
  contactId?: string;
  occasionId?: string;
}

export function getRecipientIds(recipient: Recipient | null): RecipientIds {
  return { contactId: recipient?.contact.id, occasionId: recipient?.occurrence?.occasion.id };
}

/** Returns null without a `contactId`, and after the contact was deleted. */
export function useRecipient({ contactId, occasionId }: RecipientIds): Recipient | null {
  const contact = useContact(contactId);
  const records = useRecords();
  const today = useToday();
  return useMemo(
    () => (contact ? getRecipient(contact, records, today, occasionId) : null),
    [contact, records, today, occasionId],
  );
}
