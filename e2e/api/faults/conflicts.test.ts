import { startScheduler } from "@dev/testing/scheduling-phone";
import { describe, expect } from "vitest";
import {
  editAndSync,
  editOffline,
  readServerRecords,
  reconnectPhone,
  revokeSession,
  sendRequest,
  signInPhone,
  startPhone,
} from "../../support/phones";
import {
  ANNA,
  buildBirthdayEdit,
  buildContactEdit,
  buildDeletion,
  buildNoteEdit,
  it,
  listTexts,
} from "./fixtures";

function startFastPhone(stack, account, offsetMinutes) {
  return startPhone(stack, account, {
    clock: { getTime: () => Date.now() + offsetMinutes * 60_000 },
  });
}

/** Syncs until the server applies `edit`, loses that response and leaves the phone offline. */
async function editWithLostResponse(phone, edit) {
  phone.services.fetch = async (request) => {
    const response = await sendRequest(request);
    const { results } = await response.clone().json();
    if (results[0].status === "applied") throw new TypeError("simulated connection reset");
    return response;
  };
  await editAndSync(phone, edit);
  phone.setOnline(false);
  phone.services.fetch = sendRequest;
}

it("deletes a contact on a phone that edited it offline", async ({ stack, account }) => {
  const deletingPhone = await startPhone(stack, account);
  const editingPhone = await startPhone(stack, account);
  await editAndSync(deletingPhone, buildDeletion("contact", ANNA.id));
  editOffline(editingPhone, buildContactEdit("Annie", ANNA.id), buildNoteEdit("Tea"));

  await reconnectPhone(editingPhone);
  await deletingPhone.syncNow();

  expect(listTexts(editingPhone.getRecords())).toEqual([]);
  expect(listTexts(deletingPhone.getRecords())).toEqual([]);
});

it("cancels the notifications of a contact that another phone has deleted", async ({
  stack,
  account,
}) => {
  const deletingPhone = await startPhone(stack, account);
  const editingPhone = startScheduler(await startPhone(stack, account));
  await editAndSync(deletingPhone, buildDeletion("contact", ANNA.id));
  editOffline(editingPhone, buildBirthdayEdit());
  await editingPhone.scheduler.flushRuns();
  expect(editingPhone.gateway.getPending()).not.toEqual([]);

  await reconnectPhone(editingPhone);
  await editingPhone.scheduler.flushRuns();

  expect(editingPhone.gateway.getPending()).toEqual([]);
});

describe("a phone whose clock is an hour fast", () => {
  it("does not overwrite a later edit when it retries after a lost response", async ({
    stack,
    account,
  }) => {
    const fastPhone = await startFastPhone(stack, account, 60);
    const otherPhone = await startPhone(stack, account);
    await editWithLostResponse(fastPhone, buildContactEdit("Earlier", ANNA.id));
    await editAndSync(otherPhone, buildContactEdit("Later", ANNA.id));

    await reconnectPhone(fastPhone);

    expect(listTexts(await readServerRecords(account))).toEqual(["Later"]);
  });

  it("replaces its own unacknowledged edit that is ahead of the server's time", async ({
    stack,
    account,
  }) => {
    await editAndSync(await startFastPhone(stack, account, 4), buildContactEdit("First", ANNA.id));
    const fastPhone = await startFastPhone(stack, account, 60);
    await editWithLostResponse(fastPhone, buildContactEdit("Second", ANNA.id));
    editOffline(fastPhone, buildContactEdit("Third", ANNA.id));

    await reconnectPhone(fastPhone);

    expect(listTexts(await readServerRecords(account))).toEqual(["Third"]);
  });

  it("replaces, in a full upload, a version that is ahead of the server's time", async ({
    stack,
    account,
  }) => {
    await editAndSync(await startFastPhone(stack, account, 4), buildContactEdit("First", ANNA.id));
    const fastPhone = await startFastPhone(stack, account, 60);
    await revokeSession(fastPhone);
    await editAndSync(fastPhone, buildContactEdit("Second", ANNA.id));

    await signInPhone(stack, fastPhone, account.email);

    expect(listTexts(await readServerRecords(account))).toEqual(["Second"]);
  });
});
