import { createSeededStorage } from "@ringlet/dev/fakes/createSeededStorage";
import { createScenarioData } from "@ringlet/dev/scenarios/createScenarioData";
import { listAllRecords } from "@ringlet/domain/records/monthlyLog";
import { CATEGORIES, COLLECTIONS, GOAL_IDEAS, HABIT_IDEAS } from "@ringlet/ideas/catalog";
import { flushPendingWork, pressButton } from "@ringlet/test/interactions";
import { DEFAULT_NOW } from "@ringlet/test/launchOptions";
import { listControls, listUnlabelledControls } from "@ringlet/test/listUnlabelledControls";
import { renderApp } from "@ringlet/test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { RootTabBar } from "./RootTabBar";
import { RootTabs } from "./RootTabs";
import type { RootStackParamList } from "./routes";

const data = createScenarioData("sample", Date.parse(DEFAULT_NOW));

function getFirstId([firstRecord]: { id: string }[]): string {
  if (!firstRecord) throw new Error("The sample scenario has no record for a route parameter");
  return firstRecord.id;
}

function getItemId(kind: string): string {
  return getFirstId(Object.values(data.items).filter((item) => item.kind === kind));
}

const roomId = getFirstId(Object.values(data.rooms));
const trackerId = getFirstId(Object.values(data.trackers));

const TAB_NAMES = ["Today", "Home", "Ideas", "Year"];

const PUSHED_ROUTE_PARAMS: Omit<RootStackParamList, "Tabs" | "Onboarding"> = {
  Settings: undefined,
  Tour: undefined,
  Support: undefined,
  Privacy: undefined,
  Reminders: undefined,
  AppLock: undefined,
  DataTransfer: undefined,
  Passphrase: undefined,
  Backup: undefined,
  Habits: undefined,
  HabitOrder: undefined,
  HabitDetail: { itemId: getItemId("habit") },
  HabitEditor: { itemId: getItemId("habit") },
  IntervalItemDetail: { itemId: getItemId("chore") },
  Rooms: undefined,
  RoomDetail: { roomId },
  RoomEditor: undefined,
  RoomTaskEditor: { roomId },
  RecurringItems: undefined,
  ChoreEditor: { itemId: getItemId("chore") },
  ChoreIdeas: undefined,
  PersonEditor: { itemId: getItemId("person") },
  Goals: undefined,
  GoalDetail: { itemId: getItemId("goal") },
  GoalEditor: { itemId: getItemId("goal") },
  IdeaPicker: undefined,
  IdeaCategory: { categoryId: getFirstId(CATEGORIES) },
  IdeaCollection: { collectionId: getFirstId(COLLECTIONS) },
  HabitIdea: { ideaId: getFirstId(HABIT_IDEAS) },
  GoalIdea: { ideaId: getFirstId(GOAL_IDEAS) },
  Focus: undefined,
  FocusSettings: undefined,
  FocusHistory: undefined,
  FocusSessionEditor: { sessionId: getFirstId(listAllRecords(data.focusSessions)) },
  Wins: undefined,
  WinEditor: { winId: getFirstId(listAllRecords(data.wins)) },
  Trackers: undefined,
  TrackerDetail: { trackerId },
  TrackerEditor: { trackerId },
  TrackerStepEditor: { trackerId },
  CheckIn: undefined,
  Fasting: undefined,
  FastEditor: { fastId: getFirstId(listAllRecords(data.fasts)) },
};

const renderSampleApp = () => renderApp({ services: { storage: createSeededStorage(data) } });
const getRootNavigation = () => screen.UNSAFE_getByType(RootTabs).props.navigation;

async function openRoute(name: string, params: object | undefined) {
  await renderSampleApp();
  await act(async () => getRootNavigation().navigate(name, params));
  await flushPendingWork();
}

function assertControlsAreLabelled() {
  expect(listControls().length).toBeGreaterThan(0);
  expect(listUnlabelledControls()).toEqual([]);
}

test("PUSHED_ROUTE_PARAMS has every pushed route", async () => {
  await renderApp();

  const { routeNames } = getRootNavigation().getState();

  expect(new Set(routeNames)).toEqual(new Set(["Tabs", ...Object.keys(PUSHED_ROUTE_PARAMS)]));
});

test("TAB_NAMES has every root tab", async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(RootTabBar).props.state.routeNames).toEqual(TAB_NAMES);
});

describe("every control has a role and a label", () => {
  test.each(TAB_NAMES)("on the %s tab", async (name) => {
    await openRoute("Tabs", { screen: name });

    assertControlsAreLabelled();
  });

  test.each(Object.entries(PUSHED_ROUTE_PARAMS))("on the %s route", async (name, params) => {
    await openRoute(name, params);

    expect(getRootNavigation().getState().routes.at(-1).name).toBe(name);
    assertControlsAreLabelled();
  });

  test("on each step of onboarding", async () => {
    await renderApp({ data: { settings: { onboarded: false } } });
    assertControlsAreLabelled();

    do {
      await pressButton("Next");
      assertControlsAreLabelled();
    } while (screen.queryByRole("button", { name: "Next" }));
  });
});
