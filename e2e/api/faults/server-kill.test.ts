import { describe, expect } from "vitest";
import { lockTable } from "../../support/database-faults";
import {
  readServerRecords,
  recordStatuses,
  sendRequest,
  startPhone,
  waitForStatus,
} from "../../support/phones";
import { buildContactWithNote, it, listTexts } from "./fixtures";

/** Kills the server after it has written the contact and before it writes the note. */
async function killBeforeCommit(stack, phone) {
  const lock = await lockTable(stack.database, "notes");
  phone.applyEdits(...buildContactWithNote("Ben", "Tea"));
  await lock.waitForBlockedWrite();
  await stack.server.kill();
  await lock.release();
  await waitForStatus(phone, "failed");
}

async function killBeforeResponse(stack, phone) {
  phone.services.fetch = async (request) => {
    phone.services.fetch = sendRequest;
    await sendRequest(request);
    await stack.server.kill();
    throw new TypeError("simulated connection reset");
  };
  phone.applyEdits(...buildContactWithNote("Ben", "Tea"));
  await waitForStatus(phone, "failed");
}

describe.each([
  { moment: "inside a push's transaction", killServer: killBeforeCommit },
  { moment: "between a push's commit and its response", killServer: killBeforeResponse },
])("when the server is killed $moment", ({ killServer }) => {
  it("uploads every edit after the restart, without user action", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);

    await killServer(stack, phone);
    await stack.server.restart();
    await waitForStatus(phone, "saved");

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben", "Tea"]);
  });

  it("reports failed until a retry succeeds", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    const statuses = recordStatuses(phone);

    await killServer(stack, phone);
    await stack.server.restart();
    await waitForStatus(phone, "saved");

    expect(statuses).toEqual(["saved", "saving", "failed", "saved"]);
  });
});

it("stores no part of a push that a kill interrupts", async ({ stack, account }) => {
  const phone = await startPhone(stack, account);

  await killBeforeCommit(stack, phone);
  phone.setOnline(false);
  await stack.server.restart();

  expect(listTexts(await readServerRecords(account))).toEqual(["Anna"]);
});
