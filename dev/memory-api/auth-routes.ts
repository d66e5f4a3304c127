import { z } from "zod";
import type { Schemas } from "@/services/api/api";
import { FIXED_CODE, FIXED_CODE_DOMAIN } from "../demo/demo-login";
import { HttpError } from "./http-error";
import {
  createSession,
  findOrCreateAccount,
  getStoredRecords,
  isAccountDeleted,
  type MemorySession,
  type MemoryState,
} from "./memory-state";

const CODE_LIFETIME_MS = 10 * 60_000;
const RESEND_INTERVAL_MS = 60_000;
const MAX_ATTEMPT_COUNT = 5;

export function requestCode(state: MemoryState, body: Schemas["CodeRequest"]): void {
  const email = normalizeEmail(body.email);
  const nowMs = state.clock.getTime();
  const previousCode = state.codes.get(email);
  const retryAfterMs = previousCode ? previousCode.sentAtMs + RESEND_INTERVAL_MS - nowMs : 0;
  if (retryAfterMs > 0) {
    throw new HttpError(429, "rate_limited", {
      retry_after_seconds: Math.ceil(retryAfterMs / 1000),
    });
  }
  state.codes.set(email, { sentAtMs: nowMs, attemptCount: 0 });
}

export function verifyCode(state: MemoryState, body: Schemas["VerifyRequest"]): Schemas["Session"] {
  const email = normalizeEmail(body.email);
  const code = state.codes.get(email);
  const isExpired = !code || state.clock.getTime() - code.sentAtMs >= CODE_LIFETIME_MS;
  if (isExpired || code.attemptCount >= MAX_ATTEMPT_COUNT) throw new HttpError(401, "code_expired");

  code.attemptCount += 1;
  // No mail is sent, so only an address with the fixed code can sign in.
  if (!email.endsWith(`@${FIXED_CODE_DOMAIN}`) || body.code.replace(/[\s-]/g, "") !== FIXED_CODE) {
    throw new HttpError(401, "code_invalid", {
      attempts_remaining: MAX_ATTEMPT_COUNT - code.attemptCount,
    });
  }

  state.codes.delete(email);
  const account = findOrCreateAccount(state, email, body);
  const { token } = createSession(state, account);
  return { token, email, settings: getStoredRecords(account).settings };
}

export function authenticateRequest(state: MemoryState, request: Request): MemorySession {
  const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
  const session = state.sessions.get(token);
  if (!session) throw new HttpError(401, "unauthorized");
  if (isAccountDeleted(state, session.account)) throw new HttpError(401, "account_deleted");
  return session;
}

function normalizeEmail(input: string): string {
  const { data: email } = z.string().trim().toLowerCase().pipe(z.email()).safeParse(input);
  if (!email) throw new HttpError(400, "invalid_field", { field: "email" });
  return email;
}
