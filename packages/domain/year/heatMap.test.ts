import { expect, test } from "vitest";
import { getHeatLevel, listHeatMapCells } from "./heatMap";
import { summarizeMonth } from "./periodSummary";

test("the level rises at 1, 3, 6 and 10 activities", () => {
  expect([0, 1, 2, 3, 5, 6, 9, 10, 200].map(getHeatLevel)).toEqual([0, 1, 1, 2, 2, 3, 3, 4, 4]);
});

test("February of a leap year has 29 cells", () => {
  expect(listHeatMapCells(summarizeMonth([], "2028-02"))).toHaveLength(29);
});

test("a 31-day month that starts on a Sunday spans six weeks", () => {
  const cells = listHeatMapCells(summarizeMonth([], "2027-08"));

  expect(cells.at(0)).toMatchObject({ weekIndex: 0, weekdayIndex: 6 });
  expect(cells.at(-1)).toMatchObject({ weekIndex: 5, weekdayIndex: 1 });
});
