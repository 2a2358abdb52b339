import type { Chore } from "@ringlet/domain/recurringItems/choreSchema";
import { buildChore } from "@ringlet/test/builders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test, vi } from "vitest";
import { decrementCompletion, incrementTodayCompletion } from "../completions/completionThunks";
import { selectItemStatus } from "../items/itemSelectors";
import { selectEarliestDueDate } from "./recurringItemSelectors";

async function completeChore(chore: Chore, now: string) {
  const testStore = await openTestStore({ data: { items: [chore] }, now });
  testStore.store.dispatch(incrementTodayCompletion(chore));
  return testStore;
}

test.each([
  [1, "month", "2027-01-31", "2027-02-28"],
  [12, "month", "2028-02-29", "2029-02-28"],
  [2, "week", "2027-03-07", "2027-03-21"],
] as const)(
  "a chore every %i %s, done on %s, is due on %s",
  async (everyN, unit, date, expected) => {
    const { store } = await completeChore(buildChore({ everyN, unit }), `${date}T12:00`);

    expect(selectEarliestDueDate(store.getState())).toBe(expected);
  },
);

test("a daily chore done at 23:00 is due at 07:00 the next day", async () => {
  const chore = buildChore({ everyN: 1 });
  const { store, services } = await completeChore(chore, "2027-10-14T23:00");

  vi.setSystemTime(new Date("2027-10-15T07:00"));
  services.lifecycle.emitChange("active");

  expect(selectItemStatus(store.getState(), chore.id)?.state).toBe("due");
});

test("a chore every 7 days, done on day 4, is next due on day 11", async () => {
  const chore = buildChore({ everyN: 7, initialDoneDate: "2027-09-30" });

  const { store } = await completeChore(chore, "2027-10-04T12:00");

  expect(selectEarliestDueDate(store.getState())).toBe("2027-10-11");
});

test("undoing a Completion restores the previous due date", async () => {
  const chore = buildChore({ everyN: 7, initialDoneDate: "2027-09-30" });
  const { store } = await completeChore(chore, "2027-10-04T12:00");

  store.dispatch(decrementCompletion(chore.id, "2027-10-04"));

  expect(selectEarliestDueDate(store.getState())).toBe("2027-10-07");
});
