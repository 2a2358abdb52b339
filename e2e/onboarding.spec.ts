import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("the first completion takes 6 presses from a fresh install", async ({ app }) => {
  await app.openPreview();
  const firstRing = app.page.getByRole("checkbox").first();

  await app.pressButton("Next");
  await app.pressButton("Next");
  await app.pressButton("Next");
  await app.pressButton("Next");
  await app.pressButton("Start easy");
  await firstRing.click();

  await expect(app.getControl("img", "1 of 3 done today")).toBeVisible();
});

test("Skip ends onboarding on Home", async ({ app }) => {
  await app.openPreview();

  await app.pressButton("Skip");

  await expect(app.getControl("heading", "Home")).toBeVisible();
});

test("a swipe to the left opens the next step", async ({ app }) => {
  await app.openPreview();
  await app.getControl("heading", "Welcome to Ringlet").waitFor();

  await app.page.mouse.move(340, 300);
  await app.page.mouse.down();
  await app.page.mouse.move(60, 300, { steps: 10 });
  await app.page.mouse.up();

  await expect(app.getControl("img", "Step 2 of 5")).toBeVisible();
});
