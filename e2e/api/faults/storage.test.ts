import { buildNote, buildRecords } from "@dev/builders";
import { describe, expect } from "vitest";
import { createAccount } from "../../support/accounts";
import {
  editAndSync,
  editOffline,
  readServerRecords,
  reconnectPhone,
  sendRequest,
  signInPhone,
  startPhone,
} from "../../support/phones";
import {
  ANNA,
  buildContactEdit,
  buildContactWithNote,
  buildDeletion,
  it,
  listTexts,
} from "./fixtures";

const MERGED_TEXTS = { phone: ["Ben", "Clara", "Tea"], server: ["Ben", "Clara", "Tea"] };

/** Returns an offline phone with two edits to push, and a contact and a deletion to pull. */
async function prepareOrdinarySync(stack) {
  const records = buildRecords({ contacts: [ANNA], notes: [buildNote({ contact_id: ANNA.id })] });
  const account = await createAccount(stack, records);
  const phone = await startPhone(stack, account);
  const otherPhone = await startPhone(stack, account);
  await editAndSync(otherPhone, buildDeletion("contact", ANNA.id), buildContactEdit("Clara"));
  editOffline(phone, ...buildContactWithNote("Ben", "Tea"));
  await phone.flushStorage();
  return { account, phone };
}

/** Like `prepareOrdinarySync`, but with a new session, whose first request is answered with 409. */
async function prepareFullUpload(stack) {
  const { account, phone } = await prepareOrdinarySync(stack);
  failRequestsIf(phone, (request) => new URL(request.url).pathname === "/sync");
  await reconnectPhone(phone);
  await signInPhone(stack, phone, account.email);
  phone.setOnline(false);
  phone.services.fetch = sendRequest;
  return { account, phone };
}

function failRequestsIf(phone, shouldFail) {
  phone.services.fetch = async (request) => {
    if (shouldFail(request)) throw new TypeError("simulated network failure");
    return sendRequest(request);
  };
}

/** Restarts the app with working storage and network, syncs, and reads both sides. */
async function restartAndListTexts({ account, phone }) {
  phone.setOnline(false);
  const restartedPhone = await phone.restart();
  restartedPhone.services.keyValueStorage.clearFailures();
  restartedPhone.services.fetch = sendRequest;
  await reconnectPhone(restartedPhone);
  return {
    phone: listTexts(restartedPhone.getRecords()),
    server: listTexts(await readServerRecords(account)),
  };
}

describe.each([
  { name: "an ordinary sync", prepareSync: prepareOrdinarySync },
  { name: "a full upload", prepareSync: prepareFullUpload },
])("at each storage write of $name", ({ prepareSync }) => {
  /** Calls `runCase` once per written key, on a phone whose writes fail from that key onwards. */
  async function mapWrites(stack, runCase) {
    const { phone } = await prepareSync(stack);
    const { writtenKeys } = phone.services.keyValueStorage;
    writtenKeys.length = 0;
    await reconnectPhone(phone);
    expect(writtenKeys).not.toEqual([]);

    return Promise.all(
      writtenKeys.map(async (_key, writeIndex) => {
        const prepared = await prepareSync(stack);
        prepared.phone.services.keyValueStorage.failWrites(writeIndex);
        return runCase(prepared);
      }),
    );
  }

  it("loses nothing when the app is killed", async ({ stack }) => {
    const results = await mapWrites(stack, async ({ account, phone }) => {
      failRequestsIf(phone, () => phone.sync.getState().status === "storage_failed");
      await reconnectPhone(phone);
      return restartAndListTexts({ account, phone });
    });

    expect(results).toEqual(results.map(() => MERGED_TEXTS));
  });

  it("loses nothing when the app runs on without storage until a restart", async ({ stack }) => {
    const results = await mapWrites(stack, async ({ account, phone }) => {
      await reconnectPhone(phone);
      return restartAndListTexts({ account, phone });
    });

    expect(results).toEqual(results.map(() => MERGED_TEXTS));
  });

  it("reports storage_failed until a retry succeeds", async ({ stack }) => {
    const results = await mapWrites(stack, async ({ phone }) => {
      await reconnectPhone(phone);
      const statusDuringFailure = phone.sync.getState().status;
      phone.services.keyValueStorage.clearFailures();
      await phone.syncNow();
      return [statusDuringFailure, phone.sync.getState().status];
    });

    expect(results).toEqual(results.map(() => ["storage_failed", "saved"]));
  });
});

it("recovers from the server an edit that was never stored", async ({ stack, account }) => {
  const phone = await startPhone(stack, account);
  phone.services.keyValueStorage.failWrites();
  await editAndSync(phone, buildContactEdit("Ben"));

  const texts = await restartAndListTexts({ account, phone });

  expect(texts.phone).toEqual(["Anna", "Ben"]);
});
