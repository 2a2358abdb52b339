import { expect, type Locator } from "@playwright/test";
import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";

const DRAG_STEP_COUNT = 10;

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves in steps with a paint between them, because the list reorders on animation frames. */
async function dragVertically(app: PreviewApp, source: Locator, target: Locator) {
  await source.hover();
  const start = await getCenter(source);
  const end = await getCenter(target);
  await app.page.mouse.down();
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
    await app.waitForPaint();
    await app.page.mouse.move(start.x, start.y + ((end.y - start.y) * stepIndex) / DRAG_STEP_COUNT);
  }
  await app.waitForPaint();
  await app.page.mouse.up();
}

async function createHabits(app: PreviewApp, names: string[]) {
  await app.page.clock.setSystemTime("2027-10-14T10:00:00+01:00");
  await app.openPreview({ scenario: "empty" });
  await app.openSection("Habits");
  for (const name of names) {
    await app.pressButton("Add habit");
    await app.enterText("Name", name);
    await app.pressButton("Save");
  }
}

test("dragging a habit reorders Today", async ({ app }) => {
  await createHabits(app, ["Read", "Walk", "Write"]);
  await app.pressButton("Reorder");

  await dragVertically(
    app,
    app.getControl("button", "Reorder Read"),
    app.getControl("button", "Reorder Write"),
  );
  await app.pressButton("Done");
  await app.pressButton("Back");
  await app.openRootTab("Today");

  await expect(app.getControl("button", /this week$/)).toHaveText([/^Walk/, /^Write/, /^Read/]);
});

test("holding a past day of a habit marks it missed and not done", async ({ app }) => {
  await createHabits(app, ["Read"]);
  await app.pressButton(/^Read, /);

  await app.getControl("checkbox", /12 October/).click({ delay: 1000 });

  await expect(app.getControl("checkbox", /12 October, missed/)).not.toBeChecked();
});
