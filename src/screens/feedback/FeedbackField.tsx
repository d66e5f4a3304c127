import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/ui/Field";
import { InputError } from "@/components/ui/InputError";
import { TextBox } from "@/components/ui/TextField";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { MAX_FEEDBACK_LENGTH } from "@/logic/limits";
import { cleanMultilineText, countCodePoints } from "@/logic/text";
import { feedbackSchema } from "@/logic/text-schemas";
import { translateError } from "@/logic/validation";
import { SPACE } from "@/theme/metrics";

interface FeedbackFieldProps {
  body: string;
  isSubmitted: boolean;
  isReadOnly: boolean;
  onChange: (body: string) => void;
}

export function FeedbackField({
  body,
  isSubmitted,
  isReadOnly,
  onChange,
}: FeedbackFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const length = countCodePoints(cleanMultilineText(body));
  const isTooLong = length > MAX_FEEDBACK_LENGTH;
  const issue = feedbackSchema.safeParse(body).error?.issues[0];
  const error = isSubmitted || isTooLong ? translateError(t, issue?.message) : undefined;
  return (
    <Field label={t("feedback.label")}>
      {/* No maxLength: it would silently truncate pasted text. */}
      <TextBox
        multiline
        label={t("feedback.label")}
        placeholder={t("feedback.placeholder")}
        value={body}
        onChangeText={onChange}
        readOnly={isReadOnly}
        isInvalid={error !== undefined}
      />
      <View style={styles.status}>
        <View style={styles.error}>
          <InputError message={error} />
        </View>
        <ThemedText
          variant="small"
          color={isTooLong ? "danger" : "textSecondary"}
          align="right"
          style={styles.counter}
        >
          {`${formatNumber(length)} / ${formatNumber(MAX_FEEDBACK_LENGTH)}`}
        </ThemedText>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  error: { flexShrink: 1 },
  counter: { flexGrow: 1, fontVariant: ["tabular-nums"] },
});
