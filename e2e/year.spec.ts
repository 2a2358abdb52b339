import { expect } from "@playwright/test";
import { openSeptember } from "./screens/yearScreens";
import { test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.page.clock.setSystemTime("2027-10-14T18:30:00+01:00");
  await app.openPreview({ scenario: "sample" });
  await openSeptember(app);
});

test("a day lists as many rows as its label counts", async ({ app }) => {
  const dayCell = app.getControl("radio", / 16 September, /);
  const label = await dayCell.getAttribute("aria-label");
  const expectedCount = Number(label?.match(/(\d+) things done/)?.[1]);

  await dayCell.click();

  await expect(app.page.getByRole("button", { name: /, / })).toHaveCount(expectedCount);
});

test("Share sends the text that it previews", async ({ app }) => {
  const sharedTexts: string[] = [];
  app.page.on("dialog", (dialog) => {
    sharedTexts.push(dialog.message());
    return dialog.accept();
  });
  await app.pressButton("Share");
  const previewText = await app.page.getByText(/^My September 2027 in Ringlet/).textContent();

  await app.pressButton("Share this text");

  await expect.poll(() => sharedTexts).toEqual([previewText]);
});
