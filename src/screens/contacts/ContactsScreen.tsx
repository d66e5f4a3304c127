import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function ContactsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="menu" title="Contacts" />
    </Screen>
  );
}
