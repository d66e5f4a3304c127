import { buildContact, buildGift, buildNote, buildOccasion, buildRecords } from "@dev/builders";
import { getCatalogId, SHOP_PRODUCTS } from "@dev/shop/shop-products";
import { getBirthFields, PLACEHOLDER_YEAR } from "@/logic/birthdays";
import { addDays, getNextOccurrence, getOccurrenceInYear, parseDate } from "@/logic/dates";
import type { Contact, Gift, Occasion, Records } from "@/logic/records";
import { DEMO_FAMILY } from "./demo-family";
import { DEMO_FRIENDS } from "./demo-friends";
import type { DemoDate, DemoGift, DemoPerson } from "./demo-person";

/** Builds the demo account's records. Equal values of `today` give equal records, ids included. */
export function buildDemoRecords(today: string): Records {
  let idCount = 0;
  function generateId(): string {
    idCount += 1;
    return `dea2da10-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
  }

  const people = [...DEMO_FRIENDS, ...DEMO_FAMILY].map((person) => ({
    ...person,
    id: generateId(),
  }));
  const birthdays = people.flatMap(({ id, birthday }) =>
    birthday
      ? [buildOccasion({ id, contact_id: id, kind: "birthday", ...resolveDate(birthday, today) })]
      : [],
  );
  const otherOccasions = people.flatMap(({ id, occasions = [] }) =>
    occasions.map((occasion) =>
      buildOccasion({
        ...occasion,
        id: generateId(),
        contact_id: id,
        ...resolveDate(occasion.date, today),
      }),
    ),
  );
  return buildRecords({
    contacts: people.map((person) => buildDemoContact(person.id, person, today)),
    occasions: [...birthdays, ...otherOccasions],
    notes: people.flatMap(({ id, notes = [] }) =>
      notes.map(({ body, daysAgo }) =>
        buildNote({
          id: generateId(),
          contact_id: id,
          body,
          created_at: getPastTimestamp(today, daysAgo),
        }),
      ),
    ),
    gifts: birthdays.flatMap((birthday) => {
      const gifts = people.find(({ id }) => id === birthday.contact_id)?.gifts ?? [];
      return gifts.map((gift) => ({ ...buildDemoGift(gift, birthday, today), id: generateId() }));
    }),
  });
}

function getPastTimestamp(date: string, daysAgo: number): string {
  return `${addDays(date, -daysAgo)}T10:00:00.000Z`;
}

function resolveDate(demoDate: DemoDate, today: string): Pick<Occasion, "date" | "has_year"> {
  if ("month" in demoDate) {
    return {
      date: getOccurrenceInYear(demoDate, demoDate.year ?? PLACEHOLDER_YEAR),
      has_year: demoDate.year !== undefined,
    };
  }
  const { year, month, day } = parseDate(addDays(today, demoDate.inDays));
  const firstYear = demoDate.yearCount === undefined ? undefined : year - demoDate.yearCount;
  return resolveDate({ year: firstYear, month, day }, today);
}

function buildDemoContact(
  id: string,
  { contact, birthday, calls }: DemoPerson,
  today: string,
): Contact {
  return buildContact({
    id,
    ...contact,
    ...(birthday && getBirthFields(resolveDate(birthday, today))),
    call_frequency_days: calls?.frequencyDays ?? null,
    last_called_at: calls ? addDays(today, -calls.daysAgo) : null,
    created_at: getPastTimestamp(today, 400),
  });
}

function buildDemoGift({ title, status }: DemoGift, birthday: Occasion, today: string): Gift {
  const product = SHOP_PRODUCTS.find((candidate) => candidate.title === title);
  const monthDay = parseDate(birthday.date);
  const nextDate = getNextOccurrence(monthDay, today);
  const lastDate = getOccurrenceInYear(monthDay, parseDate(nextDate).year - 1);
  return buildGift({
    contact_id: birthday.contact_id,
    occasion_id: birthday.id,
    occurrence_date: status === "given" ? lastDate : nextDate,
    product_id: product ? getCatalogId(product) : null,
    title,
    partner: product?.partner.name ?? null,
    price_cents: product?.priceCents ?? null,
    status,
    created_at: getPastTimestamp(status === "given" ? lastDate : today, 3),
  });
}
