import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { promisify } from "node:util";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

async function introspectConfig(apiUrl) {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      env: {
        ...process.env,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  return JSON.parse(stdout);
}

it.each([undefined, "http://api.dearday.example", "https://"])(
  "fails when EXPO_PUBLIC_API_URL is %j",
  async (apiUrl) => {
    await expect(introspectConfig(apiUrl)).rejects.toThrow("EXPO_PUBLIC_API_URL must be");
  },
);

describe("resolved production configuration", async () => {
  const config = await introspectConfig("https://api.dearday.example");
  const { android, ios } = config._internal.modResults;
  const [application] = android.manifest.manifest.application;
  const { infoPlist } = ios;

  it("uses one application id on both platforms", () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      "app.dearday.mobile",
      "app.dearday.mobile",
    ]);
  });

  it("registers the dearday URL scheme", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("dearday");
  });

  it("follows the system appearance", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  it("applies the Sentry plugin", () => {
    expect(Object.keys(config._internal.pluginHistory)).toContain("@sentry/react-native");
  });

  it("refers only to images that exist", () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);

    expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });

  it("has an opaque 1024 px app icon", async () => {
    const metadata = await sharp(config.icon).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  it("declares only the Android permissions that the app uses", () => {
    const permissions = android.manifest.manifest["uses-permission"]
      .filter((permission) => permission.$["tools:node"] !== "remove")
      .map((permission) => permission.$["android:name"]);

    expect(permissions.sort()).toEqual([
      "android.permission.INTERNET",
      "android.permission.READ_CONTACTS",
      "android.permission.VIBRATE",
    ]);
  });

  it.each(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "ACCESS_WIFI_STATE"])(
    "removes %s from the manifests of libraries",
    (name) => {
      expect(android.manifest.manifest["uses-permission"]).toContainEqual({
        $: { "android:name": `android.permission.${name}`, "tools:node": "remove" },
      });
    },
  );

  it("disables Android backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("disables cleartext traffic on Android", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("false");
  });

  it("raises the AsyncStorage size limit on Android", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "512",
    });
  });

  it("has no App Transport Security exception on iOS", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it("declares only the contacts usage description on iOS", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys).toEqual(["NSContactsUsageDescription"]);
  });

  it.each([
    ["en", "your contacts"],
    ["de", "deine Kontakte"],
  ])("explains the contacts permission in locale %s", (locale, expected) => {
    expect(config.locales[locale].ios.NSContactsUsageDescription).toContain(expected);
  });
});
