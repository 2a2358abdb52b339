import {
  getWeekdayIndex,
  type LocalDate,
  MINUTE_MS,
  toDateTime,
  toTimestamp,
} from "@ringlet/domain/dates/localDate";
import type { FocusSession } from "@ringlet/domain/focus/focusSessionSchema";
import { hasEndedBy } from "@ringlet/domain/focus/focusTiming";
import { createMonthlyLog } from "@ringlet/domain/records/monthlyLog";
import type { UserData } from "@ringlet/store/userData";
import type { ScenarioContext } from "./scenarioContext";

const PLANNED_MINUTES = [25, 25, 25, 25, 40, 50];
const SATURDAY_INDEX = 5;
const TODAY_SESSION_COUNT = 2;

export function generateFocusSessions(context: ScenarioContext): Partial<UserData> {
  const { now, pastDates, pickBoolean, pickInteger, today } = context;
  const pastSessions = pastDates
    .filter((date) => pickBoolean(getWeekdayIndex(date) < SATURDAY_INDEX ? 85 : 35))
    .flatMap((date) => generateDaySessions(context, date, pickInteger(1, 3)));
  const todaySessions = generateDaySessions(context, today, TODAY_SESSION_COUNT).filter((session) =>
    hasEndedBy(session, now),
  );
  return { focusSessions: createMonthlyLog([...pastSessions, ...todaySessions]) };
}

/** Each session starts in its own three-hour interval, so no two overlap. */
function generateDaySessions(
  { createId, pickBoolean, pickElement, pickInteger }: ScenarioContext,
  date: LocalDate,
  sessionCount: number,
): FocusSession[] {
  const earliestTimestamp = toTimestamp(date, "08:30");
  return Array.from({ length: sessionCount }, (_, index) => {
    const startTimestamp = earliestTimestamp + (180 * index + pickInteger(0, 120)) * MINUTE_MS;
    const plannedMinutes = pickElement(PLANNED_MINUTES);
    const minutes = pickBoolean(85) ? plannedMinutes : pickInteger(8, plannedMinutes);
    return {
      id: createId(),
      date,
      kind: "focus",
      state: "done",
      startAt: toDateTime(startTimestamp),
      endAt: toDateTime(startTimestamp + minutes * MINUTE_MS),
      pausedMs: 0,
      pausedAt: null,
      plannedDurationMs: plannedMinutes * MINUTE_MS,
    };
  });
}
