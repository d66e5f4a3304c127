import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function ProductDetailScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="back" title="ProductDetail" />
    </Screen>
  );
}
