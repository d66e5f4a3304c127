import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordSection } from "@/components/RecordSection";
import { ListRow } from "@/components/ui/ListRow";
import { useRecords } from "@/hooks/use-records";
import { useServices } from "@/hooks/use-services";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { getGiftOccasion } from "@/logic/gift-occurrences";
import { createEmptyGift, getRecipient } from "@/logic/gifts";
import { listContactOccurrences } from "@/logic/occasions";
import type { Contact, Draft, Gift } from "@/logic/records";
import { GiftRow } from "./GiftRow";
import { GiftSheet } from "./GiftSheet";

export function GiftHistorySection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { clock, generateId } = useServices();
  const records = useRecords();
  const today = useToday();
  const sheet = useSheet<Draft<Gift>>();
  const { gifts, occurrence } = getRecipient(contact, records, today);
  const occasions = listContactOccurrences(contact, records, today).map(({ occasion }) => occasion);
  // A paused contact may have died, so no future gift is suggested.
  const emptyMessage = contact.reminders_paused ? undefined : t("giftHistory.emptyMessage");

  function openNewGift(): void {
    sheet.openSheet({
      ...createEmptyGift(contact.id, generateId(), clock.getTime()),
      ...getGiftOccasion(occurrence),
      status: "ordered",
    });
  }

  return (
    <>
      <RecordSection
        title={t("giftHistory.title")}
        addLabel={t("giftHistory.add")}
        items={gifts}
        emptyRow={
          <ListRow
            icon="gift-outline"
            title={t("giftHistory.emptyTitle")}
            subtitle={emptyMessage}
          />
        }
        expandsOnAdd
        getKey={(gift) => gift.id}
        renderRow={(gift) => (
          <GiftRow
            gift={gift}
            occasion={occasions.find(({ id }) => id === gift.occasion_id)}
            onPress={() => sheet.openSheet(gift)}
          />
        )}
        onAdd={openNewGift}
      />
      {sheet.value && (
        <GiftSheet
          key={sheet.key}
          contact={contact}
          gift={sheet.value}
          isOpen={sheet.isOpen}
          onClose={sheet.closeSheet}
        />
      )}
    </>
  );
}
