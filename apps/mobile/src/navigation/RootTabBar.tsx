import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { TAB_ROLE } from "../components/common/controls/tabRole";
import { AppText } from "../components/common/display/AppText";
import { Icon } from "../components/common/display/Icon";
import type { RootTabParamList } from "./routes";

const TAB_ICONS: Record<keyof RootTabParamList, LucideIcon> = {
  Today: CircleCheckBig,
  Home: LayoutGrid,
  Ideas: Lightbulb,
  Year: CalendarDays,
};

export function RootTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  return (
    <View className="border-divider border-t bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        aria-label={t("tabs.label")}
        className="w-full max-w-content flex-row self-center"
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof RootTabParamList;
          const isSelected = index === state.index;
          const tone = isSelected ? "accentText" : "textSecondary";
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-0.5 pt-2 pb-1 active:opacity-70"
            >
              <Icon icon={TAB_ICONS[name]} tone={tone} size={24} />
              <AppText variant="micro" tone={tone}>
                {t(`tabs.${name}`)}
              </AppText>
              <View
                className={`h-[3px] w-5 rounded-full ${isSelected ? "bg-accent" : "bg-surface"}`}
              />
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
