import { buildContact, buildRecords, buildSettings } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { getBirthFields } from "./birthdays";
import { addDays, getLocalDate } from "./dates";
import { computeTodayModel, listSectionRows } from "./today";

const TODAY = "2026-04-20";
const SECTIONS = ["belated", "dueNow", "nextSevenDays", "later"];
const withoutGiftAlerts = buildSettings({ default_lead_days: 0 });

function buildContactWithBirthdayIn(dayCount) {
  return buildContact(getBirthFields({ date: addDays(TODAY, dayCount), has_year: false }));
}

function buildDoneOverride(contact, date) {
  return { id: `occasion:${contact.id}:${date}`, status: "done", snoozed_until: null };
}

describe("sections", () => {
  it.each([
    [-4, []],
    [-3, ["belated"]],
    [-1, ["belated"]],
    [0, ["dueNow"]],
    [1, ["nextSevenDays"]],
    [7, ["nextSevenDays"]],
    [8, ["later"]],
    [30, ["later"]],
    [31, []],
  ])("lists a birthday on day %i in %j", (dayCount, expected) => {
    const records = buildRecords({
      settings: withoutGiftAlerts,
      contacts: [buildContactWithBirthdayIn(dayCount)],
    });
    const model = computeTodayModel(records, TODAY);
    expect(SECTIONS.filter((section) => model[section].length > 0)).toEqual(expected);
  });

  it("hides a belated occasion that is marked done", () => {
    const contact = buildContactWithBirthdayIn(-1);
    const records = buildRecords({
      contacts: [contact],
      reminderOverrides: [buildDoneOverride(contact, "2026-04-19")],
    });
    expect(computeTodayModel(records, TODAY).belated).toEqual([]);
  });
});

describe("dueNow", () => {
  it("keeps a birthday late in the evening", () => {
    const contact = buildContact({ birth_day: 15, birth_month: 6, birth_year: 1987 });
    const today = getLocalDate(Date.parse("2027-06-15T22:45+02:00"), "Europe/Berlin");
    const { dueNow } = computeTodayModel(buildRecords({ contacts: [contact] }), today);
    expect(dueNow[0]).toMatchObject({ type: "occasion", occurrence: { yearCount: 40 } });
  });

  it("shows the gift alert at once for a birthday within the lead days", () => {
    const records = buildRecords({ contacts: [buildContactWithBirthdayIn(5)] });
    expect(computeTodayModel(records, TODAY).dueNow).toMatchObject([{ type: "gift_search" }]);
  });

  it("starts with overdue calls, then occasions, then gift alerts", () => {
    const overdueContact = buildContact({ call_frequency_days: 7, last_called_at: "2026-04-11" });
    const records = buildRecords({ contacts: [buildContactWithBirthdayIn(0), overdueContact] });
    const types = computeTodayModel(records, TODAY).dueNow.map(({ type }) => type);
    expect(types).toEqual(["call", "occasion", "gift_search"]);
  });

  it("gives the drawer its count", () => {
    const contacts = [-1, 0, 0, 1].map(buildContactWithBirthdayIn);
    const records = buildRecords({ settings: withoutGiftAlerts, contacts });
    expect(computeTodayModel(records, TODAY).dueNow).toHaveLength(2);
  });
});

describe("nextOccurrence", () => {
  it.each([
    [[-1, 22, 5], "2026-04-25"],
    [[200, 74], "2026-07-03"],
    [[], undefined],
  ])("for birthdays on days %j is on %s", (dayCounts, expected) => {
    const records = buildRecords({ contacts: dayCounts.map(buildContactWithBirthdayIn) });
    expect(computeTodayModel(records, TODAY).nextOccurrence?.date).toBe(expected);
  });

  it("skips today's occasion once it is marked done", () => {
    const contacts = [0, 5].map(buildContactWithBirthdayIn);
    const records = buildRecords({
      contacts,
      reminderOverrides: [buildDoneOverride(contacts[0], TODAY)],
    });
    expect(computeTodayModel(records, TODAY).nextOccurrence.date).toBe("2026-04-25");
  });
});

describe("listSectionRows", () => {
  it("leaves out only the one of today's occasions that is on the countdown card", () => {
    const contacts = ["Anna", "Ben"].map((name) => ({ ...buildContactWithBirthdayIn(0), name }));
    const model = computeTodayModel(buildRecords({ settings: withoutGiftAlerts, contacts }), TODAY);
    expect(listSectionRows(model, "dueNow")).toMatchObject([{ contact: { name: "Ben" } }]);
  });

  it("keeps the row of an upcoming occasion that is on the countdown card", () => {
    const model = computeTodayModel(
      buildRecords({ contacts: [buildContactWithBirthdayIn(5)] }),
      TODAY,
    );
    expect(listSectionRows(model, "nextSevenDays")).toHaveLength(1);
  });
});
