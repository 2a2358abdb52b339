import type { DateRange, LocalDate } from "@ringlet/domain/dates/localDate";
import { addPeriods, getPeriodRange } from "@ringlet/domain/dates/period";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";

export type PeriodCursor = ReturnType<typeof usePeriodCursor>;

/** The week, month or year that a screen shows. While it is the current one, it follows today. */
export function usePeriodCursor(unit: "week" | "month" | "year", initialDate?: LocalDate) {
  const today = useToday();
  const { formatDate, formatShortDate } = useFormatters();
  const [pastDate, setPastDate] = useState(() => toPastDate(initialDate ?? today));
  const range = getPeriodRange(unit, pastDate ?? today);

  /** Returns null when the period of `date` has not ended. */
  function toPastDate(date: LocalDate): LocalDate | null {
    return getPeriodRange(unit, date).endDate < today ? date : null;
  }

  function getLabel({ startDate, endDate }: DateRange) {
    if (unit === "week")
      return `${formatShortDate(startDate, today)} – ${formatShortDate(endDate, today)}`;
    return formatDate(startDate, unit === "month" ? "monthYear" : "year");
  }

  function moveBy(periodCount: number) {
    const nextRange = getPeriodRange(unit, addPeriods(unit, range.startDate, periodCount));
    setPastDate(toPastDate(nextRange.startDate));
    AccessibilityInfo.announceForAccessibility(getLabel(nextRange));
  }

  return {
    unit,
    range,
    label: getLabel(range),
    isCurrent: range.endDate >= today,
    moveBy,
    /** Null moves to the current period. */
    moveTo: setPastDate,
  };
}
