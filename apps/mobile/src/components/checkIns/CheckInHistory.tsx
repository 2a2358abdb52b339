import type { LocalDate } from "@ringlet/domain/dates/localDate";
import { selectCheckInsInRange } from "@ringlet/store/checkIns/checkInSelectors";
import { use, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector } from "../../hooks/storeHooks";
import { MonthCalendar } from "../common/calendar/MonthCalendar";
import { PeriodSwitcher } from "../common/calendar/PeriodSwitcher";
import { usePeriodCursor } from "../common/calendar/usePeriodCursor";
import { WeekCalendar } from "../common/calendar/WeekCalendar";
import { ChipTabs } from "../common/controls/ChipTabs";
import { AppText } from "../common/display/AppText";
import { Card } from "../common/layout/Card";
import { DeferredContent } from "../common/layout/DeferredContent";
import { ScrollRefContext } from "../common/layout/EditorContent";
import { SectionHeading } from "../common/layout/SectionHeading";
import { RowGroup } from "../common/lists/RowGroup";
import { CheckInDayCell } from "./CheckInDayCell";
import { CheckInRow } from "./CheckInRow";

const UNITS = ["week", "month"] as const;
type Unit = (typeof UNITS)[number];

type CheckInHistoryProps = { selectedDate: LocalDate; onSelectDate(date: LocalDate): void };

/** The calendar and the check-ins of one week or month, so at most 31 rows. */
export function CheckInHistory({ selectedDate, onSelectDate }: CheckInHistoryProps) {
  const { t } = useTranslation("checkIns");
  const scrollRef = use(ScrollRefContext);
  const [unit, setUnit] = useState<Unit>("week");
  const cursor = usePeriodCursor(unit, selectedDate);
  const checkIns = useAppSelector((state) => selectCheckInsInRange(state, cursor.range));

  function handlePressDate(date: LocalDate) {
    onSelectDate(date);
    scrollRef?.current?.scrollTo({ y: 0 });
  }

  function renderDay(date: LocalDate) {
    return (
      <CheckInDayCell
        date={date}
        mood={checkIns.find((checkIn) => checkIn.date === date)?.mood}
        isSelected={date === selectedDate}
        onPress={() => handlePressDate(date)}
      />
    );
  }

  return (
    <View className="gap-3">
      <SectionHeading title={t("history.title")} />
      <ChipTabs<Unit>
        label={t("history.title")}
        options={UNITS.map((value) => ({ value, label: t(`history.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      <Card className="px-1.5 pt-1 pb-4">
        <PeriodSwitcher cursor={cursor} />
        {unit === "month" ? (
          <MonthCalendar monthStartDate={cursor.range.startDate} renderDay={renderDay} />
        ) : (
          <WeekCalendar weekStartDate={cursor.range.startDate} renderDay={renderDay} />
        )}
        <AppText variant="caption" tone="textSecondary" className="mt-2 px-3 text-center">
          {t("history.hint")}
        </AppText>
      </Card>
      {checkIns.length > 0 && (
        <DeferredContent>
          <RowGroup>
            {checkIns.map((checkIn) => (
              <CheckInRow
                key={checkIn.id}
                checkIn={checkIn}
                onPress={() => handlePressDate(checkIn.date)}
              />
            ))}
          </RowGroup>
        </DeferredContent>
      )}
    </View>
  );
}
