import { removeWidgetActions, type WidgetAction } from "./widgetAction";
import type { WidgetDay, WidgetSnapshot } from "./widgetSnapshotSchema";

/** Returns the days of `snapshot` as they will be once the app has applied `queue`. */
export function previewWidgetActions(
  snapshot: WidgetSnapshot,
  queue: readonly WidgetAction[],
): WidgetDay[] {
  if (snapshot.isLocked) return snapshot.days;
  const actions = removeWidgetActions(queue, snapshot.appliedActionIds);
  return snapshot.days.map((day) =>
    actions.filter(({ date }) => date === day.date).reduce(previewAction, day),
  );
}

function previewAction(day: WidgetDay, action: WidgetAction): WidgetDay {
  if (action.type === "setMood") return { ...day, mood: action.mood };
  const items = day.items.map((item) =>
    item.id === action.itemId
      ? { ...item, count: Math.min(item.count + 1, item.requiredCount) }
      : item,
  );
  const doneCount = items.filter((item) => item.count === item.requiredCount).length;
  return { ...day, items, doneCount };
}
