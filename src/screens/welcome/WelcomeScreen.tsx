import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BrandMark } from "@/components/BrandMark";
import { PeopleIllustration } from "@/components/PeopleIllustration";
import { LinkButton } from "@/components/ui/LinkButton";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { ThemedText } from "@/components/ui/ThemedText";
import type { StackScreenProps } from "@/navigation/routes";
import { CONTROL_HEIGHT, SPACE } from "@/theme/metrics";
import { EmailForm } from "./EmailForm";

// The space between the field and the keyboard holds the field's error and the button.
const KEYBOARD_OFFSET = SPACE.xxxl + CONTROL_HEIGHT + SPACE.xxl;

export function WelcomeScreen({ navigation }: StackScreenProps<"Welcome">): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Screen>
      <ScrollBody bottomOffset={KEYBOARD_OFFSET * fontScale} contentContainerStyle={styles.content}>
        <PeopleIllustration renderCenter={(size) => <BrandMark size={size} />} />
        <View style={styles.heading}>
          <ThemedText variant="hero" role="heading" align="center">
            Dearday
          </ThemedText>
          <ThemedText color="textSecondary" align="center">
            {t("auth.tagline")}
          </ThemedText>
        </View>
        <EmailForm />
        <View style={styles.privacy}>
          <ThemedText variant="small" color="textSecondary" align="center">
            {t("auth.freeOfCharge")}
          </ThemedText>
          <LinkButton
            align="center"
            label={t("auth.readPrivacyPromise")}
            onPress={() => navigation.navigate("PrivacyPromise")}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: SPACE.xl },
  heading: { gap: SPACE.sm, marginTop: SPACE.md, marginBottom: SPACE.xl },
  privacy: { alignItems: "center", marginTop: SPACE.xl },
});
