import { expect } from "@playwright/test";
import { openGoalEditor } from "./screens/goalScreens";
import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";

async function dragMilestone(app: PreviewApp, sourceTitle: string, targetTitle: string) {
  await app.getControl("button", `Reorder ${sourceTitle}`).hover();
  const targetBox = await app.getControl("button", `Reorder ${targetTitle}`).boundingBox();
  if (!targetBox) throw new Error(`The handle of targetTitle "${targetTitle}" is not visible`);
  const { x, y, width, height } = targetBox;
  await app.page.mouse.down();
  await app.waitForPaint();
  await app.page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await app.waitForPaint();
  await app.page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.openPreview({ scenario: "sample" });
  await openGoalEditor(app);
});

test("a dragged milestone is saved in its new position", async ({ app }) => {
  await dragMilestone(app, "Sit a past paper", "List the topics for each paper");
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
