import { buildContact, buildNote } from "@dev/builders";
import { createFakeClock } from "@dev/fakes/fake-clock";
import { waitForState } from "@dev/support/wait-for-state";
import { createTestAccount, TEST_EMAIL } from "@dev/testing/test-account";
import { focusManager } from "@tanstack/react-query";
import { afterEach, describe, expect, it, vi } from "vitest";

const HOUR_MS = 3_600_000;

const contact = buildContact();
const note = buildNote({ contact_id: contact.id });
const contactDeletion = { type: "tombstone", record: { record_type: "contact", id: contact.id } };

const buildRename = (name) => ({ type: "contact", record: { ...contact, name } });
const waitUntilSaved = (phone) => waitForState(phone.sync, ({ status }) => status === "saved");

afterEach(() => {
  vi.useRealTimers();
  focusManager.setFocused(undefined);
});

describe("sync triggers", () => {
  it("uploads an edit at once", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();

    phone.applyEdits(buildRename("Anna"));
    await waitUntilSaved(phone);

    expect(account.getStored().contacts).toMatchObject([{ name: "Anna" }]);
  });

  it("uploads an offline edit on reconnect, after a restart", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    phone.setOnline(false);
    phone.applyEdits(buildRename("Anna"));
    const restartedPhone = await phone.restart();

    restartedPhone.setOnline(true);
    await waitUntilSaved(restartedPhone);

    expect(account.getStored().contacts).toMatchObject([{ name: "Anna" }]);
  });

  it("retries a failed attempt", async () => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    const account = createTestAccount();
    const phone = await account.signInPhone();
    const stopFailing = account.server.failRequests("network_error");
    phone.applyEdits(buildRename("Anna"));
    await phone.syncNow();

    stopFailing();
    await vi.advanceTimersByTimeAsync(1000);
    await waitUntilSaved(phone);

    expect(account.getStored().contacts).toMatchObject([{ name: "Anna" }]);
  });

  it("pulls when the app returns to the foreground", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();
    focusManager.setFocused(false);
    account.server.seedAccount(TEST_EMAIL, { contacts: [contact] });

    focusManager.setFocused(true);
    await waitForState(phone.records, ({ records }) => records.contacts.length > 0);

    expect(phone.getRecords().contacts).toEqual([contact]);
  });

  it("pulls when the socket announces another phone's edit", async () => {
    const account = createTestAccount();
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone({ openSocket: account.server.openSocket });

    phoneA.applyEdits(buildRename("Anna"));
    await waitForState(phoneB.records, ({ records }) => records.contacts.length > 0);

    expect(phoneB.getRecords().contacts).toMatchObject([{ name: "Anna" }]);
  });

  it("sends one push and one pull for an edit that the socket also announces", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone({ openSocket: account.server.openSocket });
    account.server.requests.length = 0;

    phone.applyEdits(buildRename("Anna"));
    await phone.syncNow();

    expect(account.server.requests.map(({ route }) => route)).toEqual(["PUT /sync", "GET /sync"]);
  });
});

describe("conflicts", () => {
  it("keeps the newer of two edits when the older one syncs last", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone();
    phoneA.setOnline(false);
    phoneA.applyEdits(buildRename("Older"));
    account.clock.advanceTime(1000);
    phoneB.applyEdits(buildRename("Newer"));
    await phoneB.syncNow();

    phoneA.setOnline(true);
    await phoneA.syncNow();

    expect(phoneA.getRecords().contacts).toMatchObject([{ name: "Newer" }]);
  });

  it("keeps the stored edit when two have the same timestamp", async () => {
    const account = createTestAccount({ contacts: [contact] });
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone();
    phoneA.applyEdits(buildRename("First"));
    await phoneA.syncNow();

    phoneB.applyEdits(buildRename("Second"));
    await phoneB.syncNow();

    expect(phoneB.getRecords().contacts).toMatchObject([{ name: "First" }]);
  });

  it.each([
    ["the contact", buildRename("Anna")],
    ["its note", { type: "note", record: { ...note, body: "Edited" } }],
  ])("removes a deleted contact from a phone that later edited %s offline", async (_, edit) => {
    const account = createTestAccount({ contacts: [contact], notes: [note] });
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone();
    phoneB.setOnline(false);
    phoneA.applyEdits(contactDeletion);
    await phoneA.syncNow();
    account.clock.advanceTime(HOUR_MS);
    phoneB.applyEdits(edit);

    phoneB.setOnline(true);
    await waitUntilSaved(phoneB);

    expect(phoneB.getRecords()).toMatchObject({ contacts: [], notes: [] });
  });

  it.each(["PUT", "GET"])("uploads an edit made during a %s request", async (method) => {
    const account = createTestAccount({ contacts: [contact] });
    const phone = await account.signInPhone();
    phone.services.fetch = (request) => {
      if (request.method === method) {
        phone.services.fetch = account.server.fetch;
        phone.applyEdits(buildRename("Second"));
      }
      return account.server.fetch(request);
    };

    phone.applyEdits(buildRename("First"));
    await phone.syncNow();

    expect(account.getStored().contacts).toMatchObject([{ name: "Second" }]);
  });
});

describe("a clock that is an hour fast", () => {
  async function signInPhones() {
    const account = createTestAccount({ contacts: [contact] });
    const fastClock = { getTime: () => account.clock.getTime() + HOUR_MS };
    const fastPhone = await account.signInPhone({ clock: fastClock });
    return { account, fastPhone, otherPhone: await account.signInPhone() };
  }

  it("has its edit stored with the server's time", async () => {
    const { account, fastPhone } = await signInPhones();

    fastPhone.applyEdits(buildRename("Anna"));
    await fastPhone.syncNow();

    expect(account.getStored().contacts).toMatchObject([
      { name: "Anna", updated_at: "2026-04-20T08:00:00.000Z" },
    ]);
  });

  it("does not overwrite a later edit when it replays an edit whose response was lost", async () => {
    const { account, fastPhone, otherPhone } = await signInPhones();
    fastPhone.services.fetch = async (request) => {
      const response = await account.server.fetch(request);
      if (account.getStored().contacts[0].name !== "Earlier") return response;
      fastPhone.setOnline(false);
      throw new TypeError("Network request failed");
    };
    fastPhone.applyEdits(buildRename("Earlier"));
    await fastPhone.syncNow();
    account.clock.advanceTime(1000);
    otherPhone.applyEdits(buildRename("Later"));
    await otherPhone.syncNow();
    account.clock.advanceTime(1000);

    const restartedPhone = await fastPhone.restart();
    restartedPhone.setOnline(true);
    await waitUntilSaved(restartedPhone);

    expect(account.getStored().contacts).toMatchObject([{ name: "Later" }]);
  });

  it("does not overwrite a later edit with an edit made offline", async () => {
    const { account, fastPhone, otherPhone } = await signInPhones();
    fastPhone.setOnline(false);
    fastPhone.applyEdits(buildRename("Earlier"));
    account.clock.advanceTime(1000);
    otherPhone.applyEdits(buildRename("Later"));
    await otherPhone.syncNow();
    account.clock.advanceTime(1000);

    fastPhone.setOnline(true);
    await waitUntilSaved(fastPhone);

    expect(account.getStored().contacts).toMatchObject([{ name: "Later" }]);
  });

  it("replaces a pulled version whose timestamp is ahead of the server's time", async () => {
    const { account, fastPhone } = await signInPhones();
    const thirdPhone = await account.signInPhone({ clock: createFakeClock("2026-04-20T08:04Z") });
    thirdPhone.applyEdits(buildRename("Earlier"));
    await thirdPhone.syncNow();
    await fastPhone.syncNow();

    fastPhone.applyEdits(buildRename("Later"));
    await fastPhone.syncNow();

    expect(account.getStored().contacts).toMatchObject([{ name: "Later" }]);
  });
});

describe("time zone", () => {
  it("follows a change of the phone's zone", async () => {
    const account = createTestAccount();
    const phone = await account.signInPhone();

    phone.services.device.getTimeZone = () => "America/Bogota";
    await phone.syncNow();

    expect(account.getStored().settings.timezone).toBe("America/Bogota");
  });

  it("is not written back by a phone whose own zone is unchanged", async () => {
    const account = createTestAccount();
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone();
    phoneA.services.device.getTimeZone = () => "America/Bogota";
    await phoneA.syncNow();

    await phoneB.syncNow();

    expect(account.getStored().settings.timezone).toBe("America/Bogota");
  });

  it("is written without overwriting another phone's newer settings", async () => {
    const account = createTestAccount();
    const phoneA = await account.signInPhone();
    const phoneB = await account.signInPhone();
    const record = { ...phoneB.getRecords().settings, reminder_time: "18:30" };
    phoneB.applyEdits({ type: "settings", record });
    await phoneB.syncNow();
    account.clock.advanceTime(HOUR_MS);

    phoneA.services.device.getTimeZone = () => "America/Bogota";
    await phoneA.syncNow();

    expect(account.getStored().settings).toMatchObject({
      reminder_time: "18:30",
      timezone: "America/Bogota",
    });
  });
});
