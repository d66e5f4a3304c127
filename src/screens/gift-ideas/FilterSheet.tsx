import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { InterestsField } from "@/components/InterestsField";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { EditorSheet } from "@/components/ui/EditorSheet";
import { FormTextField } from "@/components/ui/FormTextField";
import { LinkButton } from "@/components/ui/LinkButton";
import { useFormats } from "@/hooks/use-formats";
import { type GiftFilters, giftFiltersSchema } from "@/logic/gift-search";
import { BudgetFields } from "./BudgetFields";
import { CategoryFields } from "./CategoryFields";
import { getFilterValues } from "./filter-form";

export type FilterSection = "all" | "budget" | "category";

interface FilterSheetProps extends SheetVisibility {
  section: FilterSection;
  filters: GiftFilters;
  /** What "Reset filters" fills in. */
  defaultFilters: GiftFilters;
  onApply: (filters: GiftFilters) => void;
}

export function FilterSheet({
  isOpen,
  onClose,
  section,
  filters,
  defaultFilters,
  onApply,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const form = useForm({
    resolver: zodResolver(giftFiltersSchema),
    defaultValues: getFilterValues(filters, formats),
  });
  const { isDirty } = form.formState;

  const applyFilters = form.handleSubmit((nextFilters) => {
    onClose();
    if (isDirty) onApply(nextFilters);
  });

  return (
    <EditorSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`giftIdeas.filters.${section}`)}
      saveLabel={t("giftIdeas.filters.apply")}
      isDirty={isDirty}
      onSave={applyFilters}
    >
      {section !== "category" && <BudgetFields form={form} />}
      {section === "all" && (
        <>
          <FormTextField
            control={form.control}
            name="age"
            label={t("giftIdeas.filters.age")}
            placeholder={t("giftIdeas.filters.anyAge")}
            inputMode="numeric"
            enterKeyHint="done"
          />
          <Controller
            control={form.control}
            name="interests"
            render={({ field }) => (
              <InterestsField interests={field.value} onChange={field.onChange} />
            )}
          />
        </>
      )}
      {section !== "budget" && <CategoryFields form={form} />}
      {section === "all" && (
        <LinkButton
          icon="refresh"
          label={t("giftIdeas.filters.reset")}
          onPress={() =>
            form.reset(getFilterValues(defaultFilters, formats), { keepDefaultValues: true })
          }
        />
      )}
    </EditorSheet>
  );
}
