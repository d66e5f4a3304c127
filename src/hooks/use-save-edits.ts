import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { Edit } from "@/logic/records";
import { useFormats } from "./use-formats";
import { useApplyEdits } from "./use-records";
import { useServices } from "./use-services";
import { useSnackbar } from "./use-snackbar";

/** Returns whether the edits were applied. `undoMessage` is shown in a snackbar with Undo. */
type SaveEdits = (edits: readonly Edit[], options?: { undoMessage?: string }) => boolean;

/** Applies a user's edits with feedback: a haptic, Undo, or the name of the exceeded limit. */
export function useSaveEdits(): SaveEdits {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { haptics } = useServices();
  const applyEdits = useApplyEdits();
  const showSnackbar = useSnackbar();

  return useCallback(
    (edits, { undoMessage } = {}) => {
      const result = applyEdits(edits);
      if (result.status === "limit_exceeded") {
        haptics.playError();
        showSnackbar({
          text: t(`common.limits.${result.limit}`, { limit: formatNumber(result.maxCount) }),
          isError: true,
        });
        return false;
      }
      haptics.playSuccess();
      if (undoMessage !== undefined) {
        const action = { label: t("common.undo"), onPress: () => applyEdits(result.inverseEdits) };
        showSnackbar({ text: undoMessage, action });
      }
      return true;
    },
    [applyEdits, formatNumber, haptics, showSnackbar, t],
  );
}
