import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { z } from "zod";
import type { LocalValue } from "@/stores/local-values";
import { useLocalValue } from "./use-local-value";
import { useSettings } from "./use-records";
import { useServices } from "./use-services";
import { useSession } from "./use-session";
import { useStores } from "./use-stores";

const RESEND_DELAY_MS = 60_000;

// Stored, because the system can kill the app while the user is in the mail app.
const LAST_CODE_REQUEST: LocalValue<{ email: string; sentAt: number } | null> = {
  name: "last-code-request",
  scope: "device",
  schema: z.object({ email: z.string(), sentAt: z.number() }).nullable(),
  defaultValue: null,
};

interface SignIn {
  /** Mails a code to the given address. */
  codeRequest: UseMutationResult<void, Error, string>;
  verification: UseMutationResult<void, Error, { email: string; code: string }>;
  /** The recipient of the latest code, until a sign-in succeeds. */
  pendingEmail: string | undefined;
  /** Returns epoch milliseconds, or 0 when the latest code was not sent to `email`. */
  getResendAllowedAt(email: string): number;
}

export function useSignIn(): SignIn {
  const { api } = useStores();
  const { clock, haptics } = useServices();
  const { locale } = useSettings();
  const verifyCode = useSession((session) => session.verifyCode);
  const [lastRequest, setLastRequest] = useLocalValue(LAST_CODE_REQUEST);

  const codeRequest = useMutation({
    mutationFn: (email: string) => api.requestCode({ email, locale }),
    onSuccess: (_result, email) => setLastRequest({ email, sentAt: clock.getTime() }),
    onError: () => haptics.playError(),
  });
  const verification = useMutation({
    mutationFn: verifyCode,
    onSuccess: () => setLastRequest(null),
    onError: () => haptics.playError(),
  });

  function getResendAllowedAt(email: string): number {
    // sentAt lies in the future after the phone's clock was set back.
    if (lastRequest?.email !== email || lastRequest.sentAt > clock.getTime()) return 0;
    return lastRequest.sentAt + RESEND_DELAY_MS;
  }

  return { codeRequest, verification, pendingEmail: lastRequest?.email, getResendAllowedAt };
}
