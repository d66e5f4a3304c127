import { type ReactNode, useState } from "react";
import { CallSection } from "@/components/calls/CallSection";
import { DeletedContactView } from "@/components/DeletedContactView";
import { GiftHistorySection } from "@/components/gifts/GiftHistorySection";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useContact } from "@/hooks/use-records";
import { UnsavedTextContext } from "@/hooks/use-unsaved-text";
import type { Contact } from "@/logic/records";
import type { StackScreenProps } from "@/navigation/routes";
import { ContactHeader } from "./ContactHeader";
import { ContactProfile } from "./ContactProfile";
import { DetailsSection } from "./DetailsSection";
import { MainActions } from "./MainActions";
import { NotesSection } from "./NotesSection";
import { OccasionsSection } from "./OccasionsSection";
import { PauseAndDeleteRows } from "./PauseAndDeleteRows";
import { PausedBanner } from "./PausedBanner";

// The scroll offset at which the name in the profile has moved behind the header.
const NAME_HIDDEN_OFFSET = 140;

function ContactDetail({ contact }: { contact: Contact }): ReactNode {
  const refreshControl = usePullToRefresh();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <ContactHeader contact={contact} isNameVisible={isScrolled} />
      <ScrollBody
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)}
      >
        <ContactProfile contact={contact} />
        {contact.reminders_paused ? (
          <PausedBanner contact={contact} />
        ) : (
          <MainActions contact={contact} />
        )}
        <OccasionsSection contact={contact} />
        <NotesSection contact={contact} />
        <CallSection contact={contact} />
        <GiftHistorySection contact={contact} />
        <DetailsSection contact={contact} />
        <PauseAndDeleteRows contact={contact} />
      </ScrollBody>
    </Screen>
  );
}

export function ContactDetailScreen({ route }: StackScreenProps<"ContactDetail">): ReactNode {
  const contact = useContact(route.params.contactId);
  const [unsavedText, setUnsavedText] = useState("");
  if (!contact) return <DeletedContactView unsavedText={unsavedText} />;
  return (
    <UnsavedTextContext value={setUnsavedText}>
      <ContactDetail key={contact.id} contact={contact} />
    </UnsavedTextContext>
  );
}
