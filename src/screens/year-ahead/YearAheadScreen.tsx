import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function YearAheadScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="back" title="YearAhead" />
    </Screen>
  );
}
