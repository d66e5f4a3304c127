import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="menu" title="Settings" />
    </Screen>
  );
}
