import { groupBy } from "./collections";
import { getDaysBetween } from "./dates";
import type { Occurrence } from "./occasions";
import type { Gift } from "./records";

// Less than half a year, so that a stored date matches at most one yearly occurrence.
const MAX_CORRECTION_DAYS = 182;

/** A stored reference to an occurrence. Its date is outdated once the occasion's date is corrected. */
export type GiftOccasion = Pick<Gift, "occasion_id" | "occurrence_date">;

export function getGiftOccasion(occurrence: Occurrence | null): GiftOccasion {
  return {
    occasion_id: occurrence?.occasion.id ?? null,
    occurrence_date: occurrence?.date ?? null,
  };
}

/** Matches the occasion's nearest occurrence, so a correction on any phone needs no edit of the gift. */
function refersToOccurrence(
  { occasion_id, occurrence_date }: GiftOccasion,
  { occasion, date }: Occurrence,
): boolean {
  if (occasion_id !== occasion.id || occurrence_date === null) return false;
  return Math.abs(getDaysBetween(occurrence_date, date)) <= MAX_CORRECTION_DAYS;
}

/** Returns `reference` with the current date of its occurrence, if that is among `occurrences`. */
export function resolveGiftOccasion(
  reference: GiftOccasion,
  occurrences: readonly Occurrence[],
): GiftOccasion {
  const occurrence = occurrences.find((candidate) => refersToOccurrence(reference, candidate));
  return occurrence ? getGiftOccasion(occurrence) : reference;
}

/** Returns a function that tests whether any of `references` refers to an occurrence. */
export function createOccurrenceMatcher(
  references: readonly GiftOccasion[],
): (occurrence: Occurrence) => boolean {
  const referencesByOccasionId = groupBy(references, ({ occasion_id }) => occasion_id);
  return (occurrence) => {
    const candidates = referencesByOccasionId.get(occurrence.occasion.id);
    return candidates?.some((reference) => refersToOccurrence(reference, occurrence)) ?? false;
  };
}

/** An ordered or given gift cancels the gift alert of its occurrence. */
export function isGiftArranged({ status }: Gift): boolean {
  return status !== "idea";
}

export function findArrangedGift(gifts: readonly Gift[], occurrence: Occurrence): Gift | undefined {
  return gifts.find((gift) => isGiftArranged(gift) && refersToOccurrence(gift, occurrence));
}
