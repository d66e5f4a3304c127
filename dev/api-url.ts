import Constants from "expo-constants";

/** The development API runs on the machine that serves the bundle. */
export function getApiUrl(browserLocation?: Location): string {
  if (browserLocation && process.env.EXPO_PUBLIC_API_PATH) {
    return browserLocation.origin + process.env.EXPO_PUBLIC_API_PATH;
  }
  const hostname = browserLocation?.hostname ?? Constants.expoConfig?.hostUri?.split(":")[0];
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
