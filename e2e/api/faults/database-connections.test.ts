import { waitForState } from "@dev/support/wait-for-state";
import { describe, expect } from "vitest";
import { lockTable, terminateConnections } from "../../support/database-faults";
import {
  readServerRecords,
  recordStatuses,
  startLivePhone,
  startPhone,
  waitForStatus,
} from "../../support/phones";
import { buildContactWithNote, it, listTexts } from "./fixtures";

/** Resolves when the phone has recovered. */
async function terminateDuringPush(stack, phone) {
  const lock = await lockTable(stack.database, "notes");
  phone.applyEdits(...buildContactWithNote("Ben", "Tea"));
  await lock.waitForBlockedWrite();
  await terminateConnections(stack.database);
  await lock.release();
  await waitForStatus(phone, "saved");
}

describe("when the database connections are terminated during a push", () => {
  it("uploads every edit without user action", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);

    await terminateDuringPush(stack, phone);

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben", "Tea"]);
  });

  it("reports failed until a retry succeeds", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    const statuses = recordStatuses(phone);

    await terminateDuringPush(stack, phone);

    expect(statuses).toEqual(["saved", "saving", "failed", "saved"]);
  });

  it("resumes live updates to another phone", async ({ stack, account }) => {
    const sender = await startPhone(stack, account);
    const receiver = await startLivePhone(stack, account);

    await terminateDuringPush(stack, sender);
    await waitForState(receiver.records, ({ records }) => records.notes.length > 0);

    expect(listTexts(receiver.getRecords())).toEqual(["Anna", "Ben", "Tea"]);
  });
});
