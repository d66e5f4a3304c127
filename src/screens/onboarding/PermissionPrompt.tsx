import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { NotificationPreview } from "./NotificationPreview";
import { useHasAskedForPermission } from "./use-has-asked-for-permission";

/** Asks once for notification permission when onboarding was completed on another phone. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const [hasAsked, setHasAsked] = useHasAskedForPermission();

  function closePrompt(): void {
    setHasAsked(true);
  }

  async function allowNotifications(): Promise<void> {
    closePrompt();
    await requestPermission();
  }

  return (
    <BottomSheet
      isOpen={permission === "undetermined" && !hasAsked}
      onClose={closePrompt}
      title={t("onboarding.permissionPrompt.title")}
      message={t("onboarding.reminders.message")}
      footer={
        <>
          <Button label={t("onboarding.reminders.allow")} onPress={allowNotifications} />
          <Button
            variant="secondary"
            label={t("onboarding.reminders.skip")}
            onPress={closePrompt}
          />
        </>
      }
    >
      <NotificationPreview />
    </BottomSheet>
  );
}
