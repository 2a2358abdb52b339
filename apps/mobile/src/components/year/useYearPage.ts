import { getMonthKey, type LocalDate, type MonthKey } from "@ringlet/domain/dates/localDate";
import { sumSummaries } from "@ringlet/domain/year/periodSummary";
import {
  selectDayActivities,
  selectMonthSummary,
  selectYearMonthSummaries,
} from "@ringlet/store/year/yearSelectors";
import { useCallback, useState } from "react";
import { shallowEqual } from "react-redux";
import { useAppSelector, useToday } from "../../hooks/storeHooks";
import { usePeriodCursor } from "../common/calendar/usePeriodCursor";

export function useYearPage() {
  const today = useToday();
  const [unit, setUnit] = useState<"month" | "year">("year");
  const [pressedDate, setPressedDate] = useState<LocalDate | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const cursor = usePeriodCursor(unit);
  const { startDate } = cursor.range;
  const month = getMonthKey(startDate);
  const selectedDate = unit === "month" && pressedDate?.startsWith(month) ? pressedDate : null;

  const monthSummary = useAppSelector((state) => selectMonthSummary(state, month));
  const yearMonthSummaries = useAppSelector(
    (state) => selectYearMonthSummaries(state, startDate),
    shallowEqual,
  );
  const dayActivities = useAppSelector((state) =>
    selectedDate ? selectDayActivities(state, selectedDate) : undefined,
  );

  const { moveTo } = cursor;
  const handleOpenMonth = useCallback(
    (nextMonth: MonthKey) => {
      moveTo(nextMonth < getMonthKey(today) ? `${nextMonth}-01` : null);
      setUnit("month");
    },
    [moveTo, today],
  );

  return {
    unit,
    cursor,
    monthSummary,
    yearMonthSummaries,
    summary: unit === "month" ? monthSummary : sumSummaries(yearMonthSummaries),
    selectedDate,
    dayActivities: dayActivities ?? [],
    isSharing,
    setUnit,
    setIsSharing,
    handleOpenMonth,
    handleSelectDate: setPressedDate,
  };
}
