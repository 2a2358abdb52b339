import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";

/** Two equal columns, or one with large text. Give a child `grow` to fill its row's height. */
export function Grid({ children }: { children: ReactNode }) {
  const cellClassName = useIsLargeText() ? "w-full p-1.5" : "w-1/2 p-1.5";

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(Children.toArray(children), (cell) => (
        <View className={cellClassName}>{cell}</View>
      ))}
    </View>
  );
}
