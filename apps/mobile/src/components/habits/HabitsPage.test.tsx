import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { buildHabit } from "@ringlet/test/builders";
import {
  fireEventAsync,
  listRingLabels,
  openSection,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

async function openHabits(items: Habit[]) {
  const app = await renderApp({ data: { items } });
  await openSection("Habits");
  return app;
}

async function listTodayNamesAfterRestart(app: Awaited<ReturnType<typeof renderApp>>) {
  await app.restartApp();
  return listRingLabels();
}

test("a habit that is not due today can be completed", async () => {
  await openHabits([buildHabit({ target: 1, weekdays: 0b000_0001 })]);

  await pressControl("checkbox", "Read");

  expect(screen.getByText("Every Mon · 1 of 1 this week")).toBeOnTheScreen();
});

test("a restored habit returns to Today", async () => {
  const app = await openHabits([buildHabit({ archived: true })]);
  await pressButton("Archived (1)");
  await pressButton(/^Read, /);

  await pressButton("Restore");

  expect(await listTodayNamesAfterRestart(app)).toEqual(["Read"]);
});

describe("the order on Today", () => {
  const habits = ["Read", "Walk", "Write"].map((name, order) =>
    buildHabit({ id: name, name, order }),
  );

  test("follows the Move up button", async () => {
    const app = await openHabits(habits);
    await pressButton("Reorder");

    await pressButton("Move Write up");

    expect(await listTodayNamesAfterRestart(app)).toEqual(["Read", "Write", "Walk"]);
  });

  test("follows the Move down accessibility action", async () => {
    const app = await openHabits(habits);
    await pressButton("Reorder");

    await fireEventAsync(screen.getByLabelText("Reorder Read"), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });

    expect(await listTodayNamesAfterRestart(app)).toEqual(["Walk", "Read", "Write"]);
  });
});
