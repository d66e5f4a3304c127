import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Contact, Records, Settings } from "@/logic/records";
import type { ReminderRecords } from "@/logic/reminders";
import { type ApplyEdits, selectReminderRecords } from "@/stores/records-store";
import { useStores } from "./use-stores";

/** Each array keeps its identity until a record of its type changes. Its order is unspecified. */
export function useRecords(): Records {
  return useStore(useStores().records, (state) => state.records);
}

/** The records that reminders depend on. The object keeps its identity when only notes change. */
export function useReminderRecords(): ReminderRecords {
  return useStore(useStores().records, useShallow(selectReminderRecords));
}

export function useSettings(): Settings {
  return useStore(useStores().records, (state) => state.records.settings);
}

/** Returns undefined when the contact does not exist, for example after another phone deleted it. */
export function useContact(contactId: string | null | undefined): Contact | undefined {
  return useStore(useStores().records, (state) =>
    state.records.contacts.find((contact) => contact.id === contactId),
  );
}

export function useApplyEdits(): ApplyEdits {
  return useStore(useStores().records, (state) => state.applyEdits);
}
