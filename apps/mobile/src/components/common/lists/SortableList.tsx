import ArrowUp from "lucide-react-native/icons/arrow-up";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { useDeferredSlice } from "../../../hooks/useDeferredSlice";
import { IconButton } from "../controls/IconButton";
import { Icon } from "../display/Icon";
import { Card } from "../layout/Card";
import { ScrollRefContext } from "../layout/ScrollContent";

const INITIAL_ROW_COUNT = 12;

type SortableListProps<Row> = {
  rows: Row[];
  getRowKey(row: Row): string;
  getRowName(row: Row, index: number): string;
  renderRow(row: Row, index: number): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
};

/** Rows inside a `ScrollContent` that are reordered by a drag, a button or an accessibility action. */
export function SortableList<Row>({
  rows,
  getRowKey,
  getRowName,
  renderRow,
  onMove,
}: SortableListProps<Row>) {
  const { t } = useTranslation();
  const scrollRef = use(ScrollRefContext);
  const mountedRows = useDeferredSlice(rows, INITIAL_ROW_COUNT);
  const moveActions = [
    { name: "moveUp", label: t("sortable.moveUp") },
    { name: "moveDown", label: t("sortable.moveDown") },
  ];

  function moveRow(fromIndex: number, toIndex: number) {
    if (toIndex !== fromIndex && toIndex >= 0 && toIndex < rows.length) onMove(fromIndex, toIndex);
  }

  return (
    <Sortable.Grid
      customHandle
      data={mountedRows}
      keyExtractor={getRowKey}
      rowGap={8}
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragEnd={({ fromIndex, toIndex }) => moveRow(fromIndex, toIndex)}
      renderItem={({ item, index }) => (
        <Card className="flex-row items-center pr-1">
          <Sortable.Handle>
            <View
              accessible
              role="button"
              aria-label={t("sortable.handleLabel", { name: getRowName(item, index) })}
              accessibilityActions={moveActions}
              onAccessibilityAction={({ nativeEvent }) =>
                moveRow(index, nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
              }
              className="h-14 w-12 items-center justify-center"
            >
              <Icon icon={GripVertical} tone="outline" />
            </View>
          </Sortable.Handle>
          <View className="flex-1 flex-row items-center">{renderRow(item, index)}</View>
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={t("sortable.moveUpLabel", { name: getRowName(item, index) })}
            isDisabled={index === 0}
            onPress={() => moveRow(index, index - 1)}
          />
        </Card>
      )}
    />
  );
}
