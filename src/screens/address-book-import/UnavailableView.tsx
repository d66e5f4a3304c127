import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { LinkButton } from "@/components/ui/LinkButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StatusView } from "@/components/ui/StatusView";

const CAUSE_ICONS = {
  denied: "lock-closed",
  limited: "eye-off",
  empty: "people",
  failed: "alert-circle",
} as const;

interface UnavailableViewProps {
  cause: keyof typeof CAUSE_ICONS;
  action?: { label: string; onPress: () => void };
}

/** Says why there is nobody to select, and offers to add a contact without the address book. */
export function UnavailableView({ cause, action }: UnavailableViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addManually = {
    label: t("addressBook.addManually"),
    onPress: () => navigation.dispatch(StackActions.replace("ContactEdit")),
  };
  return (
    <ScrollBody>
      <StatusView
        icon={CAUSE_ICONS[cause]}
        title={t(`addressBook.${cause}.title`)}
        message={t(`addressBook.${cause}.message`)}
      >
        <Button {...(action ?? addManually)} />
        {action && <LinkButton align="center" size="regular" {...addManually} />}
      </StatusView>
    </ScrollBody>
  );
}
