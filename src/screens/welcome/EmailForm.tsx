import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { z } from "zod";
import { SignInErrorBanner } from "@/components/SignInErrorBanner";
import { Button } from "@/components/ui/Button";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { TextField } from "@/components/ui/TextField";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { useSheet } from "@/hooks/use-sheet";
import { useSignIn } from "@/hooks/use-sign-in";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { emailSchema } from "@/logic/text-schemas";
import { translateError } from "@/logic/validation";
import { getErrorBody } from "@/services/api/api-error";
import { SPACE } from "@/theme/metrics";
import { SessionEndBanner } from "./SessionEndBanner";

const formSchema = z.object({ email: emailSchema });

export function EmailForm(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const accountEmail = useSession((session) => session.email);
  const { pendingCount } = useSyncStatus();
  const { codeRequest, pendingEmail, getResendAllowedAt } = useSignIn();
  const replaceSheet = useSheet();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: accountEmail ?? pendingEmail ?? "" },
  });
  const { field, fieldState } = useController({ control, name: "email" });

  function openCodeEntry(email: string): void {
    navigation.navigate("CodeEntry", { email });
  }

  function requestCode(email: string): void {
    const hasRecentCode = getResendAllowedAt(email) > clock.getTime();
    if (hasRecentCode) openCodeEntry(email);
    else codeRequest.mutate(email, { onSuccess: () => openCodeEntry(email) });
  }

  const submitForm = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    Keyboard.dismiss();
    const replacesUnsentChanges = pendingCount > 0 && email !== accountEmail;
    if (replacesUnsentChanges) replaceSheet.openSheet();
    else requestCode(email);
  });

  const confirmReplacement = handleSubmit(({ email }) => {
    replaceSheet.closeSheet();
    requestCode(email);
  });

  function changeEmail(text: string): void {
    codeRequest.reset();
    field.onChange(text);
  }

  const errorCode = getErrorBody(codeRequest.error)?.code;
  const isEmailRejected = errorCode === "invalid_field";
  const existingCodeAction = {
    label: t("auth.errors.enterExistingCode"),
    onPress: handleSubmit(({ email }) => openCodeEntry(email)),
  };

  return (
    <View style={styles.form}>
      {codeRequest.error && !isEmailRejected ? (
        <SignInErrorBanner
          error={codeRequest.error}
          action={errorCode === "rate_limited" ? existingCodeAction : undefined}
        />
      ) : (
        <SessionEndBanner />
      )}
      <TextField
        ref={field.ref}
        label={t("auth.emailLabel")}
        placeholder={t("auth.emailPlaceholder")}
        value={field.value}
        error={
          isEmailRejected
            ? t("validation.emailInvalid")
            : translateError(t, fieldState.error?.message)
        }
        onChangeText={changeEmail}
        onSubmitEditing={submitForm}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t("auth.sendCode")} isLoading={codeRequest.isPending} onPress={submitForm} />
      <ConfirmationSheet
        isOpen={replaceSheet.isOpen}
        onClose={replaceSheet.closeSheet}
        title={t("auth.replaceAccount.title")}
        message={t("auth.replaceAccount.message", { count: pendingCount, email: accountEmail })}
        confirmLabel={t("auth.replaceAccount.confirm")}
        cancelLabel={t("auth.replaceAccount.cancel")}
        isDestructive
        onConfirm={confirmReplacement}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.md },
});
