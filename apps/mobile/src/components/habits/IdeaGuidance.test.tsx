import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import { pressButton, pressControl } from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

/** It has no Completion since its creation, so it gets the offer of the easier level. */
const regularHabit = buildIdeaHabit("h-read", "regular");

async function openDetail(habit: Habit) {
  const app = await renderApp({ data: { items: [habit] } });
  await pressButton(/^Read /);
  return app;
}

test("the first step is shown until the first Completion", async () => {
  await openDetail(buildIdeaHabit("h-read"));
  expect(screen.getByText("First step")).toBeOnTheScreen();

  await pressControl("checkbox", /14 October/);

  expect(screen.queryByText("First step")).toBeNull();
});

test("accepting an offer changes the habit to the offered level", async () => {
  await openDetail(regularHabit);

  await pressButton("Switch to Easy");

  expect(screen.getByRole("heading", { name: "Read two pages" })).toBeOnTheScreen();
});

test("Undo restores the previous level", async () => {
  const app = await openDetail(regularHabit);
  await pressButton("Switch to Easy");

  await pressButton("Undo");

  expect(Object.values((await app.readStoredData()).items)).toEqual([regularHabit]);
});

test("dismissing an offer hides it and keeps the level", async () => {
  await openDetail(regularHabit);

  await pressButton("Not now");

  expect(screen.queryByRole("button", { name: "Switch to Easy" })).toBeNull();
  expect(screen.getByRole("heading", { name: "Read ten pages" })).toBeOnTheScreen();
});
