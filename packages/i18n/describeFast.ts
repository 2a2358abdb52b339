import { addDays, type LocalDate, toLocalDate, toLocalTime } from "@ringlet/domain/dates/localDate";
import type { EndedFast, Fast } from "@ringlet/domain/fasting/fastSchema";
import type { Formatters } from "./formatters";
import { i18n } from "./i18n";
import { preventLineBreaks } from "./preventLineBreaks";

const t = i18n.getFixedT(null, "fasting");

/** "today at 08:15", "yesterday at 20:15" or "3 Oct at 20:15". */
export function describeFastStart({ startAt }: Fast, today: LocalDate, formatters: Formatters) {
  const date = toLocalDate(startAt);
  const time = formatters.formatTime(toLocalTime(startAt));
  if (date === today) return t("dateTime.today", { time });
  if (date === addDays(today, -1)) return t("dateTime.yesterday", { time });
  return t("dateTime.other", { date: formatters.formatShortDate(date, today), time });
}

/** "3 Oct, 20:15 – 4 Oct, 08:00". The end has no date when it is on the day of the start. */
export function describeFastRange(
  { startAt, endAt }: EndedFast,
  { formatDate, formatTime }: Formatters,
): string {
  const describeDateTime = (dateTime: string) =>
    t("history.dateTime", {
      date: preventLineBreaks(formatDate(toLocalDate(dateTime), "dayMonth")),
      time: formatTime(toLocalTime(dateTime)),
    });
  const isSameDate = toLocalDate(startAt) === toLocalDate(endAt);
  return t("history.range", {
    start: describeDateTime(startAt),
    end: isSameDate ? formatTime(toLocalTime(endAt)) : describeDateTime(endAt),
  });
}
