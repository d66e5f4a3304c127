import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const APPLICATION_ID = "app.dearday.mobile";

// Android's default of 6 MB is less than an account at the record limit needs.
const ASYNC_STORAGE_SIZE_MB = 512;

const CONTACTS_PERMISSION_TEXTS = {
  en: "Dearday shows your contacts so you can choose who to add, with their birthdays. Only the people you choose are saved to your account.",
  de: "Dearday zeigt dir deine Kontakte, damit du Personen samt Geburtstag übernehmen kannst. In deinem Konto wird nur gespeichert, wen du auswählst.",
};

const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's project template, expo-file-system and expo-image
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-contacts
  "android.permission.WRITE_CONTACTS",
  // NetInfo, for Wi-Fi details
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store, through androidx.biometric
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications, through expo-application's install referrer client
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications, through ShortcutBadger
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/**
 * Returns the settings that every build shares. `assetDirectory` is the path of assets/, relative to
 * the Expo project root.
 */
export function createSharedConfig(assetDirectory: string): ExpoConfig {
  return withAsyncStorageSize({
    name: "Dearday",
    slug: "dearday",
    version: "1.0.0",
    scheme: "dearday",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    locales: {
      en: { ios: { NSContactsUsageDescription: CONTACTS_PERMISSION_TEXTS.en } },
      de: { ios: { NSContactsUsageDescription: CONTACTS_PERMISSION_TEXTS.de } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: "1",
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/adaptive-icon-background.png`,
        foregroundImage: `${assetDirectory}/adaptive-icon-foreground.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon-monochrome.png`,
      },
    },
    plugins: [
      ["expo-contacts", { contactsPermission: CONTACTS_PERMISSION_TEXTS.en }],
      ["expo-localization", { supportedLocales: ["en", "de"] }],
      ["expo-notifications", { icon: `${assetDirectory}/notification-icon.png`, color: "#6C8CFF" }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: "#EDF0F9",
          dark: { image: `${assetDirectory}/splash-icon.png`, backgroundColor: "#0B0E1A" },
        },
      ],
    ],
  });
}

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

function assertHttpsApiUrl(apiUrl: string): void {
  if (!apiUrl.startsWith("https://") || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the API's https:// URL, received "${apiUrl}"`);
  }
}

export default function createProductionConfig({ config }: ConfigContext): ExpoConfig {
  assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL ?? "");
  const { ios, plugins = [], ...sharedConfig } = createSharedConfig("./assets");
  return {
    ...config,
    ...sharedConfig,
    platforms: ["ios", "android"],
    ios: { ...ios, infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } } },
    plugins: [
      ...plugins,
      ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
      [
        "@sentry/react-native/expo",
        { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
      ],
    ],
  };
}
