import { habitDraftSchema } from "@ringlet/domain/habits/habitSchema";
import { buildCompletions, buildHabit } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { ZodError } from "zod";
import { selectCompletions } from "../completions/completionSelectors";
import { selectActiveHabits, selectHabits } from "./habitSelectors";
import { createHabit, moveHabit, updateHabit } from "./habitThunks";

const habit = buildHabit({ perDay: 8, target: 56, order: 4 });
const draft = habitDraftSchema.parse(habit);

test("a new habit is ordered last", async () => {
  const { store } = await openTestStore({ data: { items: [habit] } });

  const habitId = store.dispatch(createHabit(draft));

  expect(selectHabits(store.getState()).map(({ id }) => id)).toEqual([habit.id, habitId]);
});

test("an invalid draft throws and is not saved", async () => {
  const { store } = await openTestStore();

  expect(() => store.dispatch(createHabit({ ...draft, weekdays: 0 }))).toThrow(ZodError);
  expect(selectHabits(store.getState())).toEqual([]);
});

test.each([{ target: 8 }, { perDay: 2 }, { weekdays: 1 }])(
  "the schedule change %o keeps the Completions",
  async (changes) => {
    const completions = buildCompletions({ [habit.id]: { "2027-10-13": 8, "2027-10-14": 5 } });
    const { store } = await openTestStore({ data: { items: [habit], completions } });

    store.dispatch(updateHabit(habit.id, { ...draft, ...changes }));

    expect(selectHabits(store.getState())).toMatchObject([changes]);
    expect(selectCompletions(store.getState())).toEqual(completions);
  },
);

test.each([
  [{ target: 8 }, "2027-10-14"],
  [{ name: "Write" }, null],
])("after the change %o, scheduleStartDate is %s", async (changes, scheduleStartDate) => {
  const { store } = await openTestStore({ data: { items: [habit] } });

  store.dispatch(updateHabit(habit.id, { ...draft, ...changes }));

  expect(selectHabits(store.getState())).toMatchObject([{ scheduleStartDate }]);
});

test("the indexes of a move skip archived habits", async () => {
  const items = ["archived", "first", "second", "third"].map((id, order) =>
    buildHabit({ id, order, archived: id === "archived" }),
  );
  const { store } = await openTestStore({ data: { items } });

  store.dispatch(moveHabit(0, 2));

  expect(selectActiveHabits(store.getState()).map(({ id }) => id)).toEqual([
    "second",
    "third",
    "first",
  ]);
});
