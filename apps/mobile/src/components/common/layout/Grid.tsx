import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useDeferredSlice } from "../../../hooks/useDeferredSlice";
import { useIsLargeText } from "../../../hooks/useIsLargeText";

type GridProps = {
  /** The number of cells in the first frame. It should cover the visible part of the grid. */
  initialCellCount?: number;
  children: ReactNode;
};

/** Two equal columns, or one with large text. Give a child `grow` to fill its row's height. */
export function Grid({ initialCellCount = 8, children }: GridProps) {
  const cells = useDeferredSlice(Children.toArray(children), initialCellCount);
  const cellClassName = useIsLargeText() ? "w-full p-1.5" : "w-1/2 p-1.5";

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(cells, (cell) => (
        <View className={cellClassName}>{cell}</View>
      ))}
    </View>
  );
}
