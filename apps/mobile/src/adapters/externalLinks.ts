import type { ExternalLinks } from "@ringlet/platform/externalLinks";
import { openSettings, openURL } from "expo-linking";

export const externalLinks: ExternalLinks = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
