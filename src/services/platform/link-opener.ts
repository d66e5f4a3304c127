import * as Linking from "expo-linking";

export interface LinkOpener {
  /** Hands `url` to another app. Rejects when no installed app handles its scheme. */
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export const nativeLinkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
