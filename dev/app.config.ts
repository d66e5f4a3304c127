// Lets Expo's config loader import another TypeScript file.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { createSharedConfig } from "../app.config";

export default function createDevelopmentConfig(): ExpoConfig {
  return {
    ...createSharedConfig("../assets"),
    platforms: ["ios", "android", "web"],
    web: { favicon: "../assets/icon.png" },
  };
}
