import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "@/hooks/use-services";
import { useSnackbar } from "@/hooks/use-snackbar";
import { SPACE } from "@/theme/metrics";
import { Banner } from "./ui/Banner";
import { Button } from "./ui/Button";
import { Screen } from "./ui/Screen";
import { ScreenHeader } from "./ui/ScreenHeader";
import { ScrollBody } from "./ui/ScrollBody";
import { StatusView } from "./ui/StatusView";

function UnsavedTextBanner({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();

  async function copyText(): Promise<void> {
    const isCopied = await clipboard.copyText(text);
    showSnackbar({
      text: t(isCopied ? "contacts.unsavedText.copied" : "contacts.unsavedText.copyFailed"),
    });
  }

  return (
    <Banner
      severity="warning"
      icon="document-text-outline"
      title={t("contacts.unsavedText.title")}
      message={text}
      action={{ label: t("contacts.unsavedText.copy"), onPress: copyText }}
    />
  );
}

/** Replaces a whole screen whose contact no longer exists. */
export function DeletedContactView({ unsavedText = "" }: { unsavedText?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader button="back" />
      <ScrollBody contentContainerStyle={styles.content}>
        {unsavedText !== "" && <UnsavedTextBanner text={unsavedText} />}
        <StatusView
          icon="person-remove"
          title={t("contacts.deleted.title")}
          message={t("contacts.deleted.message")}
        >
          <Button
            label={t("contacts.deleted.showContacts")}
            onPress={() => navigation.navigate("Home", { screen: "Contacts" }, { pop: true })}
          />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
});
