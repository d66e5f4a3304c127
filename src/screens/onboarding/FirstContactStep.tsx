import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PeopleIllustration } from "@/components/PeopleIllustration";
import { UserAvatar } from "@/components/UserAvatar";
import { Button } from "@/components/ui/Button";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { LinkButton } from "@/components/ui/LinkButton";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { getShortName } from "@/logic/names";
import { SPACE } from "@/theme/metrics";

interface FirstContactStepProps {
  displayName: string;
  onComplete: () => void;
}

export function FirstContactStep({ displayName, onComplete }: FirstContactStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function continueToScreen(routeName: "ContactEdit" | "AddressBookImport"): void {
    onComplete();
    navigation.navigate(routeName);
  }

  return (
    <ScrollBody
      contentContainerStyle={styles.content}
      footer={
        <>
          <Button
            label={t("onboarding.firstContact.add")}
            onPress={() => continueToScreen("ContactEdit")}
          />
          <Button
            variant="secondary"
            label={t("common.noContacts.import")}
            onPress={() => continueToScreen("AddressBookImport")}
          />
          <LinkButton
            align="center"
            size="regular"
            label={t("onboarding.firstContact.skip")}
            onPress={onComplete}
            style={styles.skip}
          />
        </>
      }
    >
      <PeopleIllustration renderCenter={(size) => <UserAvatar name={displayName} size={size} />} />
      <IntroHeading
        align="center"
        title={t("onboarding.firstContact.title", { name: getShortName(displayName) })}
      >
        {t("onboarding.firstContact.message")}
      </IntroHeading>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACE.md },
  skip: { alignSelf: "center" },
});
