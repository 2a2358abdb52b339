import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import {
  getCompletion,
  getCompletionCount,
  listDoneDates,
} from "@ringlet/domain/completions/completionLog";
import { addDays, getMonthKey } from "@ringlet/domain/dates/localDate";
import { type CompletableItem, getRequiredCount } from "@ringlet/domain/items/itemSchema";
import {
  selectCompletions,
  selectDoneDateCount,
} from "@ringlet/store/completions/completionSelectors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppSelector, useToday } from "../../../hooks/storeHooks";
import { useFormatters } from "../../../hooks/useFormatters";
import { MonthCalendar } from "../calendar/MonthCalendar";
import { PeriodSwitcher } from "../calendar/PeriodSwitcher";
import { usePeriodCursor } from "../calendar/usePeriodCursor";
import { ChoiceChip } from "../controls/ChoiceChip";
import { AppText } from "../display/AppText";
import { StatCard } from "../display/StatCard";
import { Card } from "../layout/Card";
import { Grid } from "../layout/Grid";
import { CompletionDayCell } from "./CompletionDayCell";
import { DayCountSheet } from "./DayCountSheet";
import { useItemHistory } from "./useItemHistory";

/** An item's editable day grid, and its totals. */
export function ItemHistory({ item, hue }: { item: CompletableItem; hue: Hue }) {
  const { t } = useTranslation("items");
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();
  const cursor = usePeriodCursor("month");
  const completions = useAppSelector(selectCompletions);
  const totalCount = useAppSelector((state) => selectDoneDateCount(state, item.id));
  const {
    sheetDate,
    closeSheet,
    getRequiredCountOn,
    handlePressDate,
    handleCompleteDate,
    handleMarkMissed,
  } = useItemHistory(item, completions);

  const { startDate } = cursor.range;
  const yesterday = addDays(today, -1);
  const monthCount = listDoneDates(completions, item.id, getMonthKey(startDate)).length;

  return (
    <>
      <Card className="px-1 pt-1 pb-4">
        <PeriodSwitcher cursor={cursor} />
        <MonthCalendar
          monthStartDate={startDate}
          renderDay={(date) => (
            <CompletionDayCell
              date={date}
              today={today}
              hue={hue}
              completion={getCompletion(completions, item.id, date)}
              requiredCount={getRequiredCountOn(date)}
              onPress={() => handlePressDate(date)}
              onMarkMissed={() => handleMarkMissed(date)}
            />
          )}
        />
        {today === startDate && (
          <View className="items-center">
            <ChoiceChip
              type="checkbox"
              label={t("history.doneYesterday")}
              isSelected={getCompletionCount(completions, item.id, yesterday) > 0}
              onPress={() => handlePressDate(yesterday)}
            />
          </View>
        )}
        <AppText variant="caption" tone="textSecondary" className="mt-2 px-3 text-center">
          {t("history.hint")}
        </AppText>
      </Card>
      <Grid>
        <StatCard
          value={formatNumber(totalCount)}
          label={t("history.totalDays", { count: totalCount })}
        />
        <StatCard
          value={formatNumber(monthCount)}
          label={t("history.monthDays", {
            count: monthCount,
            month: formatDate(startDate, "month"),
          })}
        />
      </Grid>
      {sheetDate !== null && (
        <DayCountSheet
          itemId={item.id}
          hue={hue}
          date={sheetDate}
          count={getCompletionCount(completions, item.id, sheetDate)}
          total={getRequiredCount(item)}
          onComplete={() => handleCompleteDate(sheetDate)}
          onMarkMissed={sheetDate < today ? () => handleMarkMissed(sheetDate) : undefined}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
