import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { describe, expect, inject, test } from "vitest";

const iosDirectory = path.join(inject("projectDirectory"), "ios");

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(iosDirectory, filePath), "utf8");
}

test("the bundle identifier is app.ringlet", () => {
  expect(readProjectFile("Ringlet.xcodeproj/project.pbxproj")).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.ringlet"?;/,
  );
});

test("the app has no push entitlement", () => {
  const entitlements = plist.parse(readProjectFile("Ringlet/Ringlet.entitlements"));

  expect(Object.keys(entitlements)).not.toContain("aps-environment");
});

test.each([
  ["AppIcon.appiconset", "App-Icon-1024x1024@1x.png"],
  ["AppIcon.appiconset", "App-Icon-dark-1024x1024@1x.png"],
  ["AppIcon.appiconset", "App-Icon-tinted-1024x1024@1x.png"],
  ["SplashScreenLogo.imageset", "image@3x.png"],
  ["SplashScreenLogo.imageset", "dark_image@3x.png"],
])("%s contains %s", (directory, fileName) => {
  expect(readdirSync(path.join(iosDirectory, "Ringlet/Images.xcassets", directory))).toContain(
    fileName,
  );
});

describe("Info.plist", () => {
  const infoPlist = plist.parse(readProjectFile("Ringlet/Info.plist"));

  test("names the app Ringlet", () => {
    expect(infoPlist.CFBundleDisplayName).toBe("Ringlet");
  });

  test("follows the system's colour scheme", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });

  test("explains that Face ID is for the app lock", () => {
    expect(infoPlist.NSFaceIDUsageDescription).toContain("app lock");
  });

  test("has usage descriptions only for Face ID and the development client", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys).toEqual(["NSFaceIDUsageDescription", "NSLocalNetworkUsageDescription"]);
  });

  test("enables no background mode", () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("leaves AsyncStorage excluded from iCloud backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBeUndefined();
  });
});

describe("the privacy manifest", () => {
  const privacyManifest = plist.parse(readProjectFile("Ringlet/PrivacyInfo.xcprivacy"));

  test("declares no tracking and no collected data", () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(["UserDefaults", "FileTimestamp", "SystemBootTime", "DiskSpace"])(
    "declares the %s API category",
    (category) => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual(
        expect.objectContaining({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        }),
      );
    },
  );
});
