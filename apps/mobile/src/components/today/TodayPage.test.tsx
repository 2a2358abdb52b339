import {
  buildChore,
  buildCompletions,
  buildHabit,
  buildRoom,
  buildRoomTask,
} from "@ringlet/test/builders";
import { TEST_DEVICE_SETTINGS } from "@ringlet/test/createTestServices";
import {
  advanceTime,
  listRingLabels,
  openRootTab,
  pressButton,
  pressControl,
  pressTab,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const habit = buildHabit();
const waterHabit = buildHabit({
  id: "water",
  name: "Drink water",
  perDay: 8,
  target: 56,
  order: 1,
});

const getRing = (name) => screen.getByRole("checkbox", { name });

async function leaveAndReturn() {
  await openRootTab("Home");
  await openRootTab("Today");
}

test("acceptance check 2, habit tick: Undo within 5 s empties the ring and leaves no Completion", async () => {
  const app = await renderApp({ data: { items: [habit] } });
  await pressControl("checkbox", "Read");
  expect(getRing("Read")).toBeChecked();

  await advanceTime(4900);
  await pressButton("Undo");

  expect(getRing("Read")).not.toBeChecked();
  expect((await app.readStoredData()).completions).toEqual({});
});

test("acceptance check 3, multi-count habit: three presses show 3/8", async () => {
  await renderApp({ data: { items: [waterHabit] } });

  for (let pressIndex = 0; pressIndex < 3; pressIndex++)
    await pressControl("checkbox", /^Drink water/);

  expect(getRing(/^Drink water/)).toHaveTextContent("3/8");
  expect(getRing(/^Drink water/)).toBePartiallyChecked();
});

test("acceptance check 4, weekly target: a habit that has met its target is not listed", async () => {
  const completions = buildCompletions({
    [habit.id]: { "2027-10-11": 1, "2027-10-12": 1, "2027-10-13": 1 },
  });

  await renderApp({ data: { items: [{ ...habit, target: 3 }], completions } });

  expect(screen.queryByText("Read")).toBeNull();
  expect(screen.getByText("Nothing due today")).toBeOnTheScreen();
});

test("without items, the summary does not imply finished work", async () => {
  await renderApp();

  expect(screen.getByText("Nothing is due")).toBeOnTheScreen();
});

test("a count persists across a restart", async () => {
  const app = await renderApp({ data: { items: [waterHabit] } });
  await pressControl("checkbox", /^Drink water/);

  await app.restartApp();

  expect(getRing(/^Drink water/)).toHaveTextContent("1/8");
});

test("a press on a full ring does not change the count", async () => {
  await renderApp({ data: { items: [habit] } });
  await pressControl("checkbox", "Read");

  await pressControl("checkbox", "Read");

  expect(screen.getByText("1 of 7 this week")).toBeOnTheScreen();
});

test.each([
  ["playful", "light"],
  ["calm", "soft"],
])("the %s look plays the %s haptic effect", async (look, expectedEffect) => {
  const app = await renderApp({ data: { items: [waterHabit], settings: { look } } });

  await pressControl("checkbox", /^Drink water/);

  expect(app.services.haptics.playedEffects).toEqual([expectedEffect]);
});

test("a tab lists only its own group", async () => {
  await renderApp({
    data: { items: [habit, buildRoomTask(), buildChore()], rooms: [buildRoom()] },
  });

  await pressTab("Keeping up");

  expect(listRingLabels()).toEqual(["Water the plants"]);
});

test("an overdue item shows the number of overdue days", async () => {
  await renderApp({ data: { items: [buildChore({ initialDoneDate: "2027-10-04" })] } });

  expect(screen.getByText("Due 3 days ago")).toBeOnTheScreen();
});

test.each([
  "🧘🏽‍♀️ Yoga",
  "Cafe\u0301",
  "قراءة كتاب",
  "<b>Read</b>",
  "{{count}}",
  "$t(x)",
  "$& 100%",
])("the name %s is shown as typed", async (name) => {
  await renderApp({ data: { items: [{ ...waterHabit, name }] } });

  await pressControl("checkbox", `${name}, 0 of 8`);

  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByText(`${name}: 1 of 8`)).toBeOnTheScreen();
});

describe("the snackbar", () => {
  test("closes after 5 s", async () => {
    await renderApp({ data: { items: [habit] } });
    await pressControl("checkbox", "Read");

    await advanceTime(5000);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test("offers Undo again after a press on a full ring", async () => {
    await renderApp({ data: { items: [habit] } });
    await pressControl("checkbox", "Read");
    await advanceTime(5000);

    await pressControl("checkbox", "Read");

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  test("stays open while a screen reader is on", async () => {
    const deviceSettings = { ...TEST_DEVICE_SETTINGS, isScreenReaderEnabled: async () => true };
    await renderApp({ data: { items: [habit] }, services: { deviceSettings } });
    await pressControl("checkbox", "Read");

    await advanceTime(30_000);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });
});

describe("a done row", () => {
  test("keeps its position while Today is open", async () => {
    await renderApp({ data: { items: [habit, waterHabit] } });

    await pressControl("checkbox", "Read");

    expect(listRingLabels()).toEqual(["Read", "Drink water, 0 of 8"]);
  });

  test("moves behind Done today when the user leaves", async () => {
    await renderApp({ data: { items: [habit] } });
    await pressControl("checkbox", "Read");

    await leaveAndReturn();

    expect(listRingLabels()).toEqual([]);
    expect(screen.getByText("All done for today")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Done today (1)" })).toBeCollapsed();
  });

  test("stays under Done today when its full ring is pressed", async () => {
    await renderApp({
      data: { items: [habit], completions: buildCompletions({ [habit.id]: { "2027-10-14": 1 } }) },
    });
    await pressButton("Done today (1)");

    await pressControl("checkbox", "Read");

    expect(screen.getByRole("button", { name: "Done today (1)" })).toBeExpanded();
  });

  test("can be undone from Done today", async () => {
    await renderApp({
      data: { items: [habit], completions: buildCompletions({ [habit.id]: { "2027-10-14": 1 } }) },
    });
    await pressButton("Done today (1)");

    await pressControl("checkbox", "Read");
    await pressButton("Undo");

    expect(getRing("Read")).not.toBeChecked();
  });
});

describe("an on-track habit", () => {
  const data = {
    items: [{ ...habit, target: 3 }, waterHabit],
    completions: buildCompletions({ [habit.id]: { "2027-10-11": 1, "2027-10-13": 1 } }),
  };

  test("is marked and listed last", async () => {
    await renderApp({ data });

    expect(listRingLabels()).toEqual(["Drink water, 0 of 8", "Read"]);
    expect(screen.getByText("On track · 2 of 3 this week")).toBeOnTheScreen();
  });

  test("joins the day's total only once it is done", async () => {
    await renderApp({ data });
    expect(screen.getByLabelText("0 of 1 done today")).toBeOnTheScreen();

    await pressControl("checkbox", "Read");

    expect(screen.getByLabelText("1 of 2 done today")).toBeOnTheScreen();
  });
});
