import {
  createRawApiClient,
  type RawApiClient,
  requireSuccess,
  uploadRecords,
} from "@dev/support/api-client";
import type { Change, Records } from "@/logic/records";
import { flattenChanges } from "@/services/sync/server-changes";
import { allocateClientAddress } from "./client-address";
import type { Stack } from "./stack";

/** One session of an account. */
export interface Account {
  email: string;
  token: string;
  /** Calls the stack's first server instance with `token`. */
  api: RawApiClient;
}

let emailCount = 0;

/** Returns an address that no other test of this process uses. */
export function allocateEmail(): string {
  emailCount += 1;
  return `mara${emailCount}@example.com`;
}

/** Returns six digits that differ from `code`. */
export function getWrongCode(code: string): string {
  return code === "000000" ? "111111" : "000000";
}

/** Creates an API client that has a forwarded-for address of its own. */
export function createTestClient(apiUrl: string, token?: string): RawApiClient {
  return createRawApiClient(
    { baseUrl: apiUrl, headers: { "X-Forwarded-For": allocateClientAddress() } },
    token,
  );
}

/** Lets `email` request another code at once, by removing the server's record of its last one. */
export async function resetCodeLimits(stack: Stack, email: string): Promise<void> {
  await stack.database.query("DELETE FROM sign_in_codes WHERE email = $1", [email]);
}

/** Opens a new session for `email` with the code from the real mail. */
export async function signIn(stack: Stack, email: string): Promise<Account> {
  const client = createTestClient(stack.server.url);
  await requireSuccess(client.POST("/auth/code", { body: { email } }));
  const code = await stack.mailSink.waitForCode(email);
  const { token } = await requireSuccess(client.POST("/auth/verify", { body: { email, code } }));
  await resetCodeLimits(stack, email);
  return { email, token, api: createTestClient(stack.server.url, token) };
}

/** Creates an account that holds `records`. Without them it has not finished onboarding. */
export async function createAccount(stack: Stack, records?: Records): Promise<Account> {
  const account = await signIn(stack, allocateEmail());
  if (records) {
    await uploadRecords(account.api, records);
  }
  return account;
}

/** Reads every record and tombstone of the account through `GET /sync`. */
export async function pullAllChanges(api: RawApiClient, cursor = 0): Promise<Change[]> {
  const page = await requireSuccess(api.GET("/sync", { params: { query: { cursor } } }));
  const laterChanges = page.has_more ? await pullAllChanges(api, page.cursor) : [];
  return [...flattenChanges(page), ...laterChanges];
}
