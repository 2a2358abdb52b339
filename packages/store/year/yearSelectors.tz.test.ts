import { listDates, MINUTE_MS, toDateTime, toTimestamp } from "@ringlet/domain/dates/localDate";
import { createRecordMap } from "@ringlet/domain/records/recordMap";
import { listHeatMapCells } from "@ringlet/domain/year/heatMap";
import { sumSummaries } from "@ringlet/domain/year/periodSummary";
import { buildActivityData, createActiveDaysArbitrary } from "@ringlet/test/activityBuilders";
import { buildUserData } from "@ringlet/test/builders";
import { buildGoal, buildMilestones } from "@ringlet/test/goalBuilders";
import { openTestStore } from "@ringlet/test/openTestStore";
import fc from "fast-check";
import { expect, test } from "vitest";
import { selectYearMonthSummaries } from "./yearSelectors";

const activeDaysArbitrary = createActiveDaysArbitrary(fc.constant("Text"));

test("the 2027 heat-map has 365 distinct days, 31 December included", async () => {
  const dates = listDates({ startDate: "2027-01-01", endDate: "2027-12-31" });
  const milestones = buildMilestones(dates.map((date) => toDateTime(toTimestamp(date, "00:00"))));
  const { store } = await openTestStore({
    data: { items: [buildGoal()], milestones: createRecordMap(milestones) },
  });

  const summaries = selectYearMonthSummaries(store.getState(), "2027-06-01");

  const activeCellKeys = summaries.flatMap((summary) =>
    listHeatMapCells(summary)
      .filter(({ level }) => level === 1)
      .map(({ weekIndex, weekdayIndex }) => `${summary.month}/${weekIndex}/${weekdayIndex}`),
  );
  expect(summaries.flatMap(listHeatMapCells)).toHaveLength(365);
  expect(new Set(activeCellKeys).size).toBe(365);
  expect(summaries[11]?.countsByDate["2027-12-31"]).toBe(1);
});

test("a year's totals count each of its records once, and none from another year", async () => {
  const { store } = await openTestStore();

  fc.assert(
    fc.property(activeDaysArbitrary, (days) => {
      const state = { ...store.getState(), data: buildUserData(buildActivityData(days)) };
      const dayCount = days.filter(({ date }) => date.startsWith("2027")).length;

      expect(sumSummaries(selectYearMonthSummaries(state, "2027-06-01"))).toEqual({
        activeDayCount: dayCount,
        totals: {
          habits: 2 * dayCount,
          rooms: dayCount,
          focus: 25 * MINUTE_MS * dayCount,
          wins: dayCount,
          goals: dayCount,
          milestones: dayCount,
          trackers: dayCount,
          recurringItems: 2 * dayCount,
          checkIns: dayCount,
        },
      });
    }),
  );
});
