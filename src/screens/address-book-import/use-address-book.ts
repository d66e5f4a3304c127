import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/use-services";
import type { AddressBookEntry } from "@/logic/address-book-entry";

type AddressBookState =
  | { status: "checking" | "not_requested" | "denied" | "loading" | "failed" }
  | { status: "loaded"; entries: readonly AddressBookEntry[]; isLimited: boolean };

interface AddressBookReader {
  state: AddressBookState;
  requestAccess(): void;
  extendLimitedAccess(): void;
  retryReading(): void;
}

// The user can change the access and the entries in other apps. Entries are not cached after use.
const QUERY_OPTIONS = { networkMode: "always", refetchOnWindowFocus: "always", gcTime: 0 } as const;

export function useAddressBook(): AddressBookReader {
  const { addressBook } = useServices();
  const accessQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ["address-book-access"],
    queryFn: () => addressBook.getAccess(),
  });
  const access = accessQuery.data;
  const entriesQuery = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ["address-book-entries", access],
    queryFn: () => addressBook.readEntries(),
    enabled: access === "full" || access === "limited",
    placeholderData: keepPreviousData,
  });
  const accessRequest = useMutation({
    mutationFn: () => addressBook.requestAccess(),
    onSuccess: () => accessQuery.refetch(),
  });
  const accessExtension = useMutation({
    mutationFn: () => addressBook.extendLimitedAccess(),
    onSettled: () => entriesQuery.refetch(),
  });

  function getState(): AddressBookState {
    if (access === undefined) return { status: accessQuery.isError ? "failed" : "checking" };
    if (access === "denied") {
      const hasRequested = accessRequest.isSuccess || accessRequest.isError;
      return { status: hasRequested ? "denied" : "not_requested" };
    }
    if (!entriesQuery.data) return { status: entriesQuery.isError ? "failed" : "loading" };
    return { status: "loaded", entries: entriesQuery.data, isLimited: access === "limited" };
  }

  return {
    state: getState(),
    requestAccess: () => accessRequest.mutate(),
    extendLimitedAccess: () => accessExtension.mutate(),
    retryReading: () => (access === undefined ? accessQuery.refetch() : entriesQuery.refetch()),
  };
}
