import type { DateRange, LocalDate } from "@ringlet/domain/dates/localDate";
import type { Formatters } from "./formatters";
import { preventLineBreaks } from "./preventLineBreaks";

/** "11 Oct – 17 Oct". A line can break only beside the dash. */
export function describeDateRange(
  { startDate, endDate }: DateRange,
  today: LocalDate,
  { formatShortDate }: Formatters,
): string {
  return [startDate, endDate]
    .map((date) => preventLineBreaks(formatShortDate(date, today)))
    .join(" – ");
}
