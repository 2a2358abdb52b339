import { createMonthlyLog, listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { buildCheckIn } from "@ringlet/test/checkInBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test } from "vitest";
import { deleteCheckIn, saveCheckIn } from "./checkInThunks";

const checkIn = buildCheckIn({ note: "Sunny" });
const { date } = checkIn;

async function openStoreWithCheckIn() {
  const { store } = await openTestStore({ data: { checkIns: createMonthlyLog([checkIn]) } });
  return { store, listCheckIns: () => listAllRecords(store.getState().data.checkIns) };
}

test("a second check-in on a date edits the first and keeps its note", async () => {
  const { store, listCheckIns } = await openStoreWithCheckIn();

  store.dispatch(saveCheckIn({ date, mood: 2 }));

  expect(listCheckIns()).toEqual([{ ...checkIn, mood: 2 }]);
});

test("a check-in on another date is a separate record", async () => {
  const { store, listCheckIns } = await openStoreWithCheckIn();

  store.dispatch(saveCheckIn({ date: "2027-10-13", mood: 2 }));

  expect(listCheckIns()).toMatchObject([checkIn, { date: "2027-10-13", mood: 2, note: null }]);
});

test("a blank note removes the stored note", async () => {
  const { store, listCheckIns } = await openStoreWithCheckIn();

  store.dispatch(saveCheckIn({ ...checkIn, note: "  " }));

  expect(listCheckIns()).toEqual([{ ...checkIn, note: null }]);
});

test("a note of 1,001 characters is rejected and changes nothing", async () => {
  const { store, listCheckIns } = await openStoreWithCheckIn();

  expect(() => store.dispatch(saveCheckIn({ date, mood: 1, note: "a".repeat(1001) }))).toThrow();

  expect(listCheckIns()).toEqual([checkIn]);
});

test("restoring a deleted check-in over a newer one leaves one on the date", async () => {
  const { store, listCheckIns } = await openStoreWithCheckIn();
  store.dispatch(deleteCheckIn(date));
  store.dispatch(saveCheckIn({ date, mood: 1 }));

  store.dispatch(saveCheckIn(checkIn));

  expect(listCheckIns()).toMatchObject([{ date, mood: 4, note: "Sunny" }]);
});
