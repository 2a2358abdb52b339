import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { buildHabit } from "@ringlet/test/builders";
import { buildGoal, buildGoalDraft, buildMilestones } from "@ringlet/test/goalBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { describe, expect, test } from "vitest";
import { incrementTodayCompletion } from "../completions/completionThunks";
import { selectDueGoalIds, selectGoalIds, selectGoalIdsReachedToday } from "./goalSelectors";
import { selectHabitOptions } from "./habitOptions";
import { selectMilestoneIdsDoneToday } from "./milestoneSelectors";

describe("selectGoalIds", () => {
  test("orders active goals by due date, with undated ones last", async () => {
    const items = [
      buildGoal({ id: "undated" }),
      buildGoal({ id: "later", dueDate: "2027-12-01" }),
      buildGoal({ id: "earlier", dueDate: "2027-11-01" }),
    ];
    const { store } = await openTestStore({ data: { items } });

    expect(selectGoalIds(store.getState(), "active")).toEqual(["earlier", "later", "undated"]);
  });

  test("orders reached goals by the latest doneAt", async () => {
    const items = [
      buildGoal({ id: "earlier", doneAt: "2027-01-01T12:00:00Z" }),
      buildGoal({ id: "later", doneAt: "2027-02-01T12:00:00Z" }),
    ];
    const { store } = await openTestStore({ data: { items } });

    expect(selectGoalIds(store.getState(), "reached")).toEqual(["later", "earlier"]);
  });
});

describe.each(
  Object.entries({ selectDueGoalIds, selectGoalIdsReachedToday, selectMilestoneIdsDoneToday }),
)("%s", (_name, selectIds) => {
  test("is not recomputed when a habit's count changes", async () => {
    const habit = buildHabit();
    const { store } = await openTestStore({ data: { items: [habit, buildGoal()] } });
    const previousIds = selectIds(store.getState());

    store.dispatch(incrementTodayCompletion(habit));

    expect(selectIds(store.getState())).toBe(previousIds);
  });

  test("omits archived goals", async () => {
    const doneAt = new Date("2027-10-14T09:00").toISOString();
    const items = [
      buildGoal({ archived: true, doneAt }),
      buildGoal({ id: "due", archived: true, dueDate: "2027-10-14" }),
    ];
    const milestones = createRecordMap(buildMilestones([doneAt]));
    const { store } = await openTestStore({ data: { items, milestones } });

    expect(selectIds(store.getState())).toEqual([]);
  });
});

describe("selectHabitOptions", () => {
  test("offers an already added idea once, as the user's habit", async () => {
    const habit = buildHabit({ sourceIdeaId: "h-water" });
    const { store } = await openTestStore({ data: { items: [habit] } });

    const options = selectHabitOptions(
      store.getState(),
      buildGoalDraft({ habitIdeaIds: ["h-water"] }),
    );

    expect(options).toEqual([
      { fieldName: "habitIdeaIds", id: "h-water", habit, status: "active" },
    ]);
  });

  test("offers an archived habit only when it already supports the goal", async () => {
    const items = ["linked", "unlinked"].map((id) => buildHabit({ id, archived: true }));
    const { store } = await openTestStore({ data: { items } });

    const options = selectHabitOptions(
      store.getState(),
      buildGoalDraft({ supportingHabitIds: ["linked"] }),
    );

    expect(options).toMatchObject([{ id: "linked", status: "archived" }]);
  });
});
