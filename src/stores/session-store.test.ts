import { buildContact } from "@dev/builders";
import { waitForState } from "@dev/support/wait-for-state";
import { createTestAccount, TEST_EMAIL } from "@dev/testing/test-account";
import { startTestPhone } from "@dev/testing/test-phone";
import { describe, expect, it, vi } from "vitest";

const OTHER_EMAIL = "jonas@example.com";
const contact = buildContact();

describe("signing in", () => {
  it("initialises a new account with the device's language and time zone", async () => {
    const { server, clock } = createTestAccount();
    const device = { getLocale: () => "de", getTimeZone: () => "Europe/Vienna" };
    const phone = await startTestPhone({ ...server, clock, device });

    await phone.signIn(OTHER_EMAIL);

    expect(server.getAccount(OTHER_EMAIL).settings).toMatchObject({
      locale: "de",
      timezone: "Europe/Vienna",
    });
  });

  it("survives a restart", async () => {
    const phone = await createTestAccount().signInPhone();

    const restartedPhone = await phone.restart();

    expect(restartedPhone.session.getState()).toMatchObject({
      status: "signed_in",
      email: TEST_EMAIL,
    });
  });

  it("stores a renewed token", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    phone.services.fetch = async (request) => {
      const response = await account.server.fetch(request);
      return Response.json({ ...(await response.json()), renewed_token: "renewed" });
    };

    await phone.syncNow();

    expect(await phone.services.tokenStorage.readToken()).toBe("renewed");
  });
});

describe("a revoked session", () => {
  async function revokeWithQueuedChange() {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    const onCleared = vi.fn();
    phone.subscribeToAccountCleared(onCleared);
    account.server.revokeSessions(TEST_EMAIL);
    phone.applyEdits({ type: "contact", record: contact });
    await phone.syncNow();
    return { account, phone, onCleared };
  }

  it("returns to sign-in as expired, also after a restart", async () => {
    const { phone } = await revokeWithQueuedChange();

    const restartedPhone = await phone.restart();

    const expected = { status: "signed_out", endReason: "expired", email: TEST_EMAIL };
    expect(phone.session.getState()).toMatchObject(expected);
    expect(restartedPhone.session.getState()).toMatchObject(expected);
  });

  it("does not announce cleared data", async () => {
    const { onCleared } = await revokeWithQueuedChange();

    expect(onCleared).not.toHaveBeenCalled();
  });

  it("syncs the queued changes when the same address signs in", async () => {
    const { account, phone } = await revokeWithQueuedChange();
    const restartedPhone = await phone.restart();

    await restartedPhone.signIn(" Mara@Example.com ");

    expect(account.getStored().contacts).toMatchObject([{ id: contact.id }]);
  });

  it("neither shows nor uploads the records when another address signs in", async () => {
    const { account, phone } = await revokeWithQueuedChange();

    await phone.signIn(OTHER_EMAIL);
    const restartedPhone = await phone.restart();

    expect(restartedPhone.getRecords().contacts).toEqual([]);
    expect(account.server.getAccount(OTHER_EMAIL).contacts).toEqual([]);
  });

  it("announces cleared data when another address signs in", async () => {
    const { phone, onCleared } = await revokeWithQueuedChange();

    await phone.signIn(OTHER_EMAIL);

    expect(onCleared).toHaveBeenCalledOnce();
  });
});

describe("signing out", () => {
  it("revokes the session", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    const headers = { Authorization: `Bearer ${await phone.services.tokenStorage.readToken()}` };

    await phone.session.getState().signOut();

    const response = await account.server.fetch(new Request("http://api.test/sync", { headers }));
    expect(response.status).toBe(401);
  });

  it.each([true, false])("clears storage and the token when isOnline is %s", async (isOnline) => {
    const phone = await createTestAccount({ contacts: [contact] }).signInPhone();
    phone.setOnline(isOnline);

    await phone.session.getState().signOut();

    expect(phone.services.keyValueStorage.items.size).toBe(0);
    expect(await phone.services.tokenStorage.readToken()).toBeNull();
  });

  it("removes cached responses", async () => {
    const phone = await createTestAccount().signInPhone();
    phone.queryClient.setQueryData(["products"], []);

    await phone.session.getState().signOut();

    expect(phone.queryClient.getQueryData(["products"])).toBeUndefined();
  });

  it("ignores a pull response that arrives afterwards", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    account.server.seedAccount(TEST_EMAIL, { contacts: [contact] });
    phone.services.fetch = async (request) => {
      phone.services.fetch = account.server.fetch;
      const response = await account.server.fetch(request);
      await phone.session.getState().signOut();
      return response;
    };

    await phone.syncNow();

    expect(phone.services.keyValueStorage.items.size).toBe(0);
  });
});

describe("deleting the account", () => {
  it("clears this phone", async () => {
    const phone = await createTestAccount({ contacts: [contact] }).signInPhone();

    await phone.session.getState().deleteAccount();

    expect(phone.services.keyValueStorage.items.size).toBe(0);
  });

  it("clears another connected phone and gives the reason", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone({ openSocket: account.server.openSocket });

    await phoneA.session.getState().deleteAccount();
    await waitForState(phoneB.records, ({ records }) => records.contacts.length === 0);

    expect(phoneB.session.getState()).toMatchObject({
      status: "signed_out",
      endReason: "account_deleted",
      email: null,
    });
  });

  it("keeps the local data when the request fails", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phone = await account.signInPhone();
    account.server.failRequests("captive_portal");

    await expect(phone.session.getState().deleteAccount()).rejects.toThrow("unreachable");

    expect(phone.getRecords().contacts).toEqual([contact]);
  });

  it("succeeds when it is repeated after a lost response", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    const { deleteAccount } = phone.session.getState();
    const stopFailing = account.server.failRequests("lost_response");
    await deleteAccount().catch(stopFailing);

    await deleteAccount();

    expect(phone.session.getState().endReason).toBe("account_deleted");
  });
});
