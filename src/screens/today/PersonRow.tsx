import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ContactAvatar } from "@/components/ContactAvatar";
import { ListRow } from "@/components/ui/ListRow";
import type { CallStatus } from "@/logic/calls";
import type { Contact } from "@/logic/records";

interface PersonRowProps {
  contact: Contact;
  callStatus?: CallStatus;
  subtitle: ReactNode;
  value: ReactNode;
}

/** The part of a reminder's row that opens Contact detail. */
export function PersonRow({ contact, callStatus, subtitle, value }: PersonRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ContactAvatar contact={contact} callStatus={callStatus} />}
      title={contact.name}
      titleVariant="bodyStrong"
      maxTitleLines={2}
      subtitle={subtitle}
      value={value}
      accessory={null}
      onPress={() => navigation.navigate("ContactDetail", { contactId: contact.id })}
    />
  );
}
