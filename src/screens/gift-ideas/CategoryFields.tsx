import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { CATEGORIES, type Category } from "@/logic/records";
import type { FilterForm } from "./filter-form";

export function CategoryFields({ form: { control } }: { form: FilterForm }): ReactNode {
  const { t } = useTranslation();
  const { field: categoryField } = useController({ control, name: "category" });
  const { field: onlyField } = useController({ control, name: "isCategoryOnly" });
  const label = t("giftIdeas.filters.preferredCategory");

  function selectCategory(category: Category | null): void {
    categoryField.onChange(category);
    if (category === null) onlyField.onChange(false);
  }

  return (
    <>
      <Field label={label}>
        <WrappingRow role="radiogroup" aria-label={label}>
          {[null, ...CATEGORIES].map((category) => (
            <Chip
              key={String(category)}
              selectionMode="single"
              label={t(
                category === null ? "giftIdeas.filters.noCategory" : `labels.category.${category}`,
              )}
              isSelected={categoryField.value === category}
              onPress={() => selectCategory(category)}
            />
          ))}
        </WrappingRow>
      </Field>
      {categoryField.value !== null && (
        <Card>
          <SwitchRow
            title={t("giftIdeas.filters.onlyCategory")}
            subtitle={t("giftIdeas.filters.onlyCategoryHint")}
            isOn={onlyField.value}
            onChange={onlyField.onChange}
          />
        </Card>
      )}
    </>
  );
}
