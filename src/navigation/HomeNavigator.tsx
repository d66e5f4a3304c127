import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { TodayModelProvider } from "@/components/providers/TodayModelProvider";
import { useSettings } from "@/hooks/use-records";
import { ContactsScreen } from "@/screens/contacts/ContactsScreen";
import { GiftIdeasScreen } from "@/screens/gift-ideas/GiftIdeasScreen";
import { OnboardingScreen } from "@/screens/onboarding/OnboardingScreen";
import { PermissionPrompt } from "@/screens/onboarding/PermissionPrompt";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { TodayScreen } from "@/screens/today/TodayScreen";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from "@/theme/metrics";
import { DrawerMenu } from "./DrawerMenu";
import { NotificationRouter } from "./NotificationRouter";
import type { DrawerRoutes } from "./routes";

const Drawer = createDrawerNavigator<DrawerRoutes>();

const DRAWER_WIDTH = 304;

export function HomeNavigator(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(DRAWER_WIDTH * fontScale, windowWidth - MIN_TOUCH_SIZE);

  if (!settings.onboarding_completed) return <OnboardingScreen />;
  return (
    <TodayModelProvider>
      <Drawer.Navigator
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: "front",
          drawerStyle: [styles.drawer, { width }],
          overlayAccessibilityLabel: t("common.close"),
          // The gesture starts left of the cards, so it never competes with a row's swipe.
          swipeEdgeWidth: SCREEN_PADDING,
        }}
      >
        <Drawer.Screen name="Today" component={TodayScreen} />
        <Drawer.Screen name="Contacts" component={ContactsScreen} />
        <Drawer.Screen name="GiftIdeas" component={GiftIdeasScreen} />
        <Drawer.Screen name="Settings" component={SettingsScreen} />
      </Drawer.Navigator>
      <NotificationRouter />
      <PermissionPrompt />
    </TodayModelProvider>
  );
}

const styles = StyleSheet.create({
  drawer: { borderTopRightRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
});
