import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecipientSheet } from "@/components/gifts/RecipientSheet";
import { Button } from "@/components/ui/Button";
import { useSheet } from "@/hooks/use-sheet";
import type { Recipient } from "@/logic/gifts";
import type { Contact, Product } from "@/logic/records";
import { SendButton } from "./SendButton";

interface CheckoutFooterProps {
  product: Product;
  recipient: Recipient | null;
  onSelectRecipient: (contact: Contact) => void;
}

export function CheckoutFooter({
  product,
  recipient,
  onSelectRecipient,
}: CheckoutFooterProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      {recipient ? (
        <SendButton product={product} recipient={recipient} />
      ) : (
        <Button
          icon="person-outline"
          label={t("product.chooseRecipient")}
          onPress={() => sheet.openSheet()}
        />
      )}
      <RecipientSheet
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        onSelect={onSelectRecipient}
      />
    </>
  );
}
