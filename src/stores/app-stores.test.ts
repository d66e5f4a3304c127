import { buildContact, buildNote } from "@dev/builders";
import { createMemoryApi } from "@dev/memory-api/memory-api";
import { createTestAccount, TEST_EMAIL } from "@dev/testing/test-account";
import { describe, expect, it } from "vitest";

const contact = buildContact();
const contactEdit = { type: "contact", record: contact };

const buildNotes = (count) =>
  Array.from({ length: count }, () => buildNote({ contact_id: contact.id }));

describe("large accounts", () => {
  it("delivers 5,000 records uploaded in batches of 150 to a second phone", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phoneA = await account.signInPhone();
    const edits = buildNotes(5000).map((record) => ({ type: "note", record }));
    while (edits.length > 0) {
      phoneA.applyEdits(...edits.splice(0, 150));
      await phoneA.syncNow();
    }

    const phoneB = await account.signInPhone();

    expect(phoneB.getRecords().notes).toHaveLength(5000);
  });
});

describe("a database restored from an older backup", () => {
  /** Points `phone` at a server that holds only `records` and still accepts its session. */
  function restoreDatabase(phone, records) {
    const server = createMemoryApi({ clock: phone.services.clock });
    const { token } = server.seedAccount(TEST_EMAIL, records);
    phone.services.fetch = (request) => {
      request.headers.set("Authorization", `Bearer ${token}`);
      return server.fetch(request);
    };
    return server;
  }

  it("receives the records that it lacks", async () => {
    const notes = buildNotes(300);
    const phone = await createTestAccount({ contacts: [contact], notes }).signInPhone();
    const server = restoreDatabase(phone, {});

    await phone.syncNow();

    expect(server.getAccount(TEST_EMAIL)).toMatchObject({ contacts: [contact], notes });
  });

  it("does not bring a deleted contact back", async () => {
    const phone = await createTestAccount({ contacts: [contact] }).signInPhone();
    phone.applyEdits({ type: "tombstone", record: { record_type: "contact", id: contact.id } });
    await phone.syncNow();
    const server = restoreDatabase(phone, { contacts: [contact] });

    await phone.syncNow();

    expect(server.getAccount(TEST_EMAIL).contacts).toEqual([]);
  });
});

describe("failed storage writes", () => {
  it("are shown in the status", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.services.keyValueStorage.failWrites();

    phone.applyEdits(contactEdit);
    await phone.syncNow();

    expect(phone.sync.getState().status).toBe("storage_failed");
  });

  it("do not keep an edit from the server", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    phone.services.keyValueStorage.failWrites();

    phone.applyEdits(contactEdit);
    await phone.syncNow();

    expect(account.getStored().contacts).toHaveLength(1);
  });

  it("are repeated by syncNow", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.services.keyValueStorage.failWrites();
    phone.applyEdits(contactEdit);
    await phone.syncNow();

    phone.services.keyValueStorage.clearFailures();
    await phone.syncNow();

    expect(phone.sync.getState().status).toBe("saved");
  });

  it.each([0, 1, 2, 3, 4, 5])(
    "lose no pulled record when they start after %i keys",
    async (keyCount) => {
      const account = createTestAccount();
      const phone = await account.signInPhone();
      account.server.seedAccount(TEST_EMAIL, { contacts: [contact], notes: buildNotes(3) });
      phone.services.keyValueStorage.failWrites(keyCount);
      await phone.syncNow();

      const restartedPhone = await phone.restart();
      await restartedPhone.syncNow();

      expect(restartedPhone.getRecords().notes).toHaveLength(3);
    },
  );
});

describe("loading", () => {
  it("fails on a storage read error", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.services.keyValueStorage.failReads();

    const restartedPhone = await phone.restart();

    expect(restartedPhone.session.getState().status).toBe("load_failed");
  });

  it("restores unsent edits when it is retried after a read error", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.setOnline(false);
    phone.applyEdits(contactEdit);
    phone.services.keyValueStorage.failReads();
    const restartedPhone = await phone.restart();

    phone.services.keyValueStorage.clearFailures();
    await restartedPhone.session.getState().retryLoading();

    expect(restartedPhone.getRecords().contacts).toMatchObject([{ id: contact.id }]);
  });

  it("fails on data of a newer format version", async () => {
    const phone = await createTestAccount().signInPhone();
    const ownerJson = JSON.stringify({ formatVersion: 2, email: TEST_EMAIL });
    phone.services.keyValueStorage.items.set("account/owner", ownerJson);

    const restartedPhone = await phone.restart();

    expect(restartedPhone.session.getState().status).toBe("load_failed");
  });

  it("replaces a corrupt record with the server's copy", async () => {
    const phone = await createTestAccount({ contacts: [contact] }).signInPhone();
    phone.services.keyValueStorage.items.set(`account/record/contact:${contact.id}`, '{"chan');

    const restartedPhone = await phone.restart();
    await restartedPhone.syncNow();

    expect(restartedPhone.getRecords().contacts).toEqual([contact]);
  });

  it("deletes a token that has no local data beside it", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.services.keyValueStorage.items.clear();

    const reinstalledPhone = await phone.restart();
    await reinstalledPhone.flushStorage();

    expect(await phone.services.tokenStorage.readToken()).toBeNull();
  });

  it("shows no records after an interrupted sign-out", async () => {
    const phone = await createTestAccount({ contacts: [contact] }).signInPhone();
    phone.services.keyValueStorage.failWrites(1);
    await phone.session.getState().signOut();

    const restartedPhone = await phone.restart();

    expect(restartedPhone.getRecords().contacts).toEqual([]);
  });
});
