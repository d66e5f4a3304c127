import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetVisibility } from "./BottomSheet";
import { Button } from "./Button";

interface ConfirmationSheetProps extends SheetVisibility {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
