import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSheet } from "@/hooks/use-sheet";
import { useSnackbarError } from "@/hooks/use-snackbar";
import { BottomSheet, type SheetVisibility } from "./BottomSheet";
import { Button } from "./Button";
import { DiscardSheet } from "./DiscardSheet";
import { IconButton } from "./IconButton";
import { InputError } from "./InputError";
import type { SheetContent } from "./SheetPanel";
import { WrappingRow } from "./WrappingRow";

interface EditorSheetProps
  extends SheetVisibility,
    Pick<SheetContent, "title" | "message" | "scrollRef"> {
  /** When true, closing the sheet or removing its screen asks first. */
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
  const navigation = useNavigation();
  const saveError = useSnackbarError();
  const discardSheet = useSheet<NavigationAction | null>();

  usePreventRemove(sheetProps.isOpen && isDirty, ({ data }) => discardSheet.openSheet(data.action));

  function discardChanges(): void {
    onClose();
    if (discardSheet.value) navigation.dispatch(discardSheet.value);
  }

  return (
    <>
      <BottomSheet
        {...sheetProps}
        onClose={isDirty ? () => discardSheet.openSheet(null) : onClose}
        footer={
          <>
            <InputError message={saveError} />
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
          </>
        }
      >
        {children}
      </BottomSheet>
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.closeSheet}
        onDiscard={discardChanges}
      />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
