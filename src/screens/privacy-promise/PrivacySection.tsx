import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CardList } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { ThemedText } from "@/components/ui/ThemedText";
import type { Translations } from "@/i18n/en";
import type { ColorName } from "@/theme/colors";
import { SPACE } from "@/theme/metrics";

interface Paragraph {
  title: string;
  text: string;
}

interface PrivacySectionProps {
  name: keyof Translations["privacy"]["sections"];
  icon: IconName;
  color: ColorName;
}

export function PrivacySection({ name, icon, color }: PrivacySectionProps): ReactNode {
  const { t } = useTranslation();
  const section = t("privacy.sections", { returnObjects: true })[name];
  const paragraphs: Paragraph[] = Object.values(section.paragraphs);
  return (
    <>
      <View style={styles.header}>
        <IconCircle icon={icon} color={color} size={36} />
        <ThemedText variant="title" role="heading" style={styles.title}>
          {section.title}
        </ThemedText>
      </View>
      <CardList>
        {paragraphs.map(({ title, text }) => (
          <View key={title} accessible style={styles.paragraph}>
            <ThemedText variant="bodyStrong">{title}</ThemedText>
            <ThemedText color="textSecondary">{text}</ThemedText>
          </View>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    marginTop: SPACE.xxl,
    marginBottom: SPACE.md,
  },
  title: { flex: 1 },
  paragraph: { gap: SPACE.xs, padding: SPACE.lg },
});
