import { buildContact, buildNote, buildOccasion } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { waitForState } from "@dev/support/wait-for-state";
import { startScheduler } from "@dev/testing/scheduling-phone";
import { createTestAccount, TEST_EMAIL } from "@dev/testing/test-account";
import { focusManager } from "@tanstack/react-query";
import { describe, expect, it, vi } from "vitest";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const jonas = buildContact({ name: "Jonas Weber", birth_day: 8, birth_month: 8, birth_year: 1986 });
const addJonasEdit = { type: "contact", record: jonas };
const OVERLONG_TEXT = "x".repeat(400);
const JONAS_TEXT = "Jonas turns 40 today";

async function startPhone(gateway = createFakePushGateway()) {
  const account = createTestAccount({ contacts: [anna] });
  const crashReporter = { reportError: vi.fn() };
  const phone = startScheduler(await account.signInPhone({ crashReporter }), gateway);
  await phone.waitForReport();
  account.server.requests.length = 0;
  return { phone, account };
}

function listReportRoutes(account) {
  return account.server.requests
    .map(({ route }) => route)
    .filter((route) => route.startsWith("PUT /reminders"));
}

function listStoredTexts(account) {
  return account.getStored().reminders.map(({ text }) => text);
}

function waitForFailedReport(phone) {
  return waitForState(phone.scheduler.store, ({ status }) => status === "report_failed");
}

describe("the schedule upload", () => {
  it("follows the sync of an edit", async () => {
    const { phone, account } = await startPhone();

    phone.applyEdits(addJonasEdit);
    await phone.waitForReport();

    expect(listStoredTexts(account)).toContain(JONAS_TEXT);
  });

  it("is omitted when the server has the schedule's hash", async () => {
    const { phone, account } = await startPhone();

    phone.applyEdits({ type: "contact", record: { ...anna, interests: ["hiking"] } });
    await phone.waitForReport();

    expect(listReportRoutes(account)).toEqual(["PUT /reminders/coverage"]);
  });

  it("is omitted, like the renewal, when a note is edited", async () => {
    const { phone, account } = await startPhone();

    phone.applyEdits({ type: "note", record: buildNote({ contact_id: anna.id }) });
    await phone.syncNow();
    await phone.waitForReport();

    expect(listReportRoutes(account)).toEqual([]);
  });

  it("follows the reconnect after an offline edit", async () => {
    const { phone, account } = await startPhone();
    phone.setOnline(false);
    phone.applyEdits(addJonasEdit);
    await phone.scheduler.flushRuns();

    phone.setOnline(true);
    await phone.waitForReport();

    expect(listStoredTexts(account)).toContain(JONAS_TEXT);
  });

  it("continues while a rejected contact and its note stay on the phone", async () => {
    const { phone, account } = await startPhone();
    const invalidContact = buildContact({ name: "" });
    const note = buildNote({ contact_id: invalidContact.id });
    phone.applyEdits({ type: "contact", record: invalidContact }, { type: "note", record: note });
    await phone.syncNow();

    phone.applyEdits(addJonasEdit);
    await phone.waitForReport();

    expect(phone.sync.getState().pendingCount).toBe(2);
    expect(listStoredTexts(account)).toContain(JONAS_TEXT);
  });

  it.each([
    { type: "contact", record: { ...anna, name: OVERLONG_TEXT } },
    { type: "occasion", record: buildOccasion({ contact_id: anna.id, title: OVERLONG_TEXT }) },
  ])("leaves out a $type whose text the server has rejected", async (invalidEdit) => {
    const { phone, account } = await startPhone();
    const occasionEdit = { type: "occasion", record: buildOccasion({ contact_id: anna.id }) };

    phone.applyEdits(invalidEdit, occasionEdit, addJonasEdit);
    await phone.waitForReport();

    expect(listStoredTexts(account)).toContain(JONAS_TEXT);
    expect(listStoredTexts(account).join()).not.toContain(OVERLONG_TEXT);
  });

  it("is repeated after a pull when its revision was stale", async () => {
    const { phone, account } = await startPhone();
    account.server.seedAccount(TEST_EMAIL, { contacts: [jonas] });
    account.clock.setTime("2026-04-29T08:00:00Z");

    phone.scheduler.requestRun();
    await phone.waitForReport();

    expect(listStoredTexts(account)).toContain(JONAS_TEXT);
  });

  it("is retried after a network error", async () => {
    const { phone, account } = await startPhone();
    const stopFailing = account.server.failRequests("network_error", "PUT /reminders");
    phone.applyEdits(addJonasEdit);
    await waitForFailedReport(phone);

    stopFailing();
    await phone.waitForReport();

    expect(listStoredTexts(account)).toContain(JONAS_TEXT);
  });

  it("causes one crash report when the server refuses it", async () => {
    const { phone, account } = await startPhone();
    account.server.failRequests({ status: 400, code: "invalid_field" }, "PUT /reminders");

    phone.applyEdits(addJonasEdit);
    await waitForFailedReport(phone);

    expect(phone.services.crashReporter.reportError).toHaveBeenCalledOnce();
  });
});

describe("scheduled_until", () => {
  it("is renewed to 30 days ahead when the app returns to the foreground", async () => {
    const { phone, account } = await startPhone();
    focusManager.setFocused(false);
    account.clock.setTime("2026-04-22T08:00:00Z");

    focusManager.setFocused(true);
    await phone.waitForReport();

    expect(account.getStored().coverage.scheduled_until).toBe("2026-05-22T08:00:00.000Z");
  });

  it("is reported for the new session after an expired one", async () => {
    const { phone, account } = await startPhone();
    account.server.revokeSessions(TEST_EMAIL);
    await phone.syncNow();

    await phone.signIn(TEST_EMAIL);
    await phone.waitForReport();

    expect(listReportRoutes(account)).toEqual(["PUT /reminders/coverage"]);
  });

  it.each(["denied", "undetermined"])("is null while the permission is %s", async (permission) => {
    const { account } = await startPhone(createFakePushGateway({ permission }));

    expect(account.getStored().coverage.scheduled_until).toBeNull();
  });

  it.each(["schedule", "listScheduled", "getPermission"])(
    "is null when %s fails",
    async (method) => {
      const gateway = createFakePushGateway();
      vi.spyOn(gateway, method).mockRejectedValue(new Error(`${method} failed`));

      const { account } = await startPhone(gateway);

      expect(account.getStored().coverage.scheduled_until).toBeNull();
    },
  );

  it("ends before the first request that the platform dropped silently", async () => {
    const gatewayKeepingOneRequest = { ...createFakePushGateway({ capacity: 1 }), capacity: 64 };

    const { account } = await startPhone(gatewayKeepingOneRequest);

    expect(account.getStored().coverage.scheduled_until).toBe("2026-05-12T06:59:59.999Z");
  });
});
