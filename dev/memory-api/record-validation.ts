import { z } from "zod";
import {
  MAX_GIFT_TITLE_LENGTH,
  MAX_LEAD_DAYS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_OCCASION_TITLE_LENGTH,
} from "@/logic/limits";
import { type Change, RELATIONS } from "@/logic/records";

export function createTextSchema(minLength: number, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .refine((text) => text.trim().length >= minLength && [...text].length <= maxLength);
}

const leadDaysSchema = z.int().min(0).max(MAX_LEAD_DAYS);

// Only the main fields, which is enough to produce a rejection. The Go server validates them all.
const RECORD_SCHEMAS: Partial<Record<Change["type"], z.ZodType>> = {
  settings: z.object({
    display_name: createTextSchema(0, MAX_NAME_LENGTH),
    default_lead_days: leadDaysSchema,
  }),
  contact: z.object({ name: createTextSchema(1, MAX_NAME_LENGTH), relation: z.enum(RELATIONS) }),
  occasion: z.object({
    title: createTextSchema(0, MAX_OCCASION_TITLE_LENGTH),
    date: z.iso.date(),
    lead_days: leadDaysSchema,
  }),
  note: z.object({ body: createTextSchema(1, MAX_NOTE_LENGTH) }),
  gift: z.object({ title: createTextSchema(1, MAX_GIFT_TITLE_LENGTH) }),
};

export function findInvalidField(change: Change): string | undefined {
  return RECORD_SCHEMAS[change.type]?.safeParse(change.record).error?.issues[0]?.path.join(".");
}
