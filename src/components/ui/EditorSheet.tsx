import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomSheet, type SheetVisibility } from "./BottomSheet";
import { Button } from "./Button";
import { DiscardSheet } from "./DiscardSheet";
import { IconButton } from "./IconButton";
import type { SheetContent } from "./SheetPanel";
import { WrappingRow } from "./WrappingRow";

interface EditorSheetProps
  extends SheetVisibility,
    Pick<SheetContent, "title" | "message" | "scrollRef"> {
  /** When true, closing the sheet asks first. */
  isDirty: boolean;
  saveLabel?: string;
  onSave: () => void;
  onDelete?: () => void;
  children: ReactNode;
}

/** A short form in a sheet. See `useSheet` for resetting the form on each opening. */
export function EditorSheet({
  isDirty,
  saveLabel,
  onClose,
  onSave,
  onDelete,
  children,
  ...sheetProps
}: EditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <BottomSheet
      {...sheetProps}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <WrappingRow>
          {onDelete && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t("common.delete")}
              onPress={onDelete}
            />
          )}
          <Button
            label={saveLabel ?? t("common.save")}
            onPress={() => onSave()}
            style={styles.saveButton}
          />
        </WrappingRow>
      }
    >
      {children}
      <DiscardSheet
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onDiscard={onClose}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
