import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useToday } from "@/hooks/use-today";
import { buildMarkDoneEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Reminder } from "@/logic/reminders";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function that logs a call, or marks any other reminder as done, and offers Undo.
 * Call it once per screen: its double-tap guard must outlive the row or card that was pressed.
 */
export function useMarkDone(): (reminder: Reminder) => void {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const lastSaveTime = useRef(0);

  return useCallback(
    (reminder) => {
      // The second tap of a double tap lands on the next reminder, which has replaced this one.
      if (Math.abs(clock.getTime() - lastSaveTime.current) < DOUBLE_TAP_INTERVAL_MS) return;
      lastSaveTime.current = clock.getTime();

      const messageKey = reminder.type === "call" ? "calls.logged" : "today.markedDone";
      saveEdits(buildMarkDoneEdits(reminder, today), {
        undoMessage: t(messageKey, { name: getShortName(reminder.contact.name) }),
      });
    },
    [clock, saveEdits, t, today],
  );
}
