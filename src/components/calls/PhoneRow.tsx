import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhoneSheet } from "@/components/PhoneSheet";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ListRow } from "@/components/ui/ListRow";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useSheet } from "@/hooks/use-sheet";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { usePhoneActions } from "./use-phone-actions";

/** Shows the phone number with Call and Message, and lets the user add or change it. */
export function PhoneRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const phoneActions = usePhoneActions(contact);
  const phoneSheet = useSheet();

  function savePhone(phone: string): void {
    const isRemoval = phone === "";
    saveEdits([{ type: "contact", record: { ...contact, phone: isRemoval ? null : phone } }], {
      undoMessage: isRemoval ? t("calls.phone.removed") : undefined,
    });
  }

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={contact.phone ?? t("calls.phone.add")}
        onPress={() => phoneSheet.openSheet()}
      />
      {phoneActions.length > 0 && (
        <ButtonRow style={styles.actions}>
          {phoneActions.map((action) => (
            <Button key={action.icon} {...action} variant="secondary" size="small" />
          ))}
        </ButtonRow>
      )}
      <PhoneSheet
        key={phoneSheet.key}
        isOpen={phoneSheet.isOpen}
        onClose={phoneSheet.closeSheet}
        phone={contact.phone ?? ""}
        onSave={savePhone}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
