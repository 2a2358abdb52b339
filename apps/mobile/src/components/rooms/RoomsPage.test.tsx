import { buildRoom, buildRoomTask } from "@ringlet/test/builders";
import {
  enterText,
  getButton,
  listRingLabels,
  openRootTab,
  openSection,
  pickDateTime,
  pressButton,
  pressControl,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const DEEP_TASKS_SWITCH = /^Add deep-clean extras/;
const dueTask = buildRoomTask({ everyDays: 7, initialDoneDate: "2027-10-07" });

async function openKitchen(items = [dueTask]) {
  const app = await renderApp({ data: { rooms: [buildRoom()], items } });
  await openSection("My home");
  await pressButton(/^Kitchen, /);
  return app;
}

test("acceptance check 5, room freshness: a weekly task done 7 days ago shows 0 and is on Today", async () => {
  await renderApp({ data: { rooms: [buildRoom()], items: [dueTask] } });

  await openSection("My home");
  expect(getButton("Kitchen, 0% fresh · 1 task due")).toBeOnTheScreen();

  await pressButton("Back");
  await openRootTab("Today");
  expect(getButton("Mop the floor, Kitchen · Every week")).toBeOnTheScreen();
});

test("a room without an enabled task shows No tasks", async () => {
  await renderApp({ data: { rooms: [buildRoom()], items: [{ ...dueTask, enabled: false }] } });

  await openSection("My home");

  expect(getButton("Kitchen, No tasks")).toBeOnTheScreen();
});

describe("the room detail", () => {
  test("shows the new name of a renamed room", async () => {
    await openKitchen();
    await pressButton("Edit");
    await enterText("Name", "Galley");

    await pressButton("Save");

    expect(screen.getByRole("heading", { name: "Galley" })).toBeOnTheScreen();
  });

  test("updates the freshness after a completion", async () => {
    await openKitchen();

    await pressControl("checkbox", "Mop the floor, Kitchen");

    expect(screen.getByText("100% fresh")).toBeOnTheScreen();
  });

  test("keeps the row order after a completion", async () => {
    await openKitchen([dueTask, buildRoomTask({ id: "task-2", title: "Dust" })]);

    await pressControl("checkbox", "Mop the floor, Kitchen");

    expect(listRingLabels()).toEqual(["Mop the floor, Kitchen", "Dust, Kitchen"]);
  });

  test("adds the deep tasks once a condition is selected", async () => {
    await openKitchen([]);
    await pressControl("switch", DEEP_TASKS_SWITCH);

    await pressButton(/^So-so/);

    expect(getButton("Clean inside the microwave, Every 3 weeks · Due today")).toBeOnTheScreen();
  });

  test("leaves the switch off when the condition sheet is closed", async () => {
    await openKitchen();
    await pressControl("switch", DEEP_TASKS_SWITCH);

    await pressButton("Close");

    expect(screen.getByRole("switch", { name: DEEP_TASKS_SWITCH })).not.toBeChecked();
  });

  test("hides the deep tasks when the switch is turned off", async () => {
    await openKitchen([dueTask, buildRoomTask({ id: "task-2", title: "Dust", tier: "deep" })]);

    await pressControl("switch", DEEP_TASKS_SWITCH);

    expect(listRingLabels()).toEqual(["Mop the floor, Kitchen"]);
  });

  test("restores an archived task", async () => {
    await openKitchen([{ ...dueTask, archived: true }]);
    await pressButton("Archived (1)");
    await pressButton(/^Mop the floor/);

    await pressButton("Restore");
    await pressButton("Back");

    expect(listRingLabels()).toEqual(["Mop the floor, Kitchen"]);
  });

  test("says what is deleted with the room", async () => {
    await openKitchen();

    await pressButton("Delete room");

    expect(screen.getByText(/^Its 1 task goes with it/)).toBeOnTheScreen();
  });

  test("deletes the room after confirmation", async () => {
    await openKitchen();
    await pressButton("Delete room");

    await pressButton("Delete for good");

    expect(screen.getByRole("heading", { name: "No rooms yet" })).toBeOnTheScreen();
  });
});

describe("the task editor", () => {
  test("creates a task that is due one interval after it was last done", async () => {
    await openKitchen([]);
    await pressButton("Add task");
    await enterText("Name", "Oil the board");
    await pressControl("radio", "Every 2 weeks");
    await pickDateTime("When did you last do this?", "2027-10-10T12:00");

    await pressButton("Save");

    expect(getButton("Oil the board, Every 2 weeks · Due 24 Oct")).toBeOnTheScreen();
  });

  test.each(["Every day", "Every week", "Every 2 weeks", "Every 30 days", "Every 90 days"])(
    "lists a task with the label of its preset, %s",
    async (presetLabel) => {
      await openKitchen([]);
      await pressButton("Add task");
      await enterText("Name", "Oil the board");
      await pressControl("radio", presetLabel);

      await pressButton("Save");

      expect(getButton(`Oil the board, ${presetLabel} · Due today`)).toBeOnTheScreen();
    },
  );

  test("changes the frequency of a task", async () => {
    const app = await openKitchen();
    await pressButton(/^Mop the floor/);
    await pressButton("Edit");
    await enterText("Number of days", "10");

    await pressButton("Save");

    expect((await app.readStoredData()).items).toEqual({
      [dueTask.id]: { ...dueTask, everyDays: 10 },
    });
  });

  test.each([
    ["0", "Number of days must be at least 1."],
    ["366", "Number of days can be at most 365."],
    ["1.5", "Number of days must be a whole number."],
  ])("rejects a frequency of %s days", async (text, expectedMessage) => {
    const app = await openKitchen([]);
    await pressButton("Add task");
    await enterText("Name", "Dust");
    await enterText("Number of days", text);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect((await app.readStoredData()).items).toEqual({});
  });
});
