import type { CheckIn } from "../checkIns/checkInSchema";
import type { CompletionLog } from "../completions/completionLog";
import { addDays, type LocalDate, listDates } from "../dates/localDate";
import { EVERY_DAY_MASK } from "../dates/weekdays";
import { getMaxReachableTarget } from "../habits/habitSchedule";
import { getInterval } from "../items/intervalSchedule";
import { getItemAppearance } from "../items/itemAppearance";
import {
  type CompletableItem,
  getItemName,
  getRequiredCount,
  isItemActive,
} from "../items/itemSchema";
import { getItemStatus, type ItemStatus } from "../items/itemStatus";
import { listRecordsInRange, type MonthlyLog } from "../records/monthlyLog";
import type { RecordMap } from "../records/recordMap";
import type { Room } from "../rooms/roomSchema";
import type { Settings } from "../settings/settingsSchema";
import type { WidgetDay, WidgetItem, WidgetSnapshot } from "./widgetSnapshotSchema";

const FUTURE_DAY_COUNT = 7;

type SnapshotSource = {
  /** In display order. */
  items: readonly CompletableItem[];
  rooms: RecordMap<Room>;
  completions: CompletionLog;
  checkIns: MonthlyLog<CheckIn>;
  settings: Settings;
  languageTag: string;
  isLocked: boolean;
  appliedActionIds: string[];
};

/** Covers `today` and the 7 dates after it. Before onboarding it covers no date. */
export function createWidgetSnapshot(source: SnapshotSource, today: LocalDate): WidgetSnapshot {
  const { settings, languageTag, isLocked, appliedActionIds } = source;
  const dates = listDates({ startDate: today, endDate: addDays(today, FUTURE_DAY_COUNT) });
  const days = settings.onboarded ? dates.map((date) => createDay(source, date)) : [];
  return { look: settings.look, languageTag, isLocked, days, appliedActionIds };
}

/** "3 times a week" allows every weekday too, so a daily habit's target must also need each day. */
function isDailyItem(item: CompletableItem): boolean {
  if (item.kind === "habit") {
    return item.weekdays === EVERY_DAY_MASK && item.target >= getMaxReachableTarget(item);
  }
  const { everyN, unit } = getInterval(item);
  return everyN === 1 && unit === "day";
}

function createDay(source: SnapshotSource, date: LocalDate): WidgetDay {
  const statuses = source.items
    .filter((item) => isItemActive(item) && isDailyItem(item))
    .map((item) => getItemStatus(item, source.completions, date));
  const dueStatuses = statuses.filter(({ state }) => state === "due");
  const doneStatuses = statuses.filter(({ state }) => state === "done");
  const listedStatuses = [...dueStatuses, ...doneStatuses];
  const counts = { date, doneCount: doneStatuses.length, totalCount: listedStatuses.length };
  if (source.isLocked) return { ...counts, items: [], mood: null };

  const [checkIn] = listRecordsInRange(source.checkIns, { startDate: date, endDate: date });
  const items = listedStatuses.map((status) => createItem(status, source.rooms));
  return { ...counts, items, mood: checkIn?.mood ?? null };
}

function createItem(status: ItemStatus, rooms: RecordMap<Room>): WidgetItem {
  const { item } = status;
  const room = item.kind === "roomTask" ? rooms[item.roomId] : undefined;
  const count = Math.min(status.count, getRequiredCount(item));
  return {
    id: item.id,
    name: getItemName(item),
    roomName: room?.name ?? null,
    hue: getItemAppearance(item, room).hue,
    count,
    // A habit that has reached its period's target is done with fewer than `perDay` counts.
    requiredCount: status.state === "done" ? count : getRequiredCount(item),
  };
}
