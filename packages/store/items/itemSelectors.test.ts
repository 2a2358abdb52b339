import { buildChore, buildHabit } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { incrementTodayCompletion, setCompletionCount } from "../completions/completionThunks";
import { selectItemStatus } from "./itemSelectors";

const habit = buildHabit();
const chore = buildChore();
const data = { items: [habit, chore] };

test("an increment keeps the status object of every other item", async () => {
  const { store } = await openTestStore({ data });
  const initialStatus = selectItemStatus(store.getState(), chore.id);

  store.dispatch(incrementTodayCompletion(habit));

  expect(selectItemStatus(store.getState(), chore.id)).toBe(initialStatus);
});

test("a Completion in an earlier month updates the status", async () => {
  const { store } = await openTestStore({ data });
  expect(selectItemStatus(store.getState(), chore.id)).toMatchObject({ lastDoneDate: null });

  store.dispatch(setCompletionCount(chore.id, "2027-08-31", 1));

  expect(selectItemStatus(store.getState(), chore.id)).toMatchObject({
    lastDoneDate: "2027-08-31",
  });
});
