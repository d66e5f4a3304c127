import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { LinkButton } from "@/components/ui/LinkButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ThemedText } from "@/components/ui/ThemedText";
import { useIsNarrowLayout } from "@/hooks/use-is-narrow-layout";
import { getShortName } from "@/logic/names";
import type { Contact } from "@/logic/records";
import { DURATION_MS, SPACE } from "@/theme/metrics";

interface ContactHeaderProps {
  contact: Contact;
  isNameVisible: boolean;
}

/** The name stays on one line, so that the header keeps its height while the screen scrolls. */
export function ContactHeader({ contact, isNameVisible }: ContactHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useIsNarrowLayout() ? getShortName(contact.name) : contact.name;
  return (
    <ScreenHeader button="back">
      <View style={styles.row}>
        {isNameVisible && (
          <Animated.View
            aria-hidden
            entering={FadeIn.duration(DURATION_MS.medium)}
            style={styles.name}
          >
            <ThemedText variant="title" numberOfLines={1}>
              {name}
            </ThemedText>
          </Animated.View>
        )}
        <LinkButton
          label={t("common.edit")}
          onPress={() => navigation.navigate("ContactEdit", { contactId: contact.id })}
        />
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.md,
    width: "100%",
  },
  name: { flex: 1 },
});
