import { z } from "zod";
import { EMPTY_ADDRESS } from "./addresses";
import { type BirthFields, getBirthFields, PLACEHOLDER_YEAR } from "./birthdays";
import { formatDate, getDaysInMonth, type MonthDay, parseDate } from "./dates";
import { MAX_YEAR, MIN_YEAR } from "./limits";
import { leadDaysSchema } from "./number-schemas";
import {
  type Address,
  type Contact,
  INTERESTS,
  OCCASION_KINDS,
  type Occasion,
  RELATIONS,
} from "./records";
import {
  addressSchema,
  lineSchema,
  nameSchema,
  occasionTitleSchema,
  phoneSchema,
} from "./text-schemas";
import { getErrorKey, rejectInput, type ValidationError } from "./validation";

/** The year is typed apart from the picked day, so a picker's placeholder year is never saved. */
export interface DateFormValues {
  monthDay: MonthDay | null;
  year: string;
}

export interface ContactFormValues
  extends DateFormValues,
    Pick<Contact, "name" | "relation" | "interests" | "call_frequency_days"> {
  phone: string;
  address: Address;
}

export interface OccasionFormValues
  extends DateFormValues,
    Pick<Occasion, "kind" | "title" | "repeats_yearly"> {
  lead_days: string | number;
}

export type ContactFields = BirthFields &
  Pick<Contact, "name" | "relation" | "interests" | "call_frequency_days" | "phone" | "address">;
export type OccasionFields = Omit<Occasion, "id" | "contact_id" | "updated_at">;

type OccasionDate = Pick<Occasion, "date" | "has_year">;

interface DateError {
  field: keyof DateFormValues;
  error: ValidationError;
}

const dateShape = {
  monthDay: z.object({ month: z.int(), day: z.int() }).nullable(),
  year: lineSchema,
};

function findDateError({ monthDay, year }: DateFormValues): DateError | null {
  if (monthDay === null) return { field: "monthDay", error: "dateRequired" };
  const { month, day } = monthDay;
  if (day < 1 || day > getDaysInMonth(PLACEHOLDER_YEAR, month)) {
    return { field: "monthDay", error: "dateImpossible" };
  }
  if (year === "") return null;
  if (!/^\d{4}$/.test(year)) return { field: "year", error: "yearNotFourDigits" };
  if (Number(year) < MIN_YEAR) return { field: "year", error: "yearTooEarly" };
  if (Number(year) > MAX_YEAR) return { field: "year", error: "yearTooLate" };
  if (day > getDaysInMonth(Number(year), month)) return { field: "year", error: "yearNotLeap" };
  return null;
}

function getOccasionDate(monthDay: MonthDay, year: string): OccasionDate {
  const hasYear = year !== "";
  const date = formatDate({ ...monthDay, year: hasYear ? Number(year) : PLACEHOLDER_YEAR });
  return { date, has_year: hasYear };
}

function findBirthDateError({ monthDay, year }: DateFormValues, today: string): DateError | null {
  const dateError = findDateError({ monthDay, year });
  if (dateError || monthDay === null) return dateError;
  const isFuture = getOccasionDate(monthDay, year).date > today;
  return isFuture ? { field: "year", error: "birthDateInFuture" } : null;
}

function findOccasionDateError(values: OccasionFormValues, today: string): DateError | null {
  if (values.kind === "birthday") return findBirthDateError(values, today);
  const isYearMissing = !values.repeats_yearly && values.year === "";
  return findDateError(values) ?? (isYearMissing ? { field: "year", error: "yearRequired" } : null);
}

function reportDateError(context: z.RefinementCtx, dateError: DateError | null): void {
  if (dateError) rejectInput(context, dateError.error, dateError.field);
}

export function createContactSchema(today: string): z.ZodType<ContactFields, ContactFormValues> {
  return z
    .object({
      name: nameSchema,
      relation: z.enum(RELATIONS),
      ...dateShape,
      interests: z.array(z.enum(INTERESTS)),
      call_frequency_days: z.int().nullable(),
      phone: phoneSchema,
      address: addressSchema,
    })
    .superRefine((values, context) => {
      const hasBirthDate = values.monthDay !== null || values.year !== "";
      if (hasBirthDate) reportDateError(context, findBirthDateError(values, today));
    })
    .transform(({ monthDay, year, ...fields }) => ({
      ...fields,
      ...getBirthFields(monthDay && getOccasionDate(monthDay, year)),
    }));
}

export function createOccasionSchema(today: string): z.ZodType<OccasionFields, OccasionFormValues> {
  return z
    .object({
      kind: z.enum(OCCASION_KINDS),
      title: occasionTitleSchema,
      ...dateShape,
      repeats_yearly: z.boolean(),
      lead_days: leadDaysSchema,
    })
    .refine(({ kind, title }) => kind !== "other" || title !== "", {
      path: ["title"],
      error: getErrorKey("occasionTitleRequired"),
    })
    .superRefine((values, context) =>
      reportDateError(context, findOccasionDateError(values, today)),
    )
    .transform(({ monthDay, year, ...fields }) =>
      // The refinement above has rejected a null monthDay.
      monthDay === null ? z.NEVER : { ...fields, ...getOccasionDate(monthDay, year) },
    );
}

export function getContactFormValues(contact: ContactFields): ContactFormValues {
  const { birth_day: day, birth_month: month } = contact;
  return {
    name: contact.name,
    relation: contact.relation,
    monthDay: day === null || month === null ? null : { month, day },
    year: String(contact.birth_year ?? ""),
    interests: contact.interests,
    call_frequency_days: contact.call_frequency_days,
    phone: contact.phone ?? "",
    address: contact.address ?? EMPTY_ADDRESS,
  };
}

export function getOccasionFormValues(occasion: OccasionFields): OccasionFormValues {
  const { year, month, day } = parseDate(occasion.date);
  return {
    kind: occasion.kind,
    title: occasion.title,
    monthDay: { month, day },
    year: occasion.has_year ? String(year) : "",
    repeats_yearly: occasion.repeats_yearly,
    lead_days: occasion.lead_days,
  };
}

export function getNewOccasionFormValues(
  contact: BirthFields,
  defaultLeadDays: number,
): OccasionFormValues {
  return {
    kind: contact.birth_day === null ? "birthday" : "anniversary",
    title: "",
    monthDay: null,
    year: "",
    repeats_yearly: true,
    lead_days: defaultLeadDays,
  };
}
