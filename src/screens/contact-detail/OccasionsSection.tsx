import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordSection } from "@/components/RecordSection";
import { ListRow } from "@/components/ui/ListRow";
import { useRecords } from "@/hooks/use-records";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { listContactOccurrences } from "@/logic/occasions";
import type { Contact, Draft, Occasion } from "@/logic/records";
import { OccasionRow } from "./OccasionRow";
import { OccasionSheet } from "./OccasionSheet";

export function OccasionsSection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const occurrences = listContactOccurrences(contact, useRecords(), useToday());
  const sheet = useSheet<Draft<Occasion> | null>();
  const isPaused = contact.reminders_paused;
  return (
    <>
      <RecordSection
        title={t("contactDetail.occasions.title")}
        addLabel={t("contactDetail.occasions.add")}
        items={occurrences}
        expandsOnAdd
        getKey={({ occasion }) => occasion.id}
        renderRow={(occurrence) => (
          <OccasionRow
            occurrence={occurrence}
            onPress={() => sheet.openSheet(occurrence.occasion)}
          />
        )}
        emptyRow={
          <ListRow
            icon="calendar-outline"
            title={t("contactDetail.occasions.emptyTitle")}
            subtitle={isPaused ? undefined : t("contactDetail.occasions.emptyMessage")}
            onPress={() => sheet.openSheet(null)}
          />
        }
        onAdd={() => sheet.openSheet(null)}
      />
      <OccasionSheet
        key={sheet.key}
        isOpen={sheet.isOpen}
        onClose={sheet.closeSheet}
        contact={contact}
        occasion={sheet.value ?? null}
      />
    </>
  );
}
