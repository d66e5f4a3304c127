import { buildContact, buildGift, buildOccasion, buildRecords, buildSettings } from "@dev/builders";
import { describe, expect, it } from "vitest";
import { getCallCycle } from "./calls";
import {
  buildDeleteEdits,
  buildDeleteOccasionEdits,
  buildMarkDoneEdits,
  buildPauseEdits,
  buildResumeEdits,
  buildSaveContactEdits,
  buildSaveOccasionEdits,
  buildSnoozeEdits,
  createEmptyContact,
  getSnoozeOptions,
} from "./edits";
import { computeTodayModel } from "./today";

const TODAY = "2026-05-01";
const anna = buildContact({ id: "anna", birth_day: 12, birth_month: 5, birth_year: 1990 });
const annaWithoutBirthday = buildContact({ id: "anna" });
const birthday = buildOccasion({
  id: "anna",
  contact_id: "anna",
  kind: "birthday",
  date: "1990-05-12",
  lead_days: 30,
});
const records = buildRecords({ contacts: [anna], occasions: [birthday] });
const birthdayTombstone = { type: "tombstone", record: { record_type: "occasion", id: "anna" } };
const overdueContact = buildContact({ call_frequency_days: 14, last_called_at: "2026-01-05" });
const callRecords = buildRecords({ contacts: [overdueContact] });

function getDueReminder(dueRecords, today = TODAY) {
  return computeTodayModel(dueRecords, today).dueNow.at(-1);
}

describe("buildSaveContactEdits", () => {
  it("saves a new contact without a birth date alone", () => {
    const contact = { ...createEmptyContact("new", Date.parse(TODAY)), name: "Jonas" };
    expect(buildSaveContactEdits(contact, records)).toEqual([{ type: "contact", record: contact }]);
  });

  it("creates the birthday with the default lead days", () => {
    const settings = buildSettings({ default_lead_days: 7 });
    const [, edit] = buildSaveContactEdits(anna, buildRecords({ settings }));
    expect(edit.record).toMatchObject({
      id: "anna",
      kind: "birthday",
      repeats_yearly: true,
      lead_days: 7,
    });
  });

  it("stores 29 February without a year in the year 2000", () => {
    const [, edit] = buildSaveContactEdits(
      buildContact({ birth_day: 29, birth_month: 2 }),
      records,
    );
    expect(edit.record).toMatchObject({ date: "2000-02-29", has_year: false });
  });

  it("keeps the birthday's lead days when the date changes", () => {
    const [, edit] = buildSaveContactEdits({ ...anna, birth_day: 13 }, records);
    expect(edit.record).toMatchObject({ date: "1990-05-13", lead_days: 30 });
  });

  it("does not write an unchanged birthday", () => {
    expect(buildSaveContactEdits({ ...anna, name: "Anna Roth" }, records)).toHaveLength(1);
  });

  it("deletes the birthday when the birth date is cleared", () => {
    expect(buildSaveContactEdits(annaWithoutBirthday, records)[1]).toEqual(birthdayTombstone);
  });
});

describe("buildSaveOccasionEdits", () => {
  it("saves another kind of occasion alone", () => {
    const occasion = buildOccasion({ contact_id: "anna" });
    expect(buildSaveOccasionEdits(anna, occasion, records)).toEqual([
      { type: "occasion", record: occasion },
    ]);
  });

  it("updates the contact when the birthday's date changes", () => {
    const [edit] = buildSaveOccasionEdits(
      anna,
      { ...birthday, date: "2000-06-01", has_year: false },
      records,
    );
    expect(edit.record).toMatchObject({ birth_day: 1, birth_month: 6, birth_year: null });
  });

  it("does not write the contact when only the lead days change", () => {
    expect(buildSaveOccasionEdits(anna, { ...birthday, lead_days: 3 }, records)).toMatchObject([
      { type: "occasion" },
    ]);
  });

  it("moves an occasion that becomes the birthday to the contact's id", () => {
    const stored = buildOccasion({ contact_id: "anna" });
    const edits = buildSaveOccasionEdits(
      annaWithoutBirthday,
      { ...stored, kind: "birthday" },
      { occasions: [stored], gifts: [] },
    );
    expect(edits).toMatchObject([
      { type: "contact", record: { birth_year: 2016 } },
      { type: "occasion", record: { id: "anna" } },
      { type: "tombstone", record: { id: stored.id } },
    ]);
  });

  it("moves the gifts of an occasion that becomes the birthday", () => {
    const stored = buildOccasion({ contact_id: "anna" });
    const gift = buildGift({ contact_id: "anna", occasion_id: stored.id });
    const edits = buildSaveOccasionEdits(
      annaWithoutBirthday,
      { ...stored, kind: "birthday" },
      { occasions: [stored], gifts: [gift] },
    );
    expect(edits).toContainEqual({ type: "gift", record: { ...gift, occasion_id: "anna" } });
  });

  it("does not overwrite the birth date with a second birthday", () => {
    const occasion = buildOccasion({ contact_id: "anna", kind: "birthday" });
    expect(buildSaveOccasionEdits(anna, occasion, records)).toEqual([
      { type: "occasion", record: occasion },
    ]);
  });
});

describe("deleting", () => {
  it("clears the birth fields with the birthday", () => {
    expect(buildDeleteOccasionEdits(anna, "anna")).toEqual([
      { type: "contact", record: annaWithoutBirthday },
      birthdayTombstone,
    ]);
  });

  it("keeps the birth fields with another occasion", () => {
    expect(buildDeleteOccasionEdits(anna, "other")).toMatchObject([{ type: "tombstone" }]);
  });

  it("writes one tombstone for a contact", () => {
    expect(buildDeleteEdits("contact", "anna")).toEqual([
      { type: "tombstone", record: { record_type: "contact", id: "anna" } },
    ]);
  });
});

describe("snoozing", () => {
  it.each([
    ["2026-05-09", [1, 3]],
    ["2026-05-10", [1]],
    ["2026-05-12", []],
  ])("on %s offers %j days for a gift due by 12 May", (today, expected) => {
    expect(getSnoozeOptions(getDueReminder(records, today), today)).toEqual(expected);
  });

  it("offers both options for an overdue call", () => {
    expect(getSnoozeOptions(getDueReminder(callRecords), TODAY)).toEqual([1, 3]);
  });

  it.each([
    ["gift alert", records],
    ["call", callRecords],
  ])("moves a %s to three days from today", (_, dueRecords) => {
    const [edit] = buildSnoozeEdits(getDueReminder(dueRecords), 3, TODAY);
    const model = computeTodayModel({ ...dueRecords, reminderOverrides: [edit.record] }, TODAY);
    expect(model.nextSevenDays).toMatchObject([{ date: "2026-05-04", status: "snoozed" }]);
  });
});

describe("buildMarkDoneEdits", () => {
  it("removes a gift alert from Today", () => {
    const [edit] = buildMarkDoneEdits(getDueReminder(records), TODAY);
    expect(getDueReminder({ ...records, reminderOverrides: [edit.record] })).toBeUndefined();
  });

  it("logs a call for today", () => {
    expect(buildMarkDoneEdits(getDueReminder(callRecords), TODAY)).toMatchObject([
      { type: "contact", record: { last_called_at: TODAY } },
    ]);
  });
});

describe("pausing", () => {
  const pausedContact = { ...overdueContact, reminders_paused: true };

  it("changes only the flag", () => {
    expect(buildPauseEdits(overdueContact)).toEqual([{ type: "contact", record: pausedContact }]);
  });

  it("restarts an overdue call cycle on resuming", () => {
    const [contactEdit, overrideEdit] = buildResumeEdits(pausedContact, callRecords, TODAY);
    const cycle = getCallCycle(
      contactEdit.record,
      { ...callRecords, reminderOverrides: [overrideEdit.record] },
      TODAY,
    );
    expect(cycle).toMatchObject({ status: "on_track", daysUntilDue: 14 });
  });

  it("keeps a running call cycle on resuming", () => {
    expect(buildResumeEdits(pausedContact, callRecords, "2026-01-10")).toEqual([
      { type: "contact", record: overdueContact },
    ]);
  });
});
