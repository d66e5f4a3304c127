import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Snackbar } from "@/components/ui/Snackbar";
import { SnackbarContext, SnackbarErrorContext, type SnackbarMessage } from "@/hooks/use-snackbar";
import { SnackbarOffsetContext } from "@/hooks/use-snackbar-offset";
import { useStores } from "@/hooks/use-stores";

const VISIBLE_DURATION_MS = 6000;

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const { subscribeToAccountCleared } = useStores();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [offset, setOffset] = useState(0);

  // An Undo action must not write one account's records into the next.
  useEffect(() => subscribeToAccountCleared(() => setMessage(null)), [subscribeToAccountCleared]);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(() => setMessage(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      <SnackbarErrorContext value={message?.isError ? message.text : undefined}>
        <SnackbarOffsetContext value={setOffset}>{children}</SnackbarOffsetContext>
      </SnackbarErrorContext>
      {message && <Snackbar message={message} offset={offset} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}
