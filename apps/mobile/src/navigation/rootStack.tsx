import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { AppLockPage } from "../components/appLock/AppLockPage";
import { BackupPage } from "../components/backup/BackupPage";
import { CheckInPage } from "../components/checkIns/CheckInPage";
import { DataTransferPage } from "../components/dataTransfer/DataTransferPage";
import { PassphrasePage } from "../components/dataTransfer/PassphrasePage";
import { FastEditorPage } from "../components/fasting/FastEditorPage";
import { FastingPage } from "../components/fasting/FastingPage";
import { FocusHistoryPage } from "../components/focus/FocusHistoryPage";
import { FocusPage } from "../components/focus/FocusPage";
import { FocusSessionEditorPage } from "../components/focus/FocusSessionEditorPage";
import { FocusSettingsPage } from "../components/focus/FocusSettingsPage";
import { GoalDetailPage } from "../components/goals/GoalDetailPage";
import { GoalEditorPage } from "../components/goals/GoalEditorPage";
import { GoalsPage } from "../components/goals/GoalsPage";
import { HabitDetailPage } from "../components/habits/HabitDetailPage";
import { HabitEditorPage } from "../components/habits/HabitEditorPage";
import { HabitOrderPage } from "../components/habits/HabitOrderPage";
import { HabitsPage } from "../components/habits/HabitsPage";
import { GoalIdeaPage } from "../components/ideas/GoalIdeaPage";
import { HabitIdeaPage } from "../components/ideas/HabitIdeaPage";
import { IdeaCategoryPage } from "../components/ideas/IdeaCategoryPage";
import { IdeaCollectionPage } from "../components/ideas/IdeaCollectionPage";
import { IdeaPickerPage } from "../components/ideas/IdeaPickerPage";
import { IntervalItemDetailPage } from "../components/intervalItems/IntervalItemDetailPage";
import { TourPage } from "../components/onboarding/TourPage";
import { ChoreEditorPage } from "../components/recurringItems/ChoreEditorPage";
import { ChoreIdeasPage } from "../components/recurringItems/ChoreIdeasPage";
import { PersonEditorPage } from "../components/recurringItems/PersonEditorPage";
import { RecurringItemsPage } from "../components/recurringItems/RecurringItemsPage";
import { RemindersPage } from "../components/reminders/RemindersPage";
import { RoomDetailPage } from "../components/rooms/RoomDetailPage";
import { RoomEditorPage } from "../components/rooms/RoomEditorPage";
import { RoomsPage } from "../components/rooms/RoomsPage";
import { RoomTaskEditorPage } from "../components/rooms/RoomTaskEditorPage";
import { PrivacyPage } from "../components/settings/PrivacyPage";
import { SettingsPage } from "../components/settings/SettingsPage";
import { SupportPage } from "../components/support/SupportPage";
import { TrackerDetailPage } from "../components/trackers/TrackerDetailPage";
import { TrackerEditorPage } from "../components/trackers/TrackerEditorPage";
import { TrackerStepEditorPage } from "../components/trackers/TrackerStepEditorPage";
import { TrackersPage } from "../components/trackers/TrackersPage";
import { WinEditorPage } from "../components/wins/WinEditorPage";
import { WinsPage } from "../components/wins/WinsPage";
import type { RootStackParamList } from "./routes";

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** The screens that are pushed over the root tabs. */
export const PUSHED_SCREENS = (
  <>
    <Stack.Screen name="Settings" component={SettingsPage} />
    <Stack.Screen name="Tour" component={TourPage} options={{ fullScreenGestureEnabled: false }} />
    <Stack.Screen name="Support" component={SupportPage} />
    <Stack.Screen name="Privacy" component={PrivacyPage} />
    <Stack.Screen name="Reminders" component={RemindersPage} />
    <Stack.Screen name="AppLock" component={AppLockPage} />
    <Stack.Screen name="DataTransfer" component={DataTransferPage} />
    <Stack.Screen name="Passphrase" component={PassphrasePage} />
    <Stack.Screen name="Backup" component={BackupPage} />

    <Stack.Screen name="Habits" component={HabitsPage} />
    <Stack.Screen name="HabitOrder" component={HabitOrderPage} />
    <Stack.Screen name="HabitDetail" component={HabitDetailPage} />
    <Stack.Screen name="HabitEditor" component={HabitEditorPage} />

    <Stack.Screen name="IntervalItemDetail" component={IntervalItemDetailPage} />
    <Stack.Screen name="Rooms" component={RoomsPage} />
    <Stack.Screen name="RoomDetail" component={RoomDetailPage} />
    <Stack.Screen name="RoomEditor" component={RoomEditorPage} />
    <Stack.Screen name="RoomTaskEditor" component={RoomTaskEditorPage} />
    <Stack.Screen name="RecurringItems" component={RecurringItemsPage} />
    <Stack.Screen name="ChoreEditor" component={ChoreEditorPage} />
    <Stack.Screen name="ChoreIdeas" component={ChoreIdeasPage} />
    <Stack.Screen name="PersonEditor" component={PersonEditorPage} />

    <Stack.Screen name="Goals" component={GoalsPage} />
    <Stack.Screen name="GoalDetail" component={GoalDetailPage} />
    <Stack.Screen name="GoalEditor" component={GoalEditorPage} />

    <Stack.Screen name="IdeaPicker" component={IdeaPickerPage} />
    <Stack.Screen name="IdeaCategory" component={IdeaCategoryPage} />
    <Stack.Screen name="IdeaCollection" component={IdeaCollectionPage} />
    <Stack.Screen name="HabitIdea" component={HabitIdeaPage} />
    <Stack.Screen name="GoalIdea" component={GoalIdeaPage} />

    <Stack.Screen name="Focus" component={FocusPage} />
    <Stack.Screen name="FocusSettings" component={FocusSettingsPage} />
    <Stack.Screen name="FocusHistory" component={FocusHistoryPage} />
    <Stack.Screen name="FocusSessionEditor" component={FocusSessionEditorPage} />

    <Stack.Screen name="Wins" component={WinsPage} />
    <Stack.Screen name="WinEditor" component={WinEditorPage} />

    <Stack.Screen name="Trackers" component={TrackersPage} />
    <Stack.Screen name="TrackerDetail" component={TrackerDetailPage} />
    <Stack.Screen name="TrackerEditor" component={TrackerEditorPage} />
    <Stack.Screen name="TrackerStepEditor" component={TrackerStepEditorPage} />

    <Stack.Screen name="CheckIn" component={CheckInPage} />

    <Stack.Screen name="Fasting" component={FastingPage} />
    <Stack.Screen name="FastEditor" component={FastEditorPage} />
  </>
);
