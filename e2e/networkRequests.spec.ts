import { expect } from "@playwright/test";
import common from "@ringlet/i18n/locales/en/common.json";
import { test } from "./support/fixtures";

// The `app` fixture asserts the same after each test, which covers every state in `e2e/screens`.
test("a tour of every tab and section requests only the preview's own files", async ({
  app,
  externalRequestUrls,
}) => {
  const { year: yearTabName, ...pushedSections } = common.sections;
  await app.openPreview({ scenario: "sample" });

  await app.openRootTab("Ideas");
  await app.openRootTab(yearTabName);
  for (const title of Object.values(pushedSections)) {
    await app.openSection(title);
    await app.pressButton("Back");
  }
  await app.openSettings();
  await app.waitForPaint();

  expect(externalRequestUrls).toEqual([]);
});
