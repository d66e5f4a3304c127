import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { ListRow } from "@/components/ui/ListRow";
import { useForegroundListener } from "@/hooks/use-foreground-listener";
import { useFormats } from "@/hooks/use-formats";
import { useContact } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import { useToday } from "@/hooks/use-today";
import { buildOrderedGift, isCheckoutExpired, type PendingCheckout } from "@/logic/checkout";
import { getShortName } from "@/logic/names";
import { SPACE } from "@/theme/metrics";
import { GiftOccasionField } from "./GiftOccasionField";
import { ProductImage } from "./ProductImage";
import { usePendingCheckout } from "./use-pending-checkout";

/** Asks "Did you order?" when the user returns from a partner's checkout. */
export function OrderPrompt(): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormats();
  const { clock } = useServices();
  const { api, records } = useStores();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const showSnackbar = useSnackbar();
  const [checkout, setCheckout] = usePendingCheckout();
  const contact = useContact(checkout?.contactId);
  // A failure needs no handling: the gift is also in the sync queue.
  const { mutate: uploadGift } = useMutation({ mutationFn: api.saveGift });

  const isOpen =
    checkout !== null && contact !== undefined && !isCheckoutExpired(checkout, clock.getTime());
  const name = getShortName(contact?.name ?? "");
  const isOccasionUpcoming = (checkout?.occasion.occurrence_date ?? "") >= today;

  function discardCheckout(): void {
    setCheckout(null);
  }

  useForegroundListener(() => {
    if (checkout && isCheckoutExpired(checkout, clock.getTime())) discardCheckout();
  });

  function recordOrder(confirmedCheckout: PendingCheckout): void {
    const record = buildOrderedGift(confirmedCheckout, records.getState().records.gifts);
    const undoMessage = t("product.purchaseStatus.ordered", { name });
    discardCheckout();
    if (!saveEdits([{ type: "gift", record }], { undoMessage })) return;
    // The records store has assigned the `updated_at` that the request needs.
    const storedGift = records.getState().records.gifts.find(({ id }) => id === record.id);
    if (storedGift) uploadGift(storedGift);
  }

  function reportLoadFailure(): void {
    discardCheckout();
    showSnackbar({ text: t("product.shopUnavailable") });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={discardCheckout}
      title={t("product.order.title")}
      footer={
        isOpen && (
          <>
            <Button label={t("product.order.confirm")} onPress={() => recordOrder(checkout)} />
            <Button
              label={t("product.order.decline")}
              variant="secondary"
              onPress={discardCheckout}
            />
            <LinkButton
              label={t("product.order.loadFailed")}
              onPress={reportLoadFailure}
              style={styles.link}
            />
          </>
        )
      }
    >
      {isOpen && (
        <>
          <ListRow
            leading={
              <ProductImage
                productId={checkout.product.id}
                variant="thumbnail"
                style={styles.image}
              />
            }
            title={checkout.product.title}
            titleVariant="bodyStrong"
            maxTitleLines={2}
            subtitle={`${t("giftIdeas.recipient.name", { name })} · ${formatPrice(checkout.product.price_cents)}`}
            style={styles.product}
          />
          <GiftOccasionField
            contact={contact}
            value={checkout.occasion}
            hint={isOccasionUpcoming ? t("product.order.alertHint") : undefined}
            onChange={(occasion) => setCheckout({ ...checkout, occasion })}
          />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  product: { paddingHorizontal: 0, paddingVertical: 0 },
  image: { width: 64 },
  link: { alignSelf: "center", marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
