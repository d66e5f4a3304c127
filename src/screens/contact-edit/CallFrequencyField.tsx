import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { CALL_FREQUENCIES } from "@/logic/calls";
import type { ContactFormValues } from "@/logic/form-schemas";

export function CallFrequencyField(): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ContactFormValues>({ name: "call_frequency_days" });
  const label = t("calls.frequency.title");
  return (
    <Field label={label}>
      <WrappingRow role="radiogroup" aria-label={label}>
        {CALL_FREQUENCIES.map(({ name, days }) => (
          <Chip
            key={name}
            selectionMode="single"
            label={t(`labels.callFrequency.${name}`)}
            isSelected={days === field.value}
            onPress={() => field.onChange(days)}
          />
        ))}
      </WrappingRow>
    </Field>
  );
}
