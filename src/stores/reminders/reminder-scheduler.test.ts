import { buildContact, buildNote, buildSettings } from "@dev/builders";
import { createFakePushGateway } from "@dev/fakes/fake-push-gateway";
import { waitForState } from "@dev/support/wait-for-state";
import { startScheduler } from "@dev/testing/scheduling-phone";
import { createTestAccount, TEST_EMAIL } from "@dev/testing/test-account";
import { focusManager } from "@tanstack/react-query";
import { afterEach, describe, expect, it, vi } from "vitest";
import { buildDeleteEdits } from "@/logic/edits";

const anna = buildContact({ birth_day: 12, birth_month: 5, birth_year: 1990 });
const jonas = buildContact({ name: "Jonas Weber", birth_day: 8, birth_month: 8 });
const addJonasEdit = { type: "contact", record: jonas };
const GIFT_ALERT_TIME = Date.parse("2026-04-28T09:00+02:00");

async function startPhone(gateway = createFakePushGateway()) {
  const account = createTestAccount({ contacts: [anna] });
  const phone = startScheduler(await account.signInPhone(), gateway);
  await phone.waitForReport();
  gateway.calls.length = 0;
  return { ...phone, account };
}

function listPendingDates(phone) {
  return phone.gateway.getPending().map(({ date }) => date);
}

function listChangedRequests(phone) {
  return phone.gateway.calls
    .filter(({ method }) => method === "schedule" || method === "cancel")
    .map(({ method, argument }) => `${method} ${argument.id ?? argument}`);
}

async function applyAndSchedule(phone, ...edits) {
  phone.applyEdits(...edits);
  await phone.scheduler.flushRuns();
}

async function returnToForeground(phone) {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await phone.scheduler.flushRuns();
}

async function restartPhone(phone) {
  phone.stopScheduler();
  await startScheduler(await phone.restart(), phone.gateway).scheduler.flushRuns();
}

function waitForRun(phone) {
  return waitForState(phone.scheduler.store, ({ status }) => status !== "scheduling");
}

afterEach(() => {
  vi.useRealTimers();
  focusManager.setFocused(undefined);
});

describe("scheduling", () => {
  it("schedules the gift alert and the birthday at the reminder time on start", async () => {
    const phone = await startPhone();

    expect(phone.gateway.getPending().slice(0, 2)).toMatchObject([
      { dueAt: GIFT_ALERT_TIME, body: "Anna's birthday is in 14 days. Time to find a gift." },
      { dueAt: Date.parse("2026-05-12T09:00+02:00"), body: "Anna turns 36 today" },
    ]);
  });

  it("changes only the days that an edit affects", async () => {
    const phone = await startPhone();

    await applyAndSchedule(phone, addJonasEdit);

    expect(listChangedRequests(phone)).toEqual([
      "schedule reminders:2026-07-25",
      "schedule reminders:2026-08-08",
    ]);
  });

  it("schedules an edit that is made offline", async () => {
    const phone = await startPhone();
    phone.setOnline(false);

    await applyAndSchedule(phone, addJonasEdit);

    expect(listPendingDates(phone)).toContain("2026-08-08");
  });

  it("schedules a contact that another phone added", async () => {
    const phone = await startPhone();
    phone.account.server.seedAccount(TEST_EMAIL, { contacts: [jonas] });

    await phone.syncNow();
    await phone.scheduler.flushRuns();

    expect(listPendingDates(phone)).toContain("2026-08-08");
  });

  it("does not run when a note is edited and synced", async () => {
    const phone = await startPhone();

    phone.applyEdits({ type: "note", record: buildNote({ contact_id: anna.id }) });
    await phone.syncNow();
    await phone.scheduler.flushRuns();

    expect(phone.gateway.calls).toEqual([]);
  });

  it.each([
    [{ reminder_time: "18:30" }, { dueAt: Date.parse("2026-04-28T18:30+02:00") }],
    [{ timezone: "America/Bogota" }, { dueAt: Date.parse("2026-04-28T09:00-05:00") }],
    [{ locale: "de" }, { body: "Anna hat in 14 Tagen Geburtstag. Zeit, ein Geschenk zu finden." }],
  ])("reschedules when the settings change to %j", async (fields, expected) => {
    const phone = await startPhone();

    await applyAndSchedule(phone, { type: "settings", record: buildSettings(fields) });

    expect(phone.gateway.getPending()[0]).toMatchObject(expected);
  });

  it("translates the action buttons when the language changes", async () => {
    const phone = await startPhone();

    await applyAndSchedule(phone, { type: "settings", record: buildSettings({ locale: "de" }) });

    expect(phone.gateway.getLabels().actionTitles.called_today).toBe("Heute angerufen");
  });

  it("schedules the requests of an earlier process again", async () => {
    const phone = await startPhone();
    const requests = phone.gateway.getPending().map(({ id }) => ({ id, notification: null }));
    vi.spyOn(phone.gateway, "listScheduled").mockResolvedValueOnce(requests);

    await restartPhone(phone);

    expect(listChangedRequests(phone)).toEqual(requests.map(({ id }) => `schedule ${id}`));
  });

  it("keeps a due request that the platform has not delivered yet", async () => {
    const phone = await startPhone();
    phone.account.clock.setTime(GIFT_ALERT_TIME + 5 * 60_000);

    await returnToForeground(phone);

    expect(listPendingDates(phone)).toContain("2026-04-28");
  });

  it("schedules the later days when one request fails", async () => {
    const gateway = createFakePushGateway();
    vi.spyOn(gateway, "schedule").mockRejectedValueOnce(new Error("schedule failed"));

    const phone = await startPhone(gateway);

    expect(listPendingDates(phone)[0]).toBe("2026-05-12");
  });

  it("schedules on return from the system settings where permission was granted", async () => {
    const phone = await startPhone(createFakePushGateway({ permission: "denied" }));
    phone.gateway.setPermission("granted");

    await returnToForeground(phone);

    expect(listChangedRequests(phone)).toContain("schedule reminders:2026-05-12");
  });
});

describe("timing", () => {
  it("runs after the frame of the edit", async () => {
    const phone = await startPhone();
    vi.useFakeTimers();

    phone.applyEdits(addJonasEdit);
    await vi.advanceTimersByTimeAsync(16);
    const changesInFrame = listChangedRequests(phone);
    await vi.advanceTimersByTimeAsync(1000);

    expect(changesInFrame).toEqual([]);
    expect(listPendingDates(phone)).toContain("2026-08-08");
  });

  it("runs without a timer when the app enters the background", async () => {
    const phone = await startPhone();
    vi.useFakeTimers();
    phone.applyEdits(addJonasEdit);

    focusManager.setFocused(false);
    await waitForRun(phone);

    expect(listPendingDates(phone)).toContain("2026-08-08");
  });

  it("runs without a timer when records change in the background", async () => {
    const phone = await startPhone();
    vi.useFakeTimers();
    focusManager.setFocused(false);

    phone.applyEdits(addJonasEdit);
    await waitForRun(phone);

    expect(listPendingDates(phone)).toContain("2026-08-08");
  });

  it("extends the plan at midnight while the app stays open", async () => {
    vi.useFakeTimers();
    const phone = await startPhone();
    const durationMs = Date.parse("2026-04-21T00:01+02:00") - phone.account.clock.getTime();

    phone.account.clock.advanceTime(durationMs);
    await vi.advanceTimersByTimeAsync(durationMs);

    expect(listChangedRequests(phone)).toEqual(["schedule open-app"]);
  });

  it("applies a deletion that is made during a run after that run", async () => {
    const phone = await startPhone();
    const { schedule } = phone.gateway;
    vi.spyOn(phone.gateway, "schedule").mockImplementationOnce(async (notification) => {
      phone.applyEdits(...buildDeleteEdits("contact", jonas.id));
      void phone.scheduler.flushRuns();
      await phone.syncNow();
      await schedule(notification);
    });

    await applyAndSchedule(phone, addJonasEdit);

    expect(listChangedRequests(phone)).toEqual([
      "schedule reminders:2026-07-25",
      "schedule reminders:2026-08-08",
      "cancel reminders:2026-07-25",
      "cancel reminders:2026-08-08",
    ]);
  });
});

describe("deleting a contact", () => {
  it("cancels its requests, including one that is due", async () => {
    const phone = await startPhone();
    phone.account.clock.setTime(GIFT_ALERT_TIME);

    await applyAndSchedule(phone, ...buildDeleteEdits("contact", anna.id));

    expect(phone.gateway.getPending()).toEqual([]);
  });

  it("dismisses its delivered notifications and no others", async () => {
    const phone = await startPhone();
    await applyAndSchedule(phone, addJonasEdit);
    phone.gateway.deliverDue(Date.parse("2026-07-26"));

    await applyAndSchedule(phone, ...buildDeleteEdits("contact", anna.id));

    expect(phone.gateway.getDelivered()).toMatchObject([{ title: "Jonas Weber" }]);
  });
});

describe("sessions", () => {
  it("changes nothing while the storage is unreadable", async () => {
    const phone = await startPhone();
    phone.services.keyValueStorage.failReads();

    await restartPhone(phone);

    expect(phone.gateway.calls).toEqual([]);
  });

  it("keeps the notifications after the session has expired, also across a restart", async () => {
    const phone = await startPhone();
    const expected = phone.gateway.getPending();
    phone.account.server.revokeSessions(TEST_EMAIL);

    await phone.syncNow();
    await phone.scheduler.flushRuns();
    await restartPhone(phone);

    expect(phone.session.getState().endReason).toBe("expired");
    expect(phone.gateway.getPending()).toEqual(expected);
  });

  it.each([
    ["sign-out", (phone) => phone.session.getState().signOut()],
    ["account deletion", (phone) => phone.session.getState().deleteAccount()],
    ["the sign-in of another address", (phone) => phone.signIn("otto@example.com")],
  ])("removes pending and delivered notifications on %s", async (_name, clearAccount) => {
    const phone = await startPhone();
    phone.gateway.deliverDue(GIFT_ALERT_TIME);

    await clearAccount(phone);
    await phone.scheduler.flushRuns();

    expect([...phone.gateway.getPending(), ...phone.gateway.getDelivered()]).toEqual([]);
  });

  it("removes the notifications on the start after an interrupted sign-out", async () => {
    const phone = await startPhone();
    phone.stopScheduler();
    await phone.session.getState().signOut();

    await restartPhone(phone);

    expect(phone.gateway.getPending()).toEqual([]);
  });
});
