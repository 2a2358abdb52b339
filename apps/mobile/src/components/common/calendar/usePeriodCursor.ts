import type { DateRange, LocalDate } from "@ringlet/domain/dates/localDate";
import { addPeriods, getPeriodRange } from "@ringlet/domain/dates/period";
import { describeDateRange } from "@ringlet/i18n/describeDateRange";
import { useState } from "react";
import { useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { announceMessage } from "../display/useAnnouncement";

export type PeriodCursor = ReturnType<typeof usePeriodCursor>;

/**
 * The week, month or year that a screen shows. It follows `selectedDate`, which defaults to today,
 * until it is moved to another period.
 */
export function usePeriodCursor(unit: "week" | "month" | "year", selectedDate?: LocalDate) {
  const today = useToday();
  const formatters = useFormatters();
  const defaultDate = selectedDate ?? today;
  const [overrideDate, setOverrideDate] = useState<LocalDate | null>(null);
  const range = getPeriodRange(unit, overrideDate ?? defaultDate);

  function getLabel(periodRange: DateRange) {
    if (unit === "week") return describeDateRange(periodRange, today, formatters);
    return formatters.formatDate(periodRange.startDate, unit === "month" ? "monthYear" : "year");
  }

  function moveBy(periodCount: number) {
    const nextRange = getPeriodRange(unit, addPeriods(unit, range.startDate, periodCount));
    const hasDefaultDate = nextRange.startDate <= defaultDate && defaultDate <= nextRange.endDate;
    setOverrideDate(hasDefaultDate ? null : nextRange.startDate);
    announceMessage(getLabel(nextRange), { shouldInterrupt: true });
  }

  return {
    unit,
    range,
    label: getLabel(range),
    isCurrent: range.endDate >= today,
    moveBy,
    /** Null moves to the period of `selectedDate`. */
    moveTo: setOverrideDate,
  };
}
