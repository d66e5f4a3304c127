import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { CHECKOUT_MUTATION_KEY, usePendingCheckout } from "@/components/gifts/use-pending-checkout";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import { createPendingCheckout, getDeliveryText } from "@/logic/checkout";
import type { Recipient } from "@/logic/gifts";
import type { Contact, Product } from "@/logic/records";
import { isShopAvailable } from "@/services/checkout/shop-availability";

interface CheckoutControls {
  isOpening: boolean;
  hasFailed: boolean;
  startCheckout(recipient: Recipient): void;
}

export function useCheckout(product: Product): CheckoutControls {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { fetch, clipboard, checkoutBrowser, clock, generateId, haptics } = useServices();
  const { flushStorage, queryClient } = useStores();
  const navigation = useNavigation();
  const [, setPendingCheckout] = usePendingCheckout();

  async function copyAddress(contact: Contact): Promise<void> {
    const deliveryText = getDeliveryText(contact);
    if (deliveryText === null) return;
    const isCopied = await clipboard.copyText(deliveryText);
    if (!isCopied) showSnackbar({ text: t("product.address.copyFailed") });
  }

  async function runCheckout(recipient: Recipient): Promise<void> {
    if (!(await isShopAvailable(fetch, product.deeplink_url))) {
      throw new Error(`The deeplink_url of product ${product.id} is unavailable`);
    }
    // The user can leave the screen during the link check.
    if (!navigation.isFocused()) return;

    await copyAddress(recipient.contact);
    const checkout = createPendingCheckout(product, recipient, {
      giftId: generateId(),
      now: clock.getTime(),
    });
    setPendingCheckout(checkout);
    // The operating system can kill the app while the browser is open.
    await flushStorage();
    try {
      await checkoutBrowser.openCheckout(product.deeplink_url);
    } catch (error) {
      setPendingCheckout(null);
      throw error;
    }
  }

  const mutation = useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    mutationFn: runCheckout,
    onError: () => haptics.playError(),
  });

  return {
    isOpening: mutation.isPending,
    hasFailed: mutation.isError,
    startCheckout(recipient) {
      // A double tap can arrive before `mutation.isPending` is rendered.
      const isRunning = queryClient.isMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
      if (!isRunning) mutation.mutate(recipient);
    },
  };
}
