import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RequestProblemBanner } from "@/components/RequestProblemBanner";
import { BottomSheet, type SheetVisibility } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import { useToday } from "@/hooks/use-today";
import type { SharedFile } from "@/services/platform/file-sharer";
import { fetchExportFile } from "./export-file";
import { RecordCounts } from "./RecordCounts";

export function ExportSheet({ isOpen, onClose }: SheetVisibility): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const stores = useStores();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const exportMutation = useMutation({ mutationFn: () => fetchExportFile(stores, today) });

  function closeSheet(): void {
    // reset() also drops the onSuccess callback of a running export.
    exportMutation.reset();
    onClose();
  }

  async function shareFile(file: SharedFile): Promise<void> {
    // On iOS an open sheet would cover the system's share sheet.
    closeSheet();
    try {
      await fileSharer.shareFile(file);
    } catch {
      showSnackbar({ text: t("settings.export.shareFailed") });
    }
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t("settings.export.title")}
      message={t("settings.export.message")}
      footer={
        <>
          <RequestProblemBanner
            offlineMessage={t("settings.export.offline")}
            hasFailed={exportMutation.isError}
            failureTitle={t("settings.export.failedTitle")}
            failureMessage={t("settings.export.failedMessage")}
          />
          <Button
            icon="share-outline"
            label={t("settings.export.confirm")}
            isLoading={exportMutation.isPending}
            onPress={() => exportMutation.mutate(undefined, { onSuccess: shareFile })}
          />
        </>
      }
    >
      <RecordCounts />
    </BottomSheet>
  );
}
