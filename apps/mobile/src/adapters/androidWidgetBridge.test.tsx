import { createMemoryStorage } from "@ringlet/dev/fakes/createMemoryStorage";
import { createSeededStorage } from "@ringlet/dev/fakes/createSeededStorage";
import { buildHabit, buildUserData } from "@ringlet/test/builders";
import { createTestServices } from "@ringlet/test/createTestServices";
import { DEFAULT_NOW, TODAY } from "@ringlet/test/launchOptions";
import { listOccurrences } from "@ringlet/test/reminderBuilders";
import {
  buildDailyHabits,
  buildIncrementAction,
  buildWidgetSnapshot,
  WIDGET_DATA,
  WIDGET_STATES,
  WIDGET_THEMES,
} from "@ringlet/test/widgetBuilders";
import { AppRegistry, AppState } from "react-native";
import tokens from "../theme/tokens.json";
import { WIDGET_STATE_KEY } from "../widgets/android/widgetStorage";
import { createAndroidWidgetBridge } from "./androidWidgetBridge";

type NodeProps = {
  text?: string;
  accessibilityLabel?: string;
  backgroundColor?: string;
  clickAction?: string;
  clickActionData?: object;
};
type WidgetTree = { props: NodeProps; children: WidgetTree[] };

const MEDIUM_HEIGHT = 180;
const LARGE_HEIGHT = 340;

const mockWidgetInfo = { widgetId: 1, widgetName: "TodayWidget", width: 320, height: 0 };
const mockDrawWidget = jest.fn();

// Replaces only the library's native module, so its tree builder and task wrapper run.
jest.mock("react-native-android-widget", () => {
  const { NativeModules, Platform } = require("react-native");
  // The library ignores its native module on the iOS preset.
  Platform.OS = "android";
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [mockWidgetInfo],
    drawWidgetById: (trees: unknown) => mockDrawWidget(trees),
  };
  return jest.requireActual("react-native-android-widget");
});
const registerTaskSpy = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

function listProps(tree: WidgetTree = mockDrawWidget.mock.lastCall[0].light): NodeProps[] {
  return [tree.props, ...tree.children.flatMap((child) => listProps(child))];
}

const listLabels = () => listProps().flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []);

async function runTask(widgetAction: string, data?: object) {
  const createTask = registerTaskSpy.mock.lastCall?.[1];
  await createTask?.()({ ...mockWidgetInfo, widgetAction, clickActionData: JSON.stringify(data) });
}

async function pressButton(label: string) {
  const props = listProps().find(({ accessibilityLabel }) => accessibilityLabel === label);
  if (!props) throw new Error(`No button has the label "${label}"`);
  await runTask("WIDGET_CLICK", props.clickActionData);
}

async function publishWidget(snapshot = buildWidgetSnapshot(WIDGET_DATA)) {
  const storedData = buildUserData({ items: [buildHabit({ reminderTime: "18:00" })] });
  const services = { ...createTestServices(), storage: createSeededStorage(storedData) };
  const bridge = createAndroidWidgetBridge(services);
  await bridge.publishSnapshot(snapshot, []);
  return { bridge, services };
}

function createBridgeWithStoredValue(value: string) {
  const storage = createMemoryStorage(new Map([[WIDGET_STATE_KEY, value]]));
  return createAndroidWidgetBridge({ ...createTestServices(), storage });
}

beforeEach(() => {
  jest.setSystemTime(new Date(DEFAULT_NOW));
  mockDrawWidget.mockClear();
  mockWidgetInfo.height = MEDIUM_HEIGHT;
  AppState.currentState = "background";
});

describe.each([MEDIUM_HEIGHT, LARGE_HEIGHT])("at a height of %i dp", (height) => {
  describe.each(WIDGET_THEMES)("%s, %s", (look, colorScheme) => {
    test.each(WIDGET_STATES)("draws the $name state in the theme", async (state) => {
      mockWidgetInfo.height = height;

      await publishWidget({ ...state.snapshot, look });

      const tree: WidgetTree = mockDrawWidget.mock.lastCall[0][colorScheme];
      expect(listProps(tree).map(({ text }) => text)).toContain(state.expectedText);
      expect(tree.props.backgroundColor).toBe(tokens[look][colorScheme].background);
    });
  });
});

test("the progress, each item and each mood has a label", async () => {
  await publishWidget();

  expect(listLabels()).toEqual([
    "Thursday 14 October · 1 of 3 done",
    "Read, not done. Tick off",
    "Drink water, 3 of 8. Add one",
    "Stretch, done. Open Ringlet",
    ...["Rough", "Low", "Okay", "Good", "Great"].map((mood) => `Check in: ${mood}`),
  ]);
});

test("the only click of a locked widget opens Today", async () => {
  await publishWidget(buildWidgetSnapshot(WIDGET_DATA, { isLocked: true }));

  expect(listProps().filter(({ clickAction }) => clickAction)).toMatchObject([
    { clickAction: "OPEN_URI", clickActionData: { uri: "ringlet://today" } },
  ]);
});

test("a click in a new process finishes the item in place", async () => {
  const { services } = await publishWidget();
  createAndroidWidgetBridge(services);

  await pressButton("Read, not done. Tick off");

  expect(listLabels()[1]).toBe("Read, done. Open Ringlet");
});

test("a click that finishes a habit in the background skips its reminder for today", async () => {
  const { services } = await publishWidget();

  await pressButton("Read, not done. Tick off");

  const triggers = services.reminders.pendingTriggers.values();
  expect(listOccurrences(triggers, "2027-10-15")).toEqual(["2027-10-15 18:00"]);
});

test("a click on a mood selects it", async () => {
  await publishWidget();

  await pressButton("Check in: Good");

  expect(listLabels()).toContain("Checked in: Good");
});

test("overlapping clicks and a publication lose no action", async () => {
  const { bridge } = await publishWidget();

  await Promise.all([
    pressButton("Drink water, 3 of 8. Add one"),
    bridge.publishSnapshot(buildWidgetSnapshot(WIDGET_DATA), []),
    pressButton("Drink water, 3 of 8. Add one"),
  ]);

  expect(listLabels()).toContain("Drink water, 5 of 8. Add one");
});

test.each([
  [`${TODAY}T23:50`, TODAY],
  ["2027-10-15T00:10", "2027-10-15"],
])("a click at %s is queued for %s", async (dateTime, expectedDate) => {
  const { bridge } = await publishWidget();
  jest.setSystemTime(new Date(dateTime));

  await pressButton("Read, not done. Tick off");

  expect(await bridge.readQueue()).toMatchObject([{ itemId: "habit-1", date: expectedDate }]);
});

test("a periodic update after midnight draws the next day", async () => {
  await publishWidget();
  jest.setSystemTime(new Date("2027-10-15T00:10"));

  await runTask("WIDGET_UPDATE");

  expect(listLabels()[0]).toBe("Friday 15 October · 0 of 3 done");
});

test("a click on the second page stays on that page", async () => {
  await publishWidget(buildWidgetSnapshot({ items: buildDailyHabits(5) }));

  await pressButton("Show more");
  await pressButton("Habit 5, not done. Tick off");

  expect(listLabels()[1]).toBe("Habit 5, done. Open Ringlet");
});

test.each([
  { pageIndex: 0, action: { type: "setMood", mood: 9 } },
  { pageIndex: 0, action: "setMood" },
  { pageIndex: -1 },
])("the malformed click data %j queues nothing", async (data) => {
  const { bridge } = await publishWidget();

  await runTask("WIDGET_CLICK", data);

  expect(await bridge.readQueue()).toEqual([]);
});

test("a click delivered after the lock was turned on queues nothing", async () => {
  const { bridge } = await publishWidget(buildWidgetSnapshot(WIDGET_DATA, { isLocked: true }));

  await runTask("WIDGET_CLICK", { pageIndex: 0, action: { type: "setMood", mood: 4 } });

  expect(await bridge.readQueue()).toEqual([]);
});

test.each([
  ["active", 1],
  ["background", 0],
] as const)("a click in the %s state calls the listener %i times", async (state, expectedCount) => {
  const { bridge } = await publishWidget();
  const listener = jest.fn();
  bridge.addActionListener(listener);
  AppState.currentState = state;

  await pressButton("Check in: Good");

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test("publishing removes only the saved actions", async () => {
  const queue = [buildIncrementAction({ id: "saved" }), buildIncrementAction({ id: "unsaved" })];
  const bridge = createBridgeWithStoredValue(JSON.stringify({ snapshot: null, queue }));

  await bridge.publishSnapshot(buildWidgetSnapshot(), ["saved"]);

  expect(await bridge.readQueue()).toMatchObject([{ id: "unsaved" }]);
});

test("an invalid stored snapshot does not discard the queue", async () => {
  const queue = [buildIncrementAction()];
  const bridge = createBridgeWithStoredValue(JSON.stringify({ snapshot: { days: 7 }, queue }));

  expect(await bridge.readQueue()).toEqual(queue);
});

test("a stored value that is not JSON draws the unavailable state", async () => {
  createBridgeWithStoredValue("{");

  await runTask("WIDGET_ADDED");

  expect(listLabels()).toEqual(["Ready when you are · Open Ringlet to see today."]);
});
