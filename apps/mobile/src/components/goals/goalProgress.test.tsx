import type { Goal } from "@ringlet/domain/goals/goalSchema";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { buildHabit, type UserDataOverrides } from "@ringlet/test/builders";
import { buildGoal, buildMilestones } from "@ringlet/test/goalBuilders";
import {
  openRootTab,
  openSection,
  pressButton,
  pressControl,
  pressTab,
} from "@ringlet/test/interactions";
import { renderApp } from "@ringlet/test/renderApp";
import { screen } from "@testing-library/react-native";

const EARLIER_DATE_TIME = new Date("2027-10-03T12:00").toISOString();
const TODAY_DATE_TIME = new Date("2027-10-14T09:00").toISOString();

function buildGoalData(doneAtValues: (string | null)[], overrides?: Partial<Goal>) {
  return {
    items: [buildGoal(overrides)],
    milestones: createRecordMap(buildMilestones(doneAtValues)),
  };
}

async function openDetail(data: UserDataOverrides) {
  const app = await renderApp({ data });
  await openSection("Goals");
  await pressButton(/^Run a 5K/);
  return app;
}

test("completing a milestone updates the percentage", async () => {
  await openDetail(buildGoalData([null, null, null]));

  await pressControl("checkbox", "Run 1 km");

  expect(screen.getByText("33% complete")).toBeOnTheScreen();
});

test.each(["playful", "calm"] as const)(
  "completing the last milestone celebrates in the %s look",
  async (look) => {
    const app = await openDetail({
      ...buildGoalData([EARLIER_DATE_TIME, null]),
      settings: { look },
    });

    await pressControl("checkbox", "Run 2 km");

    expect(screen.getByText("Goal reached")).toBeOnTheScreen();
    expect(app.services.haptics.playedEffects).toEqual(["success"]);
  },
);

describe("clearing a milestone of a reached goal", () => {
  beforeEach(async () => {
    await openDetail(buildGoalData([EARLIER_DATE_TIME], { doneAt: EARLIER_DATE_TIME }));
    await pressControl("checkbox", "Run 1 km");
  });

  test("reopens the goal", () => {
    expect(screen.getByText("0% complete")).toBeOnTheScreen();
  });

  test("is undone with the original date", async () => {
    await pressButton("Undo");

    expect(screen.getByText("Reached 3 Oct")).toBeOnTheScreen();
  });
});

test("a goal without milestones has a ring of its own", async () => {
  await openDetail(buildGoalData([]));

  await pressControl("checkbox", "Run a 5K");

  expect(screen.getByText("Reached today")).toBeOnTheScreen();
});

test("a deleted supporting habit leaves no empty section", async () => {
  const habit = buildHabit();
  await openDetail({ items: [habit, buildGoal({ supportingHabitIds: [habit.id] })] });
  await pressButton(/^Read, /);

  await pressButton("Delete");
  await pressButton("Delete for good");

  expect(screen.getByRole("heading", { name: "Run a 5K" })).toBeOnTheScreen();
  expect(screen.queryByText("Habits that help")).toBeNull();
});

test("Delete says how many milestones are deleted with the goal", async () => {
  await openDetail(buildGoalData([null, null]));

  await pressButton("Delete");

  expect(screen.getByText(/^Its 2 milestones go with it/)).toBeOnTheScreen();
});

test("an archived goal moves to the list's Archived section", async () => {
  await openDetail(buildGoalData([null]));

  await pressButton("Archive");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "Archived (1)" })).toBeCollapsed();
});

test("the card on Home names the next milestone", async () => {
  await renderApp({ data: buildGoalData([EARLIER_DATE_TIME, null]) });

  await openRootTab("Home");

  expect(screen.getByRole("button", { name: "Goals, Next: Run 2 km" })).toBeOnTheScreen();
});

describe("an overdue goal on Today", () => {
  beforeEach(async () => {
    await renderApp({ data: buildGoalData([EARLIER_DATE_TIME, null], { dueDate: "2027-10-12" }) });
  });

  test("shows its progress", () => {
    expect(screen.getByText("50% complete · Due 2 days ago Next: Run 2 km")).toBeOnTheScreen();
  });

  test("replaces the empty state", () => {
    expect(screen.queryByText("Nothing due today")).toBeNull();
    expect(screen.getByText("1 goal is due")).toBeOnTheScreen();
  });

  test("has no ring when it has milestones", () => {
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("is listed only under All", async () => {
    await pressTab("Habits");

    expect(screen.queryByText("Run a 5K")).toBeNull();
  });
});

test("Done today lists the day's milestones and reached goals", async () => {
  await renderApp({
    data: buildGoalData([EARLIER_DATE_TIME, TODAY_DATE_TIME], { doneAt: TODAY_DATE_TIME }),
  });

  await pressButton("Done today (2)");

  expect(screen.getByRole("button", { name: "Run a 5K, Reached today" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Run 2 km, Milestone · Run a 5K" })).toBeOnTheScreen();
});

test("reaching the day's only due goal completes the summary", async () => {
  await renderApp({ data: buildGoalData([], { dueDate: "2027-10-14" }) });

  await pressControl("checkbox", "Run a 5K");

  expect(screen.getByText("Nicely done")).toBeOnTheScreen();
});

describe("a goal without milestones that is completed on Today", () => {
  const getRing = () => screen.getByRole("checkbox", { name: "Run a 5K" });

  beforeEach(async () => {
    const items = [
      buildGoal({ dueDate: "2027-10-14" }),
      buildGoal({ id: "passport", title: "Renew my passport", dueDate: "2027-10-14" }),
    ];
    await renderApp({ data: { items } });
    await pressControl("checkbox", "Run a 5K");
  });

  test("keeps its position", () => {
    expect(screen.getAllByRole("checkbox")[0]).toBeChecked();
  });

  test("is reopened by Undo", async () => {
    await pressButton("Undo");

    expect(getRing()).not.toBeChecked();
  });

  test("stays reached after a second press", async () => {
    await pressControl("checkbox", "Run a 5K");

    expect(getRing()).toBeChecked();
  });

  test("is not also listed under Done today", () => {
    expect(screen.queryByRole("button", { name: /^Done today/ })).toBeNull();
  });

  test("moves behind Done today when the user leaves", async () => {
    await openRootTab("Home");
    await openRootTab("Today");

    expect(screen.queryByText("Run a 5K")).toBeNull();
    expect(screen.getByRole("button", { name: "Done today (1)" })).toBeCollapsed();
  });
});

test.each([
  [5, true],
  [6, false],
])("with %i reached goals, their section has expanded: %s", async (goalCount, expanded) => {
  const items = Array.from({ length: goalCount }, (_, index) =>
    buildGoal({ id: `goal-${index}`, doneAt: EARLIER_DATE_TIME }),
  );
  await renderApp({ data: { items } });

  await openSection("Goals");

  expect(screen.getByRole("button", { name: /^Reached/, expanded })).toBeOnTheScreen();
});
