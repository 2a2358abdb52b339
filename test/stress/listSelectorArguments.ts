import { getMonthKey, toLocalDate } from "@ringlet/domain/dates/localDate";
import { getPeriodRange } from "@ringlet/domain/dates/period";
import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import type { RootState } from "@ringlet/store/storeTypes";
import { selectToday } from "@ringlet/store/today/todaySlice";
import { DEFAULT_NOW } from "../launchOptions";

const toCalls = (values: unknown[]) => values.map((value) => [value]);

/** Includes an unknown id, because a screen can stay mounted after its record is deleted. */
const toIdCalls = (records: { id: string }[]) =>
  toCalls([...records.map(({ id }) => id), "deleted-record"]);

/** For each selector with parameters after `state`, the argument list of each call to make. */
export function listSelectorArguments(state: RootState): Record<string, unknown[][]> {
  const { data } = state;
  const items = Object.values(data.items);
  const goals = items.filter((item) => item.kind === "goal");
  const dates = [selectToday(state), toLocalDate(DEFAULT_NOW)];
  const itemIdCalls = toIdCalls(items);
  const roomIdCalls = toIdCalls(Object.values(data.rooms));
  const trackerIdCalls = toIdCalls(Object.values(data.trackers));
  const rangeCalls = toCalls(dates.map((date) => getPeriodRange("year", date)));
  const monthCountCalls = toCalls([1, 100]);

  return {
    selectActiveStatuses: toCalls(["all", "habits", "rooms", "recurringItems"]),
    selectCheckInOnDate: toCalls(dates),
    selectCheckInsInRange: rangeCalls,
    selectCollapsedItemIds: [["all"]],
    selectCompletableItem: itemIdCalls,
    selectDayActivities: toCalls(dates),
    selectDaySummary: [["all"]],
    selectDoneDateCount: itemIdCalls,
    selectFast: toIdCalls(listAllRecords(data.fasts)),
    selectFastCount: rangeCalls,
    selectFastMonths: monthCountCalls,
    selectGoalIds: toCalls(["active", "reached", "archived"]),
    selectGoalMilestones: toIdCalls(goals),
    selectGoalStatus: itemIdCalls,
    selectHabitOptions: toCalls(goals.map((goal) => ({ ...goal, habitIdeaIds: ["h-water"] }))),
    selectIdeaRecommendations: toCalls(["habit", "goal"]),
    selectIsTipDismissed: [["goals"]],
    selectItem: itemIdCalls,
    selectItemOfKind: itemIdCalls.map(([itemId]) => ["habit", itemId]),
    selectItemStatus: itemIdCalls,
    selectLevelOffer: toCalls(items.filter(({ kind }) => kind === "habit")),
    selectListedItemIds: [["all"]],
    selectMilestone: toIdCalls(Object.values(data.milestones)),
    selectMonthSummary: toCalls(dates.map(getMonthKey)),
    selectRoom: roomIdCalls,
    selectRoomFreshness: roomIdCalls,
    selectRoomOfItem: itemIdCalls,
    selectRoomTasks: roomIdCalls,
    selectSession: toIdCalls(listAllRecords(data.focusSessions)),
    selectSessionMonths: monthCountCalls,
    selectSupportingHabitIds: toCalls(goals),
    selectTrackerHistory: trackerIdCalls,
    selectTrackerStatus: trackerIdCalls,
    selectTrackerStep: toIdCalls(listAllRecords(data.trackerSteps)),
    selectWidgetSnapshot: [["en-GB"]],
    selectWin: toIdCalls(listAllRecords(data.wins)),
    selectWinMonths: monthCountCalls,
    selectYearMonthSummaries: toCalls(dates),
  };
}
