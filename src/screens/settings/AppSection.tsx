import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CardList } from "@/components/ui/Card";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import type { IconName } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { APPEARANCES, type Appearance, useAppearance } from "@/hooks/use-appearance";
import { useSettings } from "@/hooks/use-records";
import { useSaveSettings } from "@/hooks/use-save-settings";
import { useSheet } from "@/hooks/use-sheet";
import { LOCALES } from "@/logic/records";

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  system: "phone-portrait-outline",
  light: "sunny-outline",
  dark: "moon-outline",
};

export function AppSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useSettings();
  const saveSettings = useSaveSettings();
  const [appearance, setAppearance] = useAppearance();
  const languageSheet = useSheet();
  const appearanceSheet = useSheet();
  return (
    <>
      <SectionHeader title={t("settings.sections.app")} />
      <CardList>
        <ListRow
          icon="language-outline"
          title={t("settings.language.title")}
          value={t(`settings.language.${locale}`)}
          onPress={() => languageSheet.openSheet()}
        />
        <ListRow
          icon="contrast-outline"
          title={t("settings.appearance.title")}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => appearanceSheet.openSheet()}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t("privacy.title")}
          onPress={() => navigation.navigate("PrivacyPromise")}
        />
        <ListRow
          icon="chatbubble-outline"
          title={t("feedback.title")}
          onPress={() => navigation.navigate("Feedback")}
        />
      </CardList>
      <ChoiceSheet
        isOpen={languageSheet.isOpen}
        onClose={languageSheet.closeSheet}
        title={t("settings.language.title")}
        message={t("settings.language.message")}
        choices={LOCALES.map((value) => ({ value, label: t(`settings.language.${value}`) }))}
        selectedValue={locale}
        onSelect={(value) => saveSettings({ locale: value })}
      />
      <ChoiceSheet
        isOpen={appearanceSheet.isOpen}
        onClose={appearanceSheet.closeSheet}
        title={t("settings.appearance.title")}
        message={t("settings.appearance.message")}
        choices={APPEARANCES.map((value) => ({
          value,
          label: t(`settings.appearance.${value}`),
          icon: APPEARANCE_ICONS[value],
        }))}
        selectedValue={appearance}
        onSelect={setAppearance}
      />
    </>
  );
}
