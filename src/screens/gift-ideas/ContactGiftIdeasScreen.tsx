import type { ReactNode } from "react";
import type { StackScreenProps } from "@/navigation/routes";
import { GiftIdeas } from "./GiftIdeas";

export function ContactGiftIdeasScreen({
  route: { params },
}: StackScreenProps<"ContactGiftIdeas">): ReactNode {
  // Navigating to this route while it is open, as a notification can, only changes its parameters.
  const key = `${params.contactId}:${params.occasionId}`;
  return <GiftIdeas key={key} headerButton="back" initialRecipientIds={params} />;
}
