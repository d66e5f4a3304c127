import { useStore } from "zustand";
import type { Contact, Records, Settings } from "@/logic/records";
import type { ApplyEdits } from "@/stores/records-store";
import { useStores } from "./use-stores";

/** Each array keeps its identity until a record of its type changes. Its order is unspecified. */
export function useRecords(): Records {
  return useStore(useStores().records, (state) => state.records);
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
