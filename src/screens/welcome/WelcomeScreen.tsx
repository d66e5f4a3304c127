import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function WelcomeScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="back" title="Welcome" />
    </Screen>
  );
}
