import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../display/AppText";

type TabHeaderProps = { caption: string; title: string; action?: ReactNode };

/** The header of a root tab. */
export function TabHeader({ caption, title, action }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-3 px-4 pt-3 pb-2">
      <View className="flex-1">
        <AppText variant="caption" tone="textSecondary">
          {caption}
        </AppText>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}
