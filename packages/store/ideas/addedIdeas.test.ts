import { findHabitIdea } from "@ringlet/ideas/catalog";
import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { assert, expect, test } from "vitest";
import { selectHabits } from "../habits/habitSelectors";
import { addHabitIdea } from "./addedIdeas";

const idea = findHabitIdea("h-read");
assert(idea);

test("addHabitIdea creates the Easy level with the first cue", async () => {
  const { store } = await openTestStore();

  store.dispatch(addHabitIdea(idea));

  expect(selectHabits(store.getState())).toMatchObject([
    { name: idea.easy.name, cue: idea.cues[0], sourceIdeaId: "h-read", ideaLevel: "easy" },
  ]);
});

test("addHabitIdea restores an archived habit instead of creating a second one", async () => {
  const habit = buildIdeaHabit("h-read", "regular", { archived: true });
  const { store } = await openTestStore({ data: { items: [habit] } });

  store.dispatch(addHabitIdea(idea));

  expect(selectHabits(store.getState())).toMatchObject([{ id: habit.id, archived: false }]);
});
