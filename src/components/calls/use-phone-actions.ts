import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import type { IconName } from "@/components/ui/Icon";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useToday } from "@/hooks/use-today";
import { getCallUrl, getMessageUrl } from "@/logic/phone-numbers";
import type { Contact } from "@/logic/records";
import { usePendingCall } from "./use-pending-call";

/** The props of a `Button` or an `IconButton`. */
export interface ButtonAction {
  icon: IconName;
  label: string;
  "aria-label": string;
  onPress: () => void;
}

/** Returns Call and Message, or no action when `contact` has no number that can be dialled. */
export function usePhoneActions({ id, name, phone }: Contact): ButtonAction[] {
  const { t } = useTranslation();
  const { linkOpener, clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const [, setPendingCall] = usePendingCall();
  const phoneNumber = phone ?? "";

  async function copyNumber(): Promise<void> {
    const isCopied = await clipboard.copyText(phoneNumber);
    showSnackbar({ text: isCopied ? t("calls.unavailable.copied") : phoneNumber });
  }

  function showFailure(text: string): void {
    showSnackbar({
      text,
      action: { label: t("calls.unavailable.copyNumber"), onPress: copyNumber },
    });
  }

  async function startCall(url: string): Promise<void> {
    // iOS asks before it dials, which makes the app inactive. Cancel then rejects openUrl with the
    // same error as a device without a phone app.
    let hasShownConfirmation = false;
    const subscription = AppState.addEventListener("change", () => {
      hasShownConfirmation = true;
    });
    try {
      await linkOpener.openUrl(url);
      setPendingCall({ contactId: id, date: today });
    } catch {
      if (!hasShownConfirmation) showFailure(t("calls.unavailable.call"));
    } finally {
      subscription.remove();
    }
  }

  async function startMessage(url: string): Promise<void> {
    try {
      await linkOpener.openUrl(url);
    } catch {
      showFailure(t("calls.unavailable.message"));
    }
  }

  const callUrl = getCallUrl(phoneNumber);
  const messageUrl = getMessageUrl(phoneNumber);
  if (callUrl === null || messageUrl === null) return [];
  return [
    {
      icon: "call-outline",
      label: t("calls.call"),
      "aria-label": t("calls.callPerson", { name }),
      onPress: () => startCall(callUrl),
    },
    {
      icon: "chatbubble-outline",
      label: t("calls.message"),
      "aria-label": t("calls.messagePerson", { name }),
      onPress: () => startMessage(messageUrl),
    },
  ];
}
