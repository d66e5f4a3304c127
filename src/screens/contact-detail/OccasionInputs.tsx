import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, View } from "react-native";
import { DateField } from "@/components/DateField";
import { LeadDaysInput } from "@/components/LeadDaysInput";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { FormTextField } from "@/components/ui/FormTextField";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { WrappingRow } from "@/components/ui/WrappingRow";
import type { OccasionFormValues } from "@/logic/form-schemas";
import type { OccasionKind } from "@/logic/records";

interface OccasionInputsProps {
  kinds: readonly OccasionKind[];
  onDateLayout: (event: LayoutChangeEvent) => void;
}

export function OccasionInputs({ kinds, onDateLayout }: OccasionInputsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<OccasionFormValues>();
  const { field: kind } = useController({
    control,
    name: "kind",
    rules: { deps: ["title", "year"] },
  });
  const { field: repeatsYearly } = useController({
    control,
    name: "repeats_yearly",
    rules: { deps: "year" },
  });
  const { field: leadDays } = useController({ control, name: "lead_days" });
  const isBirthday = kind.value === "birthday";
  const recurrence = repeatsYearly.value ? "yearly" : "one_time";
  return (
    <>
      {kinds.length > 1 && (
        <WrappingRow role="radiogroup" aria-label={t("contactDetail.occasionFields.kind")}>
          {kinds.map((value) => (
            <Chip
              key={value}
              selectionMode="single"
              label={t(`labels.occasionKind.${value}`)}
              isSelected={value === kind.value}
              onPress={() => kind.onChange(value)}
            />
          ))}
        </WrappingRow>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t("contactDetail.occasionFields.title")}
        placeholder={
          kind.value === "other"
            ? t("contactDetail.occasionFields.titleExample")
            : t(`labels.occasionKind.${kind.value}`)
        }
        autoComplete="off"
        enterKeyHint="done"
      />
      {/* Precedes the date, because it decides the year in which the picker opens. */}
      {!isBirthday && (
        <Card>
          <SwitchRow
            title={t("contactDetail.occasionFields.repeatsYearly")}
            isOn={repeatsYearly.value}
            onChange={repeatsYearly.onChange}
          />
        </Card>
      )}
      <View onLayout={onDateLayout}>
        <DateField
          label={t("contactDetail.occasionFields.date")}
          kind={isBirthday ? "birth" : recurrence}
        />
      </View>
      <Field label={t("contactDetail.occasionFields.giftAlert")}>
        <LeadDaysInput leadDays={Number(leadDays.value)} onChange={leadDays.onChange} />
      </Field>
    </>
  );
}
