import { buildSettings } from "@dev/builders";
import { waitForState } from "@dev/support/wait-for-state";
import { startScheduler } from "@dev/testing/scheduling-phone";
import { describe, expect } from "vitest";
import { allocateEmail, signIn } from "../../support/accounts";
import { createBackup } from "../../support/database-faults";
import { openNodeSocket } from "../../support/node-socket";
import {
  editAndSync,
  readServerRecords,
  reconnectPhone,
  recordStatuses,
  signInPhone,
  startPhone,
} from "../../support/phones";
import {
  ANNA,
  buildBirthdayEdit,
  buildContactEdit,
  buildContactWithNote,
  buildDeletion,
  buildNoteEdit,
  it,
  listTexts,
} from "./fixtures";

/** Syncs `edits`, then restores a backup from before them. */
async function restoreBefore(stack, phone, ...edits) {
  const restoreBackup = await createBackup(stack);
  await editAndSync(phone, ...edits);
  expect(phone.sync.getState().status).toBe("saved");
  await restoreBackup();
}

describe("after the database is restored from an older backup", () => {
  it("uploads the records and deletions that the backup lacks", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    const edits = [buildDeletion("contact", ANNA.id), ...buildContactWithNote("Ben", "Tea")];
    await restoreBefore(stack, phone, ...edits);

    await phone.syncNow();

    expect(listTexts(await readServerRecords(account))).toEqual(["Ben", "Tea"]);
  });

  it("uploads the reminders that the backup lacks", async ({ stack, account }) => {
    const phone = startScheduler(await startPhone(stack, account));
    const restoreBackup = await createBackup(stack);
    phone.applyEdits(buildBirthdayEdit());
    await phone.waitForReport();
    await restoreBackup();

    await phone.syncNow();
    await phone.waitForReport();

    const { reminders } = await phone.api.exportAccount();
    expect(reminders).toContainEqual(expect.objectContaining({ type: "occasion" }));
  });

  it("reports saving until the upload is complete", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    await restoreBefore(stack, phone, buildContactEdit("Ben"));
    const statuses = recordStatuses(phone);

    await phone.syncNow();

    expect(statuses).toEqual(["saved", "saving", "saved"]);
  });

  it("merges with a phone that has pushed past the lost revision", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    const otherPhone = await startPhone(stack, account);
    await restoreBefore(stack, phone, buildContactEdit("Ben"));
    await editAndSync(otherPhone, buildNoteEdit("Coffee"), buildNoteEdit("Tea"));

    await phone.syncNow();
    await otherPhone.syncNow();

    const expected = ["Anna", "Ben", "Coffee", "Tea"];
    expect(listTexts(phone.getRecords())).toEqual(expected);
    expect(listTexts(otherPhone.getRecords())).toEqual(expected);
  });

  it("notices on reconnect, even if the revision is the same again", async ({ stack, account }) => {
    let socketGate = Promise.resolve();
    const phone = await startPhone(stack, account, {
      openSocket: (url, listeners) =>
        openNodeSocket(url, { ...listeners, onOpen: () => socketGate.then(listeners.onOpen) }),
    });
    const otherPhone = await startPhone(stack, account);
    const restoreBackup = await createBackup(stack);
    await editAndSync(phone, buildContactEdit("Ben"));

    // The socket authenticates only after the other phone has reused the lost revision.
    socketGate = restoreBackup().then(() => editAndSync(otherPhone, buildNoteEdit("Tea")));
    await socketGate;
    await waitForState(phone.records, ({ records }) => records.notes.length > 0);

    expect(listTexts(phone.getRecords())).toEqual(["Anna", "Ben", "Tea"]);
  });

  it("merges after a storage failure and a restart of the app", async ({ stack, account }) => {
    const phone = await startPhone(stack, account);
    const otherPhone = await startPhone(stack, account);
    await restoreBefore(stack, phone, buildContactEdit("Ben"));
    await editAndSync(otherPhone, buildNoteEdit("Tea"));
    phone.services.keyValueStorage.failWrites();
    await phone.syncNow();

    phone.setOnline(false);
    const restartedPhone = await phone.restart();
    restartedPhone.services.keyValueStorage.clearFailures();
    await reconnectPhone(restartedPhone);

    expect(listTexts(restartedPhone.getRecords())).toEqual(["Anna", "Ben", "Tea"]);
  });
});

describe("when the restored backup lacks the account", () => {
  const settingsEdit = { type: "settings", record: buildSettings({ display_name: "Mara" }) };

  async function startPhoneOfLostAccount(stack, email) {
    const restoreBackup = await createBackup(stack);
    const phone = await startPhone(stack, { email });
    await editAndSync(phone, settingsEdit, ...buildContactWithNote("Ben", "Tea"));
    await restoreBackup();
    return phone;
  }

  it("reports an expired session, not a deleted account", async ({ stack }) => {
    const phone = await startPhoneOfLostAccount(stack, allocateEmail());

    await phone.syncNow();

    expect(phone.session.getState()).toMatchObject({ status: "signed_out", endReason: "expired" });
  });

  it("uploads the records and settings at the next sign-in", async ({ stack }) => {
    const email = allocateEmail();
    const phone = await startPhoneOfLostAccount(stack, email);
    await phone.syncNow();

    await signInPhone(stack, phone, email);

    expect(await readServerRecords(await signIn(stack, email))).toMatchObject({
      settings: { display_name: "Mara" },
      contacts: [{ name: "Ben" }],
      notes: [{ body: "Tea" }],
    });
  });
});
