import type { DrawerContentComponentProps } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BrandMark } from "@/components/BrandMark";
import { Icon } from "@/components/ui/Icon";
import { ThemedText } from "@/components/ui/ThemedText";
import { Touchable } from "@/components/ui/Touchable";
import { useTodayModel } from "@/hooks/use-today-model";
import { applyOpacity } from "@/theme/colors";
import { ICON_SIZE, RADIUS, SPACE } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { DrawerAccount } from "./DrawerAccount";

const MENU_ENTRIES = [
  { routeName: "Today", icon: "today", labelKey: "common.screens.today" },
  { routeName: "Contacts", icon: "people", labelKey: "common.screens.contacts" },
  { routeName: "GiftIdeas", icon: "gift", labelKey: "common.screens.giftIdeas" },
  { routeName: "Settings", icon: "settings", labelKey: "common.screens.settings" },
] as const;

interface MenuItemProps {
  entry: (typeof MENU_ENTRIES)[number];
  isActive: boolean;
  dueCount: number;
  onPress: () => void;
}

function MenuItem({ entry, isActive, dueCount, onPress }: MenuItemProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(entry.labelKey);
  const color = isActive ? "link" : "text";
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={dueCount > 0 ? `${label}, ${t("common.dueCount", { count: dueCount })}` : label}
      onPress={onPress}
      style={[styles.item, isActive && { backgroundColor: applyOpacity(colors.accent, 0.14) }]}
    >
      <Icon
        name={isActive ? entry.icon : `${entry.icon}-outline`}
        size={ICON_SIZE.large}
        color={color}
      />
      <ThemedText variant="bodyStrong" color={color} style={styles.itemLabel}>
        {label}
      </ThemedText>
      {dueCount > 0 && (
        <ThemedText variant="bodyStrong" color="link">
          {dueCount}
        </ThemedText>
      )}
    </Touchable>
  );
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dueCount = useTodayModel().dueNow.length;

  function openRoute(routeName: string): void {
    navigation.closeDrawer();
    navigation.navigate(routeName);
  }

  return (
    <ScrollView
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={styles.brand}>
        <BrandMark size={36} />
        <ThemedText variant="largeTitle">Dearday</ThemedText>
      </View>
      <View role="tablist" style={styles.items}>
        {MENU_ENTRIES.map((entry) => (
          <MenuItem
            key={entry.routeName}
            entry={entry}
            isActive={state.routeNames[state.index] === entry.routeName}
            dueCount={entry.routeName === "Today" ? dueCount : 0}
            onPress={() => openRoute(entry.routeName)}
          />
        ))}
      </View>
      <DrawerAccount onOpenRoute={openRoute} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { flexGrow: 1, paddingHorizontal: SPACE.md },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  items: { flexGrow: 1, gap: SPACE.xs },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
  },
  itemLabel: { flex: 1 },
});
