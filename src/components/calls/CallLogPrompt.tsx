import { type ReactNode, useState } from "react";
import { useForegroundListener } from "@/hooks/use-foreground-listener";
import { useContact } from "@/hooks/use-records";
import { useToday } from "@/hooks/use-today";
import { getDaysBetween } from "@/logic/dates";
import { CallLogSheet } from "./CallLogSheet";
import { usePendingCall } from "./use-pending-call";

const MAX_CALL_AGE_DAYS = 1;

/** Offers to log a call that was started from the app, once the user is back in the app. */
export function CallLogPrompt(): ReactNode {
  const today = useToday();
  const [pendingCall, setPendingCall] = usePendingCall();
  // A call that is pending at launch has outlived the previous process, so the user is back already.
  const [prompt, setPrompt] = useState({ call: pendingCall, isOpen: true });
  const { call, isOpen } = prompt;
  const contact = useContact(call?.contactId);

  // This also runs after the inactive state, which is all that iOS may report during a call.
  useForegroundListener(() => setPrompt({ call: pendingCall, isOpen: true }));

  function closePrompt(): void {
    setPendingCall(null);
    setPrompt({ call, isOpen: false });
  }

  if (!call || !contact || contact.reminders_paused) return null;
  if (getDaysBetween(call.date, today) > MAX_CALL_AGE_DAYS) return null;
  return (
    <CallLogSheet isOpen={isOpen} onClose={closePrompt} contact={contact} callDate={call.date} />
  );
}
