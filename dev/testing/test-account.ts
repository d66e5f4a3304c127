import type { Records } from "@/logic/records";
import { buildRecords } from "../builders";
import { createFakeClock, type FakeClock } from "../fakes/fake-clock";
import { createMemoryApi, type MemoryApi } from "../memory-api/memory-api";
import { startTestPhone, type TestPhone, type TestPhoneServices } from "./test-phone";

export const TEST_EMAIL = "mara@example.com";

interface TestAccount {
  /** The server's clock, which phones share unless they get their own. */
  clock: FakeClock;
  server: MemoryApi;
  getStored(): ReturnType<MemoryApi["getAccount"]>;
  /** Starts a signed-in, synced phone. It gets live updates only with `server.openSocket`. */
  signInPhone(overrides?: Partial<TestPhoneServices>): Promise<TestPhone>;
}

/** Seeds the account of `TEST_EMAIL` on a new in-memory API, for Vitest. */
export function createTestAccount(records: Partial<Records> = {}): TestAccount {
  const clock = createFakeClock("2026-04-20T08:00:00Z");
  const server = createMemoryApi({ clock });
  server.seedAccount(TEST_EMAIL, buildRecords(records));

  return {
    clock,
    server,
    getStored: () => server.getAccount(TEST_EMAIL),
    async signInPhone(overrides) {
      const phone = await startTestPhone({ clock, fetch: server.fetch, ...overrides });
      await phone.signIn(TEST_EMAIL);
      return phone;
    },
  };
}
