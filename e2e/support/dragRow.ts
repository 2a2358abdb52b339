import type { Locator } from "@playwright/test";
import type { PreviewApp } from "./PreviewApp";

const DRAG_STEP_COUNT = 10;

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Moves in steps with a paint between them, because `SortableList` reorders on animation frames. */
export async function dragRow(app: PreviewApp, sourceName: string, targetName: string) {
  const source = app.getControl("button", `Reorder ${sourceName}`);
  const target = app.getControl("button", `Reorder ${targetName}`);
  // react-native-sortables ignores a drag until it has switched its rows to absolute positions.
  await app.page.locator('[style*="position: absolute"]').filter({ has: source }).waitFor();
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
