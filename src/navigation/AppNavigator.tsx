import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { CallLogPrompt } from "@/components/calls/CallLogPrompt";
import { OrderPrompt } from "@/components/gifts/OrderPrompt";
import { useSession } from "@/hooks/use-session";
import { AddressBookImportScreen } from "@/screens/address-book-import/AddressBookImportScreen";
import { CodeEntryScreen } from "@/screens/code-entry/CodeEntryScreen";
import { ContactDetailScreen } from "@/screens/contact-detail/ContactDetailScreen";
import { ContactEditScreen } from "@/screens/contact-edit/ContactEditScreen";
import { FeedbackScreen } from "@/screens/feedback/FeedbackScreen";
import { ContactGiftIdeasScreen } from "@/screens/gift-ideas/ContactGiftIdeasScreen";
import { SimilarGiftIdeasScreen } from "@/screens/gift-ideas/SimilarGiftIdeasScreen";
import { NotificationSettingsScreen } from "@/screens/notification-settings/NotificationSettingsScreen";
import { PrivacyPromiseScreen } from "@/screens/privacy-promise/PrivacyPromiseScreen";
import { ProductDetailScreen } from "@/screens/product-detail/ProductDetailScreen";
import { RejectedChangesScreen } from "@/screens/rejected-changes/RejectedChangesScreen";
import { WelcomeScreen } from "@/screens/welcome/WelcomeScreen";
import { YearAheadScreen } from "@/screens/year-ahead/YearAheadScreen";
import { useTheme } from "@/theme/use-theme";
import { HomeNavigator } from "./HomeNavigator";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}

export function AppNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const isSignedIn = useSession((session) => session.status === "signed_in");
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Home" component={HomeNavigator} />
            <Stack.Screen name="YearAhead" component={YearAheadScreen} />
            <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
            <Stack.Screen name="ContactEdit" component={ContactEditScreen} />
            <Stack.Screen name="AddressBookImport" component={AddressBookImportScreen} />
            <Stack.Screen name="ContactGiftIdeas" component={ContactGiftIdeasScreen} />
            <Stack.Screen name="SimilarGiftIdeas" component={SimilarGiftIdeasScreen} />
            <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {/* navigationKey closes this screen when the session starts or ends. */}
        <Stack.Screen
          name="PrivacyPromise"
          component={PrivacyPromiseScreen}
          navigationKey={String(isSignedIn)}
        />
      </Stack.Navigator>
      {isSignedIn && <OrderPrompt />}
      {isSignedIn && <CallLogPrompt />}
    </NavigationContainer>
  );
}
