import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("a mood and a note are kept after leaving without a save step", async ({ app }) => {
  await app.openPreview({ scenario: "empty" });
  await app.openSection("Check-in");
  await app.pressControl("radio", "Great");
  await app.enterText("Note", "Picnic in the park");

  await app.pressButton("Back");
  await app.pressButton("Check-in, Today: Great");

  await expect(app.getControl("radio", "Great")).toBeChecked();
  await expect(app.getControl("textbox", "Note")).toHaveValue("Picnic in the park");
});
