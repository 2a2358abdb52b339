import type { LocalDate } from "../dates/localDate";
import { removeWidgetActions, type WidgetAction } from "./widgetAction";
import type { WidgetDay, WidgetSnapshot } from "./widgetSnapshotSchema";

/** Returns `date` as it will be once `queue` is applied, or null if `snapshot` does not cover it. */
export function getWidgetDay(
  snapshot: WidgetSnapshot,
  queue: readonly WidgetAction[],
  date: LocalDate,
): WidgetDay | null {
  const day = snapshot.days.find((snapshotDay) => snapshotDay.date === date);
  if (!day) return null;
  if (snapshot.isLocked) return day;
  return removeWidgetActions(queue, snapshot.appliedActionIds)
    .filter((action) => action.date === date)
    .reduce(previewAction, day);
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
