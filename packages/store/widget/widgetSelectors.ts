import { createWidgetSnapshot } from "@ringlet/domain/widget/createWidgetSnapshot";
import type { WidgetSnapshot } from "@ringlet/domain/widget/widgetSnapshotSchema";
import { selectIsLockOn } from "../appLock/appLockSlice";
import type { RootState } from "../storeTypes";
import { selectActiveStatuses } from "../today/todaySelectors";
import { selectToday } from "../today/todaySlice";

const SOURCE_SLICE_NAMES = ["checkIns", "completions", "items", "rooms", "settings"] as const;

export const selectAppliedWidgetActionIds = (state: RootState) =>
  state.data.deviceState.appliedWidgetActionIds;

export function selectWidgetSnapshot(state: RootState, languageTag: string): WidgetSnapshot {
  const { checkIns, completions, rooms, settings } = state.data;
  const items = selectActiveStatuses(state, "all").map(({ item }) => item);
  const isLocked = selectIsLockOn(state);
  const appliedActionIds = selectAppliedWidgetActionIds(state);
  return createWidgetSnapshot(
    { items, rooms, completions, checkIns, settings, languageTag, isLocked, appliedActionIds },
    selectToday(state),
  );
}

/** Compares only references, because it runs after every action. */
export function hasWidgetSourceChanged(state: RootState, previousState: RootState): boolean {
  return (
    selectToday(state) !== selectToday(previousState) ||
    SOURCE_SLICE_NAMES.some((name) => state.data[name] !== previousState.data[name])
  );
}
