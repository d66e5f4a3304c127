import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { WrappingRow } from "@/components/ui/WrappingRow";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useToday } from "@/hooks/use-today";
import { buildLogCallEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";

export function MainActions({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const today = useToday();
  const isCallLogged = contact.last_called_at === today;

  function logCall(): void {
    const undoMessage = t("calls.logged", { name: getShortName(contact.name) });
    saveEdits(buildLogCallEdits(contact, today), { undoMessage });
  }

  return (
    <WrappingRow style={styles.row}>
      <Button
        icon="gift-outline"
        label={t("contactDetail.findGift")}
        onPress={() => navigation.navigate("ContactGiftIdeas", { contactId: contact.id })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon={isCallLogged ? "checkmark-circle" : "checkmark"}
        label={t("reminders.action.called_today")}
        disabled={isCallLogged}
        onPress={logCall}
        style={styles.button}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACE.md },
  button: { flexGrow: 1, minWidth: "45%" },
});
