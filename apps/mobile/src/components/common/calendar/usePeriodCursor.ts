import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { addPeriods, getPeriodRange } from "@ringlet/domain/dates/period";
import { useState } from "react";
import { useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";

export type PeriodCursor = ReturnType<typeof usePeriodCursor>;

/** The week, month or year that a screen shows. While it is the current one, it follows today. */
export function usePeriodCursor(unit: "week" | "month" | "year") {
  const today = useToday();
  const { formatDate, formatShortDate } = useFormatters();
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const range = getPeriodRange(unit, pastDate ?? today);

  function getLabel() {
    if (unit === "week")
      return `${formatShortDate(range.startDate, today)} – ${formatShortDate(range.endDate, today)}`;
    return formatDate(range.startDate, unit === "month" ? "monthYear" : "year");
  }

  function moveBy(periodCount: number) {
    const nextRange = getPeriodRange(unit, addPeriods(unit, range.startDate, periodCount));
    setPastDate(nextRange.endDate < today ? nextRange.startDate : null);
  }

  return {
    unit,
    range,
    label: getLabel(),
    isCurrent: range.endDate >= today,
    moveBy,
    moveTo: setPastDate,
  };
}
