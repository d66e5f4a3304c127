import { buildContact, buildRecords } from "@dev/builders";
import { expect, it } from "vitest";
import { planCallLog } from "./call-log";

const CALL_DATE = "2026-04-20";

it.each([
  [null, CALL_DATE],
  ["2026-04-01", CALL_DATE],
  ["2026-04-21", "2026-04-21"],
])("changes last_called_at from %s to %s", (loggedDate, expected) => {
  const contact = buildContact({ last_called_at: loggedDate });
  const { edits } = planCallLog(contact, buildRecords({ contacts: [contact] }), CALL_DATE);
  expect(edits).toMatchObject([{ record: { last_called_at: expected } }]);
});

it.each([
  [16, 0],
  [17, 1],
  [20, 1],
  [21, 0],
])("with a birthday on %i April, a call on 20 April completes %i occasions", (day, expected) => {
  const contact = buildContact({ birth_day: day, birth_month: 4 });
  const plan = planCallLog(contact, buildRecords({ contacts: [contact] }), CALL_DATE);
  expect(plan.completedOccasions).toHaveLength(expected);
});

it("completes no occasion of another contact", () => {
  const contacts = [buildContact(), buildContact({ birth_day: 20, birth_month: 4 })];
  const plan = planCallLog(contacts[0], buildRecords({ contacts }), CALL_DATE);
  expect(plan.completedOccasions).toEqual([]);
});
