import { DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { SCREEN_PADDING, SPACE } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { ThemedText } from "./ThemedText";

const NAVIGATION_BUTTONS = {
  menu: { icon: "menu", labelKey: "common.openMenu" },
  back: { icon: "chevron-back", labelKey: "common.back" },
  close: { icon: "close", labelKey: "common.close" },
} as const;

interface ScreenHeaderProps {
  button: keyof typeof NAVIGATION_BUTTONS;
  title?: string;
  /** Text or buttons at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ button, title, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, labelKey } = NAVIGATION_BUTTONS[button];

  function handlePress(): void {
    Keyboard.dismiss();
    if (button === "menu") {
      navigation.dispatch(DrawerActions.openDrawer());
    } else {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.header}>
      <IconButton icon={icon} label={t(labelKey)} onPress={handlePress} />
      <View style={styles.content}>
        <View style={styles.title}>
          {title !== undefined && (
            <ThemedText variant="title" role="heading">
              {title}
            </ThemedText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The left padding aligns the icon, not its touch target, with the screen's content.
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 6,
    paddingRight: SCREEN_PADDING,
    paddingVertical: SPACE.sm,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
