import type { Contact, GiftStatus, Occasion } from "@/logic/records";

/**
 * A date that is fixed, or one whose next occurrence is `inDays` from today and is its
 * `yearCount`th anniversary. Without `yearCount` its year is unknown.
 */
export type DemoDate =
  { month: number; day: number; year?: number } | { inDays: number; yearCount?: number };

export interface DemoGift {
  /** The title of a demo shop product links the gift to that product. */
  title: string;
  /** A given gift belongs to the last birthday, any other to the next. */
  status: GiftStatus;
}

export interface DemoPerson {
  contact: Partial<Contact> & Pick<Contact, "name" | "relation">;
  birthday?: DemoDate;
  calls?: { frequencyDays: number; daysAgo: number };
  occasions?: (Pick<Occasion, "kind"> & Partial<Omit<Occasion, "date">> & { date: DemoDate })[];
  notes?: { body: string; daysAgo: number }[];
  gifts?: DemoGift[];
}
