import { buildActivityData } from "@ringlet/test/activityBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { saveCheckIn } from "../checkIns/checkInThunks";
import {
  selectDayActivities,
  selectFastCount,
  selectMonthSummary,
  selectYearMonthSummaries,
} from "./yearSelectors";

const date = "2027-10-05";
const range = { startDate: "2027-10-01", endDate: "2027-10-31" };
const data = buildActivityData([{ date, text: "Text" }]);

test("the activity count of a day is the length of its list", async () => {
  const { store } = await openTestStore({ data });

  expect(selectDayActivities(store.getState(), date)).toHaveLength(10);
  expect(selectMonthSummary(store.getState(), "2027-10").countsByDate).toEqual({ [date]: 10 });
});

test("a fast is not counted as an activity", async () => {
  const { store } = await openTestStore({
    data: { fasts: data.fasts, settings: { ageConfirmed18: true } },
  });

  expect(selectMonthSummary(store.getState(), "2027-10").countsByDate).toEqual({});
});

test.each([
  [false, 0],
  [true, 1],
])("with ageConfirmed18 %s, the fast count is %i", async (ageConfirmed18, expectedCount) => {
  const { store } = await openTestStore({ data: { ...data, settings: { ageConfirmed18 } } });

  expect(selectFastCount(store.getState(), range)).toBe(expectedCount);
});

test("a new record recomputes only its own month", async () => {
  const { store } = await openTestStore({ data });
  const previousSummaries = selectYearMonthSummaries(store.getState(), date);

  store.dispatch(saveCheckIn({ date: "2027-03-09", mood: 3 }));

  const changedSummaries = selectYearMonthSummaries(store.getState(), date).filter(
    (summary) => !previousSummaries.includes(summary),
  );
  expect(changedSummaries.map(({ month }) => month)).toEqual(["2027-03"]);
});
