import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RecipientSheet } from "@/components/gifts/RecipientSheet";
import { type RecipientIds, useRecipient } from "@/components/gifts/use-recipient";
import { Screen } from "@/components/ui/Screen";
import { useSheet } from "@/hooks/use-sheet";
import type { Contact } from "@/logic/records";
import { GiftSearchView } from "./GiftSearchView";
import { RecipientCard } from "./RecipientCard";

interface GiftIdeasProps {
  headerButton: "menu" | "back";
  initialRecipientIds: RecipientIds;
}

export function GiftIdeas({ headerButton, initialRecipientIds }: GiftIdeasProps): ReactNode {
  const { t } = useTranslation();
  const [recipientIds, setRecipientIds] = useState(initialRecipientIds);
  const recipient = useRecipient(recipientIds);
  const recipientSheet = useSheet();
  // A change of any prefilled value starts a new search.
  const searchKey = JSON.stringify([
    recipient?.contact.id,
    recipient?.age,
    recipient?.contact.interests,
  ]);

  function selectRecipient(contact: Contact): void {
    // Selecting the current contact again keeps `occasionId`.
    if (contact.id !== recipientIds.contactId) setRecipientIds({ contactId: contact.id });
  }

  return (
    <Screen>
      <GiftSearchView
        key={searchKey}
        headerButton={headerButton}
        title={t("common.screens.giftIdeas")}
        recipient={recipient}
      >
        <RecipientCard recipient={recipient} onPress={() => recipientSheet.openSheet()} />
      </GiftSearchView>
      <RecipientSheet
        isOpen={recipientSheet.isOpen}
        onClose={recipientSheet.closeSheet}
        selectedContactId={recipient?.contact.id}
        onSelect={selectRecipient}
        onClear={() => setRecipientIds({})}
      />
    </Screen>
  );
}
