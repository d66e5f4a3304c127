import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./ui/Button";
import { LinkButton } from "./ui/LinkButton";
import { StatusView } from "./ui/StatusView";

export function NoContactsView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StatusView
      icon="people"
      title={t("common.noContacts.title")}
      message={t("common.noContacts.message")}
    >
      <Button
        icon="add"
        label={t("common.noContacts.add")}
        onPress={() => navigation.navigate("ContactEdit")}
      />
      <LinkButton
        align="center"
        size="regular"
        label={t("common.noContacts.import")}
        onPress={() => navigation.navigate("AddressBookImport")}
      />
    </StatusView>
  );
}
