import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { ThemedText } from "@/components/ui/ThemedText";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useCountdown } from "@/hooks/use-countdown";
import { MIN_TOUCH_SIZE, SPACE } from "@/theme/metrics";

interface ResendControlProps {
  /** Epoch milliseconds. */
  resendAllowedAt: number;
  /** Makes resending the screen's main action. */
  isRequired: boolean;
  isSending: boolean;
  onResend: () => void;
}

function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

export function ResendControl({
  resendAllowedAt,
  isRequired,
  isSending,
  onResend,
}: ResendControlProps): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAllowedAt);
  const canResend = remainingSeconds === 0;
  const label = canResend
    ? t("auth.code.resend")
    : t("auth.code.resendIn", { time: formatMinutesAndSeconds(remainingSeconds) });

  if (isRequired) {
    return (
      <View style={styles.required}>
        <ThemedText color="textSecondary">{t("auth.code.newCodeRequired")}</ThemedText>
        <Button label={label} disabled={!canResend} isLoading={isSending} onPress={onResend} />
      </View>
    );
  }
  return (
    <WrappingRow style={styles.row}>
      <ThemedText variant="small" color="textSecondary">
        {t("auth.code.spamHint")}
      </ThemedText>
      {canResend ? (
        <LinkButton label={label} disabled={isSending} onPress={onResend} />
      ) : (
        <ThemedText variant="small" color="textSecondary" style={styles.countdown}>
          {label}
        </ThemedText>
      )}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  required: { gap: SPACE.md },
  row: { justifyContent: "space-between", alignContent: "center", minHeight: MIN_TOUCH_SIZE },
  countdown: { fontVariant: ["tabular-nums"] },
});
