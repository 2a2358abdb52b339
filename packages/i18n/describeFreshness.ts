import type { FreshnessSummary } from "@ringlet/domain/rooms/freshness";
import { i18n } from "./i18n";

const t = i18n.getFixedT(null, "rooms");

/** "72% fresh", or "No tasks" when `freshness` is null. */
export function describeFreshness(freshness: FreshnessSummary | null): string {
  return freshness
    ? t("freshness.percent", { percent: freshness.percent })
    : t("freshness.noTasks");
}

/** "Nothing due", "3 tasks due". */
export function describeDueTasks({ dueCount }: FreshnessSummary): string {
  return t("freshness.dueCount", { count: dueCount });
}
