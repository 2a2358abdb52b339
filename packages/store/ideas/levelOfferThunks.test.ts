import { listDates } from "@ringlet/domain/dates/localDate";
import type { Habit } from "@ringlet/domain/habits/habitSchema";
import { buildCompletions } from "@ringlet/test/builders";
import { buildIdeaHabit } from "@ringlet/test/ideaBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { assert, expect, test } from "vitest";
import { updateHabit } from "../habits/habitThunks";
import { selectItemOfKind } from "../items/itemSelectors";
import { selectLevelOffer } from "./ideaSelectors";
import { acceptLevelOffer, dismissLevelOffer, revertLevelChange } from "./levelOfferThunks";

/** Opens a store with an Easy habit that was done on every day of the last three weeks. */
async function openStoreWithOffer(overrides: Partial<Habit> = {}) {
  const habit = buildIdeaHabit("h-read", "easy", overrides);
  const dates = listDates({ startDate: "2027-09-20", endDate: "2027-10-10" });
  const counts = Object.fromEntries(dates.map((date) => [date, 1]));
  const { store } = await openTestStore({
    data: { items: [habit], completions: buildCompletions({ [habit.id]: counts }) },
  });

  function getHabit() {
    const storedHabit = selectItemOfKind(store.getState(), "habit", habit.id);
    assert(storedHabit);
    return storedHabit;
  }
  const getOffer = () => selectLevelOffer(store.getState(), getHabit());
  const offer = getOffer();
  assert(offer);
  return { store, habit, offer, getHabit, getOffer };
}

test("accepting an offer applies its level, name and schedule", async () => {
  const { store, habit, offer, getHabit } = await openStoreWithOffer();

  store.dispatch(acceptLevelOffer(habit.id, offer));

  expect(getHabit()).toMatchObject({ ideaLevel: "regular", name: "Read ten pages", target: 5 });
});

test("accepting an offer that keeps the schedule causes no second offer", async () => {
  const { store, habit, offer, getOffer } = await openStoreWithOffer({ target: 7 });

  store.dispatch(acceptLevelOffer(habit.id, offer));

  expect(getOffer()).toBeNull();
});

test("reverting a level change keeps a later edit of another field", async () => {
  const { store, habit, offer, getHabit } = await openStoreWithOffer();
  store.dispatch(acceptLevelOffer(habit.id, offer));
  store.dispatch(updateHabit(habit.id, { ...getHabit(), cue: "On the train" }));

  store.dispatch(revertLevelChange(habit));

  expect(getHabit()).toEqual({ ...habit, cue: "On the train" });
});

test("dismissing an offer removes it", async () => {
  const { store, habit, getOffer } = await openStoreWithOffer();

  store.dispatch(dismissLevelOffer(habit.id));

  expect(getOffer()).toBeNull();
});
