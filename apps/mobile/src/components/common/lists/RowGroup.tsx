import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../layout/Card";

/** A card of a few rows with dividers. Use `GroupedList` when the number of rows is unbounded. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card className="overflow-hidden">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={`border-divider ${index === 0 ? "border-t-0" : "border-t"}`}>{row}</View>
      ))}
    </Card>
  );
}
