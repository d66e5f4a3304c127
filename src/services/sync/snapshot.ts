import type { Change, Records, Settings } from "@/logic/records";
import { groupChanges } from "./server-changes";

/**
 * Returns the visible records: no tombstones, and no child whose contact has not arrived yet.
 * Each array of `previous` that has the same elements is reused, so memoised results stay valid.
 */
export function buildSnapshot(
  changes: readonly Change[],
  defaultSettings: Settings,
  previous?: Records,
): Records {
  const groups = groupChanges(changes);
  const contactIds = new Set(groups.contacts.map((contact) => contact.id));
  const hasContact = (child: { contact_id: string }): boolean => contactIds.has(child.contact_id);

  return {
    settings: groups.settings ?? defaultSettings,
    contacts: reuseIfEqual(previous?.contacts, groups.contacts),
    occasions: reuseIfEqual(previous?.occasions, groups.occasions.filter(hasContact)),
    notes: reuseIfEqual(previous?.notes, groups.notes.filter(hasContact)),
    gifts: reuseIfEqual(previous?.gifts, groups.gifts.filter(hasContact)),
    reminderOverrides: reuseIfEqual(
      previous?.reminderOverrides,
      groups.reminder_overrides.filter(hasContact),
    ),
  };
}

function reuseIfEqual<TRecord>(
  previous: readonly TRecord[] | undefined,
  next: readonly TRecord[],
): readonly TRecord[] {
  if (previous?.length !== next.length) return next;
  return next.every((record, index) => record === previous[index]) ? previous : next;
}
