import { useTranslation } from "react-i18next";
import { useFormats } from "@/hooks/use-formats";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import { getCallCycle } from "@/logic/calls";
import { addDays, getLocalDate } from "@/logic/dates";
import { buildLogCallEdits, buildSnoozeEdits, getSnoozeOptions } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";
import type { CallAction } from "@/services/notifications/push-gateway";

const SNOOZE_DAY_COUNTS = { snooze_1_day: 1, snooze_3_days: 3 } as const;

/** Returns a function that applies a call notification's button and confirms it in a snackbar. */
export function useCallAction(): (action: CallAction, contact: Contact) => void {
  const { t } = useTranslation();
  const { formatWeekdayDayMonth } = useFormats();
  const { clock } = useServices();
  const stores = useStores();
  const saveEdits = useSaveEdits();
  const showSnackbar = useSnackbar();

  return (action, contact) => {
    const { records } = stores.records.getState();
    // The action resumes the app, so useToday can still hold the date of its last use.
    const today = getLocalDate(clock.getTime(), records.settings.timezone);
    const name = getShortName(contact.name);
    if (action === "called_today") {
      saveEdits(buildLogCallEdits(contact, today), { undoMessage: t("calls.logged", { name }) });
      return;
    }

    const dayCount = SNOOZE_DAY_COUNTS[action];
    const reminder = getCallCycle(contact, records, today)?.reminder;
    if (!reminder || !getSnoozeOptions(reminder, today).includes(dayCount)) {
      showSnackbar({ text: t("notifications.nothingToSnooze", { name }) });
      return;
    }
    const date = formatWeekdayDayMonth(addDays(today, dayCount));
    saveEdits(buildSnoozeEdits(reminder, dayCount, today), {
      undoMessage: t("today.snooze.saved", { date }),
    });
  };
}
