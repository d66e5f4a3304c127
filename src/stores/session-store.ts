import { createStore, type StoreApi } from "zustand/vanilla";
import type { Api } from "@/services/api/api";
import { getErrorBody } from "@/services/api/api-error";
import type { CrashReporter } from "@/services/crash-reports/crash-reporter";
import type { Device } from "@/services/platform/device";
import type { LocalAccount } from "./local-account";

type SessionEndReason = "expired" | "account_deleted";

/** Screens run `verifyCode`, `signOut` and `deleteAccount` as the `mutationFn` of `useMutation`. */
export interface SessionState {
  status: "loading" | "load_failed" | "signed_out" | "signed_in";
  /** The address whose data is on this phone. It stays set after the session has expired. */
  email: string | null;
  endReason: SessionEndReason | null;
  /** Reads the stored state again after `load_failed`. */
  retryLoading(): Promise<void>;
  /** Signs in, or rejects with an `ApiError`. */
  verifyCode(credentials: { email: string; code: string }): Promise<void>;
  /** Clears the account's local data, unsent changes included. Also works offline. */
  signOut(): Promise<void>;
  /** Deletes the account on the server and then on this phone, or rejects with an `ApiError`. */
  deleteAccount(): Promise<void>;
}

interface SessionOptions {
  api: Api;
  account: LocalAccount;
  device: Pick<Device, "getLocale" | "getTimeZone">;
  crashReporter: CrashReporter;
  flushStorage(): Promise<void>;
}

interface SessionController {
  store: StoreApi<SessionState>;
  /** Reads the stored state, unless it is being read or has been read. */
  loadSession(): Promise<void>;
  endSession(endReason: SessionEndReason | null): void;
}

export function createSessionController(options: SessionOptions): SessionController {
  const { api, account, device, crashReporter, flushStorage } = options;
  let loadPromise: Promise<void> | null = null;

  function loadSession(): Promise<void> {
    loadPromise ??= readStoredSession();
    return loadPromise;
  }

  async function readStoredSession(): Promise<void> {
    store.setState({ status: "loading" });
    try {
      await account.load();
    } catch (error) {
      loadPromise = null;
      crashReporter.reportError(error);
      store.setState({ status: "load_failed" });
      return;
    }
    const email = account.getEmail();
    if (account.getToken() !== null) store.setState({ status: "signed_in", email });
    else store.setState({ status: "signed_out", email, endReason: email ? "expired" : null });
  }

  function endSession(endReason: SessionEndReason | null): void {
    // After a plain 401 the phone may hold the only copy of the records, so they are kept.
    if (endReason === "expired") {
      store.setState({ status: "signed_out", endReason });
      account.setToken(null);
      return;
    }
    store.setState({ status: "signed_out", email: null, endReason });
    account.clear();
  }

  const store = createStore<SessionState>((setState) => ({
    status: "loading",
    email: null,
    endReason: null,
    retryLoading: loadSession,
    async verifyCode({ email, code }) {
      const session = await api.verifyCode({
        email,
        code,
        locale: device.getLocale(),
        timezone: device.getTimeZone(),
      });
      const previousEmail = account.getEmail();
      if (previousEmail !== session.email) {
        if (previousEmail !== null) endSession(null);
        account.create(session.email, session.settings);
      }
      account.setToken(session.token);
      setState({ status: "signed_in", email: session.email, endReason: null });
      await flushStorage();
    },
    async signOut() {
      // If the request fails, the session stays on the server, unusable without its token.
      const revocation = api.revokeSession().catch(() => {});
      endSession(null);
      await Promise.all([revocation, flushStorage()]);
    },
    async deleteAccount() {
      try {
        await api.deleteAccount();
      } catch (error) {
        // account_deleted answers a repeated request whose first response was lost.
        if (getErrorBody(error)?.code !== "account_deleted") throw error;
      }
      if (account.getEmail() !== null) endSession("account_deleted");
      await flushStorage();
    },
  }));

  return { store, loadSession, endSession };
}
