import { expect, test } from "vitest";
import { listDates } from "../dates/localDate";
import { createMonthlyLog } from "../records/monthlyLog";
import { getFeaturedWin } from "./featuredWin";

const buildLog = (dates: string[]) =>
  createMonthlyLog(dates.map((date) => ({ id: `win-${date}`, date, text: "Rested" })));

test("a win of the current month is not featured", () => {
  expect(getFeaturedWin(buildLog(["2027-10-01"]), "2027-10-14")).toBeNull();
});

test("consecutive days cycle through all earlier wins", () => {
  const winDates = ["2027-08-01", "2027-08-02", "2027-09-01", "2027-09-02"];
  const log = buildLog(winDates);

  const featuredDates = listDates({ startDate: "2027-10-11", endDate: "2027-10-14" }).map(
    (today) => getFeaturedWin(log, today)?.date,
  );

  expect(new Set(featuredDates)).toEqual(new Set(winDates));
});
