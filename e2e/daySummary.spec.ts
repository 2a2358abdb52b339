import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

for (const width of [320, 390]) {
  test(`at width ${width}, a new headline does not move the rows of Today`, async ({ app }) => {
    await app.page.clock.setSystemTime("2027-10-14T10:00:00+01:00");
    await app.page.setViewportSize({ width, height: 844 });
    await app.openPreview({ scenario: "sample" });
    await expect(app.page.getByText("A good start")).toBeVisible();
    const initialBox = await app.getControl("heading", "Habits").boundingBox();

    await app.pressControl("checkbox", /^Walk outside/);

    await expect(app.page.getByText("Getting there")).toBeVisible();
    expect(await app.getControl("heading", "Habits").boundingBox()).toEqual(initialBox);
  });
}
