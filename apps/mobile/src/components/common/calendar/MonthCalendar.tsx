import { getWeekdayIndex, type LocalDate } from "@ringlet/domain/dates/localDate";
import { listPeriodDates } from "@ringlet/domain/dates/period";
import { WEEKDAY_INDEXES } from "@ringlet/domain/dates/weekdays";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { WeekdayHeader } from "./WeekdayHeader";

type MonthCalendarProps = {
  monthStartDate: LocalDate;
  /** Returns a `flex-1` view without horizontal padding or borders, so that the columns align. */
  renderDay(date: LocalDate): ReactNode;
};

/** The grid of one month. Weeks start on Monday. */
export function MonthCalendar({ monthStartDate, renderDay }: MonthCalendarProps) {
  const dates = listPeriodDates("month", monthStartDate);
  const leadingCellCount = getWeekdayIndex(monthStartDate);
  const weekCount = Math.ceil((leadingCellCount + dates.length) / 7);
  const weekOffsets = Array.from(
    { length: weekCount },
    (_, weekIndex) => 7 * weekIndex - leadingCellCount,
  );

  return (
    <View>
      <WeekdayHeader />
      {weekOffsets.map((weekOffset) => (
        <View key={weekOffset} className="flex-row">
          {WEEKDAY_INDEXES.map((weekdayIndex) => {
            const date = dates[weekOffset + weekdayIndex];
            return (
              <Fragment key={weekdayIndex}>
                {date === undefined ? <View className="flex-1" /> : renderDay(date)}
              </Fragment>
            );
          })}
        </View>
      ))}
    </View>
  );
}
