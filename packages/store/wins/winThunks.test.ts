import { openTestStore } from "@ringlet/test/openTestStore";
import { expect, test, vi } from "vitest";
import { selectWin, selectWinMonths } from "./winSelectors";
import { saveWin } from "./winThunks";

test("a win typed before midnight and saved after it has the new date", async () => {
  const { store } = await openTestStore({ now: "2027-10-14T23:59" });
  vi.setSystemTime("2027-10-15T00:01");

  store.dispatch(saveWin({ text: "Rested", date: null }, "win-1"));

  expect(selectWin(store.getState(), "win-1")?.date).toBe("2027-10-15");
});

test("wins are listed by date, and within a date the last created is first", async () => {
  const { store } = await openTestStore();

  store.dispatch(saveWin({ text: "First", date: null }));
  store.dispatch(saveWin({ text: "Second", date: null }));
  store.dispatch(saveWin({ text: "Backdated", date: "2027-10-02" }));

  const texts = selectWinMonths(store.getState(), 1)[0]?.records.map(({ text }) => text);
  expect(texts).toEqual(["Second", "First", "Backdated"]);
});

test("a win moved to another month leaves its previous month", async () => {
  const { store } = await openTestStore();
  store.dispatch(saveWin({ text: "Rested", date: null }, "win-1"));

  store.dispatch(saveWin({ text: "Rested", date: "2027-09-30" }, "win-1"));

  expect(selectWinMonths(store.getState(), 6).map(({ month }) => month)).toEqual(["2027-09"]);
});

test("an edited win keeps its position within its date", async () => {
  const { store } = await openTestStore();
  store.dispatch(saveWin({ text: "Frist", date: null }, "win-1"));
  store.dispatch(saveWin({ text: "Second", date: null }));

  store.dispatch(saveWin({ text: "First", date: null }, "win-1"));

  const texts = selectWinMonths(store.getState(), 1)[0]?.records.map(({ text }) => text);
  expect(texts).toEqual(["Second", "First"]);
});
