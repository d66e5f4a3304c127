import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useRecords } from "@/hooks/use-records";
import { getAlphabeticalSections } from "@/logic/alphabetical";
import { buildSearchIndex, type SearchResult, searchContacts } from "@/logic/search";

export type ContactListItem =
  | { type: "header"; key: string; title: string }
  | ({ type: "row"; key: string; index: number; rowCount: number } & SearchResult);

function buildSectionItems(title: string, results: readonly SearchResult[]): ContactListItem[] {
  if (results.length === 0) return [];
  const rows = results.map(
    (result, index): ContactListItem => ({
      ...result,
      type: "row",
      key: result.contact.id,
      index,
      rowCount: results.length,
    }),
  );
  return [{ type: "header", key: title, title }, ...rows];
}

/**
 * One section per letter, or the name and note matches of `query`. The result is flat, because
 * Reanimated animates the layout of a FlatList but not of a SectionList.
 */
export function useContactList(query: string): ContactListItem[] {
  const { t } = useTranslation();
  const { contacts, notes } = useRecords();
  const isSearching = query !== "";
  // The screen stays mounted behind others, so an unused index would be rebuilt on every edit.
  const searchIndex = useMemo(
    () => (isSearching ? buildSearchIndex(contacts, notes) : null),
    [isSearching, contacts, notes],
  );

  return useMemo(() => {
    if (searchIndex === null) {
      return getAlphabeticalSections(contacts).flatMap(({ title, data }) =>
        buildSectionItems(
          title,
          data.map((contact) => ({ contact, matchedNote: null })),
        ),
      );
    }
    const results = searchContacts(searchIndex, query);
    const nameMatches = results.filter(({ matchedNote }) => matchedNote === null);
    const noteMatches = results.filter(({ matchedNote }) => matchedNote !== null);
    return [
      ...buildSectionItems(t("contacts.search.nameMatches"), nameMatches),
      ...buildSectionItems(t("contacts.search.noteMatches"), noteMatches),
    ];
  }, [contacts, searchIndex, query, t]);
}
