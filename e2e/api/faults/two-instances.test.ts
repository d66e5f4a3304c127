import { waitForState } from "@dev/support/wait-for-state";
import { describe, expect, onTestFinished } from "vitest";
import { lockTable } from "../../support/database-faults";
import {
  editAndSync,
  readServerRecords,
  sendRequest,
  startLivePhone,
  startPhone,
  waitForStatus,
} from "../../support/phones";
import { buildContactWithNote, buildNoteEdit, it, listTexts } from "./fixtures";

async function startSecondInstance(stack) {
  const instance = await stack.startServerInstance();
  onTestFinished(instance.kill);
  return instance;
}

function waitForNotes(phone, noteCount) {
  return waitForState(phone.records, ({ records }) => records.notes.length >= noteCount);
}

describe("with two server instances", () => {
  it("delivers concurrent edits live in both directions", async ({ stack, account }) => {
    const secondInstance = await startSecondInstance(stack);
    const first = await startLivePhone(stack, account);
    const second = await startLivePhone(stack, account, { apiUrl: secondInstance.url });

    for (let index = 0; index < 10; index += 1) {
      await Promise.all([
        editAndSync(first, buildNoteEdit(`First ${index}`)),
        editAndSync(second, buildNoteEdit(`Second ${index}`)),
      ]);
    }
    await Promise.all([waitForNotes(first, 20), waitForNotes(second, 20)]);

    expect(listTexts(first.getRecords())).toEqual(listTexts(second.getRecords()));
  });

  it("reports saved at the revision that the other instance wrote", async ({ stack, account }) => {
    const secondInstance = await startSecondInstance(stack);
    const sender = await startPhone(stack, account);
    const receiver = await startLivePhone(stack, account, { apiUrl: secondInstance.url });

    await editAndSync(sender, buildNoteEdit("Tea"));
    await waitForNotes(receiver, 1);

    const { syncedRevision } = sender.sync.getState();
    expect(receiver.sync.getState()).toMatchObject({ status: "saved", syncedRevision });
  });

  it("delivers an edit made while the receiver's instance was down", async ({ stack, account }) => {
    const secondInstance = await startSecondInstance(stack);
    const sender = await startPhone(stack, account);
    const receiver = await startLivePhone(stack, account, { apiUrl: secondInstance.url });
    await secondInstance.kill();
    await editAndSync(sender, buildNoteEdit("Tea"));

    await secondInstance.restart();
    await waitForNotes(receiver, 1);

    expect(listTexts(receiver.getRecords())).toEqual(["Anna", "Tea"]);
  });

  it("completes on one instance a push that the other was killed in", async ({
    stack,
    account,
  }) => {
    const secondInstance = await startSecondInstance(stack);
    const phone = await startPhone(stack, account, { apiUrl: secondInstance.url });
    const lock = await lockTable(stack.database, "notes");
    phone.applyEdits(...buildContactWithNote("Ben", "Tea"));
    await lock.waitForBlockedWrite();

    phone.services.fetch = (request) =>
      sendRequest(new Request(request.url.replace(secondInstance.url, stack.server.url), request));
    await secondInstance.kill();
    await lock.release();
    await waitForStatus(phone, "saved");

    expect(listTexts(await readServerRecords(account))).toEqual(["Anna", "Ben", "Tea"]);
  });
});
