import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { CardSegment } from "@/components/ui/Card";
import { LinkButton } from "@/components/ui/LinkButton";
import { ScreenFooter } from "@/components/ui/ScreenFooter";
import { ScrollDivider } from "@/components/ui/ScrollDivider";
import { SearchBox } from "@/components/ui/SearchBox";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatusView } from "@/components/ui/StatusView";
import { useScrollEdges } from "@/hooks/use-scroll-edges";
import {
  type CandidateGroup,
  getCandidateGroup,
  type ImportCandidate,
} from "@/logic/address-book-import";
import { groupBy } from "@/logic/collections";
import { getSearchText, matchesQuery, parseSearchQuery } from "@/logic/search";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { type ChangeSelection, SelectableRow } from "./CandidateRow";

interface SelectionStepProps {
  candidates: readonly ImportCandidate[];
  selection: readonly ImportCandidate[];
  onChangeSelection: ChangeSelection;
  /** Set while access is limited. */
  onExtendAccess?: () => void;
  onContinue: () => void;
}

interface CandidateSection {
  key: CandidateGroup;
  data: readonly ImportCandidate[];
}

function useSections(candidates: readonly ImportCandidate[], query: string): CandidateSection[] {
  const searchIndex = useMemo(
    () => candidates.map((candidate) => ({ candidate, text: getSearchText(candidate.name) })),
    [candidates],
  );
  return useMemo(() => {
    const terms = parseSearchQuery(query);
    const matches = searchIndex
      .filter(({ text }) => matchesQuery(text, terms))
      .map(({ candidate }) => candidate);
    return Array.from(groupBy(matches, getCandidateGroup), ([key, data]) => ({ key, data }));
  }, [searchIndex, query]);
}

export function SelectionStep({
  candidates,
  selection,
  onChangeSelection,
  onExtendAccess,
  onContinue,
}: SelectionStepProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const sections = useSections(candidates, query);
  const { hasContentAbove, hasContentBelow, scrollProps } = useScrollEdges();
  const selectedCandidates = new Set(selection);

  function renderSectionHeader({ key, data }: CandidateSection): ReactElement {
    const title = t(`addressBook.selection.groups.${key}`);
    const isAllSelected = data.every((candidate) => selectedCandidates.has(candidate));
    const label = t(`addressBook.selection.${isAllSelected ? "deselectAll" : "selectAll"}`);
    const ids = data.map(({ id }) => id);
    return (
      <SectionHeader
        title={`${title} · ${data.length}`}
        action={
          key !== "imported" && (
            <LinkButton
              label={label}
              aria-label={`${label}: ${title}`}
              onPress={() => onChangeSelection(ids, !isAllSelected)}
            />
          )
        }
      />
    );
  }

  const limitedAccessBanner = onExtendAccess && (
    <View style={styles.banner}>
      <Banner
        severity="info"
        icon="eye-off-outline"
        title={t("addressBook.limited.title")}
        message={t("addressBook.limited.message")}
        action={{ label: t("addressBook.limited.action"), onPress: onExtendAccess }}
      />
    </View>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchBox label={t("addressBook.selection.search")} query={query} onChange={setQuery} />
      </View>
      <ScrollDivider isVisible={hasContentAbove} />
      <SectionList
        {...scrollProps}
        tabIndex={0}
        sections={sections}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={14}
        contentContainerStyle={styles.list}
        ListHeaderComponent={limitedAccessBanner}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <StatusView
              icon="search"
              title={t("addressBook.selection.noMatchTitle")}
              message={t("addressBook.selection.noMatchMessage")}
            />
          </View>
        }
        renderSectionHeader={({ section }) => renderSectionHeader(section)}
        renderItem={({ item, index, section }) => (
          <CardSegment index={index} segmentCount={section.data.length}>
            <SelectableRow
              candidate={item}
              isSelected={selectedCandidates.has(item)}
              onChangeSelection={onChangeSelection}
            />
          </CardSegment>
        )}
      />
      <ScreenFooter hasDivider={hasContentBelow}>
        <Button
          label={t("addressBook.selection.continue", { count: selection.length })}
          disabled={selection.length === 0}
          onPress={onContinue}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACE.xs },
  banner: { marginTop: SPACE.sm },
  noMatch: { marginTop: SPACE.xl },
  list: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
