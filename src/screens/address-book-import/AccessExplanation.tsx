import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PeopleIllustration } from "@/components/PeopleIllustration";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IntroHeading } from "@/components/ui/IntroHeading";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SPACE } from "@/theme/metrics";

const TOPICS = [
  { name: "selection", icon: "checkmark-circle-outline" },
  { name: "upload", icon: "cloud-upload-outline" },
  { name: "readOnly", icon: "lock-closed-outline" },
] as const;

export function AccessExplanation({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody
      contentContainerStyle={styles.content}
      footer={<Button label={t("addressBook.explanation.continue")} onPress={onContinue} />}
    >
      <PeopleIllustration
        renderCenter={(size) => <Icon name="people" color="accent" size={size * 0.75} />}
      />
      <IntroHeading align="center" title={t("addressBook.explanation.title")}>
        {t("addressBook.explanation.message")}
      </IntroHeading>
      <CardList>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`addressBook.explanation.${name}Title`)}
            titleVariant="smallStrong"
            subtitle={t(`addressBook.explanation.${name}Message`)}
          />
        ))}
      </CardList>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACE.lg },
});
