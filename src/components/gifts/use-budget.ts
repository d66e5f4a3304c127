import { z } from "zod";
import { useLocalValue } from "@/hooks/use-local-value";
import { type Budget, UNLIMITED_BUDGET } from "@/logic/gift-search";
import type { LocalValue } from "@/stores/local-values";

const NO_CONTACT_ID = "none";

const BUDGETS_BY_CONTACT_ID: LocalValue<Record<string, Budget>> = {
  name: "budgets",
  scope: "account",
  schema: z.record(z.string(), z.object({ minCents: z.number(), maxCents: z.number() })),
  defaultValue: {},
};

/** The budget last used on this phone for a contact, or for searches without one. */
export function useBudget(contactId: string = NO_CONTACT_ID): [Budget, (budget: Budget) => void] {
  const [budgets, setBudgets] = useLocalValue(BUDGETS_BY_CONTACT_ID);
  return [
    budgets[contactId] ?? UNLIMITED_BUDGET,
    (budget) => setBudgets({ ...budgets, [contactId]: budget }),
  ];
}
