import type { TFunction } from "i18next";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SignInErrorBanner } from "@/components/SignInErrorBanner";
import { IconCircle } from "@/components/ui/IconCircle";
import { IconLabel } from "@/components/ui/IconLabel";
import { InputError } from "@/components/ui/InputError";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { ThemedText } from "@/components/ui/ThemedText";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useSignIn } from "@/hooks/use-sign-in";
import { CODE_LENGTH } from "@/logic/text-schemas";
import type { StackScreenProps } from "@/navigation/routes";
import { getErrorBody } from "@/services/api/api-error";
import { SPACE } from "@/theme/metrics";
import { CodeInput } from "./CodeInput";
import { ResendControl } from "./ResendControl";

interface CodeRejection {
  message: string;
  requiresNewCode: boolean;
}

/** Returns null when `error` does not concern the code itself. */
function getCodeRejection(t: TFunction, error: Error | null): CodeRejection | null {
  const body = getErrorBody(error);
  if (body?.code === "code_expired") {
    return { message: t("auth.code.expired"), requiresNewCode: true };
  }
  if (body?.code !== "code_invalid") return null;
  const count = body.attempts_remaining ?? 0;
  return { message: t("auth.code.invalid", { count }), requiresNewCode: count === 0 };
}

/** The zero-width space lets a long address wrap before the "@" instead of inside the domain. */
function addBreakOpportunity(email: string): string {
  return email.replace("@", "\u200b@");
}

export function CodeEntryScreen({ route }: StackScreenProps<"CodeEntry">): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { codeRequest, verification, getResendAllowedAt } = useSignIn();
  const [code, setCode] = useState("");
  const rejection = getCodeRejection(t, verification.error);
  const requiresNewCode = rejection?.requiresNewCode ?? false;
  useAnnouncement(codeRequest.isSuccess ? t("auth.code.resent") : undefined);

  function submitCode(completeCode: string): void {
    codeRequest.reset();
    verification.mutate(
      { email, code: completeCode },
      {
        onError(error) {
          if (getCodeRejection(t, error)) setCode("");
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess() {
        setCode("");
        verification.reset();
      },
    });
  }

  function renderStatus(): ReactNode {
    if (verification.isPending) {
      return <IconLabel icon="hourglass-outline" label={t("auth.code.verifying")} />;
    }
    if (codeRequest.isSuccess) {
      return <IconLabel icon="checkmark-circle" color="call" label={t("auth.code.resent")} />;
    }
    if (codeRequest.error) return <SignInErrorBanner error={codeRequest.error} />;
    if (!verification.error || rejection) return null;
    const retryAction = { label: t("common.retry"), onPress: () => submitCode(code) };
    return <SignInErrorBanner error={verification.error} action={retryAction} />;
  }

  return (
    <Screen>
      <ScreenHeader button="back" />
      <ScrollBody contentContainerStyle={styles.content}>
        {!isNarrow && <IconCircle icon="mail" />}
        <IntroHeading title={t("auth.code.title")}>
          {t("auth.code.sentTo")}
          {"\n"}
          <ThemedText variant="bodyStrong">{addBreakOpportunity(email)}</ThemedText>
        </IntroHeading>
        <View style={styles.form}>
          <CodeInput
            code={code}
            isInvalid={rejection !== null}
            isDisabled={requiresNewCode}
            onChange={changeCode}
          />
          <InputError message={rejection?.message} />
          {renderStatus()}
          <ResendControl
            resendAllowedAt={getResendAllowedAt(email)}
            isRequired={requiresNewCode}
            isSending={codeRequest.isPending}
            onResend={resendCode}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingTop: SPACE.md },
  form: { gap: SPACE.md, marginTop: SPACE.md },
});
