import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetVisibility } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { IconLabel } from "@/components/ui/IconLabel";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useSettings } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useSyncStatus } from "@/hooks/use-sync-status";

export function SignOutSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const receivesEmails = useSettings().email_reminders !== "never";
  const signOut = useSession((session) => session.signOut);
  const { pendingCount, syncNow, listPendingChanges } = useSyncStatus();
  const syncMutation = useMutation({ mutationFn: syncNow });
  const hasUnsentChanges = syncMutation.isSuccess && pendingCount > 0;
  const unsentTitle = t("settings.signOut.unsentTitle", { count: pendingCount });
  useAnnouncement(hasUnsentChanges ? unsentTitle : undefined);

  function closeSheet(): void {
    // reset() also drops the onSuccess callback of a running sync, which cancels the sign-out.
    syncMutation.reset();
    onClose();
  }

  function signOutIfSynced(): void {
    if (listPendingChanges().length === 0) void signOut();
  }

  function confirmSignOut(): void {
    if (pendingCount === 0) void signOut();
    else syncMutation.mutate(undefined, { onSuccess: signOutIfSynced });
  }

  if (hasUnsentChanges) {
    return (
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={unsentTitle}
        message={t("settings.signOut.unsentMessage", { count: pendingCount })}
        footer={
          <>
            {/* The safe button replaces the one just pressed, so a double tap loses nothing. */}
            <Button label={t("settings.signOut.stay")} onPress={closeSheet} />
            <Button
              label={t("settings.signOut.force")}
              variant="danger"
              onPress={() => signOut()}
            />
          </>
        }
      />
    );
  }
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("settings.signOut.title")}
      message={t("settings.signOut.message")}
      footer={
        <>
          <Button
            label={t("settings.signOut.action")}
            isLoading={syncMutation.isPending}
            onPress={confirmSignOut}
          />
          <Button
            label={t("common.cancel")}
            variant="secondary"
            // "Sign out anyway" can replace this button at any moment during the sync.
            disabled={syncMutation.isPending}
            onPress={closeSheet}
          />
        </>
      }
    >
      {receivesEmails && <IconLabel icon="mail-outline" label={t("settings.signOut.emails")} />}
    </BottomSheet>
  );
}
