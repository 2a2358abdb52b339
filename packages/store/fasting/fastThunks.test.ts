import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { buildFast, buildFastData } from "@ringlet/test/fastBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { selectFast, selectFastLog, selectOpenFast } from "./fastSelectors";
import { endFast, restoreFast, saveFast, startFast } from "./fastThunks";

test("starting twice opens one fast", async () => {
  const { store } = await openTestStore();

  store.dispatch(startFast());
  store.dispatch(startFast());

  expect(listAllRecords(selectFastLog(store.getState()))).toMatchObject([
    { date: "2027-10-14", endAt: null },
  ]);
});

test.each([
  ["2027-10-01T10:00", "tooLong"],
  ["2027-10-14T11:00", "startInFuture"],
])("ending a fast that started at %s is rejected with %s", async (start, expectedIssue) => {
  const openFast = buildFast(start, null);
  const { store } = await openTestStore({ data: buildFastData(openFast) });

  expect(store.dispatch(endFast())).toBe(expectedIssue);
  expect(selectOpenFast(store.getState())).toEqual(openFast);
});

test("ending a fast keeps the date that was recorded in another time zone", async () => {
  const openFast = { ...buildFast("2027-10-13T23:00", null), date: "2027-10-14" };
  const { store } = await openTestStore({ data: buildFastData(openFast) });

  store.dispatch(endFast());

  expect(selectFast(store.getState(), openFast.id)?.date).toBe("2027-10-14");
});

test("a changed start moves the fast to the month of that start", async () => {
  const fast = buildFast("2027-10-01T01:00", "2027-10-01T09:00");
  const { store } = await openTestStore({ data: buildFastData(fast) });

  store.dispatch(saveFast({ ...buildFast("2027-09-30T22:00", "2027-10-01T09:00"), id: fast.id }));

  expect(Object.keys(selectFastLog(store.getState()))).toEqual(["2027-09"]);
});

test("an open fast is not restored while another is open", async () => {
  const { store } = await openTestStore();
  store.dispatch(startFast());

  expect(store.dispatch(restoreFast(buildFast("2027-10-13T20:00", null)))).toBe("alreadyOpen");
});
