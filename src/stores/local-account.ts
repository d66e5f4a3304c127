import type { Settings } from "@/logic/records";
import type { AppStorage } from "@/services/storage/app-storage";
import { INITIAL_CHECKPOINT } from "@/services/sync/checkpoint";
import type { Replica } from "@/services/sync/replica";
import { mergeServerChanges } from "@/services/sync/server-changes";
import type { LocalValueStore } from "./local-values";

/** The life cycle of the one account whose data is on this phone. */
export interface LocalAccount {
  /** Returns the address that owns the local data, also after its session has expired. */
  getEmail(): string | null;
  getToken(): string | null;
  setToken(token: string | null): void;
  /** Reads the stored state. Rejects, and changes nothing, when a read fails. */
  load(): Promise<void>;
  create(email: string, settings: Settings): void;
  clear(): void;
  subscribeToCleared(listener: () => void): () => void;
}

export function createLocalAccount(
  storage: AppStorage,
  replica: Replica,
  localValues: LocalValueStore,
): LocalAccount {
  const clearedListeners = new Set<() => void>();
  let email: string | null = null;
  let token: string | null = null;

  function clear(): void {
    email = null;
    token = null;
    storage.clearAccount();
    replica.reset([], INITIAL_CHECKPOINT);
    localValues.resetScope("account", {});
    for (const listener of clearedListeners) listener();
  }

  return {
    getEmail: () => email,
    getToken: () => token,
    setToken(nextToken) {
      token = nextToken;
      storage.writeToken(token);
    },
    async load() {
      const [account, accountValues, deviceValues] = await Promise.all([
        storage.readAccount(),
        storage.readValues("account"),
        storage.readValues("device"),
      ]);
      if (account) {
        email = account.email;
        token = account.token;
        replica.reset(account.records, account.checkpoint);
        localValues.resetScope("account", accountValues);
      } else if (await storage.hasAccountData()) {
        // The iOS keychain keeps the token across a reinstall, and a sign-out can be interrupted.
        clear();
      }
      localValues.resetScope("device", deviceValues);
    },
    create(ownerEmail, settings) {
      email = ownerEmail;
      storage.writeOwner(email);
      replica.updateRecords((table) =>
        mergeServerChanges(table, [{ type: "settings", record: settings }]),
      );
    },
    clear,
    subscribeToCleared(listener) {
      clearedListeners.add(listener);
      return () => {
        clearedListeners.delete(listener);
      };
    },
  };
}
