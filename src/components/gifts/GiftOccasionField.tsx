import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Choice } from "@/components/ui/ChoiceList";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { Field } from "@/components/ui/Field";
import { SelectBox } from "@/components/ui/SelectBox";
import { useFormats } from "@/hooks/use-formats";
import { useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { type GiftOccasion, getGiftOccasion, resolveGiftOccasion } from "@/logic/gift-occurrences";
import { listGiftOccurrences } from "@/logic/gifts";
import type { Contact } from "@/logic/records";
import { getOccasionTitle } from "@/logic/reminder-texts";

interface GiftOccasionFieldProps {
  contact: Contact;
  value: GiftOccasion;
  hint?: string;
  onChange: (value: GiftOccasion) => void;
}

function getOptionKey({ occasion_id, occurrence_date }: GiftOccasion): string {
  return `${occasion_id}:${occurrence_date}`;
}

export function GiftOccasionField({
  contact,
  value,
  hint,
  onChange,
}: GiftOccasionFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const sheet = useSheet();
  const occurrences = listGiftOccurrences(contact, useRecords(), useToday());
  // The initial value stays selectable even if it is years old or its occasion was deleted.
  const [initialValue] = useState(value);
  const options = [
    ...occurrences.map(getGiftOccasion),
    resolveGiftOccasion(initialValue, occurrences),
    getGiftOccasion(null),
  ];
  const optionsByKey = new Map(options.map((option) => [getOptionKey(option), option]));

  function getChoice(option: GiftOccasion): Choice<string> {
    const key = getOptionKey(option);
    if (option.occurrence_date === null) return { value: key, label: t("giftHistory.noOccasion") };
    const date = formatFullDate(option.occurrence_date);
    const occurrence = occurrences.find(({ occasion }) => occasion.id === option.occasion_id);
    if (!occurrence) return { value: key, label: date };
    return { value: key, label: getOccasionTitle(t, occurrence.occasion), description: date };
  }

  const label = t("giftHistory.fields.occasion");
  const selectedChoice = getChoice(resolveGiftOccasion(value, occurrences));
  return (
    <Field label={label} hint={hint}>
      <SelectBox
        label={label}
        value={[selectedChoice.label, selectedChoice.description].filter(Boolean).join(" · ")}
        onPress={() => sheet.openSheet()}
      />
      <ChoiceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        title={label}
        choices={[...optionsByKey.values()].map(getChoice)}
        selectedValue={selectedChoice.value}
        onSelect={(key) => onChange(optionsByKey.get(key) ?? value)}
      />
    </Field>
  );
}
