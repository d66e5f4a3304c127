import { useIsMutating } from "@tanstack/react-query";
import { useLocalValue } from "@/hooks/use-local-value";
import { type PendingCheckout, pendingCheckoutSchema } from "@/logic/checkout";
import type { LocalValue } from "@/stores/local-values";

/** The mutation with this key is pending from the link check until the browser closes. */
export const CHECKOUT_MUTATION_KEY = ["checkout"];

const PENDING_CHECKOUT: LocalValue<PendingCheckout | null> = {
  name: "pending-checkout",
  scope: "account",
  schema: pendingCheckoutSchema.nullable(),
  defaultValue: null,
};

/** The checkout that awaits the user's answer. It is null while the browser is open. */
export function usePendingCheckout(): [
  checkout: PendingCheckout | null,
  setCheckout: (checkout: PendingCheckout | null) => void,
] {
  const [checkout, setCheckout] = useLocalValue(PENDING_CHECKOUT);
  const isBrowserOpen = useIsMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
  return [isBrowserOpen ? null : checkout, setCheckout];
}
