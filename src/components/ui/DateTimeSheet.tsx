import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/hooks/use-formats";
import { useServices } from "@/hooks/use-services";
import type { InlinePickerProps, PickerOptions } from "@/services/platform/date-picker";
import { useTheme } from "@/theme/use-theme";
import { BottomSheet, type SheetVisibility } from "./BottomSheet";
import { Button } from "./Button";

interface InlinePickerFormProps {
  InlinePicker: ComponentType<InlinePickerProps>;
  options: PickerOptions;
  onDone: (value: Date) => void;
}

// The iOS picker shows the nearest allowed date without reporting a change.
function clampValue({ value, minimumDate, maximumDate }: PickerOptions): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}

function InlinePickerForm({ InlinePicker, options, onDone }: InlinePickerFormProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { languageTag } = useFormats();
  const [value, setValue] = useState(clampValue(options));
  return (
    <>
      <InlinePicker
        {...options}
        value={value}
        languageTag={languageTag}
        colorScheme={colorScheme}
        onChange={setValue}
      />
      <Button label={t("common.done")} onPress={() => onDone(value)} />
    </>
  );
}

interface DateTimeSheetProps extends SheetVisibility, PickerOptions {
  title: string;
  onSelect: (value: Date) => void;
}

/** The platform's date or time picker. Confirming a value also closes it. */
export function DateTimeSheet({
  isOpen,
  onClose,
  title,
  onSelect,
  ...options
}: DateTimeSheetProps): ReactNode {
  const { datePicker, crashReporter } = useServices();

  function finishSelection(value: Date | null): void {
    onClose();
    if (value !== null) {
      onSelect(value);
    }
  }

  const openDialog = useEffectEvent(async () => {
    if (datePicker.presentation !== "dialog") return;
    try {
      finishSelection(await datePicker.openDialog(options));
    } catch (error) {
      crashReporter.reportError(error);
      onClose();
    }
  });

  useEffect(() => {
    if (isOpen) {
      void openDialog();
    }
  }, [isOpen]);

  if (datePicker.presentation === "dialog") {
    return null;
  }
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <InlinePickerForm
        InlinePicker={datePicker.InlinePicker}
        options={options}
        onDone={finishSelection}
      />
    </BottomSheet>
  );
}
