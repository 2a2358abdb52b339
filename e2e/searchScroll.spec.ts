import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("a new query scrolls the results back to the top", async ({ app, page }) => {
  const results = page.getByTestId("idea-search-result-name");
  await app.openPreview({ scenario: "empty" });
  await app.openRootTab("Ideas");
  await app.enterText("Search ideas", "r");
  await results.nth(15).scrollIntoViewIfNeeded();
  await expect(results.first()).not.toBeInViewport();

  await app.enterText("Search ideas", "re");

  await expect(results.first()).toBeInViewport();
});
