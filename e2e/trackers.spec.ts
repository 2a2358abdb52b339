import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("a new savings tracker is reached by a typed amount and a press", async ({ app }) => {
  await app.openPreview({ scenario: "empty" });
  await app.openSection("Working toward");
  await app.pressButton("Savings");
  await app.enterText("Name", "Headphones");
  await app.enterText("Amount to save", "£13.50");
  await app.pressButton("Save");

  await app.pressButton("Log savings");
  await app.enterText("Amount (£)", "12,5");
  await app.page.keyboard.press("Enter");
  await app.pressButton("+1");
  await app.pressButton("Back");

  await expect(app.getControl("button", "Headphones, All saved · £13.50")).toBeVisible();
});
