import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Ringlet",
  slug: "ringlet",
  scheme: "ringlet",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.ringlet" },
  android: { package: "app.ringlet", allowBackup: false },
};

export default config;
