import { MOODS, type Mood } from "@ringlet/domain/checkIns/checkInSchema";
import type {
  WidgetDay,
  WidgetItem,
  WidgetSnapshot,
} from "@ringlet/domain/widget/widgetSnapshotSchema";
import { getFormatters } from "./formatters";
import { i18n } from "./i18n";
import { joinDetails } from "./joinDetails";

const t = i18n.getFixedT(null, "widget");

export type ItemContent = Omit<WidgetItem, "roomName"> & { labelsByCount: string[] };

export type MoodContent = { mood: Mood; isSelected: boolean; label: string; selectedLabel: string };

/**
 * Everything that a widget shows on one date. The iOS widget cannot translate, so it includes the
 * text of every count that presses can reach. iOS stores it in `UserDefaults`, which rejects null.
 */
export type WidgetContent = {
  title: string;
  dateText: string;
  doneCount: number;
  totalCount: number;
  progressTextsByDoneCount: string[];
  items: ItemContent[];
  moods: MoodContent[];
  nextPageLabel: string;
  /** Replaces the items while none of them is pending. */
  notice: { type: "allDone" | "empty" | "locked" | "unavailable"; title: string; message: string };
};

/** The content for a date that no snapshot covers. */
export function describeUnavailableWidget(): WidgetContent {
  return {
    title: t("title"),
    dateText: "",
    doneCount: 0,
    totalCount: 0,
    progressTextsByDoneCount: [],
    items: [],
    moods: [],
    nextPageLabel: t("nextPage"),
    notice: describeNotice("unavailable"),
  };
}

export function describeWidgetDay(snapshot: WidgetSnapshot, day: WidgetDay): WidgetContent {
  const { date, doneCount, totalCount } = day;
  const formatters = getFormatters({ languageTag: snapshot.languageTag, uses24HourClock: null });
  const describeProgress = (done: number) => t("progress", { done, total: totalCount });
  const content = { ...describeUnavailableWidget(), doneCount, totalCount };

  if (snapshot.isLocked) {
    const notice = describeNotice("locked");
    const title = totalCount > 0 ? describeProgress(doneCount) : notice.title;
    return { ...content, notice: { ...notice, title } };
  }
  return {
    ...content,
    dateText: formatters.formatDate(date, "weekdayDayMonth"),
    progressTextsByDoneCount: listCounts(totalCount).map(describeProgress),
    items: day.items.map(describeItem),
    moods: MOODS.map((mood) => describeMood(mood, mood === day.mood)),
    notice: describeNotice(totalCount > 0 ? "allDone" : "empty"),
  };
}

/** Returns 0 to `maxCount`, inclusive. */
function listCounts(maxCount: number): number[] {
  return Array.from({ length: maxCount + 1 }, (_, count) => count);
}

function describeNotice(type: WidgetContent["notice"]["type"]): WidgetContent["notice"] {
  return { type, title: t(`${type}.title`), message: t(`${type}.message`) };
}

function describeItem({ roomName, ...item }: WidgetItem): ItemContent {
  const name = joinDetails(item.name, roomName);
  const total = item.requiredCount;
  const labelsByCount = listCounts(total).map((count) => {
    if (count === total) return t("item.done", { name });
    return total > 1 ? t("item.partial", { name, count, total }) : t("item.pending", { name });
  });
  return { ...item, name, labelsByCount };
}

function describeMood(mood: Mood, isSelected: boolean): MoodContent {
  const values = { mood: i18n.t(`moods.${mood}`, { ns: "checkIns" }) };
  const selectedLabel = t("mood.selected", values);
  return { mood, isSelected, label: t("mood.unselected", values), selectedLabel };
}
