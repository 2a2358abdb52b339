import { getCompletionCount, setCompletion } from "../completions/completionLog";
import { toDateTime } from "../dates/localDate";
import { getRequiredCount } from "../items/itemSchema";
import { upsertRecord } from "../records/monthlyLog";
import type { WidgetAction } from "../widget/widgetAction";
import type { ScheduleSources } from "./reminderSchedule";

/** Returns `sources` with the effect that `actions` have on the schedule. It is never stored. */
export function includeWidgetActions(
  sources: ScheduleSources,
  actions: readonly WidgetAction[],
  now: number,
): ScheduleSources {
  return actions.reduce((result, action) => includeAction(result, action, now), sources);
}

function includeAction(sources: ScheduleSources, action: WidgetAction, now: number) {
  const { date } = action;
  if (action.type === "setMood") {
    const checkIn = { id: action.id, date, mood: action.mood, note: null };
    return { ...sources, checkIns: upsertRecord(sources.checkIns, checkIn) };
  }

  const item = sources.items.find(({ id }) => id === action.itemId);
  const count = getCompletionCount(sources.completions, action.itemId, date) + 1;
  if (!item || item.kind === "goal" || count > getRequiredCount(item)) return sources;
  const completion = { count, status: "done", at: toDateTime(now) } as const;
  return { ...sources, completions: setCompletion(sources.completions, item.id, date, completion) };
}
