import type { Change, Locale, Product, Settings } from "@/logic/records";
import type { Schemas } from "@/services/api/api";
import type { Clock } from "@/services/platform/clock";
import { createDefaultSettings } from "@/services/sync/default-settings";
import { getParentKey, getRecordKey, isContactTombstone } from "@/services/sync/local-record";
import { type GroupedChanges, groupChanges } from "@/services/sync/server-changes";

export interface MemoryAccount {
  email: string;
  createdAt: string;
  revision: number;
  /** Records and tombstones by record key, in revision order. */
  versions: Map<string, { change: Change; revision: number }>;
  reminders: Schemas["ScheduledReminder"][];
  coverage: Schemas["Coverage"] | null;
  feedback: Schemas["FeedbackRequest"][];
  deviceTokens: Schemas["DeviceToken"][];
  /** The product ids of each page, by `search_id`. */
  searches: Map<string, string[][]>;
}

export interface MemorySession {
  token: string;
  account: MemoryAccount;
  /** The account's revision in this session's latest sync response. */
  revision: number;
}

export interface MemoryState {
  clock: Clock;
  products: readonly Product[];
  accounts: Map<string, MemoryAccount>;
  sessions: Map<string, MemorySession>;
  codes: Map<string, { sentAtMs: number; attemptCount: number }>;
  /** Called after each request, so that open sockets can announce a change. */
  changeListeners: Set<() => void>;
}

export function notifyChangeListeners(state: MemoryState): void {
  for (const listener of state.changeListeners) listener();
}

export function findOrCreateAccount(
  state: MemoryState,
  email: string,
  { locale = "en", timezone = "UTC" }: { locale?: Locale; timezone?: string } = {},
): MemoryAccount {
  const existingAccount = state.accounts.get(email);
  if (existingAccount) return existingAccount;

  const account: MemoryAccount = {
    email,
    createdAt: new Date(state.clock.getTime()).toISOString(),
    revision: 0,
    versions: new Map(),
    reminders: [],
    coverage: null,
    feedback: [],
    deviceTokens: [],
    searches: new Map(),
  };
  storeChange(account, { type: "settings", record: createDefaultSettings(locale, timezone) });
  state.accounts.set(email, account);
  return account;
}

export function createSession(state: MemoryState, account: MemoryAccount): MemorySession {
  const session = { token: `memory-${Math.random().toString(36).slice(2)}`, account, revision: 0 };
  state.sessions.set(session.token, session);
  return session;
}

export function isAccountDeleted(state: MemoryState, account: MemoryAccount): boolean {
  return state.accounts.get(account.email) !== account;
}

export function storeChange(account: MemoryAccount, change: Change): void {
  const key = getRecordKey(change);
  account.revision += 1;
  account.versions.delete(key);
  account.versions.set(key, { change, revision: account.revision });
  if (!isContactTombstone(change)) return;

  for (const [childKey, child] of account.versions) {
    if (getParentKey(child.change) === key) account.versions.delete(childKey);
  }
  account.reminders = account.reminders.filter(({ contact_id }) => contact_id !== change.record.id);
}

export function listChanges(account: MemoryAccount): Change[] {
  return [...account.versions.values()].map((version) => version.change);
}

export type StoredRecords = GroupedChanges & { settings: Settings };

export function getStoredRecords(account: MemoryAccount): StoredRecords {
  const { settings, ...groups } = groupChanges(listChanges(account));
  if (!settings) throw new Error(`account ${account.email} has no settings record`);
  return { settings, ...groups };
}
