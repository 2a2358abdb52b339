import { expect } from "@playwright/test";
import { openGoalEditor } from "./screens/goalScreens";
import { dragRow } from "./support/dragRow";
import { test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.openPreview({ scenario: "sample" });
  await openGoalEditor(app);
});

test("a dragged milestone is saved in its new position", async ({ app }) => {
  await dragRow(app, "Sit a past paper", "List the topics for each paper");
  await expect(app.getControl("textbox", "Milestone 1")).toHaveValue("Sit a past paper");

  await app.pressButton("Save");

  await expect(app.page.getByRole("checkbox").first()).toHaveAccessibleName("Sit a past paper");
});

test("the return key adds a milestone and keeps the focus for the next one", async ({ app }) => {
  await app.enterText("New milestone", "Pack my pens");

  await app.page.keyboard.press("Enter");

  await expect(app.getControl("textbox", "Milestone 6")).toHaveValue("Pack my pens");
  await app.waitForPaint();
  await expect(app.getControl("textbox", "New milestone")).toBeFocused();
});

test("the caret keeps its position while a milestone is renamed", async ({ app }) => {
  const input = app.getControl("textbox", "Milestone 4");
  await input.press("Home");

  await input.pressSequentially("Maths: ");

  await expect(input).toHaveValue("Maths: Sit a past paper");
});
