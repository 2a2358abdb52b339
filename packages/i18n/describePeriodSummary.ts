import { HOUR_MS, MINUTE_MS } from "@ringlet/domain/dates/localDate";
import type { ActivityCategory } from "@ringlet/domain/year/activity";
import { ACTIVITY_CATEGORIES, type PeriodSummary } from "@ringlet/domain/year/periodSummary";
import { describeDuration } from "./describeDuration";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";

const t = i18n.getFixedT(null, "year");

/** From this duration, focus time is rounded down to whole hours. */
const WHOLE_HOURS_THRESHOLD_MS = 10 * HOUR_MS;

/** The two parts of "1,284 habit ticks" or "96 h of focus". */
export function describeTotal(category: ActivityCategory, total: number, formatters: Formatters) {
  return {
    value:
      category === "focus" ? describeFocusTime(total, formatters) : formatters.formatNumber(total),
    label: t(`totals.${category}`, { count: total }),
  };
}

function describeFocusTime(durationMs: number, { formatNumber }: Formatters): string {
  if (durationMs < WHOLE_HOURS_THRESHOLD_MS) return describeDuration(durationMs / MINUTE_MS);
  return t("duration.hours", { hours: formatNumber(Math.floor(durationMs / HOUR_MS)) });
}

/** The text that Share sends. It omits totals of 0. */
export function describePeriodSummary(
  periodLabel: string,
  { activeDayCount, totals }: PeriodSummary,
  formatters: Formatters,
): string {
  const totalLines = ACTIVITY_CATEGORIES.filter((category) => totals[category] > 0).map(
    (category) => t("share.line", describeTotal(category, totals[category], formatters)),
  );
  return [
    t("share.firstLine", { period: periodLabel }),
    t("activeDays", { count: activeDayCount }),
    ...totalLines,
  ].join("\n");
}
