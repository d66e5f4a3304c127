import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { FormTextField } from "@/components/ui/FormTextField";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { BUDGET_PRESETS, type Budget, isSameBudget, UNLIMITED_BUDGET } from "@/logic/gift-search";
import { budgetSchema } from "@/logic/number-schemas";
import { SPACE } from "@/theme/metrics";
import { type FilterForm, getBudgetValues } from "./filter-form";
import { useBudgetLabel } from "./use-budget-label";

export function BudgetFields({ form }: { form: FilterForm }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const getBudgetLabel = useBudgetLabel();
  const isNarrow = useIsNarrowLayout();
  const { control } = form;
  const { data: budget } = budgetSchema.safeParse(useWatch({ control, name: "budget" }));

  function selectPreset(preset: Budget): void {
    form.setValue("budget", getBudgetValues(preset, formats), { shouldDirty: true });
    form.clearErrors("budget");
  }

  return (
    <>
      <WrappingRow role="radiogroup" aria-label={t("giftIdeas.filters.budget")}>
        {BUDGET_PRESETS.map((preset) => (
          <Chip
            key={getBudgetLabel(preset)}
            selectionMode="single"
            label={getBudgetLabel(preset)}
            isSelected={budget !== undefined && isSameBudget(budget, preset)}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </WrappingRow>
      <View style={[styles.range, !isNarrow && styles.row]}>
        <View style={!isNarrow && styles.column}>
          <FormTextField
            control={control}
            name="budget.min"
            label={t("giftIdeas.filters.min")}
            placeholder={formats.formatAmount(UNLIMITED_BUDGET.minCents)}
            inputMode="decimal"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("budget.max")}
            // A reversed range is reported on the maximum, and the minimum can also correct it.
            onChange={() => form.clearErrors("budget.max")}
          />
        </View>
        <View style={!isNarrow && styles.column}>
          <FormTextField
            control={control}
            name="budget.max"
            label={t("giftIdeas.filters.max")}
            placeholder={formats.formatAmount(UNLIMITED_BUDGET.maxCents)}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  range: { gap: SPACE.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
