import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useApplyEdits, useRecords } from "@/hooks/use-records";
import { useSnackbar } from "@/hooks/use-snackbar";
import { useStores } from "@/hooks/use-stores";
import type { Contact } from "@/logic/records";
import type { RejectedChange } from "@/services/sync/rejected-changes";

interface RejectionActions {
  findContact(rejection: RejectedChange): Contact | undefined;
  /** Opens the screen on which the rejected field is edited. */
  openEditor(rejection: RejectedChange): void;
  resendChange(rejection: RejectedChange): Promise<void>;
}

export function useRejectionActions(): RejectionActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useStores();
  const { contacts } = useRecords();
  const applyEdits = useApplyEdits();
  const showSnackbar = useSnackbar();

  function findContact({ change: { record } }: RejectedChange): Contact | undefined {
    const contactId = "contact_id" in record ? record.contact_id : record.id;
    return contacts.find(({ id }) => id === contactId);
  }

  function openEditor(rejection: RejectedChange): void {
    const { change, field } = rejection;
    if (change.type === "settings") {
      navigation.dispatch(StackActions.popTo("Home", { screen: "Settings" }));
      return;
    }
    const contact = findContact(rejection);
    const isInContactForm = change.type === "contact" && field !== "last_called_at";
    if (contact) {
      navigation.navigate(isInContactForm ? "ContactEdit" : "ContactDetail", {
        contactId: contact.id,
      });
    }
  }

  async function resendChange(rejection: RejectedChange): Promise<void> {
    const contact = findContact(rejection);
    if (contact && rejection.code === "contact_missing") {
      applyEdits([{ type: "contact", record: contact }]);
    }
    applyEdits([rejection.change]);
    await sync.getState().syncNow();
    const isRejectedAgain = sync
      .getState()
      .rejectedChanges.some(({ key }) => key === rejection.key);
    if (isRejectedAgain) showSnackbar({ text: t("sync.rejectedAgain") });
  }

  return { findContact, openEditor, resendChange };
}
