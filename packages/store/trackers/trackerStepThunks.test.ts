import { MAX_AMOUNT } from "@ringlet/domain/trackers/trackerSchema";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildTrackerData, TRACKER_ID } from "@ringlet/test/trackerBuilders";
import { assert, describe, expect, test } from "vitest";
import { selectTrackerHistory, selectTrackerStatus, selectTrackerStep } from "./trackerSelectors";
import { addTrackerStep, deleteTrackerStep, updateTrackerStep } from "./trackerStepThunks";
import { trackersDeleted } from "./trackersSlice";
import { saveTracker } from "./trackerThunks";

/** The tracker has a total of 6. */
async function openTrackerStore() {
  const data = buildTrackerData({ "2027-09-30": 10, "2027-10-01": -4 });
  const { store } = await openTestStore({ data });
  const firstStep = selectTrackerStep(store.getState(), "2027-09-30");
  assert(firstStep);
  const getTotal = () => selectTrackerStatus(store.getState(), TRACKER_ID)?.total;
  return { store, firstStep, getTotal };
}

test("steps of 0.1 and 0.2 total exactly 0.3", async () => {
  const { store } = await openTestStore({ data: buildTrackerData({}) });

  store.dispatch(addTrackerStep(TRACKER_ID, 0.1));
  store.dispatch(addTrackerStep(TRACKER_ID, 0.2));

  expect(selectTrackerStatus(store.getState(), TRACKER_ID)?.total).toBe(0.3);
});

describe("the limits of the total", () => {
  test("a step can take it to exactly 0", async () => {
    const { store, getTotal } = await openTrackerStore();

    store.dispatch(addTrackerStep(TRACKER_ID, -6));

    expect(getTotal()).toBe(0);
  });

  test.each([
    [-6.01, "negativeTotal"],
    [MAX_AMOUNT, "totalTooLarge"],
  ])("a step of %d is rejected with %s", async (delta, expectedIssue) => {
    const { store, getTotal } = await openTrackerStore();

    expect(store.dispatch(addTrackerStep(TRACKER_ID, delta)).issue).toBe(expectedIssue);
    expect(getTotal()).toBe(6);
  });

  test("an edit that takes it below 0 is rejected", async () => {
    const { store, firstStep, getTotal } = await openTrackerStore();

    const issue = store.dispatch(updateTrackerStep(firstStep, { ...firstStep, delta: 3 }));

    expect(issue).toBe("negativeTotal");
    expect(getTotal()).toBe(6);
  });

  test("a deletion that takes it below 0 is rejected", async () => {
    const { store, firstStep, getTotal } = await openTrackerStore();

    expect(store.dispatch(deleteTrackerStep(firstStep.id))).toBe("negativeTotal");
    expect(getTotal()).toBe(6);
  });
});

test("a step whose date changes moves to its position in the history", async () => {
  const { store, firstStep } = await openTrackerStore();

  store.dispatch(updateTrackerStep(firstStep, { date: "2027-10-05", delta: 10 }));

  expect(selectTrackerHistory(store.getState(), TRACKER_ID)).toMatchObject([
    { month: "2027-10", steps: [{ delta: 10 }, { delta: -4 }] },
  ]);
});

test("deleting a tracker deletes only its own steps", async () => {
  const { store } = await openTrackerStore();
  const expectedSteps = store.getState().data.trackerSteps;
  const skillId = store.dispatch(
    saveTracker({ type: "skill", name: "Go", unit: "", target: null }),
  );
  store.dispatch(addTrackerStep(skillId, 1));
  store.dispatch(addTrackerStep(skillId, 1, "2027-01-01"));

  store.dispatch(trackersDeleted([skillId]));

  expect(store.getState().data.trackerSteps).toEqual(expectedSteps);
});

test("a step is not saved for a deleted tracker", async () => {
  const { store } = await openTrackerStore();
  store.dispatch(trackersDeleted([TRACKER_ID]));

  store.dispatch(addTrackerStep(TRACKER_ID, 1));

  expect(store.getState().data.trackerSteps).toEqual({});
});
