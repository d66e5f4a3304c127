import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useSheet } from "@/hooks/use-sheet";
import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { ExportSheet } from "./ExportSheet";
import { SignOutSheet } from "./SignOutSheet";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const exportSheet = useSheet();
  const signOutSheet = useSheet();
  const deleteSheet = useSheet();
  return (
    <>
      <SectionHeader title={t("settings.sections.account")} />
      <CardList>
        <ListRow
          icon="download-outline"
          title={t("settings.export.title")}
          onPress={() => exportSheet.openSheet()}
        />
        <ListRow
          icon="log-out-outline"
          title={t("settings.signOut.action")}
          accessory={null}
          onPress={() => signOutSheet.openSheet()}
        />
        <ListRow
          icon="trash-outline"
          title={t("settings.deleteAccount.action")}
          accessory={null}
          isDestructive
          onPress={() => deleteSheet.openSheet()}
        />
      </CardList>
      <ExportSheet isOpen={exportSheet.isOpen} onClose={exportSheet.closeSheet} />
      <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.closeSheet} />
      <DeleteAccountSheet
        key={deleteSheet.key}
        isOpen={deleteSheet.isOpen}
        onClose={deleteSheet.closeSheet}
      />
    </>
  );
}
