import type { ReactNode } from "react";
import { type ScrollViewProps, SectionList, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { CARET_CLEARANCE, CONTENT_PADDING } from "../layout/contentPadding";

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
  onEndReached,
}: GroupedListProps<Row>) {
  return (
    <SectionList<Row, ListSection<Row>>
      sections={sections}
      keyExtractor={getRowKey}
      renderItem={({ item, index, section }) => (
        <View
          className={`overflow-hidden border-divider border-x border-b bg-surface ${index === 0 ? "rounded-t-card border-t" : ""} ${index === section.data.length - 1 ? "mb-3 rounded-b-card" : ""}`}
        >
          {renderRow(item)}
        </View>
      )}
      renderSectionHeader={({ section }) => renderBlock(section.heading)}
      ListHeaderComponent={renderBlock(header)}
      ListFooterComponent={renderBlock(footer)}
      onEndReached={onEndReached}
      renderScrollComponent={renderScrollView}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_PADDING}
    />
  );
}

function renderBlock(content: ReactNode) {
  return content ? <View className="gap-3 pb-3">{content}</View> : null;
}

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={CARET_CLEARANCE} />;
}
