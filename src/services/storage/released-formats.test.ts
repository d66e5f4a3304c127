import { createFakeClock } from "@dev/fakes/fake-clock";
import { createFakeKeyValueStorage } from "@dev/fakes/fake-key-value-storage";
import { createMemoryApi } from "@dev/memory-api/memory-api";
import formatOneItems from "@dev/testing/storage-format-1.json";
import { startTestPhone } from "@dev/testing/test-phone";
import { describe, expect, it } from "vitest";

async function startPhoneWithItems(items) {
  const keyValueStorage = createFakeKeyValueStorage();
  await keyValueStorage.multiSet(
    Object.entries(items).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const clock = createFakeClock("2026-04-20T08:00:00Z");
  const { fetch, openSocket } = createMemoryApi({ clock });
  return startTestPhone({ keyValueStorage, clock, fetch, openSocket });
}

// Installed apps hold data in this format, so the JSON file must never change.
describe("storage format 1", () => {
  const storedRecords = Object.values(formatOneItems).filter((item) => "change" in item);

  function listStoredRecords(type) {
    return storedRecords
      .filter(({ change }) => change.type === type)
      .map(({ change }) => change.record);
  }

  it("opens with every record", async () => {
    const phone = await startPhoneWithItems(formatOneItems);

    expect(phone.getRecords()).toMatchObject({
      settings: listStoredRecords("settings")[0],
      contacts: listStoredRecords("contact"),
      occasions: listStoredRecords("occasion"),
      notes: listStoredRecords("note"),
      gifts: listStoredRecords("gift"),
      reminderOverrides: listStoredRecords("reminder_override"),
    });
  });

  it("keeps the unsent note and the unsent deletion pending", async () => {
    const phone = await startPhoneWithItems(formatOneItems);

    expect(phone.sync.getState().pendingCount).toBe(2);
  });
});
