import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SnackbarProvider } from "@/components/providers/SnackbarProvider";
import { ServicesContext } from "@/hooks/use-services";
import { StoresContext } from "@/hooks/use-stores";
import { createI18n } from "@/i18n/create-i18n";
import { createAppStores } from "@/stores/app-stores";
import { createFakeClock } from "../fakes/fake-clock";
import { createMemoryApi } from "../memory-api/memory-api";
import { SAFE_AREA_METRICS } from "./screen-metrics";
import { createTestServices } from "./test-services";

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen. The stores do not run, so fake timers are safe to use. */
export function renderComponent(element: ReactElement) {
  const clock = createFakeClock("2026-04-20T06:00:00Z");
  const services = createTestServices(clock, createMemoryApi({ clock }), "en");
  const stores = createAppStores(services);
  const i18n = createI18n("en");

  function Providers({ children }) {
    return (
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <ServicesContext value={services}>
          <StoresContext value={stores}>
            <I18nextProvider i18n={i18n}>
              <SnackbarProvider>
                <NavigationContainer>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Test">{() => children}</Stack.Screen>
                  </Stack.Navigator>
                </NavigationContainer>
              </SnackbarProvider>
            </I18nextProvider>
          </StoresContext>
        </ServicesContext>
      </SafeAreaProvider>
    );
  }
  render(element, { wrapper: Providers });
  return { services };
}

/** Requires `jest.useFakeTimers()`. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
