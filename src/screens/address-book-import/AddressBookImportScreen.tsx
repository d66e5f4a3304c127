import type { ReactNode } from "react";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function AddressBookImportScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader button="close" title="AddressBookImport" />
    </Screen>
  );
}
