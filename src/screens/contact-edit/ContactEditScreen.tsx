import { type ReactNode, useState } from "react";
import { DeletedContactView } from "@/components/DeletedContactView";
import { useContact } from "@/hooks/use-records";
import type { StackScreenProps } from "@/navigation/routes";
import { ContactForm } from "./ContactForm";

export function ContactEditScreen({ route }: StackScreenProps<"ContactEdit">): ReactNode {
  // The form outlives a deletion on another phone, so that the typed text is not lost.
  const [initialContact] = useState(useContact(route.params?.contactId));
  if (route.params && !initialContact) return <DeletedContactView />;
  return <ContactForm initialContact={initialContact} />;
}
