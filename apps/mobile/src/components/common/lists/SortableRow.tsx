import { i18n } from "@ringlet/i18n/i18n";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Equal from "lucide-react-native/icons/equal";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { IconButton } from "../controls/IconButton";
import { Icon } from "../display/Icon";
import { Card } from "../layout/Card";

const t = i18n.getFixedT(null, "common");

type SortableRowProps<Row> = {
  row: Row;
  index: number;
  rowCount: number;
  name: string;
  /** Requires an enclosing `Sortable.Grid`. */
  isDraggable: boolean;
  renderRow(row: Row, index: number): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
};

function BaseSortableRow<Row>({
  row,
  index,
  rowCount,
  name,
  isDraggable,
  renderRow,
  onMove,
}: SortableRowProps<Row>) {
  function moveRow(offset: number) {
    const toIndex = index + offset;
    if (toIndex >= 0 && toIndex < rowCount) onMove(index, toIndex);
  }

  const handle = (
    <View
      accessible
      role="button"
      aria-label={t("sortable.handleLabel", { name })}
      accessibilityActions={[
        { name: "moveUp", label: t("sortable.moveUp") },
        { name: "moveDown", label: t("sortable.moveDown") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveRow(nativeEvent.actionName === "moveUp" ? -1 : 1)
      }
      className="h-14 w-12 items-center justify-center"
    >
      <Icon icon={Equal} tone="outline" />
    </View>
  );

  return (
    <Card className="flex-row items-center pr-1">
      {isDraggable ? <Sortable.Handle>{handle}</Sortable.Handle> : handle}
      <View className="flex-1 flex-row items-center gap-3">{renderRow(row, index)}</View>
      <IconButton
        variant="plain"
        icon={ArrowUp}
        label={t("sortable.moveUpLabel", { name })}
        isDisabled={index === 0}
        onPress={() => moveRow(-1)}
      />
    </Card>
  );
}

/** Memoized, so that a move re-renders only the rows whose index changed. */
export const SortableRow = memo(BaseSortableRow) as typeof BaseSortableRow;
