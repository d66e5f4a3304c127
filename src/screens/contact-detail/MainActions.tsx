import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useToday } from "@/hooks/use-today";
import { buildLogCallEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";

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
    <ButtonRow>
      <Button
        icon="gift-outline"
        label={t("contactDetail.findGift")}
        onPress={() => navigation.navigate("ContactGiftIdeas", { contactId: contact.id })}
      />
      <Button
        variant="secondary"
        icon={isCallLogged ? "checkmark-circle" : "checkmark"}
        label={t("reminders.action.called_today")}
        disabled={isCallLogged}
        onPress={logCall}
      />
    </ButtonRow>
  );
}
