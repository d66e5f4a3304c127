import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./ui/Button";
import { Screen } from "./ui/Screen";
import { ScreenHeader } from "./ui/ScreenHeader";
import { ScrollBody } from "./ui/ScrollBody";
import { StatusView } from "./ui/StatusView";

/** Replaces a whole screen whose contact no longer exists. */
export function DeletedContactView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader button="back" />
      <ScrollBody>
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
