import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { GIFT_STATUSES, type GiftStatus } from "@/logic/records";

interface GiftStatusFieldProps {
  value: GiftStatus;
  onChange: (value: GiftStatus) => void;
}

export function GiftStatusField({ value, onChange }: GiftStatusFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t("giftHistory.fields.status");
  return (
    <Field label={label}>
      <WrappingRow role="radiogroup" aria-label={label}>
        {GIFT_STATUSES.map((status) => (
          <Chip
            key={status}
            selectionMode="single"
            label={t(`giftHistory.status.${status}`)}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </WrappingRow>
    </Field>
  );
}
