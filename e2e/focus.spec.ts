import { expect } from "@playwright/test";
import { runFocusTimer } from "./screens/focusScreens";
import { test } from "./support/fixtures";

test("a session runs through a reload and ends in the history", async ({ app }) => {
  await app.page.clock.setSystemTime("2027-10-14T10:00:00+01:00");
  await app.openPreview();
  await app.pressButton("Skip");
  await runFocusTimer(app, "10:00");

  await app.page.reload();
  await app.pressButton(/^Focus, 14:\d\d left$/);
  await app.page.clock.fastForward("15:00");
  await expect(app.getControl("button", "Start break")).toBeVisible();
  await app.pressButton("Past sessions");

  await expect(app.getControl("button", /^25 min of focus/)).toBeVisible();
});
