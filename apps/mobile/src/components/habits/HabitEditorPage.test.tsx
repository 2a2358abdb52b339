import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import {
  enterText,
  openSection,
  pressButton,
  pressButtonTwice,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const customHabit = buildHabit({ target: 10, perDay: 3 });

async function openNewEditor() {
  const app = await renderApp();
  await openSection("Habits");
  await pressButton("Add habit");
  return app;
}

async function openEditor(habit: Habit, completions = {}) {
  const app = await renderApp({ data: { items: [habit], completions } });
  await pressButton(/^Read, /);
  await pressButton("Edit");
  return app;
}

async function readStoredItems(app: Awaited<ReturnType<typeof renderApp>>) {
  return Object.values((await app.readStoredData()).items);
}

test("a new habit is saved with every field", async () => {
  const app = await openNewEditor();

  await enterText("Name", " Drink water ");
  await pressControl("radio", "Teal");
  await pressButton("Choose an icon");
  await pressControl("radio", "glass water");
  await pressControl("radio", "Weekdays");
  await pressButton("Increase Times per day");
  await enterText("When or where (optional)", "After lunch");
  await pressButton("Save");

  expect(await readStoredItems(app)).toMatchObject([
    {
      name: "Drink water",
      hue: "teal",
      icon: "glass-water",
      period: "week",
      weekdays: 31,
      perDay: 2,
      target: 10,
      cue: "After lunch",
    },
  ]);
});

test("consecutive new habits have different hues", async () => {
  const app = await openNewEditor();
  await enterText("Name", "Read");
  await pressButton("Save");

  await pressButton("Add habit");
  await enterText("Name", "Walk");
  await pressButton("Save");

  expect(await readStoredItems(app)).toMatchObject([{ hue: "amber" }, { hue: "rose" }]);
});

test.each(["١٢", "۱۲"])("a number field reads the digits %s", async (text) => {
  const app = await openEditor(customHabit);

  await enterText("Target", text);
  await pressButton("Save");

  expect(await readStoredItems(app)).toMatchObject([{ target: 12 }]);
});

test("a double press on Save creates one habit", async () => {
  const app = await openNewEditor();
  await enterText("Name", "Read");

  await pressButtonTwice("Save");

  expect(await readStoredItems(app)).toHaveLength(1);
});

test.each([
  ["Name can’t be empty.", "Name", "   "],
  ["Name can be up to 60 characters.", "Name", "a".repeat(61)],
  ["Times per day must be at least 1.", "Times per day", "0"],
  ["Times per day can be at most 20.", "Times per day", "21"],
  ["Target must be a whole number.", "Target", "2.5"],
  ["Target can be at most 200.", "Target", "201"],
  ["Target can be at most 200.", "Target", "9".repeat(20)],
])("invalid input is kept and not saved: %s", async (expectedError, label, text) => {
  const app = await openEditor(customHabit);

  await enterText(label, text);
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
  expect(screen.getByLabelText(label)).toHaveProp("value", text);
  expect(await readStoredItems(app)).toEqual([customHabit]);
});

test("a schedule without a weekday is not saved", async () => {
  const thursdayHabit = buildHabit({ target: 1, weekdays: 0b000_1000 });
  const app = await openEditor(thursdayHabit);

  await pressControl("checkbox", "Thursday");
  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Days: choose at least one.");
  expect(await readStoredItems(app)).toEqual([thursdayHabit]);
});

describe("choosing weekdays", () => {
  const MONDAY_TO_FRIDAY = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"];

  test.each([
    ["Every day", ["Tuesday", "Thursday", "Saturday", "Sunday"], "3"],
    ["Weekdays", ["Saturday"], "6"],
    ["Weekdays", [...MONDAY_TO_FRIDAY, "Saturday", "Sunday"], "2"],
    ["3 times a week", MONDAY_TO_FRIDAY, "2"],
    ["3 times a week", [...MONDAY_TO_FRIDAY, "Monday", "Friday"], "3"],
  ])("from %s, toggling %j makes the target %s", async (preset, weekdays, expectedTarget) => {
    await openEditor(buildHabit());
    await pressControl("radio", preset);
    await pressControl("radio", "Custom");

    for (const weekday of weekdays) await pressControl("checkbox", weekday);

    expect(screen.getByLabelText("Target")).toHaveDisplayValue(expectedTarget);
  });

  test("keeps a typed target that still fits", async () => {
    await openEditor(buildHabit());
    await pressControl("radio", "Custom");
    await enterText("Target", "4");

    await pressControl("checkbox", "Sunday");

    expect(screen.getByLabelText("Target")).toHaveDisplayValue("4");
  });
});

test("a preset keeps the times per day, and is read back as a sentence", async () => {
  await openEditor(customHabit);

  await pressControl("radio", "3 times a week");

  expect(screen.getByText("3 days a week, 3 times a day")).toBeOnTheScreen();
});

test.each([
  ["8", "24"],
  ["3", "10"],
])(
  "retyping times per day from 3 to %s makes a target of 10 %s",
  async (perDay, expectedTarget) => {
    await openEditor(customHabit);

    await enterText("Times per day", "");
    await enterText("Times per day", perDay);

    expect(screen.getByLabelText("Target")).toHaveDisplayValue(expectedTarget);
  },
);

test.each([
  ["2", "Week", /less than one full day/, "3"],
  ["30", "Week", /may not have room/, "21"],
  ["250", "Quarter", /^The target can be at most 200/, "198"],
])("a target of %s per %s has a hint with a fix", async (target, period, hint, expectedTarget) => {
  await openEditor(customHabit);
  await pressControl("radio", period);
  await enterText("Target", target);
  expect(screen.getByText(hint)).toBeOnTheScreen();

  await pressButton(`Set target to ${expectedTarget}`);

  expect(screen.getByLabelText("Target")).toHaveDisplayValue(expectedTarget);
  expect(screen.queryByText(hint)).toBeNull();
});

test("a count above the new times per day shows a full ring", async () => {
  const habit = buildHabit({ perDay: 8, target: 56 });
  await openEditor(habit, buildCompletions({ [habit.id]: { "2027-10-14": 5 } }));

  await enterText("Times per day", "3");
  await pressButton("Save");
  await pressButton("Back");
  await pressButton("Done today (1)");

  expect(screen.getByRole("checkbox", { name: "Read, 5 of 3" })).toBeChecked();
});

describe("leaving the editor", () => {
  test("does not ask when nothing changed", async () => {
    await openEditor(customHabit);

    await pressButton("Back");

    expect(screen.queryByText("Edit habit")).toBeNull();
  });

  test("keeps the typed text after Keep editing", async () => {
    await openEditor(customHabit);
    await enterText("Name", "Write");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Write");
  });

  test("saves nothing after Discard", async () => {
    const app = await openEditor(customHabit);
    await pressControl("radio", "Once a week");

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.queryByText("Edit habit")).toBeNull();
    expect(await readStoredItems(app)).toEqual([customHabit]);
  });
});
