import { expect, test } from "vitest";
import { readBundle } from "./readBundle";

const WIDGET_PACKAGES = ["expo-widgets", "@expo/ui", "react-native-android-widget"];

test.each([
  ["ios", ["expo-widgets", "@expo/ui"]],
  ["android", ["react-native-android-widget"]],
] as const)("the only widget packages in the %s bundle are %j", (platform, expectedPackages) => {
  const { modules } = readBundle(platform);
  const bundledPackages = WIDGET_PACKAGES.filter((packageName) =>
    modules.some(({ filePath }) => filePath.includes(`/node_modules/${packageName}/`)),
  );

  expect(bundledPackages).toEqual(expectedPackages);
});
