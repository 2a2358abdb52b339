import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import type { PreviewApp } from "./support/PreviewApp";

const RING_LABELS = ["Stretch", "Do the washing-up, Our kitchen", "Water the fern"];

async function addRecord(app: PreviewApp, menuOption: string, name: string) {
  await app.pressButton("Add something");
  await app.pressButton(new RegExp(`^${menuOption}, `));
  await app.enterText("Name", name);
  await app.pressButton("Save");
}

test("a new user's habit, room, chore and their completions persist across a reload", async ({
  app,
}) => {
  await app.page.clock.setSystemTime("2027-10-14T18:30:00+01:00");
  await app.openPreview();
  await app.pressButton("Skip");
  await app.openRootTab("Today");
  await addRecord(app, "Habit", "Stretch");
  await addRecord(app, "Room", "Our kitchen");
  await addRecord(app, "Chore", "Water the fern");
  for (const label of RING_LABELS) await app.pressControl("checkbox", label);
  await expect(app.getControl("img", "3 of 3 done today")).toBeVisible();

  await app.page.reload();

  await app.pressButton("Done today (3)");
  for (const label of RING_LABELS) await expect(app.getControl("checkbox", label)).toBeChecked();
  await app.openSection("My home");
  await expect(app.getControl("button", /^Our kitchen, \d+% fresh · Nothing due$/)).toBeVisible();
});
