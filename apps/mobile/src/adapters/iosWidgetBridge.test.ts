import { createFakeWidgetBridge } from "@ringlet/dev/fakes/createFakeWidgetBridge";
import { parseWidgetActions } from "@ringlet/domain/widget/widgetAction";
import {
  createIosWidgetRuntime,
  getNodeLabel,
  listNodes,
  listNodeTexts,
} from "@ringlet/test/iosWidgetRuntime";
import { DEFAULT_NOW, TODAY } from "@ringlet/test/launchOptions";
import { openTestStore } from "@ringlet/test/openTestStore";
import { buildDailyHabits, buildWidgetSnapshot, WIDGET_DATA } from "@ringlet/test/widgetBuilders";
import type { WidgetTimelineEntry } from "expo-widgets";
import { beforeEach, expect, test, vi } from "vitest";
import { createIosWidgetBridge } from "./iosWidgetBridge";

const ENVIRONMENT = { widgetFamily: "systemMedium" };
const SNAPSHOT = buildWidgetSnapshot(WIDGET_DATA);

/** The timeline that the app and the extension share through `UserDefaults`. */
let timeline: WidgetTimelineEntry[] = [];

vi.mock("@expo/ui/swift-ui", () => ({}));
vi.mock("@expo/ui/swift-ui/modifiers", () => ({}));
vi.mock("expo-widgets", () => ({
  addUserInteractionListener: () => ({ remove: () => {} }),
  createWidget: () => ({
    getTimeline: async () => structuredClone(timeline),
    updateTimeline(entries: WidgetTimelineEntry[]) {
      timeline = structuredClone(entries);
    },
  }),
}));

const runtime = createIosWidgetRuntime();
const widgetBridge = createIosWidgetBridge();

function getVisibleProps(): object {
  const entry = timeline.findLast(({ date }) => date.getTime() <= Date.now());
  if (!entry) throw new Error("No timeline entry starts at or before the current time");
  return entry.props;
}

const renderWidget = () => runtime.renderWidget(getVisibleProps(), ENVIRONMENT);
const listLabels = () => listNodes(renderWidget()).map(getNodeLabel);
const listQueuedIds = async () =>
  parseWidgetActions(await widgetBridge.readQueue()).map(({ id }) => id);

/** Merges the result into the visible entry, as AppIntent.swift does. */
function pressButton(label: string) {
  const target = listNodes(renderWidget()).find((node) => getNodeLabel(node) === label)?.props
    .target;
  if (!target) throw new Error(`No button has the label "${label}"`);
  Object.assign(getVisibleProps(), runtime.pressTarget(getVisibleProps(), ENVIRONMENT, target));
}

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  timeline = [];
  await widgetBridge.publishSnapshot(SNAPSHOT, []);
  return () => vi.useRealTimers();
});

test("a press at 23:50 is one count on that date when the app opens two days later", async () => {
  vi.setSystemTime(new Date(`${TODAY}T23:50`));
  pressButton("Read, not done. Tick off");

  const { store } = await openTestStore({
    data: WIDGET_DATA,
    now: "2027-10-16T09:00",
    services: { widgetBridge: { ...createFakeWidgetBridge(), ...widgetBridge } },
  });
  await vi.advanceTimersByTimeAsync(0);

  expect(store.getState().data.completions["2027-10"]?.["habit-1"]).toEqual({
    [TODAY]: expect.objectContaining({ count: 1 }),
  });
});

test("two presses in one millisecond queue two valid actions", async () => {
  pressButton("Drink water, 3 of 8. Add one");
  pressButton("Drink water, 4 of 8. Add one");

  expect(await listQueuedIds()).toHaveLength(2);
});

test("a finished item keeps its position", () => {
  pressButton("Read, not done. Tick off");

  expect(listLabels().find(Boolean)).toBe("Read, done. Open Ringlet");
});

test("a finished item advances the day's progress", () => {
  pressButton("Read, not done. Tick off");

  expect(listLabels()).toContain("2 of 3 done");
});

test("a press on a mood queues it", async () => {
  pressButton("Check in: Good");

  expect(parseWidgetActions(await widgetBridge.readQueue())).toMatchObject([
    { type: "setMood", mood: 4, date: TODAY },
  ]);
});

test("only the latest mood is selected", () => {
  pressButton("Check in: Low");
  pressButton("Check in: Good");

  expect(listLabels().filter((label) => label?.startsWith("Checked in"))).toEqual([
    "Checked in: Good",
  ]);
});

test.each([
  [1, "Habit 5"],
  [2, "Habit 1"],
])("after %i page changes the first of five items is %s", async (pressCount, expectedName) => {
  await widgetBridge.publishSnapshot(buildWidgetSnapshot({ items: buildDailyHabits(5) }), []);

  for (let index = 0; index < pressCount; index++) pressButton("Show more");

  expect(listNodeTexts(renderWidget())[0]).toBe(expectedName);
});

test("the next day starts at midnight without the app", () => {
  vi.setSystemTime(new Date("2027-10-15T00:00"));

  expect(listLabels()).toContain("Drink water, 0 of 8. Add one");
});

test("after the snapshot's last day the widget asks for the app", () => {
  vi.setSystemTime(new Date("2027-10-22T00:00"));

  expect(listNodeTexts(renderWidget())).toContain("Open Ringlet to see today.");
});

test("the queue includes the presses on every entry", async () => {
  pressButton("Read, not done. Tick off");
  vi.setSystemTime(new Date("2027-10-15T08:00"));
  pressButton("Read, not done. Tick off");

  expect(await widgetBridge.readQueue()).toMatchObject([{ date: TODAY }, { date: "2027-10-15" }]);
});

test("publishing removes only the saved actions", async () => {
  pressButton("Check in: Good");
  const savedActionIds = await listQueuedIds();
  pressButton("Read, not done. Tick off");

  await widgetBridge.publishSnapshot(SNAPSHOT, savedActionIds);

  expect(await widgetBridge.readQueue()).toMatchObject([{ itemId: "habit-1" }]);
});

test("a press that the published snapshot lacks stays visible", async () => {
  pressButton("Drink water, 3 of 8. Add one");

  await widgetBridge.publishSnapshot(SNAPSHOT, []);

  expect(listLabels()).toContain("Drink water, 4 of 8. Add one");
});

test("an unsaved action stays queued after its date has left the snapshot", async () => {
  pressButton("Read, not done. Tick off");

  await widgetBridge.publishSnapshot({ ...SNAPSHOT, days: SNAPSHOT.days.slice(1) }, []);

  expect(await widgetBridge.readQueue()).toMatchObject([{ date: TODAY }]);
});
