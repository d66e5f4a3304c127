import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContactAddressSheet } from "@/components/ContactAddressSheet";
import { GiftsOfflineBanner } from "@/components/gifts/GiftsOfflineBanner";
import { Banner } from "@/components/ui/Banner";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSheet } from "@/hooks/use-sheet";
import type { Recipient } from "@/logic/gifts";
import { getShortName } from "@/logic/names";
import type { Product } from "@/logic/records";
import { useCheckout } from "./use-checkout";

interface SendButtonProps {
  product: Product;
  recipient: Recipient;
}

/** Opens the checkout. When the recipient has no address, it first offers to add one. */
export function SendButton({ product, recipient }: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const isOnline = useIsOnline();
  const { isOpening, hasFailed, startCheckout } = useCheckout(product);
  const missingAddressSheet = useSheet();
  const addressSheet = useSheet();
  const name = getShortName(recipient.contact.name);

  function sendGift(): void {
    if (recipient.contact.address) startCheckout(recipient);
    else missingAddressSheet.openSheet();
  }

  function addAddress(): void {
    missingAddressSheet.closeSheet();
    addressSheet.openSheet();
  }

  function skipAddress(): void {
    missingAddressSheet.closeSheet();
    startCheckout(recipient);
  }

  return (
    <>
      {!isOnline && <GiftsOfflineBanner />}
      {isOnline && hasFailed && (
        <Banner severity="error" icon="storefront-outline" title={t("product.shopUnavailable")} />
      )}
      <Button
        icon={isNarrow ? undefined : "paper-plane-outline"}
        label={t("product.send", { name })}
        isLoading={isOpening}
        disabled={!isOnline}
        onPress={sendGift}
      />
      <BottomSheet
        isOpen={missingAddressSheet.isOpen}
        onClose={missingAddressSheet.closeSheet}
        title={t("product.address.missingTitle", { name })}
        message={t("product.address.missingMessage")}
        footer={
          <>
            <Button label={t("product.address.add")} onPress={addAddress} />
            <Button label={t("product.address.skip")} variant="secondary" onPress={skipAddress} />
          </>
        }
      />
      <ContactAddressSheet
        key={addressSheet.key}
        isOpen={addressSheet.isOpen}
        onClose={addressSheet.closeSheet}
        contact={recipient.contact}
        onSaved={(contact) => startCheckout({ ...recipient, contact })}
      />
    </>
  );
}
