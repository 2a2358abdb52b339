import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { HomePage } from "../components/home/HomePage";
import { IdeasPage } from "../components/ideas/IdeasPage";
import { TodayPage } from "../components/today/TodayPage";
import { YearPage } from "../components/year/YearPage";
import { PrerenderedTab } from "./PrerenderedTab";
import { RootTabBar } from "./RootTabBar";
import type { RootTabParamList } from "./routes";
import { useReloadOnTimeZoneChange } from "./useReloadOnTimeZoneChange";

const Tabs = createBottomTabNavigator<RootTabParamList>();

export function RootTabs() {
  useReloadOnTimeZoneChange();

  return (
    <Tabs.Navigator
      tabBar={(props) => <RootTabBar {...props} />}
      screenLayout={({ children }) => <PrerenderedTab>{children}</PrerenderedTab>}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tabs.Screen name="Today" component={TodayPage} />
      <Tabs.Screen name="Home" component={HomePage} />
      <Tabs.Screen name="Ideas" component={IdeasPage} />
      <Tabs.Screen name="Year" component={YearPage} />
    </Tabs.Navigator>
  );
}
