import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("an overnight fast is split between its days", async ({ app }) => {
  await app.page.clock.setFixedTime("2027-10-13T20:00:00+01:00");
  await app.openPreview({ scenario: "empty" });
  await app.openSection("Fasting");
  await app.pressButton("I am 18 or older");
  await app.pressButton("Start");

  await app.page.clock.setFixedTime("2027-10-14T07:30:00+01:00");
  await app.pressButton("End");

  await expect(app.getControl("img", /Wednesday: 4 h, Thursday: 7 h 30 min/)).toBeVisible();
});
