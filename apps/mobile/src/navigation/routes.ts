import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { LocalDate } from "@ringlet/domain/dates/localDate";
import type { GoalTemplate } from "@ringlet/domain/goals/goalTemplate";
import type { HabitDraft } from "@ringlet/domain/habits/habitSchema";
import type { TrackerType } from "@ringlet/domain/trackers/trackerSchema";
import type { TodayFilter } from "@ringlet/store/today/todaySelectors";

export type TodayTabParamList = Record<TodayFilter, undefined>;

export type RootTabParamList = {
  Today: NavigatorScreenParams<TodayTabParamList> | undefined;
  Home: undefined;
  Ideas: undefined;
  Year: undefined;
};

/** An editor without an id creates a record. `draft` fills in its fields. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<RootTabParamList> | undefined;
  Onboarding: undefined;
  Settings: undefined;
  Tour: undefined;
  Support: undefined;
  Privacy: undefined;
  Reminders: undefined;
  AppLock: undefined;
  DataTransfer: undefined;
  Passphrase: undefined;
  Backup: undefined;

  Habits: undefined;
  HabitOrder: undefined;
  HabitDetail: { itemId: string };
  HabitEditor: { itemId?: string; draft?: Partial<HabitDraft> } | undefined;

  IntervalItemDetail: { itemId: string };
  Rooms: undefined;
  RoomDetail: { roomId: string };
  RoomEditor: { roomId?: string } | undefined;
  RoomTaskEditor: { roomId: string; itemId?: string };
  RecurringItems: undefined;
  ChoreEditor: { itemId?: string; ideaId?: string } | undefined;
  ChoreIdeas: undefined;
  PersonEditor: { itemId?: string } | undefined;

  Goals: undefined;
  GoalDetail: { itemId: string };
  GoalEditor: { itemId?: string; draft?: GoalTemplate } | undefined;

  IdeaPicker: { kind?: "habit" | "goal" } | undefined;
  IdeaCategory: { categoryId: string; kind?: "habit" | "goal" };
  IdeaCollection: { collectionId: string };
  HabitIdea: { ideaId: string };
  GoalIdea: { ideaId: string };

  Focus: undefined;
  FocusSettings: undefined;
  FocusHistory: undefined;
  FocusSessionEditor: { sessionId: string };

  Wins: undefined;
  WinEditor: { winId: string };

  Trackers: undefined;
  TrackerDetail: { trackerId: string };
  TrackerEditor: { trackerId?: string; type?: TrackerType } | undefined;
  TrackerStepEditor: { trackerId: string; stepId?: string };

  CheckIn: { date?: LocalDate } | undefined;

  Fasting: undefined;
  FastEditor: { fastId?: string } | undefined;
};

export type PageProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
