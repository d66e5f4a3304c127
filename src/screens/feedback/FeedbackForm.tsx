import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { IconLabel } from "@/components/ui/IconLabel";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useServices } from "@/hooks/use-services";
import { useStores } from "@/hooks/use-stores";
import { feedbackSchema } from "@/logic/text-schemas";
import { SPACE } from "@/theme/metrics";
import { DiagnosticsList } from "./DiagnosticsList";
import { FeedbackField } from "./FeedbackField";
import { FeedbackProblemBanner } from "./FeedbackProblemBanner";
import { useDiagnostics } from "./use-diagnostics";
import { useFeedbackDraft } from "./use-feedback-draft";

export function FeedbackForm({ onStored }: { onStored: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useStores();
  const { haptics } = useServices();
  const { draft, editDraft, clearSentDraft } = useFeedbackDraft();
  const diagnostics = useDiagnostics();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const sendMutation = useMutation({
    mutationFn: api.sendFeedback,
    onSuccess(_result, request) {
      haptics.playSuccess();
      onStored();
      clearSentDraft(request.id);
    },
    onError: revealError,
  });

  function revealError(): void {
    haptics.playError();
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function submitDraft(): void {
    setIsSubmitted(true);
    const { success: isValid, data: body } = feedbackSchema.safeParse(draft.body);
    if (!isValid) {
      revealError();
      return;
    }
    Keyboard.dismiss();
    sendMutation.mutate({
      id: draft.id,
      body,
      diagnostics: draft.includesDiagnostics ? diagnostics : undefined,
    });
  }

  return (
    <ScrollBody
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      footer={
        <Button
          icon="paper-plane-outline"
          label={t("feedback.send")}
          isLoading={sendMutation.isPending}
          onPress={submitDraft}
        />
      }
    >
      <FeedbackProblemBanner error={sendMutation.error} />
      <ThemedText color="textSecondary">{t("feedback.introduction")}</ThemedText>
      <FeedbackField
        body={draft.body}
        isSubmitted={isSubmitted}
        isReadOnly={sendMutation.isPending}
        onChange={(body) => editDraft({ body })}
      />
      <CardList>
        <SwitchRow
          title={t("feedback.diagnostics.title")}
          subtitle={t("feedback.diagnostics.subtitle")}
          isOn={draft.includesDiagnostics}
          onChange={(includesDiagnostics) => editDraft({ includesDiagnostics })}
        />
        {draft.includesDiagnostics && <DiagnosticsList diagnostics={diagnostics} />}
      </CardList>
      <IconLabel icon="mail-outline" label={t("feedback.sender")} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
});
