import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import { addDays, type LocalDate, toTimestamp } from "@ringlet/domain/dates/localDate";
import { APP_LINKS } from "@ringlet/domain/links/appLinks";
import { previewWidgetActions } from "@ringlet/domain/widget/previewWidgetActions";
import type { WidgetAction } from "@ringlet/domain/widget/widgetAction";
import type { WidgetSnapshot } from "@ringlet/domain/widget/widgetSnapshotSchema";
import {
  createDayDescriber,
  describeUnavailableWidget,
  type MoodContent,
  type WidgetContent,
} from "@ringlet/i18n/describeWidgetDay";
import type { WidgetTimelineEntry } from "expo-widgets";
import { MOOD_DRAWINGS } from "../../theme/moodDrawings";
import tokens from "../../theme/tokens.json";

// The extension bundles no fonts, so each look takes the closest system designs.
const FONTS = {
  playful: {
    title: { textStyle: "title3", design: "rounded", weight: "heavy" },
    label: { textStyle: "footnote", design: "rounded", weight: "bold" },
  },
  calm: {
    title: { textStyle: "title3", design: "serif", weight: "medium" },
    label: { textStyle: "footnote", design: "default", weight: "semibold" },
  },
} as const;

const NOTICE_SYMBOLS = {
  allDone: "checkmark",
  empty: "sun.max",
  locked: "lock",
  unavailable: "sun.max",
} as const;

export type IosWidgetProps = Omit<WidgetContent, "moods"> & {
  moods: (MoodContent & { hue: Hue })[];
  noticeSymbol: (typeof NOTICE_SYMBOLS)[keyof typeof NOTICE_SYMBOLS];
  theme: (typeof tokens)[keyof typeof tokens];
  fonts: (typeof FONTS)[keyof typeof FONTS];
  url: string;
  /** Grows without limit. The widget takes it modulo its page count. */
  pageIndex: number;
  /** This entry's part of the queue. A press can change only the props of the visible entry. */
  queue: WidgetAction[];
};

/**
 * Returns an entry that starts at midnight for each day of `snapshot`. A last entry covers all later
 * dates, and holds the actions of `queue` whose date has no entry.
 */
export function createWidgetTimeline(
  snapshot: WidgetSnapshot,
  queue: readonly WidgetAction[],
  today: LocalDate,
): WidgetTimelineEntry<IosWidgetProps>[] {
  function createEntry(date: LocalDate, content: WidgetContent, actions: WidgetAction[]) {
    const props: IosWidgetProps = {
      ...content,
      moods: content.moods.map((option) => ({ ...option, hue: MOOD_DRAWINGS[option.mood].hue })),
      noticeSymbol: NOTICE_SYMBOLS[content.notice.type],
      theme: tokens[snapshot.look],
      fonts: FONTS[snapshot.look],
      url: APP_LINKS.today,
      pageIndex: 0,
      queue: actions,
    };
    return { date: new Date(toTimestamp(date, "00:00")), props };
  }

  const describeDay = createDayDescriber(snapshot);
  const days = previewWidgetActions(snapshot, queue);
  const dayEntries = days.map((day) => {
    const actions = queue.filter(({ date }) => date === day.date);
    return createEntry(day.date, describeDay(day), actions);
  });
  const lastDay = days.at(-1);
  const expiryDate = lastDay ? addDays(lastDay.date, 1) : today;
  const otherActions = queue.filter(({ date }) => days.every((day) => day.date !== date));
  return [...dayEntries, createEntry(expiryDate, describeUnavailableWidget(), otherActions)];
}
