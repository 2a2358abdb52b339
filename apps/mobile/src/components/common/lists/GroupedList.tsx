import type { ReactNode } from "react";
import { SectionList, View } from "react-native";
import { CONTENT_PADDING } from "../layout/contentPadding";
import { GroupedRow } from "./GroupedRow";

export type ListSection<Row> = {
  key: string;
  /** Usually a `SectionHeading` or a `DisclosureHeading`. */
  heading?: ReactNode;
  data: readonly Row[];
};

type GroupedListProps<Row> = {
  sections: readonly ListSection<Row>[];
  getRowKey(row: Row): string;
  renderRow(row: Row): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** The cells in the first frame: one for each row, and one for each section's start and end. */
  initialCellCount?: number;
  /** Called near the end of the list, to load an earlier part of a long history. */
  onEndReached?(): void;
};

/** The virtualized body of a `Screen`. Each section is drawn as one card of rows. */
export function GroupedList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  initialCellCount = 14,
  onEndReached,
}: GroupedListProps<Row>) {
  return (
    <SectionList<Row, ListSection<Row>>
      sections={sections}
      keyExtractor={getRowKey}
      renderItem={({ item, index, section }) => (
        <GroupedRow
          row={item}
          renderRow={renderRow}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
      renderSectionHeader={({ section }) => renderBlock(section.heading)}
      ListHeaderComponent={renderBlock(header)}
      ListFooterComponent={renderBlock(footer)}
      onEndReached={onEndReached}
      stickySectionHeadersEnabled={false}
      initialNumToRender={initialCellCount}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_PADDING}
    />
  );
}

function renderBlock(content: ReactNode) {
  return content ? <View className="gap-3 pb-3">{content}</View> : null;
}
