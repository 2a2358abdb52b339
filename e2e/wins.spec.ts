import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("a typed win appears under Done today", async ({ app }) => {
  await app.openPreview({ scenario: "empty" });
  await app.openSection("Wins");

  await app.getControl("textbox", "What went well?").pressSequentially("Spoke up");
  await app.pressButton("Add win");
  await app.pressButton("Back");
  await app.openRootTab("Today");
  await app.pressButton("Done today (1)");

  await expect(app.getControl("button", "Spoke up, Win")).toBeVisible();
});

test("scrolling loads months beyond the first page", async ({ app }) => {
  await app.page.clock.setSystemTime("2027-10-14T10:00:00+01:00");
  await app.openPreview({ scenario: "ten-years" });
  await app.openSection("Wins");
  await app.getControl("heading", "October 2027").hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 800);
    await expect(app.getControl("heading", "February 2027")).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
