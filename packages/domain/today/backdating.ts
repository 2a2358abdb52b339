import { type CompletionLog, setCompletion } from "../completions/completionLog";
import { addDays, toLocalDate, toLocalTime } from "../dates/localDate";
import type { CompletableItem } from "../items/itemSchema";
import { getItemStatus, isPending } from "../items/itemStatus";

const BACKDATING_DEADLINE = "04:00";

/**
 * Whether a count recorded at `now` can move to the previous date ("Count for yesterday"). The item
 * must have existed, and have been pending, on that date.
 */
export function canBackdateCompletion(
  item: CompletableItem,
  completions: CompletionLog,
  now: number,
): boolean {
  if (toLocalTime(now) >= BACKDATING_DEADLINE) return false;
  const today = toLocalDate(now);
  if (toLocalDate(item.createdAt) >= today) return false;
  const earlierCompletions = setCompletion(completions, item.id, today, null);
  return isPending(getItemStatus(item, earlierCompletions, addDays(today, -1)));
}
