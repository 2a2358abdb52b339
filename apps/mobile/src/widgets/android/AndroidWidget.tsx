import type { WidgetContent } from "@ringlet/i18n/describeWidgetDay";
import { joinDetails } from "@ringlet/i18n/joinDetails";
import { FlexWidget } from "react-native-android-widget";
import type { Theme } from "../../theme/theme";
import { getHexColor } from "./getHexColor";
import { COLUMN_COUNT, ItemGrid } from "./ItemGrid";
import { TOUCH_TARGET_SIZE, WidgetButton } from "./WidgetButton";
import { WidgetRing } from "./WidgetRing";
import { WidgetSummary } from "./WidgetSummary";
import { createTaskClickProps, OPEN_APP_CLICK_PROPS } from "./widgetClick";
import { drawChevron, drawDayRing, drawMoodFace, drawNoticeIcon } from "./widgetSvg";

// Lengths are in dp.
const PADDING = 6;
const HEADER_HEIGHT = 60;
const MIN_ROW_HEIGHT = 52;
const MIN_LARGE_HEIGHT = 276;
const BAR_STYLE = { width: "match_parent", flexDirection: "row", alignItems: "center" } as const;

type AndroidWidgetProps = {
  content: WidgetContent;
  theme: Theme;
  height: number;
  /** Taken modulo the page count. */
  requestedPageIndex: number;
};

/** The library calls components as plain functions: none may use a hook, a fragment or return null. */
export function AndroidWidget({ content, theme, height, requestedPageIndex }: AndroidWidgetProps) {
  const { items, moods, notice, doneCount, totalCount } = content;
  const hasPendingItem = items.some((item) => item.count < item.requiredCount);
  const isLarge = height >= MIN_LARGE_HEIGHT;
  const gridHeight = height - 2 * PADDING - TOUCH_TARGET_SIZE - (isLarge ? HEADER_HEIGHT : 0);
  const rowCount = Math.max(1, Math.floor(gridHeight / MIN_ROW_HEIGHT));
  const pageCount = Math.max(1, Math.ceil(items.length / (rowCount * COLUMN_COUNT)));
  const pageIndex = requestedPageIndex % pageCount;

  const ringShapes = drawDayRing(content, theme);
  const ringText = `${doneCount}/${totalCount}`;
  const dayRing = (
    <WidgetRing size={isLarge ? 46 : 36} shapes={ringShapes} text={ringText} theme={theme} />
  );
  const noticeRing = (
    <WidgetRing size={56} shapes={ringShapes + drawNoticeIcon(content, theme)} theme={theme} />
  );
  const pager = pageCount > 1 && (
    <WidgetButton
      label={content.nextPageLabel}
      shapes={drawChevron(theme)}
      clickProps={createTaskClickProps({ pageIndex: pageIndex + 1 })}
      isFlexible={!isLarge}
    />
  );
  // The widget is drawn as one bitmap, so a screen reader reads only the labels.
  const label = hasPendingItem
    ? joinDetails(content.dateText, content.progressTextsByDoneCount[doneCount])
    : joinDetails(notice.title, notice.message);

  return (
    <FlexWidget
      {...OPEN_APP_CLICK_PROPS}
      accessibilityLabel={label}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: PADDING,
        borderRadius: theme.radius.card,
        backgroundColor: getHexColor(theme, "background"),
      }}
    >
      {isLarge && hasPendingItem && (
        <FlexWidget style={{ ...BAR_STYLE, height: HEADER_HEIGHT }}>
          <FlexWidget style={{ flex: 1, width: 0 }}>
            <WidgetSummary
              ring={dayRing}
              title={content.title}
              subtitle={content.dateText}
              theme={theme}
            />
          </FlexWidget>
          {pager}
        </FlexWidget>
      )}
      {hasPendingItem ? (
        <ItemGrid items={items} rowCount={rowCount} pageIndex={pageIndex} theme={theme} />
      ) : (
        <FlexWidget style={{ ...BAR_STYLE, flex: 1, height: 0, justifyContent: "center" }}>
          <WidgetSummary
            ring={noticeRing}
            title={notice.title}
            subtitle={notice.message}
            theme={theme}
          />
        </FlexWidget>
      )}
      <FlexWidget style={BAR_STYLE}>
        {!isLarge && hasPendingItem && <FlexWidget style={{ marginLeft: 8 }}>{dayRing}</FlexWidget>}
        {moods.map((option) => (
          <WidgetButton
            key={option.mood}
            label={option.isSelected ? option.selectedLabel : option.label}
            shapes={drawMoodFace(option, theme)}
            clickProps={createTaskClickProps({
              pageIndex,
              action: { type: "setMood", mood: option.mood },
            })}
            isFlexible
          />
        ))}
        {!isLarge && hasPendingItem && pager}
      </FlexWidget>
    </FlexWidget>
  );
}
