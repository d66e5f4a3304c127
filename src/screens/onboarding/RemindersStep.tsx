import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmailModeChoices } from "@/components/reminders/EmailModeChoices";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { LinkButton } from "@/components/ui/LinkButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { SPACE } from "@/theme/metrics";
import { NotificationPreview } from "./NotificationPreview";
import { useHasAskedForPermission } from "./use-has-asked-for-permission";

export function RemindersStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { permission, requestPermission } = useNotificationPermission();
  const [, setHasAsked] = useHasAskedForPermission();
  const isPermissionDecided = permission === "granted" || permission === "denied";

  function completeStep(): void {
    setHasAsked(true);
    onContinue();
  }

  async function allowNotifications(): Promise<void> {
    await requestPermission();
    completeStep();
  }

  const footer = isPermissionDecided ? (
    <Button label={t("onboarding.continue")} onPress={completeStep} />
  ) : (
    <>
      <Button label={t("onboarding.reminders.allow")} onPress={allowNotifications} />
      <LinkButton
        size="regular"
        label={t("onboarding.reminders.skip")}
        onPress={completeStep}
        style={styles.skip}
      />
    </>
  );

  return (
    <ScrollBody contentContainerStyle={styles.content} footer={footer}>
      {!isNarrow && <NotificationPreview />}
      <IntroHeading align="center" title={t("onboarding.reminders.title")}>
        {t("onboarding.reminders.message")}
      </IntroHeading>
      <Field label={t("onboarding.reminders.emailLabel")}>
        <EmailModeChoices title={t("onboarding.reminders.emailLabel")} />
      </Field>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xl, paddingTop: SPACE.lg },
  skip: { alignSelf: "center" },
});
