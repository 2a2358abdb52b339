import type { CheckIn } from "../checkIns/checkInSchema";
import { type CompletionLog, getDoneCount } from "../completions/completionLog";
import {
  addDays,
  type DateRange,
  type LocalDate,
  toLocalDate,
  toTimestamp,
} from "../dates/localDate";
import type { FocusSession } from "../focus/focusSessionSchema";
import { getRecordedMs } from "../focus/focusTiming";
import type { Milestone } from "../goals/milestoneSchema";
import type { Item } from "../items/itemSchema";
import type { RecordMap } from "../records/recordMap";
import { getItemGroup } from "../today/itemGroup";
import type { Tracker, TrackerStep } from "../trackers/trackerSchema";
import { fromHundredths, toHundredths } from "../trackers/trackerTotals";
import type { Win } from "../wins/winSchema";
import type { Activity } from "./activity";

/** One per item and date, whatever its count. Archived items are included. */
export function listCompletionActivities(
  items: RecordMap<Item>,
  completions: CompletionLog[string] = {},
): Activity[] {
  const activities: Activity[] = [];
  for (const [itemId, completionsByDate] of Object.entries(completions)) {
    const record = items[itemId];
    if (!record || record.kind === "goal") continue;
    const category = getItemGroup(record);
    for (const date in completionsByDate) {
      const amount = getDoneCount(completionsByDate[date]);
      if (amount > 0) activities.push({ date, amount, category, record });
    }
  }
  return activities;
}

/** Breaks and unfinished sessions are omitted. */
export function listFocusActivities(sessions: RecordMap<FocusSession> = {}): Activity[] {
  const activities: Activity[] = [];
  for (const record of Object.values(sessions)) {
    if (record.kind !== "focus" || record.state !== "done") continue;
    activities.push({
      category: "focus",
      record,
      date: record.date,
      amount: getRecordedMs(record),
    });
  }
  return activities;
}

export function listWinActivities(wins: RecordMap<Win> = {}): Activity[] {
  return Object.values(wins).map((record) => ({
    category: "wins",
    record,
    date: record.date,
    amount: 1,
  }));
}

export function listCheckInActivities(checkIns: RecordMap<CheckIn> = {}): Activity[] {
  return Object.values(checkIns).map((record) => ({
    category: "checkIns",
    record,
    date: record.date,
    amount: 1,
  }));
}

/** One per tracker and date on which its total rose, so a step and its correction cancel out. */
export function listTrackerActivities(
  trackers: RecordMap<Tracker>,
  steps: RecordMap<TrackerStep> = {},
): Activity[] {
  const hundredthsByTracker: RecordMap<Record<LocalDate, number>> = {};
  for (const { trackerId, date, delta } of Object.values(steps)) {
    hundredthsByTracker[trackerId] ??= {};
    const hundredthsByDate = hundredthsByTracker[trackerId];
    hundredthsByDate[date] = (hundredthsByDate[date] ?? 0) + toHundredths(delta);
  }

  const activities: Activity[] = [];
  for (const [trackerId, hundredthsByDate] of Object.entries(hundredthsByTracker)) {
    const record = trackers[trackerId];
    if (!record) continue;
    for (const [date, hundredths] of Object.entries(hundredthsByDate)) {
      const delta = fromHundredths(hundredths);
      if (delta > 0) activities.push({ category: "trackers", record, date, amount: 1, delta });
    }
  }
  return activities;
}

/** The milestones and goals whose `doneAt` is in the range, in the device's time zone. */
export function listGoalActivities(
  items: RecordMap<Item>,
  milestones: RecordMap<Milestone>,
  { startDate, endDate }: DateRange,
): Activity[] {
  const startTimestamp = toTimestamp(startDate, "00:00");
  const endTimestamp = toTimestamp(addDays(endDate, 1), "00:00");
  const goals = Object.values(items).filter((item) => item.kind === "goal");

  const activities: Activity[] = [];
  for (const record of [...Object.values(milestones), ...goals]) {
    if (record.doneAt === null) continue;
    const timestamp = Date.parse(record.doneAt);
    if (timestamp < startTimestamp || timestamp >= endTimestamp) continue;
    const date = toLocalDate(timestamp);
    activities.push(
      "goalId" in record
        ? { category: "milestones", record, date, amount: 1 }
        : { category: "goals", record, date, amount: 1 },
    );
  }
  return activities;
}
