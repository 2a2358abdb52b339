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

/** Returns a function that describes a day of `snapshot`. Days share their translated texts. */
export function createDayDescriber({ isLocked, languageTag }: WidgetSnapshot) {
  const formatters = getFormatters({ languageTag, uses24HourClock: null });
  const baseContent = describeUnavailableWidget();
  const textsCache = new Map<string, string[]>();

  /** Returns the text of each count from 0 to `total`, inclusive. */
  function listTexts(key: string, total: number, describeCount: (count: number) => string) {
    const cacheKey = `${key}/${total}`;
    const texts =
      textsCache.get(cacheKey) ??
      Array.from({ length: total + 1 }, (_, count) => describeCount(count));
    textsCache.set(cacheKey, texts);
    return texts;
  }

  function describeItem({ roomName, ...item }: WidgetItem): ItemContent {
    const name = joinDetails(item.name, roomName);
    const labelsByCount = listTexts(`item/${item.id}`, item.requiredCount, (count) =>
      describeItemCount(name, count, item.requiredCount),
    );
    return { ...item, name, labelsByCount };
  }

  return function describeDay(day: WidgetDay): WidgetContent {
    const { date, doneCount, totalCount } = day;
    const describeProgress = (done: number) => t("progress", { done, total: totalCount });
    const content = { ...baseContent, doneCount, totalCount };

    if (isLocked) {
      const notice = describeNotice("locked");
      const title = totalCount > 0 ? describeProgress(doneCount) : notice.title;
      return { ...content, notice: { ...notice, title } };
    }
    return {
      ...content,
      dateText: formatters.formatDate(date, "weekdayDayMonth"),
      progressTextsByDoneCount: listTexts("progress", totalCount, describeProgress),
      items: day.items.map(describeItem),
      moods: MOODS.map((mood) => describeMood(mood, mood === day.mood)),
      notice: describeNotice(totalCount > 0 ? "allDone" : "empty"),
    };
  };
}

function describeNotice(type: WidgetContent["notice"]["type"]): WidgetContent["notice"] {
  return { type, title: t(`${type}.title`), message: t(`${type}.message`) };
}

function describeItemCount(name: string, count: number, total: number): string {
  if (count === total) return t("item.done", { name });
  return total > 1 ? t("item.partial", { name, count, total }) : t("item.pending", { name });
}

function describeMood(mood: Mood, isSelected: boolean): MoodContent {
  const values = { mood: i18n.t(`moods.${mood}`, { ns: "checkIns" }) };
  const selectedLabel = t("mood.selected", values);
  return { mood, isSelected, label: t("mood.unselected", values), selectedLabel };
}
