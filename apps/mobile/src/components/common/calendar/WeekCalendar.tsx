import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { listPeriodDates } from "@ringlet/domain/dates/period";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { WeekdayHeader } from "./WeekdayHeader";

type WeekCalendarProps = { weekStartDate: LocalDate; renderDay(date: LocalDate): ReactNode };

export function WeekCalendar({ weekStartDate, renderDay }: WeekCalendarProps) {
  return (
    <View>
      <WeekdayHeader />
      <View className="flex-row">
        {listPeriodDates("week", weekStartDate).map((date) => (
          <Fragment key={date}>{renderDay(date)}</Fragment>
        ))}
      </View>
    </View>
  );
}
