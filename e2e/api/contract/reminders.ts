import { buildContact } from "@dev/builders";
import { requireSuccess } from "@dev/support/api-client";
import { expect, it } from "vitest";
import { addDays, getLocalDate } from "@/logic/dates";
import type { Schemas } from "@/services/api/api";
import { type ContractClient, readOutcome } from "./contract-client";

const contact = buildContact();
const dueDate = addDays(getLocalDate(Date.now(), "UTC"), 10);
const reminder: Schemas["ScheduledReminder"] = {
  id: `call:${contact.id}:${dueDate}`,
  contact_id: contact.id,
  type: "call",
  status: "scheduled",
  due_at: `${dueDate}T09:00:00Z`,
  local_date: dueDate,
  text: "Call Anna Berger",
};
const coverage: Schemas["Coverage"] = {
  schedule_hash: "first-hash",
  schedule_ends_at: `${addDays(dueDate, 300)}T00:00:00Z`,
  scheduled_until: null,
};

export function defineReminderTests({ signIn }: ContractClient): void {
  async function signInWithSchedule() {
    const { api, pushChanges } = await signIn();
    const { revision } = await pushChanges({ type: "contact", record: contact });
    await requireSuccess(
      api.PUT("/reminders", { body: { revision, coverage, reminders: [reminder] } }),
    );
    return { api, revision };
  }

  it("stores a schedule computed from the current revision", async () => {
    const { api } = await signInWithSchedule();

    const { data } = await api.GET("/account/export");

    expect(data?.reminders).toMatchObject([
      { id: reminder.id, status: "scheduled", text: reminder.text },
    ]);
  });

  it("refuses a schedule computed from an earlier revision", async () => {
    const { api, revision } = await signInWithSchedule();

    const actual = await readOutcome(
      api.PUT("/reminders", { body: { revision: revision - 1, coverage, reminders: [] } }),
    );

    expect(actual).toMatchObject({ status: 409, code: "revision_stale" });
  });

  it("renews the coverage of the stored schedule", async () => {
    const { api } = await signInWithSchedule();

    const actual = await readOutcome(api.PUT("/reminders/coverage", { body: coverage }));

    expect(actual).toEqual({ status: 204 });
  });

  it("refuses the coverage of another schedule", async () => {
    const { api } = await signInWithSchedule();

    const actual = await readOutcome(
      api.PUT("/reminders/coverage", { body: { ...coverage, schedule_hash: "second-hash" } }),
    );

    expect(actual).toMatchObject({ status: 409, code: "schedule_outdated" });
  });

  it("refuses coverage before the first schedule", async () => {
    const { api } = await signIn();

    const actual = await readOutcome(api.PUT("/reminders/coverage", { body: coverage }));

    expect(actual).toMatchObject({ status: 409, code: "schedule_outdated" });
  });
}
