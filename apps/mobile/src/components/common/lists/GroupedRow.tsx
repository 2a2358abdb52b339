import { memo, type ReactNode } from "react";
import { View } from "react-native";

type GroupedRowProps<Row> = {
  row: Row;
  renderRow(row: Row): ReactNode;
  isFirst: boolean;
  isLast: boolean;
};

function BaseGroupedRow<Row>({ row, renderRow, isFirst, isLast }: GroupedRowProps<Row>) {
  // `border-t-0` is required: on Android, removing a clipped view's border width hides its children.
  return (
    <View
      className={`overflow-hidden border-divider border-x border-b bg-surface ${isFirst ? "rounded-t-card border-t" : "border-t-0"} ${isLast ? "mb-3 rounded-b-card" : ""}`}
    >
      {renderRow(row)}
    </View>
  );
}

/** Memoized, because `SectionList` re-renders every mounted cell whenever a scroll mounts more. */
export const GroupedRow = memo(BaseGroupedRow) as typeof BaseGroupedRow;
