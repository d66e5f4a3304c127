import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppearanceProvider } from "@/components/providers/AppearanceProvider";
import { DataProvider } from "@/components/providers/DataProvider";
import { LanguageProvider } from "@/components/providers/LanguageProvider";
import { SchedulerProvider } from "@/components/providers/SchedulerProvider";
import { SnackbarProvider } from "@/components/providers/SnackbarProvider";
import { TodayProvider } from "@/components/providers/TodayProvider";
import { useServices } from "@/hooks/use-services";
import { useSession } from "@/hooks/use-session";
import { AppNavigator } from "@/navigation/AppNavigator";
import { ErrorBoundary } from "@/screens/recovery/ErrorBoundary";
import { RecoveryScreen } from "@/screens/recovery/RecoveryScreen";
import type { AppServices } from "@/services/app-services";
import { FONT_SOURCES } from "@/theme/typography";

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactNode {
  const { crashReporter } = useServices();
  const sessionStatus = useSession((session) => session.status);
  const retryLoading = useSession((session) => session.retryLoading);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = sessionStatus !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (sessionStatus === "load_failed")
    return <RecoveryScreen cause="storage" onRetry={retryLoading} />;
  return (
    <ErrorBoundary crashReporter={crashReporter}>
      <TodayProvider>
        <SnackbarProvider>
          <AppNavigator />
        </SnackbarProvider>
      </TodayProvider>
    </ErrorBoundary>
  );
}

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DataProvider services={services}>
            <SchedulerProvider>
              <LanguageProvider>
                <AppearanceProvider>
                  <AppContent />
                </AppearanceProvider>
              </LanguageProvider>
            </SchedulerProvider>
          </DataProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
