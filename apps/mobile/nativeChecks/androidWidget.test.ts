import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { expect, inject, test } from "vitest";
import { WIDGET_NAME } from "../src/widgets/widgetName";
import { APP_DIRECTORY } from "./directories";

const mainDirectory = path.join(inject("projectDirectory"), "android/app/src/main");

test("the receiver that the adapter names is declared and not exported", async () => {
  const manifestPath = path.join(mainDirectory, "AndroidManifest.xml");
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  expect(receiver.map(({ $: attributes }) => attributes)).toContainEqual(
    expect.objectContaining({
      "android:name": `.widget.${WIDGET_NAME}`,
      "android:exported": "false",
    }),
  );
});

test.each([
  ["android:updatePeriodMillis", "1800000"],
  ["android:resizeMode", "horizontal|vertical"],
  ["android:widgetCategory", "home_screen"],
  ["android:previewImage", "@drawable/todaywidget_preview"],
])("the provider sets %s to %s", async (attribute, expectedValue) => {
  const provider = await XML.readXMLAsync({
    path: path.join(mainDirectory, "res/xml/widgetprovider_todaywidget.xml"),
  });

  expect(provider).toHaveProperty(["appwidget-provider", "$", attribute], expectedValue);
});

test("every font of the theme is a native asset", () => {
  const fontsSource = readFileSync(path.join(APP_DIRECTORY, "src/theme/fonts.ts"), "utf8");
  const fontNames = fontsSource.match(/\w+(?= \} from "@expo-google-fonts)/g) ?? [];

  expect(readdirSync(path.join(mainDirectory, "assets/fonts"))).toEqual(
    fontNames.map((fontName) => `${fontName}.ttf`),
  );
});
