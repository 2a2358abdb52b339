import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useFocusEffect } from "@react-navigation/native";
import { ITEM_GROUPS } from "@ringlet/domain/today/itemGroup";
import type { TodayFilter } from "@ringlet/store/today/todaySelectors";
import { itemsUnpinned } from "@ringlet/store/today/todaySlice";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppDispatch, useToday } from "../../hooks/storeHooks";
import { useFormatters } from "../../hooks/useFormatters";
import type { TodayTabParamList } from "../../navigation/routes";
import { ChipTabs } from "../common/controls/ChipTabs";
import { AddItemButton } from "../common/items/AddItemButton";
import { Screen } from "../common/layout/Screen";
import { TabHeader } from "../common/layout/TabHeader";
import { DaySummaryCard } from "./DaySummaryCard";
import { TodayList } from "./TodayList";
import { useIsSummaryFixed } from "./useIsSummaryFixed";
import { useResetOnDateChange } from "./useResetOnDateChange";

const FILTERS: TodayFilter[] = ["all", ...ITEM_GROUPS];

const FilterTabs = createBottomTabNavigator<TodayTabParamList>();

export function TodayPage() {
  const { t } = useTranslation("today");
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isSummaryFixed = useIsSummaryFixed();

  useResetOnDateChange(today);
  useFocusEffect(
    useCallback(() => {
      // In a later task, so that removing the rows does not delay the screen that is opening.
      return () => setTimeout(() => dispatch(itemsUnpinned()));
    }, [dispatch]),
  );

  return (
    <Screen
      header={
        <TabHeader
          caption={formatDate(today, "weekdayDayMonth")}
          title={t("title")}
          action={<AddItemButton isCompact />}
        />
      }
    >
      {isSummaryFixed && (
        <View className="px-4 pt-1 pb-2">
          <DaySummaryCard />
        </View>
      )}
      <FilterTabs.Navigator
        tabBar={(props) => <FilterTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: "top", freezeOnBlur: true }}
      >
        {FILTERS.map((filter) => (
          <FilterTabs.Screen key={filter} name={filter}>
            {() => <TodayList filter={filter} />}
          </FilterTabs.Screen>
        ))}
      </FilterTabs.Navigator>
    </Screen>
  );
}

function FilterTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation("today");

  return (
    <View className="px-4 pb-1">
      <ChipTabs
        // A reset changes `state.key`, which scrolls the chips back to All.
        key={state.key}
        label={t("filters.label")}
        options={FILTERS.map((filter) => ({ value: filter, label: t(`filters.${filter}`) }))}
        value={FILTERS[state.index] ?? null}
        onChange={(filter) => navigation.navigate(filter)}
      />
    </View>
  );
}
