import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test.beforeEach(({ app }) => app.openPreview({ scenario: "empty" }));

test("adding a recommended habit from Today takes three presses", async ({ app, page }) => {
  await app.pressButton("Add something");
  await app.pressButton(/an easy one to start with$/);
  const name = await app.getControl("textbox", "Name").inputValue();
  await app.pressButton("Save");

  await expect(app.getControl("heading", "Today")).toBeVisible();
  await expect(page.getByRole("checkbox", { name })).toBeVisible();
});

test("search shows results as the user types, and keeps the focus", async ({ app, page }) => {
  await app.openRootTab("Ideas");
  const searchField = app.getControl("textbox", "Search ideas");

  await searchField.pressSequentially("hydrate");

  await expect(page.getByTestId("idea-search-result-name").first()).toHaveText("Drink water");
  await expect(searchField).toBeFocused();
});

test("a search result shows Added after its editor saves", async ({ app }) => {
  await app.openRootTab("Ideas");
  await app.enterText("Search ideas", "hydrate");

  await app.pressButton("Add Drink water");
  await app.pressButton("Save");

  await expect(app.getControl("button", "Added, open Drink water")).toBeVisible();
});

test("View in the snackbar opens the new habit with its first step", async ({ app, page }) => {
  await app.openRootTab("Ideas");
  await app.enterText("Search ideas", "hydrate");
  await app.pressButton("Add Drink water");
  await app.pressButton("Save");

  await app.pressButton("View");

  await expect(page.getByText("First step")).toBeVisible();
});
