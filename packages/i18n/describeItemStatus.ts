import { getDayDifference, type LocalDate } from "@ringlet/domain/dates/localDate";
import { getInterval } from "@ringlet/domain/items/intervalSchedule";
import { isItemActive } from "@ringlet/domain/items/itemSchema";
import type { HabitStatus, ItemStatus } from "@ringlet/domain/items/itemStatus";
import type { Room } from "@ringlet/domain/rooms/roomSchema";
import { describeInterval, describeSchedule } from "./describeSchedule";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

const t = i18n.getFixedT(null, "items");

/** The characters that fit one line of a row's subtitle in a window 390 points wide. */
const MAX_SUBTITLE_LENGTH = 34;

/** The subtitle of an item's row on Today. */
export function describeTodayStatus(status: ItemStatus, room: Room | undefined): string {
  if (status.type === "habit") return describeTodayHabit(status);
  const overdueDayCount = getDayDifference(status.dueDate, status.date);
  const timing =
    overdueDayCount > 0
      ? t("due.past", { count: overdueDayCount })
      : describeInterval(getInterval(status.item));
  return joinDetails(room?.name, timing);
}

/** The subtitle of an item's row in its own section. */
export function describeListStatus(status: ItemStatus, formatters: Formatters): string {
  const isActive = isItemActive(status.item);
  if (status.type === "habit") {
    return joinDetails(
      describeSchedule(status.item, formatters),
      isActive && describePeriodProgress(status),
    );
  }
  return joinDetails(
    describeInterval(getInterval(status.item)),
    isActive && describeDueDate(status.dueDate, status.date, formatters),
  );
}

/** "Due 3 days ago", "Due today", "Due tomorrow", "Due 14 Oct". */
export function describeDueDate(
  dueDate: LocalDate,
  today: LocalDate,
  formatters: Formatters,
): string {
  const dayCount = getDayDifference(today, dueDate);
  if (dayCount < 0) return t("due.past", { count: -dayCount });
  if (dayCount === 0) return t("due.today");
  if (dayCount === 1) return t("due.tomorrow");
  return t("due.onDate", { date: formatters.formatShortDate(dueDate, today) });
}

/** The cue replaces the progress when both would not fit one line. */
function describeTodayHabit(status: HabitStatus): string {
  const { cue, target } = status.item;
  const progress = describePeriodProgress(status);
  if (status.isOptional) return joinDetails(t("onTrack"), progress);
  const subtitle = joinDetails(cue, progress);
  // Measured with the digits of `target`, so that a new count never removes the progress.
  const maxLength = subtitle.length - `${status.periodProgress}`.length + `${target}`.length;
  return cue && maxLength > MAX_SUBTITLE_LENGTH ? cue : subtitle;
}

function describePeriodProgress({ item, periodProgress }: HabitStatus): string {
  return t(`periodProgress.${item.period}`, { progress: periodProgress, target: item.target });
}
