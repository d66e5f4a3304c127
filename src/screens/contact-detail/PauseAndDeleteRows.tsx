import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DeleteContactSheet } from "@/components/DeleteContactSheet";
import { CardList } from "@/components/ui/Card";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { ListRow } from "@/components/ui/ListRow";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useSheet } from "@/hooks/use-sheet";
import { buildPauseEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";

export function PauseAndDeleteRows({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const pauseSheet = useSheet();
  const deleteSheet = useSheet();
  const name = getShortName(contact.name);

  function pauseReminders(): void {
    pauseSheet.closeSheet();
    saveEdits(buildPauseEdits(contact), { undoMessage: t("contactDetail.pause.done", { name }) });
  }

  return (
    <View style={styles.section}>
      <CardList>
        {!contact.reminders_paused && (
          <ListRow
            icon="moon-outline"
            title={t("contactDetail.pause.action")}
            onPress={() => pauseSheet.openSheet()}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={t("contacts.delete.confirm")}
          isDestructive
          accessory={null}
          onPress={() => deleteSheet.openSheet()}
        />
      </CardList>
      <ConfirmationSheet
        isOpen={pauseSheet.isOpen}
        onClose={pauseSheet.closeSheet}
        title={t("contactDetail.pause.title", { name })}
        message={t("contactDetail.pause.message")}
        confirmLabel={t("contactDetail.pause.action")}
        onConfirm={pauseReminders}
      />
      <DeleteContactSheet
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.closeSheet}
        contact={contact}
        onDeleted={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.xl },
});
