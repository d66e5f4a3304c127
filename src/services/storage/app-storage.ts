import { z } from "zod";
import type { AppServices } from "../app-services";
import { parseJson } from "../parse-json";
import { type Checkpoint, checkpointSchema, INITIAL_CHECKPOINT } from "../sync/checkpoint";
import { type LocalRecord, localRecordSchema } from "../sync/local-record";
import type { WriteQueue } from "./write-queue";

/** Increment with each incompatible change to a stored value, and migrate in `readAccount`. */
const FORMAT_VERSION = 1;

const ACCOUNT_PREFIX = "account/";
const OWNER_KEY = "account/owner";
const CHECKPOINT_KEY = "account/checkpoint";
const RECORD_PREFIX = "account/record/";
const VALUE_PREFIXES = { account: "account/value/", device: "device/value/" } as const;

const ownerSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), email: z.string() });

export type ValueScope = keyof typeof VALUE_PREFIXES;

/** JSON texts by name. */
export type StoredValues = Record<string, string | null>;

interface StoredAccount {
  email: string;
  token: string | null;
  checkpoint: Checkpoint;
  records: LocalRecord[];
}

/** Everything that the app stores. Reads reject on failure; writes are queued in call order. */
export interface AppStorage {
  readAccount(): Promise<StoredAccount | null>;
  readValues(scope: ValueScope): Promise<StoredValues>;
  /** Returns true when a token or any account key exists, with or without an owner. */
  hasAccountData(): Promise<boolean>;
  writeOwner(email: string): void;
  writeToken(token: string | null): void;
  /** Writes each record under its key. An undefined record removes the key. */
  writeRecords(records: ReadonlyMap<string, LocalRecord | undefined>): void;
  writeCheckpoint(checkpoint: Checkpoint): void;
  writeValue(scope: ValueScope, name: string, json: string): void;
  clearAccount(): void;
}

export function createAppStorage(
  { keyValueStorage, tokenStorage }: Pick<AppServices, "keyValueStorage" | "tokenStorage">,
  writeQueue: WriteQueue,
): AppStorage {
  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  async function readEntries(prefix: string): Promise<[string, string | null][]> {
    const keys = await listKeys(prefix);
    if (keys.length === 0) return [];
    const entries = await keyValueStorage.multiGet(keys);
    return entries.map(([key, json]) => [key.slice(prefix.length), json]);
  }

  function writeItem(key: string, json: string): void {
    writeQueue.enqueue(() => keyValueStorage.setItem(key, json));
  }

  return {
    async readAccount() {
      const ownerJson = await keyValueStorage.getItem(OWNER_KEY);
      if (ownerJson === null) return null;
      const owner = parseJson(ownerJson, ownerSchema);
      if (!owner) throw new Error(`${OWNER_KEY} does not match format version ${FORMAT_VERSION}`);

      const [token, checkpointJson, recordEntries] = await Promise.all([
        tokenStorage.readToken(),
        keyValueStorage.getItem(CHECKPOINT_KEY),
        readEntries(RECORD_PREFIX),
      ]);
      const checkpoint = parseJson(checkpointJson, checkpointSchema) ?? INITIAL_CHECKPOINT;
      const records = recordEntries.flatMap(([, json]) => parseJson(json, localRecordSchema) ?? []);
      // A pull from cursor 0 replaces each corrupt record with the server's copy.
      const cursor = records.length < recordEntries.length ? 0 : checkpoint.cursor;
      return { email: owner.email, token, checkpoint: { ...checkpoint, cursor }, records };
    },
    readValues: async (scope) => Object.fromEntries(await readEntries(VALUE_PREFIXES[scope])),
    async hasAccountData() {
      const [token, keys] = await Promise.all([tokenStorage.readToken(), listKeys(ACCOUNT_PREFIX)]);
      return token !== null || keys.length > 0;
    },
    writeOwner: (email) =>
      writeItem(OWNER_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION, email })),
    writeToken: (token) =>
      writeQueue.enqueue(() =>
        token === null ? tokenStorage.deleteToken() : tokenStorage.writeToken(token),
      ),
    writeRecords(records) {
      const entries: [string, string][] = [];
      const removedKeys: string[] = [];
      for (const [key, record] of records) {
        if (record) entries.push([RECORD_PREFIX + key, JSON.stringify(record)]);
        else removedKeys.push(RECORD_PREFIX + key);
      }
      if (entries.length > 0) writeQueue.enqueue(() => keyValueStorage.multiSet(entries));
      if (removedKeys.length > 0) {
        writeQueue.enqueue(() => keyValueStorage.multiRemove(removedKeys));
      }
    },
    writeCheckpoint: (checkpoint) => writeItem(CHECKPOINT_KEY, JSON.stringify(checkpoint)),
    writeValue: (scope, name, json) => writeItem(VALUE_PREFIXES[scope] + name, json),
    clearAccount() {
      // A write that fails on a full disk must not keep the account's data on the phone.
      writeQueue.dropBlockedWrites();
      writeQueue.enqueue(async () => {
        // The owner is removed first: after an interruption, data without an owner is never loaded.
        await keyValueStorage.removeItem(OWNER_KEY);
        await tokenStorage.deleteToken();
        const keys = await listKeys(ACCOUNT_PREFIX);
        if (keys.length > 0) await keyValueStorage.multiRemove(keys);
      });
    },
  };
}
