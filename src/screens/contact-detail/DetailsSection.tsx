import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AddressSheet } from "@/components/AddressSheet";
import { CardList } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useFormats } from "@/hooks/use-formats";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { getAddressLines } from "@/logic/addresses";
import { getAgeOnDate, getBirthDate } from "@/logic/birthdays";
import type { Address, Contact } from "@/logic/records";

export function DetailsSection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const addressSheet = useSheet();
  const birthDate = getBirthDate(contact);
  // A paused contact may have died, so no current age is shown.
  const age = contact.reminders_paused ? null : getAgeOnDate(contact, today);

  function saveAddress(address: Address | null): void {
    const isRemoval = address === null && contact.address !== null;
    saveEdits([{ type: "contact", record: { ...contact, address } }], {
      undoMessage: isRemoval ? t("contactDetail.details.addressRemoved") : undefined,
    });
  }

  return (
    <>
      <SectionHeader title={t("contactDetail.details.title")} />
      <CardList>
        {birthDate !== null && (
          <ListRow
            icon="calendar-outline"
            title={t("contactDetail.details.born", { date: formatFullDate(birthDate) })}
            subtitle={age ? t("contactDetail.details.age", { count: age }) : undefined}
          />
        )}
        <ListRow
          icon="home-outline"
          title={t("contactEdit.address.title")}
          subtitle={
            contact.address
              ? getAddressLines(contact.address).join(", ")
              : t("contactDetail.details.noAddress")
          }
          onPress={() => addressSheet.openSheet()}
        />
      </CardList>
      <AddressSheet
        key={addressSheet.key}
        isOpen={addressSheet.isOpen}
        onClose={addressSheet.closeSheet}
        address={contact.address}
        onSave={saveAddress}
      />
    </>
  );
}
