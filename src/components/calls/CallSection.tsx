import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardList } from "@/components/ui/Card";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { LinkButton } from "@/components/ui/LinkButton";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useSheet } from "@/hooks/use-sheet";
import { useToday } from "@/hooks/use-today";
import { CALL_FREQUENCIES, getCallCycle, getCallFrequencyName } from "@/logic/calls";
import type { Contact } from "@/logic/records";
import { CallCycleRow } from "./CallCycleRow";
import { LastCallRow } from "./LastCallRow";
import { PhoneRow } from "./PhoneRow";

export function CallSection({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const frequencySheet = useSheet();
  const cycle = getCallCycle(contact, useRecords(), useToday());
  const isPaused = contact.reminders_paused;

  function saveFrequency(days: Contact["call_frequency_days"]): void {
    if (days === contact.call_frequency_days) return;
    const frequency = t(`labels.callFrequency.${getCallFrequencyName(days)}`);
    saveEdits([{ type: "contact", record: { ...contact, call_frequency_days: days } }], {
      undoMessage: t("calls.frequency.saved", { frequency }),
    });
  }

  return (
    <View>
      <SectionHeader
        title={t("calls.title")}
        action={
          cycle && (
            <LinkButton
              label={t("calls.frequency.change")}
              aria-label={t("calls.frequency.changeLabel")}
              onPress={() => frequencySheet.openSheet()}
            />
          )
        }
      />
      <CardList>
        {cycle && <CallCycleRow cycle={cycle} />}
        {isPaused && <ListRow icon="moon-outline" title={t("calls.paused")} />}
        {!cycle && !isPaused && (
          <ListRow
            icon="repeat"
            title={t("calls.frequency.title")}
            subtitle={t("calls.frequency.hint")}
            onPress={() => frequencySheet.openSheet()}
          />
        )}
        {(cycle || contact.last_called_at !== null) && <LastCallRow contact={contact} />}
        {(!isPaused || contact.phone !== null) && <PhoneRow contact={contact} />}
      </CardList>
      <ChoiceSheet
        isOpen={frequencySheet.isOpen}
        onClose={frequencySheet.closeSheet}
        title={t("calls.frequency.title")}
        choices={CALL_FREQUENCIES.map(({ name, days }) => ({
          value: days,
          label: t(`labels.callFrequency.${name}`),
        }))}
        selectedValue={contact.call_frequency_days}
        onSelect={saveFrequency}
      />
    </View>
  );
}
