import { listDailyTotals } from "@ringlet/domain/trackers/trackerHistory";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildTrackerData, TRACKER_ID } from "@ringlet/test/trackerBuilders";
import { expect, test } from "vitest";
import { selectTrackerHistory, selectTrackerStatus } from "./trackerSelectors";
import { addTrackerStep } from "./trackerStepThunks";

test.each([
  { total: 299.99, target: 300, percent: 99, isReached: false },
  { total: 300, target: 300, percent: 100, isReached: true },
  { total: 450, target: 300, percent: 100, isReached: true },
  { total: 450, target: null, percent: null, isReached: false },
])("$total of $target has the percent $percent", async ({ target, ...expectedStatus }) => {
  const data = buildTrackerData({ "2027-10-01": expectedStatus.total }, { target });
  const { store } = await openTestStore({ data });

  expect(selectTrackerStatus(store.getState(), TRACKER_ID)).toMatchObject(expectedStatus);
});

test("a new step does not regroup earlier months", async () => {
  const { store } = await openTestStore({ data: buildTrackerData({ "2027-09-30": 10 }) });
  const [september] = selectTrackerHistory(store.getState(), TRACKER_ID);

  store.dispatch(addTrackerStep(TRACKER_ID, 1));

  expect(selectTrackerHistory(store.getState(), TRACKER_ID)[1]).toBe(september);
});

test("the history has one daily total for each date", async () => {
  const data = buildTrackerData({ "2027-09-30": 10, "2027-10-14": 5 });
  const { store } = await openTestStore({ data });
  store.dispatch(addTrackerStep(TRACKER_ID, -2));

  expect(listDailyTotals(selectTrackerHistory(store.getState(), TRACKER_ID), 13)).toEqual([
    { date: "2027-09-30", total: 10 },
    { date: "2027-10-14", total: 13 },
  ]);
});
