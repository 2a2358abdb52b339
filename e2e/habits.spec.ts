import { expect } from "@playwright/test";
import { dragRow } from "./support/dragRow";
import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";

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

  await dragRow(app, "Read", "Write");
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
