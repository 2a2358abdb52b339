import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { listPeriodDates } from "@ringlet/domain/dates/period";
import type { ReactNode } from "react";
import { View } from "react-native";
import { WeekdayHeader } from "./WeekdayHeader";

type WeekCalendarProps = { weekStartDate: LocalDate; renderDay(date: LocalDate): ReactNode };

export function WeekCalendar({ weekStartDate, renderDay }: WeekCalendarProps) {
  return (
    <View>
      <WeekdayHeader />
      <View className="flex-row">
        {listPeriodDates("week", weekStartDate).map((date) => (
          <View key={date} className="flex-1">
            {renderDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}
