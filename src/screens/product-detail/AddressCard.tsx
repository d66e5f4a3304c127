import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContactAddressSheet } from "@/components/ContactAddressSheet";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useSheet } from "@/hooks/use-sheet";
import { getAddressLines } from "@/logic/addresses";
import type { Contact } from "@/logic/records";

export function AddressCard({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { address } = contact;
  const shortAddress = address && getAddressLines(address).slice(0, 2).join(", ");
  return (
    <Card>
      <ListRow
        icon="home-outline"
        title={shortAddress ?? t("product.address.add")}
        titleVariant="smallStrong"
        maxTitleLines={2}
        subtitle={t(address ? "product.address.copyHint" : "product.address.addHint")}
        onPress={() => sheet.openSheet()}
      />
      <ContactAddressSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        contact={contact}
      />
    </Card>
  );
}
