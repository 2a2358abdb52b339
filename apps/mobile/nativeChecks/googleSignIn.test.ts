import { expect, test } from "vitest";
import { PLATFORMS, readBundle } from "./readBundle";
import { runAutolinking } from "./runAutolinking";

const PACKAGE_NAME = "@react-native-google-signin/google-signin";

/** Returns the names of the packages whose native code autolinking adds to `platform`. */
function listLinkedPackages(platform: "ios" | "android"): string[] {
  const expoModules: { packageName: string }[] = runAutolinking("resolve", platform).modules;
  return [
    ...expoModules.map(({ packageName }) => packageName),
    ...Object.keys(runAutolinking("react-native-config", platform).dependencies),
  ];
}

test("iOS links the system browser and not Google's sign-in SDK", () => {
  const packageNames = listLinkedPackages("ios");

  expect(packageNames).toContain("expo-web-browser");
  expect(packageNames).not.toContain(PACKAGE_NAME);
}, 60_000);

test("Android links Google's sign-in SDK", () => {
  expect(listLinkedPackages("android")).toContain(PACKAGE_NAME);
}, 60_000);

test("only the Android bundle imports Google's sign-in library", () => {
  const platforms = PLATFORMS.filter((platform) =>
    readBundle(platform).modules.some(({ filePath }) => filePath.includes(PACKAGE_NAME)),
  );

  expect(platforms).toEqual(["android"]);
});
