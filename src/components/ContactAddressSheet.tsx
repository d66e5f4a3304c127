import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSaveEdits } from "@/hooks/use-save-edits";
import type { Address, Contact } from "@/logic/records";
import { AddressSheet } from "./AddressSheet";
import type { SheetVisibility } from "./ui/BottomSheet";

interface ContactAddressSheetProps extends SheetVisibility {
  contact: Contact;
  onSaved?: (contact: Contact) => void;
}

/** An `AddressSheet` that saves to `contact`. */
export function ContactAddressSheet({
  contact,
  onSaved,
  ...visibility
}: ContactAddressSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();

  function saveAddress(address: Address | null): void {
    const updatedContact = { ...contact, address };
    const isRemoved = address === null && contact.address !== null;
    const undoMessage = isRemoved ? t("contactDetail.details.addressRemoved") : undefined;
    if (saveEdits([{ type: "contact", record: updatedContact }], { undoMessage })) {
      onSaved?.(updatedContact);
    }
  }

  return <AddressSheet {...visibility} address={contact.address} onSave={saveAddress} />;
}
