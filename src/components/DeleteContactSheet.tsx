import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useRecords } from "@/hooks/use-records";
import { useSaveEdits } from "@/hooks/use-save-edits";
import { useSnackbar } from "@/hooks/use-snackbar";
import { buildDeleteEdits, buildPauseEdits } from "@/logic/edits";
import { getShortName } from "@/logic/names";
import { resolveOccasions } from "@/logic/occasions";
import type { Contact } from "@/logic/records";
import { SPACE } from "@/theme/metrics";
import { BottomSheet, type SheetVisibility } from "./ui/BottomSheet";
import { Button } from "./ui/Button";
import { Card } from "./ui/Card";
import { IconLabel } from "./ui/IconLabel";
import { LinkButton } from "./ui/LinkButton";

function DeletedRecordList({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const records = useRecords();
  const occasions = resolveOccasions({ ...records, contacts: [contact] });
  const notes = records.notes.filter((note) => note.contact_id === contact.id);
  const gifts = records.gifts.filter((gift) => gift.contact_id === contact.id);
  const groups = [
    { name: "occasions", icon: "balloon", color: "occasion", count: occasions.length },
    { name: "notes", icon: "document-text", color: "link", count: notes.length },
    { name: "gifts", icon: "gift", color: "gift", count: gifts.length },
  ] as const;
  return (
    <Card style={styles.recordList}>
      <IconLabel icon="person" iconColor="call" color="text" label={t("contacts.delete.details")} />
      {groups
        .filter(({ count }) => count > 0)
        .map(({ name, icon, color, count }) => (
          <IconLabel
            key={name}
            icon={icon}
            iconColor={color}
            color="text"
            label={t(`contacts.delete.${name}`, { count })}
          />
        ))}
    </Card>
  );
}

interface DeleteContactSheetProps extends SheetVisibility {
  contact: Contact;
  onDeleted?: () => void;
}

/** Names what is lost with `contact`, and deletes it on confirmation. */
export function DeleteContactSheet({
  isOpen,
  onClose,
  contact,
  onDeleted,
}: DeleteContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const showSnackbar = useSnackbar();
  const name = getShortName(contact.name);

  function deleteContact(): void {
    onClose();
    saveEdits(buildDeleteEdits("contact", contact.id));
    showSnackbar({ text: t("contacts.delete.done", { name }) });
    onDeleted?.();
  }

  function pauseReminders(): void {
    onClose();
    saveEdits(buildPauseEdits(contact), { undoMessage: t("contactDetail.pause.done", { name }) });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("contacts.delete.title", { name: contact.name })}
      message={t("contacts.delete.message")}
      footer={
        <>
          <Button variant="danger" label={t("contacts.delete.confirm")} onPress={deleteContact} />
          <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <DeletedRecordList contact={contact} />
      {!contact.reminders_paused && (
        <LinkButton
          icon="moon-outline"
          label={t("contacts.delete.pauseInstead")}
          onPress={pauseReminders}
          style={styles.pauseButton}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  recordList: { gap: SPACE.sm, padding: SPACE.lg },
  pauseButton: { marginVertical: -SPACE.sm },
});
