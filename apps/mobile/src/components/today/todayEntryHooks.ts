import { ITEM_GROUPS } from "@ringlet/domain/today/itemGroup";
import { selectTodayFocusMinutes } from "@ringlet/store/focus/focusSelectors";
import { selectCollapsedGoalIds, selectListedGoalIds } from "@ringlet/store/goals/goalSelectors";
import { selectMilestoneIdsDoneToday } from "@ringlet/store/goals/milestoneSelectors";
import type { RootState } from "@ringlet/store/storeTypes";
import {
  selectCollapsedItemIds,
  selectListedItemIds,
  type TodayFilter,
} from "@ringlet/store/today/todaySelectors";
import { selectTodayWinIds } from "@ringlet/store/wins/winSelectors";
import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../hooks/storeHooks";
import type { TodayEntry } from "./TodayRow";
import { useTodayMood } from "./useTodayMood";

const ALL_GROUPS = [...ITEM_GROUPS, "goals"] as const;
const FOCUS_ENTRY: TodayEntry = { type: "focus", id: "today" };
const CHECK_IN_ENTRY: TodayEntry = { type: "checkIn", id: "today" };

/** Selects only ids, so a change within one record does not re-render the list. */
function useEntries(
  type: TodayEntry["type"],
  selectIds: (state: RootState) => string[],
): TodayEntry[] {
  return useAppSelector(selectIds, shallowEqual).map((id) => ({ type, id }));
}

/** Returns the groups that match `filter` and have at least one entry. */
export function useListedGroups(filter: TodayFilter) {
  const entriesByGroup = {
    habits: useEntries("item", (state) => selectListedItemIds(state, "habits")),
    rooms: useEntries("item", (state) => selectListedItemIds(state, "rooms")),
    recurringItems: useEntries("item", (state) => selectListedItemIds(state, "recurringItems")),
    goals: useEntries("goal", selectListedGoalIds),
  };
  return (filter === "all" ? ALL_GROUPS : [filter])
    .map((group) => ({ group, entries: entriesByGroup[group] }))
    .filter(({ entries }) => entries.length > 0);
}

/** Returns the entries of "Done today". A section without a filter of its own appears under All. */
export function useDoneEntries(filter: TodayFilter): TodayEntry[] {
  const itemEntries = useEntries("item", (state) => selectCollapsedItemIds(state, filter));
  const hasFocusTime = useAppSelector((state) => selectTodayFocusMinutes(state) > 0);
  const hasCheckIn = useTodayMood() !== undefined;
  const otherEntries = [
    ...useEntries("goal", selectCollapsedGoalIds),
    ...useEntries("milestone", selectMilestoneIdsDoneToday),
    ...(hasFocusTime ? [FOCUS_ENTRY] : []),
    ...useEntries("win", selectTodayWinIds),
    ...(hasCheckIn ? [CHECK_IN_ENTRY] : []),
  ];
  return filter === "all" ? [...itemEntries, ...otherEntries] : itemEntries;
}
