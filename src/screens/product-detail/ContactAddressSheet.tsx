import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressSheet } from "@/components/AddressSheet";
import type { SheetVisibility } from "@/components/ui/BottomSheet";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { buildSaveContactEdits } from "@/logic/edits";
import type { Address, Contact } from "@/logic/records";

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
  const records = useRecords();
  const saveEdits = useSaveEdits();

  function saveAddress(address: Address | null): void {
    const updatedContact = { ...contact, address };
    const isRemoved = address === null && contact.address !== null;
    const undoMessage = isRemoved ? t("contactDetail.details.addressRemoved") : undefined;
    if (saveEdits(buildSaveContactEdits(updatedContact, records), { undoMessage })) {
      onSaved?.(updatedContact);
    }
  }

  return <AddressSheet {...visibility} address={contact.address} onSave={saveAddress} />;
}
