import { useNavigation } from "@react-navigation/native";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import {
  createPendingCheckout,
  getDeliveryText,
  type PendingCheckout,
  pendingCheckoutSchema,
} from "@/logic/checkout";
import type { Recipient } from "@/logic/gifts";
import type { Product } from "@/logic/records";
import { isShopAvailable } from "@/services/checkout/shop-availability";
import type { LocalValue } from "@/stores/local-values";
import { useLocalValue } from "./use-local-value";
import { useServices } from "./use-services";
import { useStores } from "./use-stores";

const MUTATION_KEY = ["checkout"];

const PENDING_CHECKOUT: LocalValue<PendingCheckout | null> = {
  name: "pending-checkout",
  scope: "account",
  schema: pendingCheckoutSchema.nullable(),
  defaultValue: null,
};

interface CheckoutControls {
  isOpening: boolean;
  hasFailed: boolean;
  startCheckout(recipient: Recipient): void;
}

export function useCheckout(product: Product): CheckoutControls {
  const { fetch, clipboard, checkoutBrowser, clock, generateId, haptics } = useServices();
  const { flushStorage, localValues, queryClient } = useStores();
  const navigation = useNavigation();

  async function runCheckout(recipient: Recipient): Promise<void> {
    if (!(await isShopAvailable(fetch, product.deeplink_url))) {
      throw new Error("The request for deeplink_url failed");
    }
    // The user can leave the screen during the link check.
    if (!navigation.isFocused()) return;

    const deliveryText = getDeliveryText(recipient.contact);
    if (deliveryText !== null) await clipboard.copyText(deliveryText);

    const checkout = createPendingCheckout(product, recipient, {
      giftId: generateId(),
      now: clock.getTime(),
    });
    localValues.setValue(PENDING_CHECKOUT, checkout);
    // The operating system can kill the app while the browser is open.
    await flushStorage();
    try {
      await checkoutBrowser.openCheckout(product.deeplink_url);
    } catch (error) {
      localValues.setValue(PENDING_CHECKOUT, null);
      throw error;
    }
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: runCheckout,
    onError: () => haptics.playError(),
  });

  return {
    isOpening: mutation.isPending,
    hasFailed: mutation.isError,
    startCheckout(recipient) {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(recipient);
    },
  };
}

/** The checkout that awaits the user's answer. It is null while the browser is open. */
export function usePendingCheckout(): [
  PendingCheckout | null,
  (checkout: PendingCheckout | null) => void,
] {
  const [checkout, setCheckout] = useLocalValue(PENDING_CHECKOUT);
  const isBrowserOpen = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  return [isBrowserOpen ? null : checkout, setCheckout];
}
