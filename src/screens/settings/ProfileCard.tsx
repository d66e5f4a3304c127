import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UserAvatar } from "@/components/UserAvatar";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { ThemedText } from "@/components/ui/ThemedText";
import { useSettings } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useSheet } from "@/hooks/use-sheet";
import { DisplayNameSheet } from "./DisplayNameSheet";

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const displayName = useSettings().display_name;
  const email = useSession((session) => session.email) ?? "";
  const nameSheet = useSheet();
  return (
    <>
      <Card>
        <ListRow
          leading={<UserAvatar name={displayName || email} />}
          title={displayName || t("settings.name.add")}
          titleVariant="bodyStrong"
          maxTitleLines={2}
          subtitle={
            <ThemedText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {email}
            </ThemedText>
          }
          accessibilityHint={t("settings.name.hint")}
          onPress={() => nameSheet.openSheet()}
        />
      </Card>
      <DisplayNameSheet
        key={nameSheet.key}
        isOpen={nameSheet.isOpen}
        onClose={nameSheet.closeSheet}
      />
    </>
  );
}
