import { z } from "zod";
import { useLocalValue } from "@/hooks/use-local-value";
import type { LocalValue } from "@/stores/local-values";

const pendingCallSchema = z.object({ contactId: z.string(), date: z.iso.date() }).nullable();

type PendingCall = z.infer<typeof pendingCallSchema>;

// Stored, because the system can end the app's process during a long call.
const PENDING_CALL: LocalValue<PendingCall> = {
  name: "pending-call",
  scope: "account",
  schema: pendingCallSchema,
  defaultValue: null,
};

/** The call that was started from the app and that the user has neither logged nor dismissed. */
export function usePendingCall(): [PendingCall, (pendingCall: PendingCall) => void] {
  return useLocalValue(PENDING_CALL);
}
