import { type ReactNode, use } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import { DeferredContent } from "../layout/DeferredContent";
import { ScrollRefContext } from "../layout/EditorContent";
import { SortableRow } from "./SortableRow";

const ROW_GAP = 8;

type SortableListProps<Row> = {
  rows: Row[];
  /** The number of rows in the first frame. It should cover the visible part of the list. */
  initialRowCount: number;
  getRowKey(row: Row): string;
  getRowName(row: Row, index: number): string;
  renderRow(row: Row, index: number): ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
};

/**
 * Rows inside an `EditorContent` that are reordered by a drag, a button or an accessibility action.
 * The gestures are slow to mount, so the first frame shows the same rows without them.
 */
export function SortableList<Row>({
  rows,
  initialRowCount,
  getRowKey,
  getRowName,
  renderRow,
  onMove,
}: SortableListProps<Row>) {
  const scrollRef = use(ScrollRefContext);

  function handleDragEnd({ fromIndex, toIndex }: { fromIndex: number; toIndex: number }) {
    if (toIndex !== fromIndex) onMove(fromIndex, toIndex);
  }

  function renderSortableRow(row: Row, index: number, { isDraggable }: { isDraggable: boolean }) {
    return (
      <SortableRow
        key={getRowKey(row)}
        name={getRowName(row, index)}
        row={row}
        index={index}
        rowCount={rows.length}
        isDraggable={isDraggable}
        renderRow={renderRow}
        onMove={onMove}
      />
    );
  }

  const initialRows = rows
    .slice(0, initialRowCount)
    .map((row, index) => renderSortableRow(row, index, { isDraggable: false }));

  return (
    <DeferredContent fallback={<View style={{ gap: ROW_GAP }}>{initialRows}</View>}>
      <Sortable.Grid
        customHandle
        data={rows}
        keyExtractor={getRowKey}
        rowGap={ROW_GAP}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={handleDragEnd}
        renderItem={({ item, index }) => renderSortableRow(item, index, { isDraggable: true })}
      />
    </DeferredContent>
  );
}
