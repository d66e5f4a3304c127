import { useTranslation } from "react-i18next";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useToday } from "@/hooks/use-today";
import { buildMarkDoneEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Reminder } from "@/logic/reminders";

/** Returns a function that logs a call, or marks any other reminder as done, and offers Undo. */
export function useMarkDone(): (reminder: Reminder) => void {
  const { t } = useTranslation();
  const today = useToday();
  const saveEdits = useSaveEdits();
  return (reminder) => {
    const messageKey = reminder.type === "call" ? "calls.logged" : "today.markedDone";
    saveEdits(buildMarkDoneEdits(reminder, today), {
      undoMessage: t(messageKey, { name: getShortName(reminder.contact.name) }),
    });
  };
}
