import { shallow } from "zustand/vanilla/shallow";
import type { ContactFields, OccasionFields } from "./form-schemas";

// A form saves only these fields, so that what another phone changed meanwhile is kept.

/** `linkedKeys` are valid only in combination: when one has changed, all of them are returned. */
export function getChangedFields<TFields extends object>(
  initial: TFields,
  edited: TFields,
  linkedKeys: (keyof TFields)[],
): Partial<TFields> {
  const keys = Object.keys(edited) as (keyof TFields)[];
  const changedKeys = keys.filter((key) => !shallow(initial[key], edited[key]));
  if (linkedKeys.some((key) => changedKeys.includes(key))) changedKeys.push(...linkedKeys);
  const changedFields: Partial<TFields> = {};
  for (const key of changedKeys) changedFields[key] = edited[key];
  return changedFields;
}

export function getChangedContactFields(
  initial: ContactFields,
  edited: ContactFields,
): Partial<ContactFields> {
  return getChangedFields(initial, edited, ["birth_day", "birth_month", "birth_year"]);
}

export function getChangedOccasionFields(
  initial: OccasionFields,
  edited: OccasionFields,
): Partial<OccasionFields> {
  return getChangedFields(initial, edited, ["date", "has_year", "repeats_yearly"]);
}
