import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { ServicesContext } from "@/hooks/use-services";
import { StoresContext } from "@/hooks/use-stores";
import type { AppServices } from "@/services/app-services";
import { createAppStores } from "@/stores/app-stores";

interface DataProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function DataProvider({ services, children }: DataProviderProps): ReactNode {
  const [stores] = useState(() => createAppStores(services));

  useEffect(() => {
    return services.networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  }, [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      focusManager.setFocused(appState === "active");
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    return stores.subscribeToAccountCleared(() => services.fileSharer.deleteSharedFiles());
  }, [services, stores]);

  useEffect(() => stores.start(), [stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}
