import type { ItemStatus } from "../items/itemStatus";

export type DaySummary = { doneCount: number; dueCount: number; totalCount: number };

/** An on-track habit joins the total only once it has a count. */
export function getDaySummary(statuses: readonly ItemStatus[]): DaySummary {
  const doneCount = statuses.filter(({ state }) => state === "done").length;
  const dueCount = statuses.filter(({ state }) => state === "due").length;
  return { doneCount, dueCount, totalCount: doneCount + dueCount };
}
