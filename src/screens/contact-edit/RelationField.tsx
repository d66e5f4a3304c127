import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { Field } from "@/components/ui/Field";
import { SelectBox } from "@/components/ui/SelectBox";
import { useSheet } from "@/hooks/use-sheet";
import type { ContactFormValues } from "@/logic/form-schemas";
import { RELATIONS } from "@/logic/records";

export function RelationField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ContactFormValues, "relation">({ name: "relation" });
  const sheet = useSheet();
  const label = t("contactEdit.relation");
  return (
    <Field label={label}>
      <SelectBox
        label={label}
        value={t(`labels.relation.${field.value}`)}
        onPress={sheet.openSheet}
      />
      <ChoiceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        title={label}
        choices={RELATIONS.map((value) => ({ value, label: t(`labels.relation.${value}`) }))}
        selectedValue={field.value}
        onSelect={field.onChange}
      />
    </Field>
  );
}
