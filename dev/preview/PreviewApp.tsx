import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "@/App";
import { NotificationBanners } from "./NotificationBanners";
import { applyPhoneStyles } from "./phone-styles";
import { createPreviewServices } from "./preview-services";

applyPhoneStyles();
const services = createPreviewServices();

export function PreviewApp(): ReactNode {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <NotificationBanners gateway={services.pushGateway} />
    </SafeAreaProvider>
  );
}
