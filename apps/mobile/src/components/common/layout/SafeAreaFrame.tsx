import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills the screen and keeps `children` clear of the system bars, in a column of limited width. */
export function SafeAreaFrame({ children }: { children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: top,
        paddingRight: right,
        paddingBottom: isAboveTabBar ? 0 : bottom,
        paddingLeft: left,
      }}
    >
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}
