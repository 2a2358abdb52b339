import widgetText from "@ringlet/i18n/locales/en/widget.json";
import type { ExpoConfig } from "expo/config";
import tokens from "./src/theme/tokens.json";

// docs/building.md gives the reason for each setting, and nativeChecks/ tests the generated files.

const APPLICATION_ID = "app.ringlet";
const faceIDPermission = "Ringlet uses Face ID to unlock the app when you turn on the app lock.";
const { light, dark } = tokens.playful;

const ios: ExpoConfig["ios"] = {
  bundleIdentifier: APPLICATION_ID,
  icon: {
    light: "./assets/icon.png",
    dark: "./assets/iconDark.png",
    tinted: "./assets/iconTinted.png",
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
        NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
      },
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
        NSPrivacyAccessedAPITypeReasons: ["C617.1", "3B52.1"],
      },
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategorySystemBootTime",
        NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
      },
      {
        NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryDiskSpace",
        NSPrivacyAccessedAPITypeReasons: ["E174.1"],
      },
    ],
  },
};

const android: ExpoConfig["android"] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: "./assets/adaptiveIcon.png",
    monochromeImage: "./assets/monochromeIcon.png",
    backgroundColor: light.background,
  },
  allowBackup: false,
  blockedPermissions: [
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.READ_MEDIA_IMAGES",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  ],
};

const shortcutIcons = {
  shortcut_focus: {
    foregroundImage: "./assets/shortcutFocus.png",
    backgroundColor: light.hues.violet.tint,
  },
  shortcut_check_in: {
    foregroundImage: "./assets/shortcutCheckIn.png",
    backgroundColor: light.hues.amber.tint,
  },
  shortcut_wins: {
    foregroundImage: "./assets/shortcutWins.png",
    backgroundColor: light.hues.rose.tint,
  },
};

const widget = { name: "TodayWidget", description: widgetText.description };

const iosWidgetOptions = {
  bundleIdentifier: `${APPLICATION_ID}.widget`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      ...widget,
      displayName: widgetText.title,
      ios: { supportedFamilies: ["systemMedium", "systemLarge"], contentMarginsDisabled: true },
    },
  ],
};

const androidWidgetOptions = {
  fonts: [
    require.resolve("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf"),
    require.resolve("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf"),
    require.resolve("@expo-google-fonts/fraunces/500Medium/Fraunces_500Medium.ttf"),
    require.resolve("@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf"),
    require.resolve("@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf"),
    require.resolve("@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf"),
  ],
  widgets: [
    {
      ...widget,
      label: widgetText.title,
      previewImage: "./assets/widgetPreview.png",
      minWidth: "250dp",
      minHeight: "110dp",
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const plugins: ExpoConfig["plugins"] = [
  // Mods run in reverse order, so this entry must precede every plugin that adds the entitlement.
  "./plugins/withoutPushEntitlement.ts",
  "./plugins/withDataExtractionRules.ts",
  ["./plugins/withAsyncStorageSize.ts", { sizeInMegabytes: 256 }],
  ["./plugins/withAndroidAccentColor.ts", { light: light.accentText, dark: dark.accentText }],
  ["expo-local-authentication", { faceIDPermission }],
  ["expo-localization", { supportsRTL: false }],
  ["expo-notifications", { icon: "./assets/notificationIcon.png", color: light.accentText }],
  ["expo-quick-actions", { androidIcons: shortcutIcons }],
  ["expo-secure-store", { faceIDPermission, configureAndroidBackup: false }],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash.png",
      imageWidth: 144,
      backgroundColor: light.background,
      dark: { image: "./assets/splashDark.png", backgroundColor: dark.background },
    },
  ],
  ["expo-widgets", iosWidgetOptions],
  [
    "./plugins/withAppGroupBackupExclusion.ts",
    { groupIdentifier: iosWidgetOptions.groupIdentifier },
  ],
  ["react-native-android-widget", androidWidgetOptions],
  "react-native-quick-crypto",
];

const config: ExpoConfig = {
  name: "Ringlet",
  slug: "ringlet",
  scheme: "ringlet",
  version: "1.0.1",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios,
  android,
  plugins,
};

export default config;
