import type { Mood } from "@ringlet/domain/checkIns/checkInSchema";
import { createWidgetSnapshot } from "@ringlet/domain/widget/createWidgetSnapshot";
import type { WidgetAction } from "@ringlet/domain/widget/widgetAction";
import { buildCompletions, buildHabit, buildUserData, type UserDataOverrides } from "./builders";
import { TODAY } from "./launchOptions";

export function buildIncrementAction({ id = "action-1", itemId = "habit-1", date = TODAY } = {}) {
  return { type: "incrementCompletion", id, itemId, date } satisfies WidgetAction;
}

export function buildMoodAction(mood: Mood) {
  return { type: "setMood", id: `mood-action-${mood}`, mood, date: TODAY } satisfies WidgetAction;
}

export function buildWidgetSnapshot(overrides: UserDataOverrides = {}, { isLocked = false } = {}) {
  const data = buildUserData(overrides);
  const items = Object.values(data.items).filter((item) => item.kind !== "goal");
  return createWidgetSnapshot(
    { ...data, items, isLocked, languageTag: "en-GB", appliedActionIds: [] },
    TODAY,
  );
}

/** Returns "Habit 1", "Habit 2" and so on. */
export function buildDailyHabits(length: number) {
  return Array.from({ length }, (_, order) =>
    buildHabit({ id: `habit-${order + 1}`, name: `Habit ${order + 1}`, order }),
  );
}

/** One item without a count, one partly done and one done. */
export const WIDGET_DATA = {
  items: [
    buildHabit(),
    buildHabit({ id: "habit-2", name: "Drink water", target: 56, perDay: 8 }),
    buildHabit({ id: "habit-3", name: "Stretch", hue: "violet" }),
  ],
  completions: buildCompletions({ "habit-2": { [TODAY]: 3 }, "habit-3": { [TODAY]: 1 } }),
};

/** Every state of the widget, with a text that identifies it. */
export const WIDGET_STATES = [
  { name: "pending", snapshot: buildWidgetSnapshot(WIDGET_DATA), expectedText: "Drink water" },
  {
    name: "all-done",
    snapshot: buildWidgetSnapshot({ ...WIDGET_DATA, items: WIDGET_DATA.items.slice(2) }),
    expectedText: "Daily list done",
  },
  { name: "empty", snapshot: buildWidgetSnapshot(), expectedText: "No daily items" },
  {
    name: "locked",
    snapshot: buildWidgetSnapshot(WIDGET_DATA, { isLocked: true }),
    expectedText: "1 of 3 done",
  },
  {
    name: "locked and empty",
    snapshot: buildWidgetSnapshot({}, { isLocked: true }),
    expectedText: "Ringlet is locked",
  },
  {
    name: "unavailable",
    snapshot: buildWidgetSnapshot({ settings: { onboarded: false } }),
    expectedText: "Open Ringlet to see today.",
  },
];

export const WIDGET_THEMES = [
  ["playful", "light"],
  ["playful", "dark"],
  ["calm", "light"],
  ["calm", "dark"],
] as const;
