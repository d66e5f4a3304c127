import { buildSettings } from "@dev/builders";
import { requireSuccess } from "@dev/support/api-client";
import { waitForState } from "@dev/support/wait-for-state";
import { startTestPhone, type TestPhone, type TestPhoneServices } from "@dev/testing/test-phone";
import type { Edit, Records } from "@/logic/records";
import { systemClock } from "@/services/platform/clock";
import { buildSnapshot } from "@/services/sync/snapshot";
import type { SyncStatus } from "@/stores/sync-store";
import { type Account, createTestClient, pullAllChanges, resetCodeLimits } from "./accounts";
import { allocateClientAddress } from "./client-address";
import { openNodeSocket } from "./node-socket";
import type { Stack } from "./stack";

/** The `fetch` of a phone whose network works. */
export function sendRequest(request: Request): Promise<Response> {
  request.headers.set("X-Forwarded-For", allocateClientAddress());
  return fetch(request);
}

/** Starts the app's data layer on the real server, signed in and synced, without live updates. */
export async function startPhone(
  stack: Stack,
  { email }: Pick<Account, "email">,
  overrides: Partial<TestPhoneServices> = {},
): Promise<TestPhone> {
  const phone = await startTestPhone({
    apiUrl: stack.server.url,
    fetch: sendRequest,
    clock: systemClock,
    ...overrides,
  });
  await signInPhone(stack, phone, email);
  return phone;
}

/** Like `startPhone`, but resolves when the phone's WebSocket has received its first revision. */
export async function startLivePhone(
  stack: Stack,
  account: Pick<Account, "email">,
  overrides: Partial<TestPhoneServices> = {},
): Promise<TestPhone> {
  let onConnected = (): void => {};
  const connection = new Promise<void>((resolve) => {
    onConnected = resolve;
  });
  const phone = await startPhone(stack, account, {
    openSocket: (url, listeners) =>
      openNodeSocket(url, {
        ...listeners,
        onMessage(message) {
          listeners.onMessage(message);
          onConnected();
        },
      }),
    ...overrides,
  });
  await connection;
  return phone;
}

/** Signs in with the code from the real mail, and completes one sync attempt. */
export async function signInPhone(stack: Stack, phone: TestPhone, email: string): Promise<void> {
  await phone.signIn(email, stack.mailSink.waitForCode);
  await resetCodeLimits(stack, email);
}

/** Revokes the phone's session on the server. The phone's next request is answered with 401. */
export async function revokeSession({ services }: TestPhone): Promise<void> {
  const token = await services.tokenStorage.readToken();
  await requireSuccess(
    createTestClient(services.apiUrl, token ?? undefined).DELETE("/auth/session"),
  );
}

/** Takes the phone offline and applies `edits`. */
export function editOffline(phone: TestPhone, ...edits: Edit[]): void {
  phone.setOnline(false);
  phone.applyEdits(...edits);
}

/** Brings the phone online and completes one sync attempt. */
export async function reconnectPhone(phone: TestPhone): Promise<void> {
  // An attempt that began offline must fail first, or it would be the one that is awaited below.
  await phone.syncNow();
  phone.setOnline(true);
  await phone.syncNow();
}

export async function editAndSync(phone: TestPhone, ...edits: Edit[]): Promise<void> {
  phone.applyEdits(...edits);
  await phone.syncNow();
}

export function waitForStatus(phone: TestPhone, expected: SyncStatus): Promise<void> {
  return waitForState(phone.sync, ({ status }) => status === expected);
}

/** Returns an array that holds the phone's current status and receives each later one. */
export function recordStatuses(phone: TestPhone): SyncStatus[] {
  const statuses = [phone.sync.getState().status];
  phone.sync.subscribe(({ status }, previous) => {
    if (status !== previous.status) statuses.push(status);
  });
  return statuses;
}

/** Returns the records that a new phone would show. */
export async function readServerRecords(account: Account): Promise<Records> {
  return buildSnapshot(await pullAllChanges(account.api), buildSettings());
}
