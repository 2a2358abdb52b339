import { memo, type ReactNode } from "react";
import { View } from "react-native";

type GroupedRowProps<Row> = {
  row: Row;
  renderRow(row: Row): ReactNode;
  isFirst: boolean;
  isLast: boolean;
};

function BaseGroupedRow<Row>({ row, renderRow, isFirst, isLast }: GroupedRowProps<Row>) {
  return (
    <View
      className={`overflow-hidden border-divider border-x border-b bg-surface ${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "mb-3 rounded-b-card" : ""}`}
    >
      {renderRow(row)}
    </View>
  );
}

/** Memoized, because `SectionList` re-renders every mounted cell whenever a scroll mounts more. */
export const GroupedRow = memo(BaseGroupedRow) as typeof BaseGroupedRow;
