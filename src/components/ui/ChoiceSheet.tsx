import type { ReactNode } from "react";
import { BottomSheet, type SheetVisibility } from "./BottomSheet";
import { ChoiceList, type ChoiceListProps } from "./ChoiceList";

interface ChoiceSheetProps<TValue> extends ChoiceListProps<TValue>, SheetVisibility {
  message?: string;
}

/** A single choice. Selecting a value also closes the sheet. */
export function ChoiceSheet<TValue extends string | number | null>({
  isOpen,
  onClose,
  message,
  onSelect,
  ...listProps
}: ChoiceSheetProps<TValue>): ReactNode {
  function selectValue(value: TValue): void {
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={listProps.title} message={message}>
      <ChoiceList {...listProps} onSelect={selectValue} />
    </BottomSheet>
  );
}
