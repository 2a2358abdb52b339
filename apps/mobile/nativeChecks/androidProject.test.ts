import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { describe, expect, inject, test } from "vitest";
import tokens from "../src/theme/tokens.json";

const BACKUP_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

const androidDirectory = path.join(inject("projectDirectory"), "android");
const resourceDirectory = path.join(androidDirectory, "app/src/main/res");
const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
  path.join(androidDirectory, "app/src/main/AndroidManifest.xml"),
);
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(androidDirectory, filePath), "utf8");
}

function listPermissions({ isBlocked }: { isBlocked: boolean }): string[] {
  return (androidManifest.manifest["uses-permission"] ?? [])
    .filter((permission) => (permission.$["tools:node"] === "remove") === isBlocked)
    .map((permission) => permission.$["android:name"]);
}

test("the application id is app.ringlet", () => {
  expect(readProjectFile("app/build.gradle")).toContain("applicationId 'app.ringlet'");
});

describe("stored data", () => {
  test("automatic backup is disabled", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("the manifest references the data extraction rules", () => {
    expect(application.$["android:dataExtractionRules"]).toBe("@xml/data_extraction_rules");
  });

  test.each(["cloud-backup", "device-transfer"])("%s excludes every domain", async (section) => {
    const rules = await XML.readXMLAsync({
      path: path.join(resourceDirectory, "xml/data_extraction_rules.xml"),
    });

    expect(rules).toHaveProperty(
      ["data-extraction-rules", section],
      [{ exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) }],
    );
  });

  test("the AsyncStorage size limit is 256 MB", () => {
    expect(readProjectFile("gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });
});

describe("permissions", () => {
  test("the manifest requests only network, biometrics and vibration", () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      "android.permission.INTERNET",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ]);
  });

  test("the manifest blocks shared storage, overlays, push and the install referrer", () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ]);
  });
});

describe("resources", () => {
  test.each([
    ["mipmap-xxxhdpi", "ic_launcher_foreground.webp"],
    ["mipmap-xxxhdpi", "ic_launcher_monochrome.webp"],
    ["mipmap-anydpi-v26", "shortcut_focus.xml"],
    ["mipmap-anydpi-v26", "shortcut_check_in.xml"],
    ["mipmap-anydpi-v26", "shortcut_wins.xml"],
    ["drawable-xxxhdpi", "notification_icon.png"],
    ["drawable-xxxhdpi", "splashscreen_logo.png"],
    ["drawable-night-xxxhdpi", "splashscreen_logo.png"],
  ])("%s contains %s", (directory, fileName) => {
    expect(readdirSync(path.join(resourceDirectory, directory))).toContain(fileName);
  });

  test.each([
    ["values", tokens.playful.light],
    ["values-night", tokens.playful.dark],
  ])("%s takes its colours from the theme", async (directory, expectedColors) => {
    const colors = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: path.join(resourceDirectory, directory, "colors.xml"),
    });

    expect(AndroidConfig.Colors.getColorsAsObject(colors)).toMatchObject({
      splashscreen_background: expectedColors.background,
      colorAccent: expectedColors.accentText,
    });
  });
});
