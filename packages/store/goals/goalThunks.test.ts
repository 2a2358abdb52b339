import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { buildHabit } from "@ringlet/test/builders";
import { buildGoal, buildGoalDraft, buildMilestones } from "@ringlet/test/goalBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import fc from "fast-check";
import { describe, expect, test, vi } from "vitest";
import { ZodError } from "zod";
import { selectHabits } from "../habits/habitSelectors";
import { itemsDeleted } from "../items/itemsSlice";
import { createGoal, updateGoal } from "./goalDraftThunks";
import {
  completeGoal,
  completeMilestone,
  setGoalDoneAt,
  setMilestoneDoneAt,
} from "./goalProgressThunks";
import { selectGoalStatus } from "./goalSelectors";
import { selectGoalMilestones } from "./milestoneSelectors";

const doneAt = "2027-10-01T12:00:00.000Z";
const goalId = buildGoal().id;

async function openGoalStore(doneAtValues: (string | null)[], goal = buildGoal()) {
  const milestones = buildMilestones(doneAtValues);
  const { store } = await openTestStore({
    data: { items: [goal], milestones: createRecordMap(milestones) },
  });
  const getGoal = () => selectGoalStatus(store.getState(), goalId)?.goal;
  const getMilestones = () => selectGoalMilestones(store.getState(), goalId);
  return { store, milestones, getGoal, getMilestones };
}

describe("createGoal", () => {
  const draft = buildGoalDraft({ habitIdeaIds: ["h-water"], milestones: buildMilestones([null]) });

  test("stores the goal, its milestones and its new habits in one write", async () => {
    const { store } = await openTestStore();
    await vi.advanceTimersByTimeAsync(100);
    const writeData = store.dispatch((_dispatch, _getState, { database }) =>
      vi.spyOn(database, "writeData"),
    );

    store.dispatch(createGoal(draft));
    await vi.advanceTimersByTimeAsync(100);

    expect(writeData).toHaveBeenCalledExactlyOnceWith(store.getState().data);
  });

  test("links an already added idea's habit once", async () => {
    const habit = buildHabit({ sourceIdeaId: "h-water" });
    const { store } = await openTestStore({ data: { items: [habit] } });

    const newGoalId = store.dispatch(createGoal({ ...draft, supportingHabitIds: [habit.id] }));

    expect(selectGoalStatus(store.getState(), newGoalId)?.goal.supportingHabitIds).toEqual([
      habit.id,
    ]);
  });

  test("creates no habit when a milestone is invalid", async () => {
    const { store } = await openTestStore();
    const invalidDraft = { ...draft, milestones: [{ id: "blank", title: " " }] };

    expect(() => store.dispatch(createGoal(invalidDraft))).toThrow(ZodError);

    expect(selectHabits(store.getState())).toEqual([]);
  });
});

describe("updateGoal", () => {
  test("keeps the doneAt of a renamed and moved milestone", async () => {
    const { store, getMilestones } = await openGoalStore([doneAt, null]);
    const milestones = [
      { id: "milestone-2", title: "Run 2 km" },
      { id: "milestone-1", title: "Walk 1 km" },
    ];

    store.dispatch(updateGoal(goalId, buildGoalDraft({ milestones })));

    expect(getMilestones()).toMatchObject([{ doneAt: null }, { title: "Walk 1 km", doneAt }]);
  });

  test("reopens a reached goal that gains a milestone", async () => {
    const { store, milestones, getGoal } = await openGoalStore([doneAt], buildGoal({ doneAt }));
    const draft = buildGoalDraft({ milestones: [...milestones, { id: "new", title: "Run 6 km" }] });

    store.dispatch(updateGoal(goalId, draft));

    expect(getGoal()?.doneAt).toBeNull();
  });

  test("completes a goal that loses its only undone milestone", async () => {
    const { store, milestones, getGoal } = await openGoalStore([doneAt, null]);

    store.dispatch(updateGoal(goalId, buildGoalDraft({ milestones: milestones.slice(0, 1) })));

    expect(getGoal()?.doneAt).toBe(doneAt);
  });

  test("keeps the doneAt of a reached goal without milestones", async () => {
    const { store, getGoal } = await openGoalStore([], buildGoal({ doneAt }));

    store.dispatch(updateGoal(goalId, buildGoalDraft({ title: "Run a 10K" })));

    expect(getGoal()).toMatchObject({ title: "Run a 10K", doneAt });
  });
});

test("after any sequence of changes, a goal is done exactly when all its milestones are", async () => {
  const milestones = buildMilestones([null, null, null]);
  const milestoneIdArbitrary = fc.constantFrom(...milestones.map(({ id }) => id));
  const thunkArbitrary = fc.oneof(
    milestoneIdArbitrary.map(completeMilestone),
    milestoneIdArbitrary.map((id) => setMilestoneDoneAt(id, null)),
    fc.constantFrom(doneAt, null).map((value) => setGoalDoneAt(goalId, value)),
    fc
      .shuffledSubarray(milestones, { minLength: 1 })
      .map((subset) => updateGoal(goalId, buildGoalDraft({ milestones: subset }))),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(thunkArbitrary), async (thunks) => {
      const { store, getGoal, getMilestones } = await openGoalStore([doneAt, null]);

      for (const thunk of thunks) store.dispatch(thunk);

      const isEveryMilestoneDone = getMilestones().every((milestone) => milestone.doneAt !== null);
      expect(getGoal()?.doneAt !== null).toBe(isEveryMilestoneDone);
    }),
  );
});

test("completeGoal sets doneAt from the clock", async () => {
  const { store, getGoal } = await openGoalStore([]);

  store.dispatch(completeGoal(goalId));

  expect(getGoal()?.doneAt).toBe(new Date().toISOString());
});

describe("deleting a goal", () => {
  test("deletes its milestones and no others", async () => {
    const { store } = await openGoalStore([doneAt, null]);
    store.dispatch(createGoal(buildGoalDraft({ milestones: [{ id: "other", title: "Swim" }] })));

    store.dispatch(itemsDeleted([goalId]));

    expect(Object.keys(store.getState().data.milestones)).toEqual(["other"]);
  });

  test("makes a later setMilestoneDoneAt do nothing", async () => {
    const { store, getMilestones } = await openGoalStore([null]);
    store.dispatch(itemsDeleted([goalId]));

    store.dispatch(setMilestoneDoneAt("milestone-1", doneAt));

    expect(getMilestones()).toEqual([]);
  });
});
