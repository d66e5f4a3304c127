import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContactAddressSheet } from "@/components/ContactAddressSheet";
import { CardList } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { ThemedText } from "@/components/ui/ThemedText";
import { useFormats } from "@/hooks/use-formats";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { getAddressLines } from "@/logic/addresses";
import { getAgeOnDate, getBirthDate } from "@/logic/birthdays";
import type { Contact } from "@/logic/records";

export function DetailsSection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormats();
  const today = useToday();
  const addressSheet = useSheet();
  const birthDate = getBirthDate(contact);
  // A paused contact may have died, so no current age is shown.
  const age = contact.reminders_paused ? null : getAgeOnDate(contact, today);
  const addressText = contact.address
    ? getAddressLines(contact.address).join(", ")
    : t("contactDetail.details.noAddress");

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
            <ThemedText variant="small" color="textSecondary" numberOfLines={4}>
              {addressText}
            </ThemedText>
          }
          onPress={() => addressSheet.openSheet()}
        />
      </CardList>
      <ContactAddressSheet
        key={addressSheet.key}
        isOpen={addressSheet.isOpen}
        onClose={addressSheet.closeSheet}
        contact={contact}
      />
    </>
  );
}
