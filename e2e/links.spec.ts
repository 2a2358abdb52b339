import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("a link at launch opens its screen above Today", async ({ app, page }) => {
  await page.goto("/?scenario=sample#keeping-up");
  await expect(app.getControl("heading", "Keeping up")).toBeVisible();

  await app.pressButton("Back");

  await expect(app.getControl("heading", "Today")).toBeVisible();
});
