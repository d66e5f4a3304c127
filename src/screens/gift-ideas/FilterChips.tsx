import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { type GiftFilters, isSameBudget, UNLIMITED_BUDGET } from "@/logic/gift-search";
import type { Interest } from "@/logic/records";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import type { FilterSection } from "./FilterSheet";
import { useBudgetLabel } from "./use-budget-label";

interface FilterChipsProps {
  filters: GiftFilters;
  /** The recipient card shows this age, so only a different one gets a chip. */
  recipientAge: number | null;
  onChange: (filters: GiftFilters) => void;
  onOpenFilters: (section: FilterSection) => void;
}

export function FilterChips({
  filters,
  recipientAge,
  onChange,
  onOpenFilters,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const getBudgetLabel = useBudgetLabel();
  const { age, budget, category, interests, isCategoryOnly } = filters;
  // A prefilled interest keeps its chip when it is deselected.
  const [initialInterests] = useState(interests);

  function toggleInterest(interest: Interest): void {
    const others = interests.filter((other) => other !== interest);
    onChange({
      ...filters,
      interests: interests.includes(interest) ? others : [...others, interest],
    });
  }

  function getCategoryLabel(): string {
    if (category === null) return t("giftIdeas.filters.category");
    const label = t(`labels.category.${category}`);
    return isCategoryOnly ? t("giftIdeas.filters.onlyCategoryValue", { category: label }) : label;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      <Button
        size="small"
        variant="secondary"
        icon="options-outline"
        label={t("giftIdeas.filters.all")}
        onPress={() => onOpenFilters("all")}
      />
      <Button
        size="small"
        variant={isSameBudget(budget, UNLIMITED_BUDGET) ? "secondary" : "primary"}
        label={getBudgetLabel(budget)}
        onPress={() => onOpenFilters("budget")}
      />
      {age !== null && age !== recipientAge && (
        <Button
          size="small"
          label={t("giftIdeas.filters.ageValue", { age })}
          onPress={() => onOpenFilters("all")}
        />
      )}
      {[...new Set([...initialInterests, ...interests])].map((interest) => (
        <Chip
          key={interest}
          selectionMode="multiple"
          label={t(`labels.interest.${interest}`)}
          isSelected={interests.includes(interest)}
          onPress={() => toggleInterest(interest)}
        />
      ))}
      <Button
        size="small"
        variant={category === null ? "secondary" : "primary"}
        label={getCategoryLabel()}
        onPress={() => onOpenFilters("category")}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  row: { gap: SPACE.sm, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACE.md },
});
