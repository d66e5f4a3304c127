import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { BottomSheet, type SheetVisibility } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { InputError } from "@/components/ui/InputError";
import { TextField } from "@/components/ui/TextField";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSession } from "@/hooks/use-session";
import { cleanText } from "@/logic/text";
import { RecordCounts } from "./RecordCounts";

// The same in every language.
const CONFIRMATION_WORD = "DELETE";

export function DeleteAccountSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const deleteMutation = useMutation({ mutationFn: deleteAccount });
  const [typedText, setTypedText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConfirmed = cleanText(typedText) === CONFIRMATION_WORD;
  const mismatchMessage = t("settings.deleteAccount.mismatch", { word: CONFIRMATION_WORD });

  function submitDeletion(): void {
    setIsSubmitted(true);
    // With large text, the footer and its error message do not fit above the keyboard.
    Keyboard.dismiss();
    if (isConfirmed) deleteMutation.mutate();
  }

  function closeSheet(): void {
    // A request that was sent cannot be cancelled, so the sheet stays open for its result.
    if (!deleteMutation.isPending) onClose();
  }

  function getRequestProblem(): string | undefined {
    if (!isOnline) return t("settings.deleteAccount.offline");
    return deleteMutation.isError ? t("settings.deleteAccount.failed") : undefined;
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("settings.deleteAccount.title")}
      message={t("settings.deleteAccount.message")}
      footer={
        <>
          <TextField
            label={t("settings.deleteAccount.label", { word: CONFIRMATION_WORD })}
            error={isSubmitted && !isConfirmed ? mismatchMessage : undefined}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <InputError message={getRequestProblem()} />
          <WrappingRow>
            <Button
              label={t("common.cancel")}
              variant="secondary"
              disabled={deleteMutation.isPending}
              onPress={closeSheet}
              style={styles.button}
            />
            <Button
              label={t("settings.deleteAccount.action")}
              variant="danger"
              isLoading={deleteMutation.isPending}
              disabled={!isOnline}
              onPress={submitDeletion}
              style={styles.button}
            />
          </WrappingRow>
        </>
      }
    >
      <RecordCounts />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
