import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import type { SheetVisibility } from "./BottomSheet";
import { ConfirmationSheet } from "./ConfirmationSheet";

interface DiscardSheetProps extends SheetVisibility {
  onDiscard: () => void;
}

/** Asks before a changed form is left. */
export function DiscardSheet({ isOpen, onClose, onDiscard }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function discardChanges(): void {
    onClose();
    onDiscard();
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
