import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createNativeServices } from "@/services/native-services";

// app.config.ts fails the build unless EXPO_PUBLIC_API_URL is set.
const services = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL as string,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => <App services={services} />);
