import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useFormats } from "@/hooks/use-formats";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { BUDGET_PRESETS, type Budget, isSameBudget, UNLIMITED_BUDGET } from "@/logic/gift-search";
import { budgetSchema } from "@/logic/number-schemas";
import { translateError } from "@/logic/validation";
import { SPACE } from "@/theme/metrics";
import { type FilterForm, getBudgetValues } from "./filter-form";
import { useBudgetLabel } from "./use-budget-label";

export function BudgetFields({ form }: { form: FilterForm }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const getBudgetLabel = useBudgetLabel();
  const isNarrow = useIsNarrowLayout();
  const { control } = form;
  // Shown below both fields, because one column is too narrow for a message.
  const { min: minError, max: maxError } = useFormState({ control }).errors.budget ?? {};
  const { data: budget } = budgetSchema.safeParse(useWatch({ control, name: "budget" }));

  function selectPreset(preset: Budget): void {
    form.setValue("budget", getBudgetValues(preset, formats), { shouldDirty: true });
    form.clearErrors("budget");
  }

  return (
    <Field
      label={t("giftIdeas.filters.priceRange")}
      error={translateError(t, (minError ?? maxError)?.message)}
    >
      <WrappingRow role="radiogroup" aria-label={t("giftIdeas.filters.priceRange")}>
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
            error={undefined}
            isInvalid={Boolean(minError)}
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
            error={undefined}
            isInvalid={Boolean(maxError)}
            label={t("giftIdeas.filters.max")}
            placeholder={formats.formatAmount(UNLIMITED_BUDGET.maxCents)}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  range: { gap: SPACE.md, marginTop: SPACE.sm },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
