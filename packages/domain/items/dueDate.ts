import type { LocalDate } from "../dates/localDate";
import { addInterval, type Interval } from "./intervalSchedule";

/** An item that was never done is due on `today`. */
export function getDueDate(
  lastDoneDate: LocalDate | null,
  interval: Interval,
  today: LocalDate,
): LocalDate {
  return lastDoneDate === null ? today : addInterval(lastDoneDate, interval);
}
