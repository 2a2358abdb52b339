import { readFileSync } from "node:fs";
import path from "node:path";
import plist from "@expo/plist";
import { describe, expect, inject, test } from "vitest";
import { WIDGET_NAME } from "../src/widgets/widgetName";

const APP_GROUP = "group.app.ringlet";

function readIosFile(...pathSegments: string[]): string {
  return readFileSync(path.join(inject("projectDirectory"), "ios", ...pathSegments), "utf8");
}

test("the project has an extension target named app.ringlet.widget", () => {
  const project = readIosFile("Ringlet.xcodeproj/project.pbxproj");

  expect(project).toContain("com.apple.product-type.app-extension");
  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.ringlet\.widget"?;/);
});

test("the widget that the adapter names has the medium and large sizes", () => {
  expect(readIosFile("ExpoWidgetsTarget", `${WIDGET_NAME}.swift`)).toContain(
    ".supportedFamilies([.systemMedium, .systemLarge])",
  );
});

describe.each(["Ringlet", "ExpoWidgetsTarget"])("the target %s", (targetName) => {
  test("has the app group as its only entitlement", () => {
    const entitlements = plist.parse(readIosFile(targetName, `${targetName}.entitlements`));

    expect(entitlements).toEqual({ "com.apple.security.application-groups": [APP_GROUP] });
  });

  test("stores the timeline in the app group", () => {
    const infoPlist = plist.parse(readIosFile(targetName, "Info.plist"));

    expect(infoPlist.ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });
});

test("the privacy manifest gives the app group reason for UserDefaults", () => {
  const privacyManifest = plist.parse(readIosFile("Ringlet/PrivacyInfo.xcprivacy"));

  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(["1C8F.1"]),
  });
});

test("the app excludes the app group's preferences from device backups at launch", () => {
  expect(readIosFile("Ringlet/AppDelegate.swift")).toMatch(
    /didFinishLaunchingWithOptions.*"group\.app\.ringlet".*createDirectory.*isExcludedFromBackup = true/s,
  );
});
