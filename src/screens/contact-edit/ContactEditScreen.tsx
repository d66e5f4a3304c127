import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function ContactEditScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="close" title="ContactEdit" />
    </Screen>
  );
}
