import { buildContact, buildNote } from "@dev/builders";
import { createTestAccount, TEST_EMAIL } from "@dev/testing/test-account";
import { describe, expect, it } from "vitest";

const contact = buildContact();
const validEdit = { type: "contact", record: { ...contact, name: "Anna" } };
const invalidEdit = { type: "contact", record: { ...contact, name: "" } };
const noteEdit = { type: "note", record: buildNote({ contact_id: contact.id }) };

async function discardFirstRejection(phone) {
  const { rejectedChanges, discardChange } = phone.sync.getState();
  discardChange(rejectedChanges[0].key);
  await phone.syncNow();
}

describe("sync status", () => {
  it("is saving, with no synced revision, while an edit is pending", async () => {
    const phone = await createTestAccount().signInPhone();

    phone.applyEdits(validEdit);

    expect(phone.sync.getState()).toMatchObject({
      status: "saving",
      pendingCount: 1,
      syncedRevision: null,
    });
  });

  it("is saved, at the server's revision, after the edit has synced", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();

    phone.applyEdits(validEdit);
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({
      status: "saved",
      pendingCount: 0,
      syncedRevision: account.getStored().revision,
    });
  });

  it("is offline without a connection", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.setOnline(false);

    phone.applyEdits(validEdit);
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({ status: "offline", pendingCount: 1 });
  });

  it.each([
    "network_error",
    "lost_response",
    "captive_portal",
    { status: 500, code: "internal_error" },
  ])("is failed, with the edit still pending, after %j", async (failure) => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    account.server.failRequests(failure);

    phone.applyEdits(validEdit);
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({ status: "failed", pendingCount: 1 });
  });

  it("reports no completed first pull while pulling fails", async () => {
    const account = createTestAccount();
    account.server.failRequests("network_error", "GET /sync");

    const phone = await account.signInPhone();

    expect(phone.sync.getState().hasCompletedFirstPull).toBe(false);
  });

  it("reports the completed first pull after an offline restart", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.setOnline(false);

    const restartedPhone = await phone.restart();

    expect(restartedPhone.sync.getState().hasCompletedFirstPull).toBe(true);
  });
});

describe("rejected changes", () => {
  it("do not block the other 449 changes queued offline", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    phone.setOnline(false);
    phone.applyEdits(invalidEdit);
    phone.applyEdits(
      ...Array.from({ length: 449 }, () => ({ type: "contact", record: buildContact() })),
    );

    phone.setOnline(true);
    await phone.syncNow();

    expect(account.getStored().contacts).toHaveLength(449);
  });

  it("are listed with their field and code, also after a restart", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.applyEdits(invalidEdit);
    await phone.syncNow();

    const restartedPhone = await phone.restart();

    expect(restartedPhone.sync.getState()).toMatchObject({
      status: "failed",
      rejectedChanges: [{ code: "invalid_field", field: "name", change: { type: "contact" } }],
    });
  });

  it("survive a restart when their error code is unknown to the app", async () => {
    const { server, signInPhone } = createTestAccount();
    const phone = await signInPhone();
    phone.services.fetch = async (request) => {
      const json = await (await server.fetch(request)).text();
      return new Response(json.replaceAll("invalid_field", "newer_code"));
    };
    phone.applyEdits(invalidEdit);
    await phone.syncNow();

    const restartedPhone = await phone.restart();

    expect(restartedPhone.getRecords().contacts).toHaveLength(1);
  });

  it("do not keep a stored contact's new note out of a full upload", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phone = await account.signInPhone();
    account.server.revokeSessions(TEST_EMAIL);
    phone.applyEdits(invalidEdit, noteEdit);
    phone.applyEdits(
      ...Array.from({ length: 200 }, () => ({ type: "contact", record: buildContact() })),
    );
    await phone.syncNow();

    await phone.signIn(TEST_EMAIL);

    expect(account.getStored().notes).toHaveLength(1);
  });

  it("do not include the valid children of a rejected contact", async () => {
    const phone = await createTestAccount().signInPhone();

    phone.applyEdits(invalidEdit, noteEdit);
    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({
      pendingCount: 2,
      rejectedChanges: [{ change: { type: "contact" } }],
    });
  });

  it("sync with their children once corrected", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    phone.applyEdits(invalidEdit, noteEdit);
    await phone.syncNow();

    phone.applyEdits(validEdit);
    await phone.syncNow();

    expect(account.getStored()).toMatchObject({
      contacts: [{ name: "Anna" }],
      notes: [{ id: noteEdit.record.id }],
    });
  });
});

describe("discarding a rejected change", () => {
  it("removes a contact that was never stored, with its children", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.applyEdits(invalidEdit, noteEdit);
    await phone.syncNow();

    await discardFirstRejection(phone);

    expect(phone.getRecords().contacts).toEqual([]);
    expect(phone.sync.getState().pendingCount).toBe(0);
  });

  it("restores the server's version of a stored record", async () => {
    const phone = await createTestAccount({ contacts: [contact] }).signInPhone();
    phone.applyEdits(invalidEdit);
    await phone.syncNow();

    await discardFirstRejection(phone);

    expect(phone.getRecords().contacts).toEqual([contact]);
  });

  it("restores the server's version when it happens during a pull", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phone = await account.signInPhone();
    phone.applyEdits(invalidEdit);
    await phone.syncNow();
    phone.services.fetch = (request) => {
      phone.services.fetch = account.server.fetch;
      void discardFirstRejection(phone);
      return account.server.fetch(request);
    };

    await phone.syncNow();

    expect(phone.getRecords().contacts).toEqual([contact]);
  });
});
