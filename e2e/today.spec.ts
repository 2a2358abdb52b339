import { expect } from "@playwright/test";
import { completeLongNamedHabit, runFocusTimerOnToday } from "./screens/todayScreens";
import { test } from "./support/fixtures";

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-10-14T10:00:00+01:00"));

for (const width of [320, 390]) {
  test(`at width ${width}, a new headline does not move the rows of Today`, async ({ app }) => {
    await app.page.setViewportSize({ width, height: 844 });
    await app.openPreview({ scenario: "sample" });
    await expect(app.page.getByText("A good start")).toBeVisible();
    const initialBox = await app.getControl("heading", "Habits").boundingBox();

    await app.pressControl("checkbox", /^Walk outside/);

    await expect(app.page.getByText("Getting there")).toBeVisible();
    expect(await app.getControl("heading", "Habits").boundingBox()).toEqual(initialBox);
  });
}

for (const { width, fontScale } of [
  { width: 320, fontScale: "2" },
  { width: 375, fontScale: "1" },
  { width: 375, fontScale: "1.2" },
]) {
  test(`at width ${width} and font scale ${fontScale}, the end of a session does not move the rows of Today`, async ({
    app,
  }) => {
    await app.page.setViewportSize({ width, height: 844 });
    await app.openPreview({ scenario: "sample", fontScale });
    await runFocusTimerOnToday(app);
    const initialBox = await app.getControl("heading", "Habits").boundingBox();

    await app.page.clock.fastForward("01:00");

    await expect(app.getControl("button", "Start break")).toBeVisible();
    expect(await app.getControl("heading", "Habits").boundingBox()).toEqual(initialBox);
  });
}

test.describe("Today on a small screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("a ring beside the snackbar receives the next tap", async ({ app }) => {
    await app.openPreview({ scenario: "sample" });
    const ring = app.getControl("checkbox", "Gran");
    const { x, y } = await ring.evaluate((element) => {
      element.scrollIntoView({ block: "end" });
      const { left, top, height } = element.getBoundingClientRect();
      return { x: left + 1, y: top + height / 2 };
    });
    await app.page.mouse.click(x, y);
    await expect(app.getControl("button", "Undo")).toBeVisible();

    const isRingTopmost = await ring.evaluate(
      (element, point) => element.contains(document.elementFromPoint(point.x, point.y)),
      { x, y },
    );

    expect(isRingTopmost).toBe(true);
  });

  test("at 200% text, the snackbar of a 60-character name is not clipped", async ({ app }) => {
    await app.openPreview({ scenario: "empty", fontScale: "2" });

    await completeLongNamedHabit(app);

    const message = app.page.getByText(/: done$/);
    await expect(message).toBeInViewport({ ratio: 1 });
    expect(await message.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(
      0,
    );
  });

  test("a new date starts at the top of the list", async ({ app }) => {
    await app.openPreview({ scenario: "sample" });
    await app.getControl("checkbox", "Gran").scrollIntoViewIfNeeded();
    await expect(app.getControl("heading", "Habits")).not.toBeInViewport();

    await app.page.clock.fastForward("22:00:00");

    await expect(app.getControl("heading", "Habits")).toBeInViewport();
  });

  test("at 200% text, a new date scrolls the All chip into view", async ({ app }) => {
    await app.openPreview({ scenario: "sample", fontScale: "2" });
    await app.pressControl("tab", "Keeping up");

    await app.page.clock.fastForward("22:00:00");

    await expect(app.getControl("tab", "All")).toBeInViewport({ ratio: 1 });
  });
});
